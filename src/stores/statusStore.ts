import { createStore } from 'zustand/vanilla';
import type { StatusReading } from '../domain/configuration/status';

interface StatusState {
  readingsByDeviceId: Record<string, StatusReading>;
  setReading: (deviceId: string, reading: StatusReading) => void;
}

/** Holds the last status read from each device, in memory only. */
export function createStatusStore() {
  return createStore<StatusState>((set, get) => ({
    readingsByDeviceId: {},
    setReading: (deviceId, reading) =>
      set({ readingsByDeviceId: { ...get().readingsByDeviceId, [deviceId]: reading } }),
  }));
}
