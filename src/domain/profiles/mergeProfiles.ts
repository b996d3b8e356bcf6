import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { getProfileFields, type Profile, type ProfileFields } from './profile';
import { createSyncedProfile, hasUnsentEdit, markUnsent, type ProfileMetadata } from './syncState';

function mergeProfile(
  stored: Profile,
  actual: ProfileFields | null,
  updatedAt: string,
): Profile | null {
  if (actual && isEqual(getProfileFields(stored), actual)) {
    return createSyncedProfile(actual, stored);
  }
  if (!hasUnsentEdit(stored)) {
    return actual && createSyncedProfile(actual, { ...stored, updatedAt });
  }

  const wasCommandExecuted = isEqual(stored.pendingCommand?.expected, actual);
  if (wasCommandExecuted && actual === null) return null;
  // Neither an empty index nor the app's own write is a conflict.
  const baseline = wasCommandExecuted || actual === null ? actual : stored.baseline;
  return markUnsent({ ...stored, pendingCommand: null }, baseline, actual);
}

/** Applies a read of the device to `storedProfiles`, and keeps every unsent edit. */
export function mergeProfiles(
  storedProfiles: Profile[],
  deviceProfiles: ProfileFields[],
  createMetadata: () => ProfileMetadata,
): Profile[] {
  const storedByIndex = new Map(storedProfiles.map((profile) => [profile.index, profile]));
  const actualByIndex = new Map(deviceProfiles.map((fields) => [fields.index, fields]));

  return union([...storedByIndex.keys()], [...actualByIndex.keys()]).flatMap((index) => {
    const stored = storedByIndex.get(index);
    const actual = actualByIndex.get(index) ?? null;
    const metadata = createMetadata();
    if (stored) return mergeProfile(stored, actual, metadata.updatedAt) ?? [];
    return actual ? createSyncedProfile(actual, metadata) : [];
  });
}
