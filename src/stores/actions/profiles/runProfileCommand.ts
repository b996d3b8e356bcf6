import { isEqual } from 'es-toolkit/predicate/isEqual';
import { findProfile, type ProfileFields } from '../../../domain/profiles/profile';
import { markPending } from '../../../domain/profiles/syncState';
import { clearProfile, writeProfile } from '../../../services/device/commands/profiles';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { isOutcomeUnknown } from '../../../services/device/DeviceError';
import { writeAndVerify, type WriteResult } from '../../../services/device/writeAndVerify';
import type { Runtime } from '../../runtime';
import { readAndMergeProfiles } from './refreshProfiles';
import { updateProfile } from './updateProfile';

/** A mismatch's `actual` is null if the index reads back empty. */
export type ProfileWriteResult = WriteResult<ProfileFields | null>;

export interface ProfileCommand {
  deviceId: string;
  index: number;
  /** Null deletes the profile. */
  expected: ProfileFields | null;
}

/** Sends one command and merges its read-back. Must be called inside `runDeviceOperation`. */
export async function runProfileCommand(
  runtime: Runtime,
  client: DeviceClient,
  { deviceId, index, expected }: ProfileCommand,
): Promise<ProfileWriteResult> {
  const previous = await runtime.stores.profiles.getState().readProfile(deviceId, index);
  // Stored first, so that the record is not left synced if the app is killed during the request.
  await updateProfile(
    runtime,
    deviceId,
    index,
    (stored) => stored && markPending(stored, expected),
  );

  const result = await writeAndVerify({
    expected,
    writeValue: () => (expected ? writeProfile(client, expected) : clearProfile(client, index)),
    readValue: async () =>
      findProfile(await readAndMergeProfiles(runtime, client, deviceId), index),
  });

  if (previous && result.status === 'failed' && !isOutcomeUnknown(result.errorKind)) {
    await updateProfile(runtime, deviceId, index, (stored) => {
      const wasEdited = !isEqual(stored, markPending(previous, expected));
      return wasEdited ? stored : previous;
    });
  }
  return result;
}
