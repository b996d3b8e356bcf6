import { isEqual } from 'es-toolkit/predicate/isEqual';
import { getProfileFields, type Profile, type ProfileFields } from './profile';

/** The values for a record that is written now. An existing record keeps its `id`. */
export type ProfileMetadata = Pick<Profile, 'id' | 'deviceId' | 'updatedAt'>;

export interface ProfileEdit {
  fields: ProfileFields;
  /** The values that the edit started from. Null for a new profile. */
  initialFields: ProfileFields | null;
}

export function hasUnsentEdit(profile: Profile): boolean {
  return profile.syncState !== 'synced' && !profile.pendingCommand?.wasSynced;
}

/** Whether the device is known to hold no version of `profile`. */
export function isLocalOnly(profile: Profile): boolean {
  return profile.syncState === 'local' && profile.pendingCommand === null;
}

export function createSyncedProfile(fields: ProfileFields, metadata: ProfileMetadata): Profile {
  return {
    ...metadata,
    ...fields,
    syncState: 'synced',
    baseline: fields,
    conflict: null,
    pendingCommand: null,
  };
}

/** Marks `profile` as an unsent edit of `baseline`, on a device last seen to hold `actual`. */
export function markUnsent(
  profile: Profile,
  baseline: ProfileFields | null,
  actual: ProfileFields | null,
): Profile {
  return {
    ...profile,
    syncState: baseline ? 'modified' : 'local',
    baseline,
    conflict: isEqual(actual, baseline) ? null : actual,
  };
}

/** Records that the device may hold `expected` from now on. Null stands for a deletion. */
export function markPending(profile: Profile, expected: ProfileFields | null): Profile {
  return {
    ...profile,
    syncState: profile.syncState === 'local' ? 'local' : 'modified',
    pendingCommand: { expected, wasSynced: !hasUnsentEdit(profile) },
  };
}

/**
 * Only a read makes a profile synced. An edit back to `baseline` does not, because the device may
 * have changed since.
 */
export function applyEdit(
  stored: Profile | null,
  { fields, initialFields }: ProfileEdit,
  metadata: ProfileMetadata,
): Profile {
  if (!stored) {
    return {
      ...metadata,
      ...fields,
      syncState: 'local',
      baseline: null,
      conflict: null,
      pendingCommand: null,
    };
  }
  if (stored.syncState === 'synced' && isEqual(getProfileFields(stored), fields)) return stored;

  const expected = stored.pendingCommand?.expected;
  const edited = {
    ...stored,
    ...fields,
    updatedAt: metadata.updatedAt,
    // A pending deletion is dropped, so that the next read cannot delete this edit.
    pendingCommand: expected ? { expected, wasSynced: false } : null,
  };
  // A refresh may have replaced `initialFields` with a version that the user has not seen.
  return hasUnsentEdit(stored) ? edited : markUnsent(edited, initialFields, stored.baseline);
}
