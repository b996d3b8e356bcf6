import type { IdentifiedDevice } from '../../../services/device/deviceProbe';
import type { ConnectionTarget } from '../../connectionStore';
import type { Runtime } from '../../runtime';
import { ConnectionFailure, throwIfAborted } from './ConnectionFailure';
import type { JoinCandidate } from './listCandidates';
import { probeHost } from './probeHost';

export interface ConnectionAttempt {
  target: ConnectionTarget;
  signal: AbortSignal;
}

export interface ReachedDevice extends IdentifiedDevice {
  /** Null if the user joined the network in the system settings. */
  candidate: JoinCandidate | null;
  isPasswordVerified: boolean;
}

/** Resolves whether the join verified the password. */
async function joinNetwork(
  { services: { wifiService } }: Runtime,
  candidate: JoinCandidate | null,
  signal: AbortSignal,
): Promise<boolean> {
  if (candidate === null) {
    if (!(await wifiService.bindCurrentNetwork())) throw new ConnectionFailure('notFound');
    return false;
  }
  const result = await wifiService.joinNetwork(candidate, signal);
  if (result.status === 'blocked') throw new ConnectionFailure('permission', result.blocker);
  if (result.status === 'failed') throw new ConnectionFailure(result.reason);
  return result.status === 'joined' && result.isPasswordVerified;
}

async function joinAndProbe(
  runtime: Runtime,
  { target, signal }: ConnectionAttempt,
  candidate: JoinCandidate | null,
): Promise<ReachedDevice> {
  throwIfAborted(signal);
  const isPasswordVerified = await joinNetwork(runtime, candidate, signal);
  throwIfAborted(signal);
  runtime.stores.connection.getState().dispatchEvent({ type: 'joined' });
  const identifiedDevice = await probeHost(runtime, target.host, signal);
  return { ...identifiedDevice, candidate, isPasswordVerified };
}

/** Tries `candidates` in order, until the expected device answers or none is left. */
export async function reachDevice(
  runtime: Runtime,
  attempt: ConnectionAttempt,
  candidates: (JoinCandidate | null)[],
): Promise<ReachedDevice> {
  const { deviceId, isReconnect } = attempt.target;
  const expectedDevice = runtime.stores.devices.getState().findDevice(deviceId);
  const failures: ConnectionFailure[] = [];

  for (const candidate of candidates) {
    try {
      const reached = await joinAndProbe(runtime, attempt, candidate);
      const isExpectedDevice = reached.identity.serialNumber === expectedDevice?.serialNumber;
      const acceptsOtherDevice = !isReconnect && candidate === candidates.at(-1);
      if (isExpectedDevice || acceptsOtherDevice) return reached;
      failures.push(new ConnectionFailure('noResponse', 'otherDevice'));
    } catch (error) {
      if (!(error instanceof ConnectionFailure) || error.reason === 'permission') throw error;
      failures.push(error);
    }
  }
  // After a Wi-Fi change one of the two SSIDs is always absent, so other reasons take priority.
  throw failures.find(({ reason }) => reason !== 'notFound') ?? new ConnectionFailure('notFound');
}
