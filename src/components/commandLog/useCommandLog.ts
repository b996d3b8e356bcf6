import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useStorageLoad } from '../../hooks/useStorageLoad';

/** Loads the command log of a device on first use. `entries` is undefined until then. */
export function useCommandLog(deviceId: string) {
  const logStore = useRuntime().stores.commandLog;
  const entries = useStore(logStore, (state) => state.entriesByDeviceId[deviceId]);
  const storageLoad = useStorageLoad(entries !== undefined, () =>
    logStore.getState().loadLog(deviceId),
  );
  return { entries, storageLoad };
}
