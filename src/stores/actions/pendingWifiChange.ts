import { noop } from 'es-toolkit/function/noop';
import type { Credentials } from '../../domain/credentials';
import type { Device } from '../../domain/device';
import type { Runtime } from '../runtime';

// Both exported functions must be called inside `runCredentialOperation`. They order their writes
// so that, after any one of them, `listCandidates` includes the credentials that the device has.
// `device` is the record as it was before the change.

export interface WifiChange extends Credentials {
  isRemembered: boolean;
  /** The SSID that the device reports now. */
  currentSsid: string;
}

async function revertPasswords({ storage: { passwords } }: Runtime, device: Device) {
  const earlierEntry =
    device.pendingSsid === null ? null : await passwords.readPassword(device.id, 'superseded');
  if (earlierEntry) await passwords.writePassword(device.id, 'pending', earlierEntry);
  else await passwords.deletePassword(device.id, 'pending');
}

export async function storePendingChange(
  runtime: Runtime,
  device: Device,
  change: WifiChange,
): Promise<void> {
  const { passwords } = runtime.storage;
  const { updateDevice } = runtime.stores.devices.getState();
  const { ssid, password, currentSsid } = change;

  // Also written if unchanged: after a failed write, the stored record is older than `device`.
  await updateDevice(device.id, { ssid: currentSsid });
  // A join that verified no password, as in the system settings, leaves a change pending.
  const earlierEntry =
    device.pendingSsid === null ? null : await passwords.readPassword(device.id, 'pending');
  if (earlierEntry) await passwords.writePassword(device.id, 'superseded', earlierEntry);

  // An empty password is no secret, and must outlive the app to mark the network as open.
  const isRemembered = change.isRemembered || password === '';
  const passwordSaved = device.passwordSaved || (change.isRemembered && password !== '');
  try {
    await passwords.writePassword(device.id, 'pending', { password, isRemembered });
    await updateDevice(device.id, { pendingSsid: ssid, passwordSaved });
  } catch (error) {
    await revertPasswords(runtime, device).catch(noop);
    throw error;
  }
}

/** Undoes `storePendingChange`, unless a connection has settled the change or the device is deleted. */
export async function discardPendingChange(runtime: Runtime, device: Device): Promise<void> {
  const { findDevice, updateDevice } = runtime.stores.devices.getState();
  const { id, pendingSsid, passwordSaved } = device;
  if (!findDevice(id)?.pendingSsid) return;
  await updateDevice(id, { pendingSsid, passwordSaved });
  await revertPasswords(runtime, device);
}
