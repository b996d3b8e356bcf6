import { orderBy } from 'es-toolkit/array/orderBy';
import { createStore } from 'zustand/vanilla';
import type { Backup } from '../domain/backup/backup';
import type { AppStorage } from '../services/storage/appStorage';

interface BackupState {
  /** Newest first. Null until `loadBackups` has run: start-up reads only the keys. */
  backups: Backup[] | null;
  backupCount: number;
  countBackups: () => Promise<void>;
  loadBackups: () => Promise<void>;
  /** Adds `backup`, or replaces the one with its id. */
  saveBackup: (backup: Backup) => Promise<void>;
  deleteBackup: (backupId: string) => Promise<void>;
}

export function createBackupStore(storage: AppStorage) {
  return createStore<BackupState>((set, get) => {
    function updateBackups(getBackups: (backups: Backup[]) => Promise<Backup[]>) {
      return storage.runExclusive(async () => {
        const backups = await getBackups(get().backups ?? (await storage.backups.readAllRecords()));
        set({ backups: orderBy(backups, ['createdAt'], ['desc']), backupCount: backups.length });
      });
    }

    return {
      backups: null,
      backupCount: 0,

      countBackups: async () => set({ backupCount: (await storage.backups.listIds()).length }),

      loadBackups: () => updateBackups(async (backups) => backups),

      saveBackup: (backup) =>
        updateBackups(async (backups) => {
          await storage.backups.writeRecord(backup.id, backup);
          return [backup, ...backups.filter(({ id }) => id !== backup.id)];
        }),

      deleteBackup: (backupId) =>
        updateBackups(async (backups) => {
          await storage.backups.deleteRecord(backupId);
          return backups.filter(({ id }) => id !== backupId);
        }),
    };
  });
}
