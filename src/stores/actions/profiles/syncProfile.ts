import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Device } from '../../../domain/device';
import {
  findInvalidProfileFields,
  findProfile,
  getProfileFields,
  type ProfileFields,
} from '../../../domain/profiles/profile';
import { hasUnsentEdit, markUnsent } from '../../../domain/profiles/syncState';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { requireDeviceError } from '../../../services/device/DeviceError';
import type { Runtime } from '../../runtime';
import { readAndMergeProfiles } from './refreshProfiles';
import { type ProfileWriteResult, runProfileCommand } from './runProfileCommand';
import { updateProfile } from './updateProfile';

/** With any status but those of ProfileWriteResult, no command was sent. */
export type ProfileSyncResult =
  | ProfileWriteResult
  | { status: 'readFailed' }
  | { status: 'invalid' }
  /** The profile was edited while its deletion was queued. */
  | { status: 'superseded' }
  /** Repeat the call with `actual` as `acceptedConflict` to replace it. */
  | { status: 'conflict'; actual: ProfileFields };

interface ProfileTarget {
  device: Device;
  index: number;
  /** The device's version that the user has agreed to lose. */
  acceptedConflict?: ProfileFields;
}

/** Reads the device before `operation`, because another phone may have changed it. */
function runAfterRead(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
  operation: (deviceProfiles: ProfileFields[]) => Promise<ProfileSyncResult>,
): Promise<ProfileSyncResult> {
  const { runDeviceOperation } = runtime.stores.profiles.getState();
  return runDeviceOperation(() =>
    readAndMergeProfiles(runtime, client, deviceId).then(operation, (error: unknown) => {
      requireDeviceError(error);
      return { status: 'readFailed' };
    }),
  );
}

/** Sends the stored profile at `index`, unless the device already holds it. */
export async function sendProfile(
  runtime: Runtime,
  client: DeviceClient,
  { device, index, acceptedConflict }: ProfileTarget,
): Promise<ProfileSyncResult> {
  const deviceId = device.id;
  // Otherwise the read would replace a synced profile with the device's newer version.
  await updateProfile(runtime, deviceId, index, (stored) =>
    stored?.syncState === 'synced' ? { ...stored, syncState: 'modified' } : stored,
  );
  return runAfterRead(runtime, client, deviceId, async () => {
    const profile = await runtime.stores.profiles.getState().readProfile(deviceId, index);
    if (!profile || findInvalidProfileFields(profile, device).length > 0) {
      return { status: 'invalid' };
    }
    if (profile.syncState === 'synced') return { status: 'verified' };
    if (profile.conflict && !isEqual(profile.conflict, acceptedConflict)) {
      return { status: 'conflict', actual: profile.conflict };
    }

    const expected = getProfileFields(profile);
    const result = await runProfileCommand(runtime, client, { deviceId, index, expected });
    if (result.status === 'mismatch') {
      // `result.actual` comes from this write, so it is not a conflict for the next attempt.
      await updateProfile(runtime, deviceId, index, (stored) =>
        stored && hasUnsentEdit(stored) ? markUnsent(stored, result.actual, result.actual) : stored,
      );
    }
    return result;
  });
}

/** Deletes the profile at `index` from the device, and from the phone once it reads back empty. */
export async function deleteProfile(
  runtime: Runtime,
  client: DeviceClient,
  { device, index, acceptedConflict }: ProfileTarget,
): Promise<ProfileSyncResult> {
  const { readProfile } = runtime.stores.profiles.getState();
  const profile = await readProfile(device.id, index);
  const knownVersions = [profile?.baseline, profile?.pendingCommand?.expected, acceptedConflict];
  return runAfterRead(runtime, client, device.id, async (deviceProfiles) => {
    const current = await readProfile(device.id, index);
    const isEdited =
      current &&
      hasUnsentEdit(current) &&
      !isEqual(getProfileFields(current), profile && getProfileFields(profile));
    if (isEdited) return { status: 'superseded' };

    const actual = findProfile(deviceProfiles, index);
    if (actual && !knownVersions.some((version) => isEqual(version, actual))) {
      return { status: 'conflict', actual };
    }
    return runProfileCommand(runtime, client, { deviceId: device.id, index, expected: null });
  });
}
