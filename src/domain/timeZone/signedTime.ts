import { padToTwoDigits } from '../time';

const MINUTES_PER_HOUR = 60;
const SIGNED_TIME_PATTERN = /^([+\-−]?)(\d{1,3})(?::([0-5]\d))?$/;

/** Converts `[+-]h[:mm]` to minutes. Returns null for any other text. */
export function parseSignedTime(text: string): number | null {
  const match = SIGNED_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, sign, hours, minutes = 0] = match;
  const totalMin = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  // Subtraction avoids a negative zero.
  return sign === '' || sign === '+' ? totalMin : 0 - totalMin;
}

/** Formats minutes as `[-]HH:MM`. The hours may exceed 23. */
export function formatSignedTime(totalMin: number): string {
  const absoluteMin = Math.abs(totalMin);
  const parts = [Math.floor(absoluteMin / MINUTES_PER_HOUR), absoluteMin % MINUTES_PER_HOUR];
  return `${totalMin < 0 ? '-' : ''}${parts.map(padToTwoDigits).join(':')}`;
}

/** Formats minutes as `+HH:MM` or `-HH:MM`. */
export function formatOffset(offsetMin: number): string {
  return `${offsetMin < 0 ? '' : '+'}${formatSignedTime(offsetMin)}`;
}
