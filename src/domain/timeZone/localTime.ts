import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { minBy } from 'es-toolkit/array/minBy';
import type { DstTransition, TimeZoneSettings } from '../configuration/settings';

// A `localMs` value is a local date and time encoded as if it were UTC, so that arithmetic on it
// does not depend on the phone's zone.

const DAYS_PER_WEEK = 7;

interface DstChange {
  kind: 'start' | 'end';
  /** In the local time in force before the change. */
  localMs: number;
  unixMs: number;
}

function getTransitionLocalMs(year: number, transition: DstTransition): number {
  const { month, weekOfMonth, weekday, minuteOfDay } = transition;
  const firstWeekday = new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const firstDay = 1 + ((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  const day = firstDay + (weekOfMonth - 1) * DAYS_PER_WEEK;
  return Date.UTC(year, month - 1, day > dayCount ? day - DAYS_PER_WEEK : day, 0, minuteOfDay);
}

/** Returns the first change after `now`, or undefined while daylight saving is off. */
export function findNextDstChange(settings: TimeZoneSettings, now: Date): DstChange | undefined {
  const { standardOffsetMin, dstEnabled, dstRule } = settings;
  if (!dstEnabled || !dstRule) return undefined;

  const createChange = (year: number, kind: DstChange['kind']): DstChange => {
    const localMs = getTransitionLocalMs(year, dstRule[kind]);
    const offsetMin = standardOffsetMin + (kind === 'end' ? dstRule.offsetMin : 0);
    return { kind, localMs, unixMs: localMs - offsetMin * millisecondsInMinute };
  };
  const currentYear = now.getUTCFullYear();
  const futureChanges = [currentYear - 1, currentYear, currentYear + 1]
    .flatMap((year) => [createChange(year, 'start'), createChange(year, 'end')])
    .filter(({ unixMs }) => unixMs > now.getTime());
  return minBy(futureChanges, ({ unixMs }) => unixMs);
}

export function getZoneLocalMs(settings: TimeZoneSettings, now: Date): number {
  const { standardOffsetMin, dstRule } = settings;
  const isDstActive = dstRule && findNextDstChange(settings, now)?.kind === 'end';
  const offsetMin = standardOffsetMin + (isDstActive ? dstRule.offsetMin : 0);
  return now.getTime() + offsetMin * millisecondsInMinute;
}

export function getPhoneLocalMs(now: Date): number {
  return now.getTime() - now.getTimezoneOffset() * millisecondsInMinute;
}

/** Converts YYYY-MM-DDTHH:MM:SS. Returns NaN if a field is out of range. */
export function parseLocalTime(text: string): number {
  return parseISO(`${text}Z`).getTime();
}

/** Returns YYYY-MM-DD and HH:MM:SS. */
export function splitLocalTime(localMs: number): { date: string; time: string } {
  const [date = '', time = ''] = new Date(localMs).toISOString().split(/[T.]/);
  return { date, time };
}
