import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import {
  type ProfileCommand,
  type ProfileWriteResult,
  runProfileCommand,
} from './runProfileCommand';

/** Replaces or clears whatever the device holds at an index, with no check for a conflict. */
export function replaceDeviceProfile(
  runtime: Runtime,
  client: DeviceClient,
  command: ProfileCommand,
): Promise<ProfileWriteResult> {
  const { runDeviceOperation } = runtime.stores.profiles.getState();
  return runDeviceOperation(() => runProfileCommand(runtime, client, command));
}
