import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as v from 'valibot';
import { type EventFields, eventFieldsSchema } from '../calendar/event';
import { clockSettingsSchema, timeZoneSettingsSchema } from '../configuration/settings';
import { type Device, outputLabelsSchema } from '../device';
import { hasCapability } from '../firmware';
import { profileFieldsSchema } from '../profiles/profile';
import { positiveIntegerSchema, timestampSchema } from '../schemas';

function requireUniqueKeys<Item>(
  schema: v.GenericSchema<unknown, Item[]>,
  getKey: (item: Item) => unknown,
) {
  return v.pipe(
    schema,
    v.check((items) => uniqBy(items, getKey).length === items.length),
  );
}

const slotSchema = v.object({ slot: positiveIntegerSchema, events: v.array(eventFieldsSchema) });

/** Parsing drops every other field, which keeps SSIDs and local ids out of a backup. */
export const backupContentSchema = v.object({
  name: v.string(),
  createdAt: timestampSchema,
  source: v.object({
    name: v.string(),
    model: v.string(),
    firmware: v.string(),
    serialNumber: v.string(),
  }),
  profiles: requireUniqueKeys(v.array(profileFieldsSchema), ({ index }) => index),
  calendars: requireUniqueKeys(v.array(slotSchema), ({ slot }) => slot),
  /** `drafts` if the firmware could not read its calendars and the user chose them. */
  calendarOrigin: v.picklist(['device', 'drafts']),
  timeZone: v.nullable(timeZoneSettingsSchema),
  clock: v.nullable(clockSettingsSchema),
  outputLabels: requireUniqueKeys(outputLabelsSchema, ({ output }) => output),
});
export type BackupContent = v.InferOutput<typeof backupContentSchema>;

export const backupSchema = v.object({ id: v.string(), ...backupContentSchema.entries });
export type Backup = v.InferOutput<typeof backupSchema>;

/** What a device holds, limited to what its firmware reports. */
export interface DeviceSnapshot extends Pick<BackupContent, 'profiles' | 'timeZone' | 'clock'> {
  /** Empty for firmware without `calendarRead`. */
  eventsBySlot: ReadonlyMap<number, EventFields[]>;
}

export function needsDraftsForBackup(device: Device): boolean {
  return hasCapability(device, 'calendar') && !hasCapability(device, 'calendarRead');
}

export function createBackupContent(
  name: string,
  device: Device,
  snapshot: DeviceSnapshot,
  now: Date,
): BackupContent {
  return v.parse(backupContentSchema, {
    ...snapshot,
    name,
    createdAt: now.toISOString(),
    source: device,
    calendars: [...snapshot.eventsBySlot]
      .map(([slot, events]) => ({ slot, events }))
      .filter(({ events }) => events.length > 0),
    calendarOrigin: needsDraftsForBackup(device) ? 'drafts' : 'device',
    outputLabels: device.outputLabels,
  } satisfies BackupContent);
}
