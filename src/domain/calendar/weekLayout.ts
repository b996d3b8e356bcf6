import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import type { DeviceOptions } from '../firmware';
import { parseTime, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../time';
import type { EventFields } from './event';
import { getActiveDurationSec, listEventsOnDate } from './occurrences';

export const HOUR_STEP = 3;

// A 5-second bell is drawn as long as this, which is two to three pixels.
const MIN_BLOCK_SEC = 10 * 60;
const DEFAULT_START_HOUR = 6;
const DEFAULT_END_HOUR = 18;

interface Span {
  output: string;
  startSec: number;
  endSec: number;
}

/** Outputs that are active at the same time share the width of the day. */
export interface WeekBlock extends Span {
  columnIndex: number;
  columnCount: number;
}

export interface WeekLayout {
  days: { date: Date; eventCount: number; blocks: WeekBlock[] }[];
  /** Multiples of HOUR_STEP that enclose every block. */
  startHour: number;
  endHour: number;
}

/** Limits `span` to one day and extends it to the minimum visible length. */
function clampSpan({ output, startSec, endSec }: Span): Span {
  return {
    output,
    startSec: Math.min(startSec, SECONDS_PER_DAY - MIN_BLOCK_SEC),
    endSec: Math.min(Math.max(endSec, startSec + MIN_BLOCK_SEC), SECONDS_PER_DAY),
  };
}

/** `spans` must be sorted by `startSec`. */
function assignColumns(spans: Span[]): WeekBlock[] {
  const clusters: Span[][] = [];
  let clusterEndSec = -Infinity;
  for (const span of spans) {
    if (span.startSec >= clusterEndSec) clusters.push([]);
    clusters.at(-1)?.push(span);
    clusterEndSec = Math.max(clusterEndSec, span.endSec);
  }
  return clusters.flatMap((cluster) => {
    const outputs = uniq(cluster.map(({ output }) => output)).sort();
    return cluster.map(({ output, startSec, endSec }) => ({
      output,
      startSec,
      endSec,
      columnIndex: outputs.indexOf(output),
      columnCount: outputs.length,
    }));
  });
}

/** Lays out the Monday-to-Sunday week that contains `date`. */
export function buildWeekLayout(
  events: EventFields[],
  options: DeviceOptions,
  date: Date,
): WeekLayout {
  const monday = startOfISOWeek(date);
  // Sorted once, so that the sort of each day finds its events already in order.
  const sortedEvents = sortBy(events, ['startTime']);
  const listSpans = (dayIndex: number): Span[] =>
    listEventsOnDate(sortedEvents, addDays(monday, dayIndex)).map((event) => {
      const startSec = parseTime(event.startTime);
      return {
        output: event.output,
        startSec,
        endSec: startSec + getActiveDurationSec(event, options),
      };
    });

  const days: WeekLayout['days'] = [];
  let previousSpans = listSpans(-1);
  for (const dayIndex of range(7)) {
    const spans = listSpans(dayIndex);
    const overnightSpans = previousSpans
      .filter(({ endSec }) => endSec > SECONDS_PER_DAY)
      .map(({ output, endSec }) => ({ output, startSec: 0, endSec: endSec - SECONDS_PER_DAY }));
    const blocks = assignColumns([...overnightSpans, ...spans].map(clampSpan));
    days.push({ date: addDays(monday, dayIndex), eventCount: spans.length, blocks });
    previousSpans = spans;
  }

  let startHour = DEFAULT_START_HOUR;
  let endHour = DEFAULT_END_HOUR;
  for (const { startSec, endSec } of days.flatMap(({ blocks }) => blocks)) {
    while (startSec < startHour * SECONDS_PER_HOUR) startHour -= HOUR_STEP;
    while (endSec > endHour * SECONDS_PER_HOUR) endHour += HOUR_STEP;
  }
  return { days, startHour, endHour };
}
