import type { Profile, ProfileFields } from '../../../domain/profiles/profile';
import {
  applyEdit,
  createSyncedProfile,
  hasUnsentEdit,
  type ProfileEdit,
} from '../../../domain/profiles/syncState';
import type { Runtime } from '../../runtime';
import { createMetadata, updateProfile } from './updateProfile';

export function saveProfile(runtime: Runtime, deviceId: string, edit: ProfileEdit): Promise<void> {
  return updateProfile(runtime, deviceId, edit.fields.index, (stored) =>
    applyEdit(stored, edit, createMetadata(runtime, deviceId)),
  );
}

/** Replaces the unsent `profile` with `actual`, which the last read found at its index. */
export function discardEdit(
  runtime: Runtime,
  profile: Profile,
  actual: ProfileFields | null,
): Promise<void> {
  const { deviceId, index } = profile;
  return updateProfile(
    runtime,
    deviceId,
    index,
    () => actual && createSyncedProfile(actual, createMetadata(runtime, deviceId)),
  );
}

/** Undoes `discardEdit`, unless the index has a newer edit. */
export function restoreEdit(runtime: Runtime, profile: Profile): Promise<void> {
  return updateProfile(runtime, profile.deviceId, profile.index, (stored) =>
    stored && hasUnsentEdit(stored) ? stored : profile,
  );
}
