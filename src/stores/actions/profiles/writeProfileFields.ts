import { getProfileFields, type ProfileFields } from '../../../domain/profiles/profile';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import { type ProfileWriteResult, runProfileCommand } from './runProfileCommand';

/** Replaces whatever the device holds at `fields.index`. An unsent edit at that index is kept. */
export function writeProfileFields(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
  fields: ProfileFields,
): Promise<ProfileWriteResult> {
  const { runDeviceOperation } = runtime.stores.profiles.getState();
  const command = { deviceId, index: fields.index, expected: getProfileFields(fields) };
  return runDeviceOperation(() => runProfileCommand(runtime, client, command));
}
