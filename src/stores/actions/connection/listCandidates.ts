import { uniqWith } from 'es-toolkit/array/uniqWith';
import type { Device } from '../../../domain/device';
import type { PasswordEntry } from '../../../services/storage/passwordStorage';
import type { ConnectionTarget } from '../../connectionStore';
import type { Runtime } from '../../runtime';

/** One set of credentials to try. */
export interface JoinCandidate extends PasswordEntry {
  ssid: string;
}

async function readCurrentPassword({ storage }: Runtime, device: Device) {
  if (!device.isSecured) return { password: '', isRemembered: false };
  return storage.passwords.readPassword(device.id, 'current');
}

/**
 * Lists the credentials for `target` in the order in which to try them: after a Wi-Fi change, the
 * new set and then the old. An empty list means that the user must enter a password.
 */
export async function listCandidates(
  runtime: Runtime,
  target: ConnectionTarget,
  enteredPassword: PasswordEntry | null,
): Promise<JoinCandidate[]> {
  const device = runtime.stores.devices.getState().findDevice(target.deviceId);
  const currentPassword = device ? await readCurrentPassword(runtime, device) : null;

  if (!device || device.pendingSsid === null) {
    const entry = enteredPassword ?? currentPassword;
    return entry ? [{ ...entry, ssid: target.ssid }] : [];
  }

  const newPassword =
    enteredPassword ?? (await runtime.storage.passwords.readPassword(device.id, 'pending'));
  if (!newPassword) return [];
  const supersededPassword = await runtime.storage.passwords.readPassword(device.id, 'superseded');
  const oldCandidates = [enteredPassword, supersededPassword, currentPassword].flatMap((entry) =>
    entry ? [{ ...entry, ssid: device.ssid }] : [],
  );
  return uniqWith(
    [{ ...newPassword, ssid: device.pendingSsid }, ...oldCandidates],
    (first, second) => first.ssid === second.ssid && first.password === second.password,
  );
}
