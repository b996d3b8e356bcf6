import { writeVolume } from '../../../services/device/commands/audio';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { isOutcomeUnknown } from '../../../services/device/DeviceError';
import { writeAndVerify, type WriteResult } from '../../../services/device/writeAndVerify';
import type { Runtime } from '../../runtime';
import { loadVolume } from './loadRemoteData';

type VolumeResult =
  | WriteResult<number>
  /** A later call replaced `level` and reports the outcome. */
  | { status: 'superseded' };

export async function saveVolume(
  runtime: Runtime,
  client: DeviceClient,
  level: number,
): Promise<VolumeResult> {
  const { remote } = runtime.stores;
  const abortController = new AbortController();
  remote.getState().pendingVolume?.abortController.abort();
  remote.setState({ pendingVolume: { level, abortController } });

  const result = await writeAndVerify({
    expected: level,
    writeValue: () => writeVolume(client, level, abortController.signal),
    readValue: () => loadVolume(runtime, client),
  });
  const isLevelUnknown =
    result.status === 'unconfirmed' ||
    (result.status === 'failed' && isOutcomeUnknown(result.errorKind));
  if (isLevelUnknown) remote.setState({ volume: null });

  if (abortController.signal.aborted) return { status: 'superseded' };
  remote.setState({ pendingVolume: null });
  return result;
}
