import { noop } from 'es-toolkit/function/noop';
import type { Device } from '../../../domain/device';
import type { DeviceOptions } from '../../../domain/firmware';
import type { AccessPointSettings } from '../../../services/device/commands/accessPoint';
import type { Runtime } from '../../runtime';
import { throwIfAborted } from './ConnectionFailure';
import type { JoinCandidate } from './listCandidates';
import type { ReachedDevice } from './reachDevice';

interface Registration {
  deviceId: string;
  host: string;
  reached: ReachedDevice;
  options: DeviceOptions;
  /** Null if neither the join nor the firmware supplied it. */
  accessPoint: AccessPointSettings | null;
  signal: AbortSignal;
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

function buildDevice(
  { services }: Runtime,
  registration: Registration,
  storedDevice?: Device,
): Device {
  const { deviceId, host, reached, options, accessPoint } = registration;
  const { defaultName, ...identity } = reached.identity;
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

async function writeRegistration(runtime: Runtime, registration: Registration) {
  const { storage, stores } = runtime;
  const { findDevice, saveDevice } = stores.devices.getState();
  const { deviceId, reached, signal } = registration;
  const { candidate, isPasswordVerified } = reached;
  throwIfAborted(signal);

  const credentialChanges =
    candidate && isPasswordVerified ? await savePassword(runtime, deviceId, candidate) : {};
  try {
    await saveDevice(deviceId, (storedDevice) => ({
      ...buildDevice(runtime, registration, storedDevice),
      ...credentialChanges,
    }));
  } catch {
    stores.storageStatus.setState({ failedWrite: 'device' });
    return;
  }
  if (findDevice(deviceId)?.pendingSsid === null) {
    await storage.passwords.deletePassword(deviceId, 'pending').catch(noop);
    await storage.passwords.deletePassword(deviceId, 'superseded').catch(noop);
  }
}

/**
 * Saves an identified device. Only a join that verified the password stores that password and
 * settles a pending Wi-Fi change. A failed write is reported and does not fail the connection.
 * Rejects, with nothing written, if `signal` aborts before the first write.
 */
export function registerDevice(runtime: Runtime, registration: Registration): Promise<void> {
  return runtime.storage.runCredentialOperation(() => writeRegistration(runtime, registration));
}
