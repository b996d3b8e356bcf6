import { noop } from 'es-toolkit/function';
import type { Device } from '../../../domain/device';
import type { DeviceOptions } from '../../../domain/firmware';
import type { AccessPointSettings } from '../../../services/device/commands/accessPoint';
import type { Runtime } from '../../runtime';
import type { JoinCandidate } from './listCandidates';
import type { ReachedDevice } from './reachDevice';

interface Registration {
  deviceId: string;
  host: string;
  reached: ReachedDevice;
  options: DeviceOptions;
  /** Null if neither the join nor the firmware supplied it. */
  accessPoint: AccessPointSettings | null;
}

/** Stores a verified password, and returns the changes that this makes to the device record. */
async function savePassword(
  { storage, stores }: Runtime,
  deviceId: string,
  candidate: JoinCandidate,
): Promise<Partial<Device>> {
  const { ssid, password } = candidate;
  const isRemembered = candidate.isRemembered && password !== '';
  try {
    await storage.passwords.writePassword(deviceId, 'current', { password, isRemembered });
    return { ssid, isSecured: password !== '', passwordSaved: isRemembered, pendingSsid: null };
  } catch {
    if (isRemembered) stores.storageStatus.setState({ failedWrite: 'password' });
    // A pending change stays pending: its entry may be the only copy of the working password.
    return {};
  }
}

function buildDevice({ services, stores }: Runtime, registration: Registration): Device {
  const { deviceId, host, reached, options, accessPoint } = registration;
  const { defaultName, ...identity } = reached.identity;
  const storedDevice = stores.devices.getState().findDevice(deviceId);
  const timestamp = services.getCurrentTime().toISOString();
  const hasPendingChange = storedDevice !== undefined && storedDevice.pendingSsid !== null;
  return {
    id: deviceId,
    name: defaultName.trim() || identity.model,
    ssid: '',
    pendingSsid: null,
    isSecured: true,
    outputLabels: [],
    clearedSlots: [],
    lastTab: null,
    passwordSaved: false,
    createdAt: timestamp,
    ...storedDevice,
    ...identity,
    ...(hasPendingChange ? null : accessPoint),
    host,
    options,
    lastConnectedAt: timestamp,
  };
}

/**
 * Saves an identified device. Only a join that verified the password stores that password and
 * settles a pending Wi-Fi change. A failed write is reported and does not fail the connection.
 */
export async function registerDevice(runtime: Runtime, registration: Registration): Promise<void> {
  const { storage, stores } = runtime;
  const { deviceId, reached } = registration;
  const { candidate, isPasswordVerified } = reached;
  const credentialChanges =
    candidate && isPasswordVerified ? await savePassword(runtime, deviceId, candidate) : {};
  const device = { ...buildDevice(runtime, registration), ...credentialChanges };

  try {
    await stores.devices.getState().saveDevice(device);
  } catch {
    stores.storageStatus.setState({ failedWrite: 'device' });
    return;
  }
  if (device.pendingSsid === null) {
    await storage.passwords.deletePassword(deviceId, 'pending').catch(noop);
  }
}
