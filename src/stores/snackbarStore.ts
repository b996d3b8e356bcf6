import { createStore } from 'zustand/vanilla';

interface SnackbarMessage {
  tone: 'success' | 'error';
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Incremented for each message, so that a repeated text is shown again. */
  messageCount: number;
  showMessage: (message: SnackbarMessage) => void;
  dismissMessage: (message: SnackbarMessage) => void;
}

/** Holds the message outside any screen, so that it survives navigation. */
export function createSnackbarStore() {
  return createStore<SnackbarState>((set, get) => ({
    message: null,
    messageCount: 0,
    showMessage: (message) => set({ message, messageCount: get().messageCount + 1 }),
    dismissMessage(message) {
      if (get().message === message) set({ message: null });
    },
  }));
}
