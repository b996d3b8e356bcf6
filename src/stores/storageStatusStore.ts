import { createStore } from 'zustand/vanilla';

interface StorageStatusState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Stored values that are corrupt or come from a newer format version. */
  unreadableCount: number;
  /** A write that failed after a connection succeeded, until the user has been told. */
  failedWrite: 'device' | 'password' | null;
}

export function createStorageStatusStore() {
  return createStore<StorageStatusState>(() => ({
    loadStatus: 'loading',
    unreadableCount: 0,
    failedWrite: null,
  }));
}
