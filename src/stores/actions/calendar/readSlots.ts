import type { EventFields } from '../../../domain/calendar/event';
import type { Device } from '../../../domain/device';
import { hasCapability, listNumbers } from '../../../domain/firmware';
import { readCalendar } from '../../../services/device/commands/calendar';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';

export async function readSlot(
  { stores }: Runtime,
  client: DeviceClient,
  slot: number,
): Promise<EventFields[]> {
  const events = await readCalendar(client, slot);
  stores.slots.getState().setSlot(client, slot, events);
  return events;
}

/** Reads every slot. The result is empty for firmware without `calendarRead`. */
export async function readAllSlots(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
): Promise<Map<number, EventFields[]>> {
  const eventsBySlot = new Map<number, EventFields[]>();
  if (!hasCapability(device, 'calendarRead')) return eventsBySlot;
  for (const slot of listNumbers(device.limits.slotCount)) {
    eventsBySlot.set(slot, await readSlot(runtime, client, slot));
  }
  return eventsBySlot;
}
