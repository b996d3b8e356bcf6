import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as v from 'valibot';
import { isValidIsoDate } from '../date';
import { outputActionSchema } from '../outputAction';
import { createRangeSchema } from '../schemas';

const weekdaysSchema = v.pipe(
  v.array(createRangeSchema(1, 7)),
  v.minLength(1),
  v.checkItems((weekday, index, weekdays) => weekday > (weekdays[index - 1] ?? 0)),
);

/** Builds the schema of an event that has `extraEntries` besides the fields that a device stores. */
export function createEventSchema<Entries extends v.ObjectEntries>(extraEntries: Entries) {
  const commonEntries = {
    ...extraEntries,
    name: v.string(),
    startTime: v.pipe(v.string(), v.isoTimeSecond()),
    ...outputActionSchema.entries,
  };
  return v.union([
    v.object({
      dateMode: v.literal('weekly'),
      date: v.null(),
      weekdays: weekdaysSchema,
      ...commonEntries,
    }),
    v.object({
      dateMode: v.literal('date'),
      date: v.pipe(v.string(), v.check(isValidIsoDate)),
      weekdays: v.pipe(v.array(v.number()), v.empty()),
      ...commonEntries,
    }),
  ]);
}

export const eventFieldsSchema = createEventSchema({});

/** An event as a device, a CSV file or a backup holds it: without local identifiers. */
export type EventFields = v.InferOutput<typeof eventFieldsSchema>;

/** The days on which an event occurs. `weekdays` is ascending, and empty for a dated event. */
export type DateRule =
  | { dateMode: 'weekly'; date: null; weekdays: number[] }
  | { dateMode: 'date'; date: string; weekdays: number[] };

export function createWeeklyRule(weekdays: number[]): DateRule {
  return { dateMode: 'weekly', date: null, weekdays: [...new Set(weekdays)].sort() };
}

export function createDatedRule(date: string): DateRule {
  return { dateMode: 'date', date, weekdays: [] };
}

export function getDateRuleKey({ date, weekdays }: DateRule): string {
  return date ?? weekdays.join('');
}

/** Sorts into upload order: weekly events first, then by date, then by start time. */
export function sortEvents<Event extends EventFields>(events: Event[]): Event[] {
  return sortBy(events, [(event) => event.date ?? '', 'startTime']);
}

/** Returns a string that is equal for two events exactly if a device stores them identically. */
export function getEventKey(event: EventFields): string {
  const { startTime, durationSec, action, output, name } = event;
  return [getDateRuleKey(event), startTime, durationSec, action, output, name].join('\n');
}

/** Returns a string that is equal for two events that differ at most in name. */
export function getEventKeyWithoutName(event: EventFields): string {
  return getEventKey({ ...event, name: '' });
}

/** Compares by content, ignoring order and local identifiers. */
export function areEventListsEqual(first: EventFields[], second: EventFields[]): boolean {
  return isEqual(first.map(getEventKey).sort(), second.map(getEventKey).sort());
}
