import { countErrors } from '../../../domain/configuration/status';
import { sendCounterReset } from '../../../services/device/commands/status';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { writeAndVerify, type WriteResult } from '../../../services/device/writeAndVerify';
import type { Runtime } from '../../runtime';
import { refreshStatus } from './refreshStatus';

/** A mismatch holds the sum of the counters that were read back. */
export function resetCounters(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
): Promise<WriteResult<number>> {
  return writeAndVerify({
    expected: 0,
    writeValue: () => sendCounterReset(client),
    readValue: () => refreshStatus(runtime, client, deviceId).then(countErrors),
  });
}
