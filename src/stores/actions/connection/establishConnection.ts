import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import {
  type AccessPointSettings,
  readAccessPoint,
} from '../../../services/device/commands/accessPoint';
import { readOptions } from '../../../services/device/commands/options';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { startHeartbeat } from '../../../services/device/heartbeat';
import type { Runtime } from '../../runtime';
import { ConnectionFailure, throwIfAborted } from './ConnectionFailure';
import type { JoinCandidate } from './listCandidates';
import { createLogWriter } from './logWriter';
import { type ConnectionAttempt, reachDevice, type ReachedDevice } from './reachDevice';
import { registerDevice } from './registerDevice';

async function getAccessPoint(
  client: DeviceClient,
  { candidate, identity, isPasswordVerified }: ReachedDevice,
  storedDevice: Device | undefined,
): Promise<AccessPointSettings | null> {
  if (!candidate) return hasCapability(identity, 'wifi') ? readAccessPoint(client) : null;
  const { ssid, password } = candidate;
  // An unverified join succeeds with any password, even an empty one.
  if (storedDevice && !isPasswordVerified) return { ssid, isSecured: storedDevice.isSecured };
  return { ssid, isSecured: password !== '' };
}

/** A password that Forget has deleted since the join must not be stored again. */
function getRejoinCandidate({ candidate }: ReachedDevice, device?: Device) {
  return candidate && !device?.passwordSaved ? { ...candidate, isRemembered: false } : candidate;
}

/** Rejoins and identifies once. A network that the user joined is only probed again. */
function recoverConnection(runtime: Runtime, attempt: ConnectionAttempt, reached: ReachedDevice) {
  const { state, deviceId, dispatchEvent } = runtime.stores.connection.getState();
  if (state.status !== 'connected') return;
  dispatchEvent({ type: 'linkLost' }, { client: null });
  const target = { ...attempt.target, deviceId, isReconnect: true };
  const device = runtime.stores.devices.getState().findDevice(deviceId);
  void establishConnection(runtime, { ...attempt, target }, [getRejoinCandidate(reached, device)]);
}

async function openClient(runtime: Runtime, attempt: ConnectionAttempt, reached: ReachedDevice) {
  const { services, stores } = runtime;
  const { signal } = attempt;
  const { host } = attempt.target;
  const { devices } = stores.devices.getState();
  const storedDevice = devices.find(
    ({ serialNumber }) => serialNumber === reached.identity.serialNumber,
  );
  const deviceId = storedDevice?.id ?? services.generateId();
  const logWriter = createLogWriter(runtime, deviceId);

  let accessPoint: AccessPointSettings | null = null;
  const client = reached.createClient({
    isOnDeviceNetwork: async () =>
      !accessPoint || services.wifiService.isOnNetwork(accessPoint.ssid),
    onLinkLost: () => recoverConnection(runtime, attempt, reached),
    onLogEntry: logWriter.addEntry,
  });
  throwIfAborted(signal);
  signal.addEventListener('abort', () => client.close());

  try {
    const options = await readOptions(client);
    accessPoint = await getAccessPoint(client, reached, storedDevice);
    await registerDevice(runtime, { deviceId, host, reached, options, accessPoint, signal });
  } catch (error) {
    client.close();
    throw error;
  }
  logWriter.flushEntries();
  throwIfAborted(signal);

  if (reached.candidate && reached.isPasswordVerified) {
    const { password } = reached.candidate;
    stores.connection.setState({ verifiedPassword: password });
    if (!storedDevice && password !== '') stores.connection.setState({ factoryPassword: password });
  }
  startHeartbeat(client, services.appStateService);
  stores.connection.getState().dispatchEvent({ type: 'identified' }, { client, deviceId });
}

/** Takes the state from `joining` or `lost` to `connected` or `failed`. Never rejects. */
export async function establishConnection(
  runtime: Runtime,
  attempt: ConnectionAttempt,
  candidates: (JoinCandidate | null)[],
): Promise<void> {
  try {
    await openClient(runtime, attempt, await reachDevice(runtime, attempt, candidates));
  } catch (error) {
    if (attempt.signal.aborted) return;
    const { reason, detail } =
      error instanceof ConnectionFailure ? error : new ConnectionFailure('noResponse');
    void runtime.services.wifiService.releaseNetwork();
    runtime.stores.connection
      .getState()
      .dispatchEvent({ type: 'failed', reason }, { failureDetail: detail });
  }
}
