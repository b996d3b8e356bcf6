import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate } from '../date';
import { formatTime, parseTime, SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../time';
import { createDatedRule, createWeeklyRule, type EventFields } from './event';

function shiftWeekday(weekday: number, dayOffset: number): number {
  return ((weekday - 1 + (dayOffset % 7) + 7) % 7) + 1;
}

/** Moves the start by `offsetMin`. A move across midnight also moves the date or the weekdays. */
export function moveEvent<Event extends EventFields>(event: Event, offsetMin: number): Event {
  const movedSec = parseTime(event.startTime) + offsetMin * SECONDS_PER_MINUTE;
  const dayOffset = Math.floor(movedSec / SECONDS_PER_DAY);
  const dateRule =
    event.dateMode === 'date'
      ? createDatedRule(formatIsoDate(addDays(parseISO(event.date), dayOffset)))
      : createWeeklyRule(event.weekdays.map((weekday) => shiftWeekday(weekday, dayOffset)));
  return { ...event, ...dateRule, startTime: formatTime(movedSec - dayOffset * SECONDS_PER_DAY) };
}
