import * as v from 'valibot';
import { outputActionSchema } from '../outputAction';
import { integerSchema, positiveIntegerSchema, timestampSchema } from '../schemas';

/** A profile as a device or a backup holds it. */
export const profileFieldsSchema = v.object({
  index: positiveIntegerSchema,
  name: v.string(),
  inputNo: integerSchema,
  ...outputActionSchema.entries,
});
export type ProfileFields = v.InferOutput<typeof profileFieldsSchema>;

export const profileSchema = v.object({
  ...profileFieldsSchema.entries,
  id: v.string(),
  deviceId: v.string(),
  syncState: v.picklist(['local', 'synced', 'modified']),
  /** What the device held at this index when the profile was last synced; null if never. */
  baseline: v.nullable(profileFieldsSchema),
  updatedAt: timestampSchema,
});
export type Profile = v.InferOutput<typeof profileSchema>;
