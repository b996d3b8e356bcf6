import type { Device } from '../../domain/device';
import type { Runtime } from '../runtime';
import { closeConnection } from './connection/disconnectDevice';
import { deleteDeviceSecrets } from './forgetPasswords';

/** Deletes the profiles and the log of a device, and unlinks its drafts. */
export async function deleteDependentData({ stores }: Runtime, deviceId: string): Promise<void> {
  await stores.profiles.getState().deleteProfiles(deviceId);
  await stores.commandLog.getState().deleteLog(deviceId);

  const { loadDrafts, linkDraft } = stores.drafts.getState();
  for (const draft of await loadDrafts()) {
    if (draft.deviceId === deviceId) {
      await linkDraft(draft.id, { deviceId: null, targetSlot: null });
    }
  }
}

/** The record goes last, so an interrupted deletion stays listed and can be repeated. */
export function deleteDevice(runtime: Runtime, device: Device): Promise<void> {
  const { storage, stores } = runtime;
  if (stores.connection.getState().deviceId === device.id) closeConnection(runtime);

  return storage.runCredentialOperation(async () => {
    await deleteDeviceSecrets(runtime, device);
    await deleteDependentData(runtime, device.id);
    await stores.devices.getState().deleteDeviceRecord(device.id);
    // A request that was in flight may have been logged while the record still existed.
    await stores.commandLog.getState().deleteLog(device.id);
  });
}
