import { compact, uniq } from 'es-toolkit/array';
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

export async function forgetPassword(runtime: Runtime, device: Device): Promise<void> {
  await deleteDeviceSecrets(runtime, device);
  await runtime.stores.devices.getState().updateDevice(device.id, { passwordSaved: false });
}

export async function forgetAllPasswords(runtime: Runtime): Promise<void> {
  await deleteAllSecrets(runtime);
  const { devices, updateDevice } = runtime.stores.devices.getState();
  for (const { id, passwordSaved } of devices) {
    if (passwordSaved) await updateDevice(id, { passwordSaved: false });
  }
}
