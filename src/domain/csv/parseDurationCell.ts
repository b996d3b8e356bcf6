import { round } from 'es-toolkit/math/round';
import {
  MAX_DURATION_SEC,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  parseTime,
  sumTimeParts,
} from '../time';

const UNITS_PATTERN =
  /^(?:(\d+) ?(?:h|hours?|godz\.?) ?)?(?:(\d+) ?(?:m|min\.?|mins|minut(?:es?|[ay])?) ?)?(?:(\d+) ?(?:s|se[ck]\.?|secs|seconds?|sekund[ay]?))?$/i;

const HEADER_UNITS = [
  { pattern: /\b(?:ms|msecs?|mill?ise[ck]\w*)\b/, unitSec: 0.001 },
  { pattern: /(?:\b|duration)min(?:s|ut\w*)?\b/, unitSec: SECONDS_PER_MINUTE },
  { pattern: /\b(?:h|hrs?|hours?|godz\w*)\b/, unitSec: SECONDS_PER_HOUR },
];

/** Returns the unit that a header such as "Duration (min)" gives to a bare number. */
function getUnitSec(header: string): number {
  const headerWords = header.replace(/([a-z])(?=[A-Z])|_/g, '$1 ').toLowerCase();
  return HEADER_UNITS.find(({ pattern }) => pattern.test(headerWords))?.unitSec ?? 1;
}

function listCandidates(text: string, header: string): number[] {
  if (/^\d{1,2}:[0-5]\d:[0-5]\d(?:\.0+)?$/.test(text)) return [parseTime(text)];
  if (/^\d{1,2}:[0-5]\d$/.test(text)) return [parseTime(`0:${text}`), parseTime(`${text}:00`)];
  // With no exponent, three decimal digits could be a thousands group, and are refused.
  if (/^\d+(?:[.,]\d{1,2}|(?:[.,]\d+)?E\+\d+)?$/i.test(text)) {
    // Rounding removes the floating-point error of a product such as 1.1 * 3600.
    return [round(Number(text.replace(',', '.')) * getUnitSec(header), 6)];
  }
  const [match, hours = 0, minutes = 0, seconds = 0] = UNITS_PATTERN.exec(text) ?? [];
  if (!match) return [];
  return [
    sumTimeParts({ hours: Number(hours), minutes: Number(minutes), seconds: Number(seconds) }),
  ];
}

/** Lists the durations in seconds that `text` can mean: none if it is invalid, two for "1:30". */
export function parseDurationCell(text: string, header: string): number[] {
  return [...new Set(listCandidates(text, header))].filter(
    (durationSec) => Number.isInteger(durationSec) && durationSec <= MAX_DURATION_SEC,
  );
}
