import type { SimulatedDevice } from './types';

const MS_PER_MINUTE = 60_000;

/** Returns the local time of a daylight saving transition, encoded as if it were UTC. */
function getTransitionMs(year: number, transition: number[]): number {
  const [month = 1, weekOfMonth = 1, weekday = 1, minuteOfDay = 0] = transition;
  const firstWeekday = new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = 1 + ((weekday - firstWeekday + 7) % 7) + 7 * (weekOfMonth - 1);
  return Date.UTC(year, month - 1, day > dayCount ? day - 7 : day, 0, minuteOfDay);
}

/** Formats the time for `+STATUS`: local, and empty while the device has none. */
export function formatLocalTime(device: SimulatedDevice): string {
  if (device.timeOffsetMs === null) return '';
  const [offsetMin = 0, dstEnabled, dstOffsetMin = 0, ...transitions] = device.timeZone
    .slice(1)
    .map(Number);
  const standardMs = Date.now() + device.timeOffsetMs + offsetMin * MS_PER_MINUTE;
  const daylightMs = standardMs + dstOffsetMin * MS_PER_MINUTE;

  const year = new Date(standardMs).getUTCFullYear();
  const startMs = getTransitionMs(year, transitions.slice(0, 4));
  const endMs = getTransitionMs(year, transitions.slice(4));
  const isAfterStart = standardMs >= startMs;
  const isBeforeEnd = daylightMs < endMs;
  const isInPeriod = startMs < endMs ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;

  return new Date(dstEnabled && isInPeriod ? daylightMs : standardMs).toISOString().slice(0, 19);
}
