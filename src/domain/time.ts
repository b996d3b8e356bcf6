export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;
export const MAX_DURATION_SEC = SECONDS_PER_DAY - 1;

export interface TimeParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitSeconds(totalSec: number): TimeParts {
  return {
    hours: Math.floor(totalSec / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalSec % SECONDS_PER_MINUTE,
  };
}

export function sumTimeParts({ hours, minutes, seconds }: TimeParts): number {
  return hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds;
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration, or seconds since midnight, as HH:MM:SS. */
export function formatTime(totalSec: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSec);
  return [hours, minutes, seconds].map(padToTwoDigits).join(':');
}

/** Converts a valid HH:MM:SS string to seconds. */
export function parseTime(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return sumTimeParts({ hours, minutes, seconds });
}

/** Shortens HH:MM:00 to HH:MM and returns any other HH:MM:SS unchanged. */
export function shortenTime(time: string): string {
  return time.replace(/:00$/, '');
}
