import { createStore } from 'zustand/vanilla';
import { type AppSettings, DEFAULT_APP_SETTINGS } from '../domain/appSettings';
import type { AppStorage } from '../services/storage/appStorage';

const SETTINGS_RECORD_ID = 'app';

interface SettingsState {
  settings: AppSettings;
  loadSettings: () => Promise<void>;
  updateSettings: (getSettings: (settings: AppSettings) => AppSettings) => Promise<void>;
}

export function createSettingsStore(storage: AppStorage) {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_APP_SETTINGS,

    async loadSettings() {
      const settings = await storage.settings.readRecord(SETTINGS_RECORD_ID);
      set({ settings: settings ?? DEFAULT_APP_SETTINGS });
    },

    updateSettings: (getSettings) =>
      storage.runExclusive(async () => {
        const settings = getSettings(get().settings);
        await storage.settings.writeRecord(SETTINGS_RECORD_ID, settings);
        set({ settings });
      }),
  }));
}
