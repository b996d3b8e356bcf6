import { delay } from 'es-toolkit/promise/delay';
import { requireDeviceError } from '../../../services/device/DeviceError';
import type { IdentifiedDevice } from '../../../services/device/deviceProbe';
import type { Runtime } from '../../runtime';
import { ConnectionFailure } from './ConnectionFailure';

const RETRY_DELAY_MS = 1000;
// Until the first success the user may still be reading the Local Network alert.
const FIRST_USE_ATTEMPT_COUNT = 30;
const LATER_ATTEMPT_COUNT = 3;

/** Resolves null if the iOS Local Network alert may have caused the failure. */
async function identifyOnce(
  { services, deviceProbe }: Runtime,
  host: string,
  signal: AbortSignal,
): Promise<IdentifiedDevice | null> {
  let wasInactive = !services.appStateService.isActive();
  const unsubscribe = services.appStateService.subscribe((isActive) => {
    if (!isActive) wasInactive = true;
  });
  try {
    return await deviceProbe.identifyDevice(host, signal);
  } catch (error) {
    const { kind } = requireDeviceError(error);
    const isInconclusive = kind === 'network' || (kind === 'timeout' && wasInactive);
    if (services.wifiService.hasLocalNetworkAlert && isInconclusive) return null;
    throw new ConnectionFailure('unsupported');
  } finally {
    unsubscribe();
  }
}

/** Identifies the device at `host`, and repeats the identification only while it is inconclusive. */
export async function probeHost(
  runtime: Runtime,
  host: string,
  signal: AbortSignal,
): Promise<IdentifiedDevice> {
  const hasConnectedBefore = runtime.stores.devices.getState().devices.length > 0;
  const maxAttemptCount = hasConnectedBefore ? LATER_ATTEMPT_COUNT : FIRST_USE_ATTEMPT_COUNT;

  for (let attemptCount = 1; ; attemptCount += 1) {
    const identifiedDevice = await identifyOnce(runtime, host, signal);
    if (identifiedDevice) return identifiedDevice;
    if (attemptCount === maxAttemptCount) throw new ConnectionFailure('noResponse', 'localNetwork');
    do {
      await delay(RETRY_DELAY_MS, { signal });
    } while (!runtime.services.appStateService.isActive());
  }
}
