import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { formatIsoDate } from '../date';
import type { DeviceOptions } from '../firmware';
import { isInstantAction } from '../outputAction';
import type { EventFields } from './event';

/** Formats local time as YYYY-MM-DDTHH:MM:SS, which sorts chronologically as a string. */
export function formatLocalDateTime(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
}

/** An instant action occupies its output for the second in which it runs. */
export function getActiveDurationSec(event: EventFields, options: DeviceOptions): number {
  return isInstantAction(options, event.action) ? 1 : Math.max(event.durationSec, 1);
}

/** Lists the events that start on the day of `date`, by start time. */
export function listEventsOnDate<Event extends EventFields>(events: Event[], date: Date): Event[] {
  const isoDate = formatIsoDate(date);
  const weekday = getISODay(date);
  const dayEvents = events.filter(
    (event) => event.date === isoDate || event.weekdays.includes(weekday),
  );
  return sortBy(dayEvents, ['startTime']);
}

/** Finds the first event that starts after `now`. `startsAt` is local YYYY-MM-DDTHH:MM:SS. */
export function findNextEvent(
  events: EventFields[],
  now: Date,
): { event: EventFields; startsAt: string } | null {
  const nowText = formatLocalDateTime(now);
  // Eight days, because today's weekday may have no start left until next week.
  const days = range(8)
    .map((dayOffset) => addDays(now, dayOffset))
    .map((date) => ({ isoDate: formatIsoDate(date), weekday: getISODay(date) }));

  let next: { event: EventFields; startsAt: string } | null = null;
  for (const event of events) {
    const isoDates = event.date
      ? [event.date]
      : days
          .filter(({ weekday }) => event.weekdays.includes(weekday))
          .map(({ isoDate }) => isoDate);
    const startsAt = isoDates
      .map((isoDate) => `${isoDate}T${event.startTime}`)
      .find((text) => text > nowText);
    if (startsAt && (!next || startsAt < next.startsAt)) next = { event, startsAt };
  }
  return next;
}
