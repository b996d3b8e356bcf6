import { mergeProfiles } from '../../../domain/profiles/mergeProfiles';
import type { ProfileFields } from '../../../domain/profiles/profile';
import { readProfiles } from '../../../services/device/commands/profiles';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import { createMetadata } from './updateProfile';

/** Must be called inside `runDeviceOperation`. */
export async function readAndMergeProfiles(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
): Promise<ProfileFields[]> {
  const deviceProfiles = await readProfiles(client);
  await runtime.stores.profiles.getState().cacheProfiles(deviceId, (profiles) => {
    // Deleting a device closes its client first, so a late response writes nothing.
    if (client.closeSignal.aborted) return profiles;
    return mergeProfiles(profiles, deviceProfiles, () => createMetadata(runtime, deviceId));
  });
  return deviceProfiles;
}

/** Merges the device's profiles into the stored ones and returns them, or throws a DeviceError. */
export function refreshProfiles(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
): Promise<ProfileFields[]> {
  const { runDeviceOperation } = runtime.stores.profiles.getState();
  return runDeviceOperation(() => readAndMergeProfiles(runtime, client, deviceId));
}
