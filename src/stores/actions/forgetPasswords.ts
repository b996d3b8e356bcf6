import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { Device } from '../../domain/device';
import type { Runtime } from '../runtime';

/** iOS keeps its own copy of each password with which the app joined. */
async function forgetSystemNetworks({ services }: Runtime, devices: Device[]) {
  const ssids = uniq(compact(devices.flatMap(({ ssid, pendingSsid }) => [ssid, pendingSsid])));
  await Promise.all(ssids.map((ssid) => services.wifiService.forgetNetwork(ssid)));
}

/** Deletes every copy of the passwords of `device`, and leaves its record unchanged. */
export async function deleteDeviceSecrets(runtime: Runtime, device: Device): Promise<void> {
  const { storage, stores } = runtime;
  const entry = await storage.passwords.readPassword(device.id, 'current');
  if (entry?.password === stores.connection.getState().factoryPassword) {
    stores.connection.setState({ factoryPassword: null });
  }
  await storage.passwords.deleteDevicePasswords(device.id);
  await forgetSystemNetworks(runtime, [device]);
}

/** Deletes every copy of every password, and leaves the records unchanged. */
export async function deleteAllSecrets(runtime: Runtime): Promise<void> {
  const { storage, stores } = runtime;
  const { devices } = stores.devices.getState();
  stores.connection.setState({ factoryPassword: null });
  await storage.passwords.deleteAllPasswords(devices.map(({ id }) => id));
  await forgetSystemNetworks(runtime, devices);
}

/** Runs `deleteSecrets` and updates the records of `devices` to match. */
function forgetDevicePasswords(
  { storage, stores }: Runtime,
  devices: Device[],
  deleteSecrets: () => Promise<void>,
) {
  const { findDevice, updateDevice } = stores.devices.getState();
  return storage.runCredentialOperation(async () => {
    const entries = await Promise.all(
      devices.map(async ({ id }) => ({
        id,
        pending: await storage.passwords.readPassword(id, 'pending'),
      })),
    );
    await deleteSecrets();
    for (const { id, pending } of entries) {
      // An empty pending password is no secret: it marks a network that was made open.
      if (pending?.password === '') await storage.passwords.writePassword(id, 'pending', pending);
      if (findDevice(id)?.passwordSaved) await updateDevice(id, { passwordSaved: false });
    }
  });
}

export function forgetPassword(runtime: Runtime, device: Device): Promise<void> {
  return forgetDevicePasswords(runtime, [device], () => deleteDeviceSecrets(runtime, device));
}

export function forgetAllPasswords(runtime: Runtime): Promise<void> {
  const { devices } = runtime.stores.devices.getState();
  return forgetDevicePasswords(runtime, devices, () => deleteAllSecrets(runtime));
}
