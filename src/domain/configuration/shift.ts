import { millisecondsInMinute } from 'date-fns/constants';
import { SECONDS_PER_MINUTE } from '../time';
import { MAX_SHIFT_MIN } from './settings';

const DIAL_PERIOD_MIN = 720;

export interface DialReading {
  /** What the hands show, as seconds since 00:00 or 12:00. */
  dialTimeSec: number;
  /** The controller's time at the same moment. */
  deviceLocalMs: number;
}

/** Returns the shift that moves the hands to the device's time, the shorter way round the dial. */
export function calculateDialShift(storedShiftMin: number, reading: DialReading): number {
  const differenceMin =
    Math.floor(reading.deviceLocalMs / millisecondsInMinute) -
    Math.floor(reading.dialTimeSec / SECONDS_PER_MINUTE);
  const periodCount = Math.round(differenceMin / DIAL_PERIOD_MIN);
  const shiftMin = storedShiftMin + differenceMin - periodCount * DIAL_PERIOD_MIN;
  // Shifts that differ by one period put the hands in the same position.
  return Math.abs(shiftMin) > MAX_SHIFT_MIN ? shiftMin % DIAL_PERIOD_MIN : shiftMin;
}

/** Returns null unless `text` is an integer in [-MAX_SHIFT_MIN, MAX_SHIFT_MIN]. */
export function parseShift(text: string): number | null {
  if (!/^[+\-−]?\d+$/.test(text)) return null;
  // The fallback replaces a negative zero.
  const shiftMin = Number(text.replace('−', '-')) || 0;
  return Math.abs(shiftMin) <= MAX_SHIFT_MIN ? shiftMin : null;
}
