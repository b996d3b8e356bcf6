import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';
import { useStorageLoad } from './useStorageLoad';

/** Loads the backups on first use. `backups` is null until then. */
export function useBackups() {
  const { backups, loadBackups } = useStore(useRuntime().stores.backups);
  return { backups, storageLoad: useStorageLoad(backups !== null, loadBackups) };
}
