import { maxBy } from 'es-toolkit/array';
import type { CalendarDraft } from '../../../domain/calendar/draft';
import { areEventListsEqual } from '../../../domain/calendar/event';
import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { UploadResult } from '../../../services/device/uploadCalendar';
import type { Runtime } from '../../runtime';
import { readSlot } from './readSlots';
import { isUploadSuccessful, writeSlot } from './writeSlot';

interface SlotRequest {
  device: Device;
  slot: number;
  /** The title of the draft that keeps the slot's events. */
  title: string;
}

/** Returns a draft that restores the slot, and creates one if no draft has the same events. */
async function keepSlotAsDraft(
  runtime: Runtime,
  client: DeviceClient,
  { device, slot, title }: SlotRequest,
): Promise<CalendarDraft | undefined> {
  const { loadDrafts, createDraft } = runtime.stores.drafts.getState();
  const linkedDrafts = (await loadDrafts()).filter(
    ({ deviceId, targetSlot }) => deviceId === device.id && targetSlot === slot,
  );
  if (!hasCapability(device, 'calendarRead'))
    return maxBy(linkedDrafts, ({ updatedAt }) => Date.parse(updatedAt));

  const events = await readSlot(runtime, client, slot);
  if (events.length === 0) return undefined;
  return (
    linkedDrafts.find((draft) => areEventListsEqual(draft.events, events)) ??
    createDraft({ title, events, deviceId: device.id, targetSlot: slot })
  );
}

/** Empties a slot. Rejects, with the slot unchanged, if its events could not be kept first. */
export async function clearSlot(
  runtime: Runtime,
  client: DeviceClient,
  request: SlotRequest,
): Promise<UploadResult> {
  const { device, slot } = request;
  const draft = await keepSlotAsDraft(runtime, client, request);
  const result = await writeSlot(runtime, client, { device, slot, events: [] });
  if (isUploadSuccessful(result)) {
    const clearedSlot = { slot, draftId: draft?.id ?? null };
    await runtime.stores.devices.getState().updateDevice(device.id, ({ clearedSlots }) => ({
      clearedSlots: [...clearedSlots.filter((entry) => entry.slot !== slot), clearedSlot],
    }));
  }
  return result;
}
