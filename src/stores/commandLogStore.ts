import { omit } from 'es-toolkit/object/omit';
import { createStore } from 'zustand/vanilla';
import {
  type CommandLogEntry,
  type CommandLogResult,
  MAX_LOG_ENTRY_COUNT,
} from '../domain/commandLog';
import type { AppStorage } from '../services/storage/appStorage';
import type { AppServices } from '../services/types';

interface CommandLogState {
  /** Newest first. A device is absent until its log has been loaded. */
  entriesByDeviceId: Record<string, CommandLogEntry[]>;
  loadLog: (deviceId: string) => Promise<void>;
  /** `isDeviceSaved` is called after every earlier write, one of which may delete the device. */
  appendEntry: (
    deviceId: string,
    command: string,
    result: CommandLogResult,
    isDeviceSaved?: () => boolean,
  ) => Promise<void>;
  deleteLog: (deviceId: string) => Promise<void>;
}

export function createCommandLogStore(
  storage: AppStorage,
  { generateId, getCurrentTime }: AppServices,
) {
  return createStore<CommandLogState>((set, get) => {
    async function readEntries(deviceId: string) {
      return (
        get().entriesByDeviceId[deviceId] ?? (await storage.commandLogs.readRecord(deviceId)) ?? []
      );
    }

    function setEntries(deviceId: string, entries: CommandLogEntry[]) {
      set({ entriesByDeviceId: { ...get().entriesByDeviceId, [deviceId]: entries } });
    }

    return {
      entriesByDeviceId: {},

      loadLog: (deviceId) =>
        storage.runExclusive(async () => setEntries(deviceId, await readEntries(deviceId))),

      appendEntry: (deviceId, command, result, isDeviceSaved = () => true) =>
        storage.runExclusive(async () => {
          if (!isDeviceSaved()) return;
          const at = getCurrentTime().toISOString();
          const entry = { id: generateId(), deviceId, command, result, at };
          const entries = [entry, ...(await readEntries(deviceId))].slice(0, MAX_LOG_ENTRY_COUNT);
          // Set first: after a failed write, the next entry's write stores this one too.
          setEntries(deviceId, entries);
          await storage.commandLogs.writeRecord(deviceId, entries);
        }),

      deleteLog: (deviceId) =>
        storage.runExclusive(async () => {
          await storage.commandLogs.deleteRecord(deviceId);
          set({ entriesByDeviceId: omit(get().entriesByDeviceId, [deviceId]) });
        }),
    };
  });
}
