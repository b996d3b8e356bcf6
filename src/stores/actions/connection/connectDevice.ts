import { DEFAULT_HOST } from '../../../domain/credentials';
import { type Device, getExpectedSsid } from '../../../domain/device';
import type { ConnectionPrompt, ConnectionTarget, JoinMethod } from '../../connectionStore';
import type { Runtime } from '../../runtime';
import { closeConnection } from './disconnectDevice';
import { establishConnection } from './establishConnection';
import { listCandidates } from './listCandidates';

export function createDeviceTarget(device: Device, isReconnect = false): ConnectionTarget {
  return { deviceId: device.id, ssid: getExpectedSsid(device), host: device.host, isReconnect };
}

export function createNetworkTarget(ssid: string): ConnectionTarget {
  return { deviceId: null, ssid, host: DEFAULT_HOST, isReconnect: false };
}

/** Ends any connection and waits for the user to answer `prompt`. */
export function showConnectionPrompt(
  runtime: Runtime,
  target: ConnectionTarget,
  prompt: ConnectionPrompt,
): void {
  closeConnection(runtime);
  runtime.stores.connection.setState({ target, prompt, deviceId: target.deviceId });
}

/** Ends any connection and connects to `target`. The connection store receives the result. */
export async function connectDevice(
  runtime: Runtime,
  target: ConnectionTarget,
  method: JoinMethod,
): Promise<void> {
  if (target.ssid === '' && method.kind !== 'systemSettings') {
    return showConnectionPrompt(runtime, target, 'systemSettings');
  }

  closeConnection(runtime);
  const abortController = new AbortController();
  const attempt = { target, signal: abortController.signal };
  runtime.stores.connection
    .getState()
    .dispatchEvent(
      { type: 'started' },
      { target, method, abortController, deviceId: target.deviceId },
    );
  if (method.kind === 'systemSettings') return establishConnection(runtime, attempt, [null]);

  const enteredPassword = method.kind === 'enteredPassword' ? method : null;
  const candidates = await listCandidates(runtime, target, enteredPassword);
  if (attempt.signal.aborted) return;
  if (candidates.length === 0) return showConnectionPrompt(runtime, target, 'password');
  return establishConnection(runtime, attempt, candidates);
}
