import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** ISO 8601 numbering: 1 is Monday and 7 is Sunday. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Formats the local date of `date` as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Whether `text` has the form YYYY-MM-DD and names a day that exists. */
export function isValidIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
