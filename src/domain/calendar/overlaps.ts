import type { DeviceOptions } from '../firmware';
import { groupByKey } from '../groupByKey';
import { parseTime, SECONDS_PER_DAY } from '../time';
import type { EventFields } from './event';
import { getActiveDurationSec } from './occurrences';

const SECONDS_PER_WEEK = 7 * SECONDS_PER_DAY;
const FIRST_MONDAY_MS = Date.parse('0001-01-01');

interface Interval<Event> {
  event: Event;
  startSec: number;
  endSec: number;
}

/** Returns the events of the `intervals` that overlap another interval for which `isRelevant` holds. */
function findOverlaps<Event>(
  intervals: Interval<Event>[],
  isRelevant: (event: Event) => boolean,
): Event[] {
  const sortedIntervals = [...intervals].sort((first, second) => first.startSec - second.startSec);
  const overlappingEvents: Event[] = [];

  let latestEndSec = -Infinity;
  for (const { event, startSec, endSec } of sortedIntervals) {
    if (startSec < latestEndSec) overlappingEvents.push(event);
    if (isRelevant(event)) latestEndSec = Math.max(latestEndSec, endSec);
  }

  let nextStartSec = Infinity;
  for (const { event, startSec, endSec } of sortedIntervals.reverse()) {
    if (endSec > nextStartSec) overlappingEvents.push(event);
    if (isRelevant(event)) nextStartSec = startSec;
  }
  return overlappingEvents;
}

/** Counts seconds from a Monday, so that a weekly event falls in the first week. */
function listIntervals<Event extends EventFields>(
  event: Event,
  options: DeviceOptions,
): Interval<Event>[] {
  const dayStartsSec = event.date
    ? [(Date.parse(event.date) - FIRST_MONDAY_MS) / 1000]
    : event.weekdays.map((weekday) => (weekday - 1) * SECONDS_PER_DAY);
  const timeSec = parseTime(event.startTime);
  const durationSec = getActiveDurationSec(event, options);
  return dayStartsSec.map((daySec) => ({
    event,
    startSec: daySec + timeSec,
    endSec: daySec + timeSec + durationSec,
  }));
}

/** Moves `interval` into the first week, and continues on Monday what runs past Sunday. */
function wrapIntoWeek<Event>(interval: Interval<Event>): Interval<Event>[] {
  const { event } = interval;
  const startSec = interval.startSec % SECONDS_PER_WEEK;
  const endSec = startSec + interval.endSec - interval.startSec;
  if (endSec <= SECONDS_PER_WEEK) return [{ event, startSec, endSec }];
  return [
    { event, startSec, endSec: SECONDS_PER_WEEK },
    { event, startSec: 0, endSec: endSec - SECONDS_PER_WEEK },
  ];
}

/**
 * Finds the events that drive one output at the same time. Events that only touch do not. Where a
 * dated event overlaps a weekly one, only the dated event is reported, since the overlap occurs once.
 */
export function findOverlappingEvents<Event extends EventFields>(
  events: Event[],
  options: DeviceOptions,
): Set<Event> {
  const outputGroups = [...groupByKey(events, (event) => event.output).values()];
  return new Set(
    outputGroups.flatMap((outputEvents) => {
      const intervals = outputEvents.flatMap((event) => listIntervals(event, options));
      const datedIntervals = intervals.filter(({ event }) => event.dateMode === 'date');
      return [
        ...findOverlaps(intervals.flatMap(wrapIntoWeek), (event) => event.dateMode === 'weekly'),
        ...findOverlaps(datedIntervals, () => true),
      ];
    }),
  );
}
