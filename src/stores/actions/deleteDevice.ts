import type { Device } from '../../domain/device';
import type { Runtime } from '../runtime';
import { closeConnection } from './connection/disconnectDevice';
import { deleteDeviceSecrets } from './forgetPasswords';

/** The record goes last, so an interrupted deletion stays listed and can be repeated. */
export async function deleteDevice(runtime: Runtime, device: Device): Promise<void> {
  const { stores } = runtime;
  if (stores.connection.getState().deviceId === device.id) closeConnection(runtime);

  await deleteDeviceSecrets(runtime, device);
  await stores.profiles.getState().deleteProfiles(device.id);
  await stores.commandLog.getState().deleteLog(device.id);

  const { loadDrafts, linkDraft } = stores.drafts.getState();
  for (const { id, deviceId } of await loadDrafts()) {
    if (deviceId === device.id) await linkDraft(id, { deviceId: null, targetSlot: null });
  }
  await stores.devices.getState().deleteDeviceRecord(device.id);
}
