import { difference } from 'es-toolkit/array/difference';
import type { Runtime } from '../runtime';
import { deleteDependentData } from './deleteDevice';

/** Deletes the values that were reported as unreadable, and the data of each device among them. */
export function deleteUnreadableData(runtime: Runtime): Promise<void> {
  const { storage } = runtime;
  return storage.runCredentialOperation(async () => {
    const previousDeviceIds = await storage.devices.listIds();
    // First, because loading the drafts can find unreadable ones that the user was not told about.
    await storage.deleteUnreadableRecords();
    for (const deviceId of difference(previousDeviceIds, await storage.devices.listIds())) {
      await deleteDependentData(runtime, deviceId);
      await storage.passwords.deleteDevicePasswords(deviceId);
    }
  });
}
