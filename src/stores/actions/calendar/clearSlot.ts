import { noop } from 'es-toolkit/function/noop';
import { listLinkedDrafts } from '../../../domain/calendar/draft';
import { hasCapability } from '../../../domain/firmware';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { UploadResult } from '../../../services/device/uploadCalendar';
import type { Runtime } from '../../runtime';
import { copySlotToDraft, type SlotCopy } from './copySlotToDraft';
import { isUploadSuccessful, writeSlot } from './writeSlot';

/** Empties a slot. Rejects, with the slot unchanged, if its events could not be kept first. */
export async function clearSlot(
  runtime: Runtime,
  client: DeviceClient,
  request: SlotCopy,
): Promise<UploadResult> {
  const { device, slot } = request;
  const draft = hasCapability(device, 'calendarRead')
    ? await copySlotToDraft(runtime, client, request)
    : listLinkedDrafts(await runtime.stores.drafts.getState().loadDrafts(), device.id, slot)[0];
  const result = await writeSlot(runtime, client, { device, slot, events: [] });
  if (isUploadSuccessful(result)) {
    const clearedSlot = { slot, draftId: draft?.id ?? null };
    // The slot is already empty, and a failed local write must not report the opposite.
    await runtime.stores.devices
      .getState()
      .updateDevice(device.id, ({ clearedSlots }) => ({
        clearedSlots: [...clearedSlots.filter((entry) => entry.slot !== slot), clearedSlot],
      }))
      .catch(noop);
  }
  return result;
}
