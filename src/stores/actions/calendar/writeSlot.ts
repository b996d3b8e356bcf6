import { noop } from 'es-toolkit/function/noop';
import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import {
  type CalendarUpload,
  uploadCalendar,
  type UploadResult,
  verifySlot,
} from '../../../services/device/uploadCalendar';
import type { Runtime } from '../../runtime';
import { waitForRecovery } from '../connection/waitForRecovery';

export interface SlotWrite extends CalendarUpload {
  device: Device;
}

export function isUploadSuccessful({ status }: UploadResult): boolean {
  return status === 'verified' || status === 'sent';
}

async function recordResult(
  { stores }: Runtime,
  client: DeviceClient,
  write: SlotWrite,
  result: UploadResult,
) {
  const { slot, events } = write;
  const { setSlot } = stores.slots.getState();
  // Any other result ended before the commit, so the slot still holds its old events.
  if (result.status === 'verified') setSlot(client, slot, events);
  if (result.status === 'mismatch') setSlot(client, slot, result.actual);
  if (result.status === 'unconfirmed') setSlot(client, slot, null);

  const { findDevice, updateDevice } = stores.devices.getState();
  const device = findDevice(write.device.id);
  if (isUploadSuccessful(result) && events.length > 0 && device?.clearedSlots.length) {
    // The upload succeeded, and a failed local write must not report it as failed.
    await updateDevice(device.id, ({ clearedSlots }) => ({
      clearedSlots: clearedSlots.filter((entry) => entry.slot !== slot),
    })).catch(noop);
  }
  return result;
}

async function uploadAndRecord(runtime: Runtime, client: DeviceClient, write: SlotWrite) {
  const result = await uploadCalendar(client, write);
  const canVerifyLater =
    result.status === 'unconfirmed' && hasCapability(write.device, 'calendarRead');
  const recoveredClient = canVerifyLater ? await waitForRecovery(runtime) : null;
  if (!recoveredClient) return recordResult(runtime, client, write, result);
  return recordResult(runtime, recoveredClient, write, await verifySlot(recoveredClient, write));
}

/** Replaces the events of a slot with the screen kept on, and records what the slot now holds. */
export function writeSlot(
  runtime: Runtime,
  client: DeviceClient,
  write: SlotWrite,
): Promise<UploadResult> {
  const { keepAwakeService } = runtime.services;
  const { runUpload } = runtime.stores.slots.getState();
  return runUpload(() =>
    keepAwakeService.runWithScreenOn(() => uploadAndRecord(runtime, client, write)),
  );
}
