import { isValidIsoDate } from '../date';
import { padToTwoDigits } from '../time';
import { normalizeKeyword } from './normalizeKeyword';

const MONTH_PREFIXES = [
  ['jan', 'sty'],
  ['feb', 'lut'],
  ['mar'],
  ['apr', 'kwi'],
  ['may', 'maj'],
  ['jun', 'cze'],
  ['jul', 'lip'],
  ['aug', 'sie'],
  ['sep', 'wrz'],
  ['oct', 'paz'],
  ['nov', 'lis'],
  ['dec', 'gru'],
];

// Only day-first locales separate with dots. A slash or a hyphen matches both orders.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>20\d{2})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})[-/.](?<month>\d{1,2})[-/.](?<year>\d{4})$/,
  /^(?<month>\d{1,2})[-/](?<day>\d{1,2})[-/](?<year>\d{4})$/,
  /^(?<day>\d{1,2})[- ](?<month>[^\d\s-]{3,})[- ](?<year>\d{4})$/,
  /^(?<month>[^\d\s]{3,}) (?<day>\d{1,2}),? (?<year>\d{4})$/,
];

// Spreadsheets append midnight to a date, and Polish appends "r." to a year.
const SUFFIX_PATTERN = /(?:[T ]0?0:00(?::00(?:\.0+)?)?Z?| ?r\.?)$/;

function parseMonth(text: string): number {
  const prefix = normalizeKeyword(text).slice(0, 3);
  return Number(text) || MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(prefix)) + 1;
}

/** Lists the ISO dates that `text` can mean: none if it is invalid, two for "03/04/2027". */
export function parseDateCell(text: string): string[] {
  const dateText = text.replace(SUFFIX_PATTERN, '');
  const dates = DATE_PATTERNS.flatMap((pattern) => {
    const { year, month, day } = pattern.exec(dateText)?.groups ?? {};
    return month
      ? `${year}-${padToTwoDigits(parseMonth(month))}-${padToTwoDigits(Number(day))}`
      : [];
  });
  return [...new Set(dates)].filter(isValidIsoDate);
}
