import { pick } from 'es-toolkit/object/pick';
import * as v from 'valibot';
import type { Device } from '../device';
import { listNumbers } from '../firmware';
import { type ActionFieldName, findInvalidFields, outputActionSchema } from '../outputAction';
import { integerSchema, positiveIntegerSchema, timestampSchema } from '../schemas';

/** A profile as a device or a backup holds it. */
export const profileFieldsSchema = v.object({
  index: positiveIntegerSchema,
  name: v.string(),
  inputNo: integerSchema,
  ...outputActionSchema.entries,
});
export type ProfileFields = v.InferOutput<typeof profileFieldsSchema>;

const pendingCommandSchema = v.object({
  /** What the device holds if it executed the command. Null for a deletion. */
  expected: v.nullable(profileFieldsSchema),
  /** True if only this command, and no local edit, keeps the profile from being synced. */
  wasSynced: v.boolean(),
});

export const profileSchema = v.object({
  ...profileFieldsSchema.entries,
  id: v.string(),
  deviceId: v.string(),
  syncState: v.picklist(['local', 'synced', 'modified']),
  /** The device's version that a send may replace without asking; null if there is none. */
  baseline: v.nullable(profileFieldsSchema),
  /** What the last read found at this index, if it was neither this profile nor `baseline`. */
  conflict: v.nullish(profileFieldsSchema, null),
  /** A command for this index whose outcome no read has shown yet. */
  pendingCommand: v.nullish(pendingCommandSchema, null),
  updatedAt: timestampSchema,
});
export type Profile = v.InferOutput<typeof profileSchema>;

export type ProfileFieldName = ActionFieldName | 'inputNo';

export function getProfileFields(profile: ProfileFields): ProfileFields {
  return pick(profile, ['index', 'name', 'inputNo', 'action', 'output', 'durationSec']);
}

export function findProfile<Item extends ProfileFields>(
  profiles: Item[],
  index: number,
): Item | null {
  return profiles.find((profile) => profile.index === index) ?? null;
}

export function isSupportedInput({ limits }: Pick<Device, 'limits'>, inputNo: number): boolean {
  return inputNo >= 1 && inputNo <= limits.inputCount;
}

/** Lists the fields of `profile` that `device` would reject. */
export function findInvalidProfileFields(
  profile: ProfileFields,
  device: Pick<Device, 'limits' | 'options'>,
): ProfileFieldName[] {
  const invalidFields = findInvalidFields(profile, device.options);
  return isSupportedInput(device, profile.inputNo) ? invalidFields : [...invalidFields, 'inputNo'];
}

/** Returns the lowest unused index, or undefined if all `maxProfileCount` are used. */
export function findFreeIndex(
  profiles: ProfileFields[],
  maxProfileCount: number,
): number | undefined {
  const usedIndexes = new Set(profiles.map(({ index }) => index));
  return listNumbers(maxProfileCount).find((index) => !usedIndexes.has(index));
}
