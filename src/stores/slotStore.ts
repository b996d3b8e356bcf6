import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import type { EventFields } from '../domain/calendar/event';
import type { DeviceClient } from '../services/device/DeviceClient';

type EventsBySlot = ReadonlyMap<number, EventFields[]>;

const NO_SLOTS: EventsBySlot = new Map();

interface SlotState {
  /** What was read over an earlier connection may be stale, so it is never returned. */
  client: DeviceClient | null;
  eventsBySlot: EventsBySlot;
  getSlots: (client: DeviceClient | null) => EventsBySlot;
  /** Null marks the content of `slot` as unknown. */
  setSlot: (client: DeviceClient, slot: number, events: EventFields[] | null) => void;
  /** Runs one upload at a time, because a device has a single staging buffer. */
  runUpload: <Result>(upload: () => Promise<Result>) => Promise<Result>;
}

/** Holds what the connected device's slots are known to contain. */
export function createSlotStore() {
  const uploadQueue = new PQueue({ concurrency: 1 });

  return createStore<SlotState>((set, get) => ({
    client: null,
    eventsBySlot: NO_SLOTS,
    getSlots: (client) => (client === get().client ? get().eventsBySlot : NO_SLOTS),
    setSlot(client, slot, events) {
      if (client.closeSignal.aborted) return;
      const eventsBySlot = new Map(get().getSlots(client));
      if (events) eventsBySlot.set(slot, events);
      else eventsBySlot.delete(slot);
      set({ client, eventsBySlot });
    },
    runUpload: (upload) => uploadQueue.add(upload),
  }));
}
