import { millisecondsInSecond } from 'date-fns/constants';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time';
import { getPhoneLocalMs, parseLocalTime } from '../timeZone/localTime';
import type { StatusReading } from './status';

/** Covers the protocol's whole seconds and the latency of a request. */
export const TIME_TOLERANCE_SEC = 5;
export const MAX_TIME_DIFFERENCE_SEC = SECONDS_PER_MINUTE;

const ZONE_STEP_SEC = 15 * SECONDS_PER_MINUTE;
// From UTC-12 to UTC+14.
const MAX_ZONE_DIFFERENCE_SEC = 26 * SECONDS_PER_HOUR;

/** Extrapolates the device's time to `now`. Returns null if the device has no time. */
export function getDeviceLocalMs({ deviceTime, readAt }: StatusReading, now: Date): number | null {
  if (deviceTime === null) return null;
  return parseLocalTime(deviceTime) + now.getTime() - readAt.getTime();
}

/** Positive if the device is ahead of `referenceLocalMs`, and null if it has no time. */
export function getTimeDifferenceSec(
  { deviceTime, readAt }: StatusReading,
  referenceLocalMs = getPhoneLocalMs(readAt),
): number | null {
  if (deviceTime === null) return null;
  // The device truncates its time to whole seconds.
  return Math.ceil((parseLocalTime(deviceTime) - referenceLocalMs) / millisecondsInSecond);
}

/** Whether two correct clocks in different time zones could be `differenceSec` apart. */
export function isZoneDifference(differenceSec: number, toleranceSec: number): boolean {
  const nearestStepSec = Math.round(differenceSec / ZONE_STEP_SEC) * ZONE_STEP_SEC;
  return (
    nearestStepSec !== 0 &&
    Math.abs(nearestStepSec) <= MAX_ZONE_DIFFERENCE_SEC &&
    Math.abs(differenceSec - nearestStepSec) <= toleranceSec
  );
}
