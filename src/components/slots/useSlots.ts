import { useStore } from 'zustand';
import type { EventFields } from '../../domain/calendar/event';
import type { Device } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import { type DeviceQuery, useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { readAllSlots } from '../../stores/actions/calendar/readSlots';

export interface DeviceSlots {
  query: DeviceQuery<unknown>;
  /** A slot is absent while its content is unknown. */
  eventsBySlot: ReadonlyMap<number, EventFields[]>;
}

/** Reads the slots of `device` on mount, and follows later uploads. */
export function useSlots(device: Device): DeviceSlots {
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const query = useDeviceQuery(client, (currentClient) =>
    readAllSlots(runtime, currentClient, device),
  );
  return { query, eventsBySlot: useStore(runtime.stores.slots, (state) => state.getSlots(client)) };
}
