import { noop } from 'es-toolkit/function/noop';
import type { CalendarDraft } from '../../../domain/calendar/draft';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { UploadResult } from '../../../services/device/uploadCalendar';
import type { Runtime } from '../../runtime';
import { isUploadSuccessful, type SlotWrite, writeSlot } from './writeSlot';

/** Uploads the events that `draft` has now, and links it to the slot if that succeeds. */
export async function uploadDraft(
  runtime: Runtime,
  client: DeviceClient,
  draft: CalendarDraft,
  target: Omit<SlotWrite, 'events'>,
): Promise<UploadResult> {
  const result = await writeSlot(runtime, client, { ...target, events: draft.events });
  if (isUploadSuccessful(result)) {
    const link = { deviceId: target.device.id, targetSlot: target.slot };
    // The upload succeeded, and a failed local write must not report it as failed.
    await runtime.stores.drafts.getState().linkDraft(draft.id, link).catch(noop);
  }
  return result;
}
