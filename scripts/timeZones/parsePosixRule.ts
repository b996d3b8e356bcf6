import type { DstTransition } from '../../src/domain/configuration/settings';
import { parseSignedTime } from '../../src/domain/timeZone/signedTime';
import type { TimeZone } from '../../src/domain/timeZone/zones';

const DEFAULT_TRANSITION_TIME = '2';
const DEFAULT_DST_OFFSET_MIN = 60;
const ABBREVIATION_PATTERN = /<[^>]+>|[A-Za-z]+/;
const TRANSITION_PATTERN = /^M(\d+)\.([1-5])\.([0-6])(?:\/(.+))?$/;

function parseMinutes(text: string): number {
  const minutes = parseSignedTime(text);
  if (minutes === null) throw new RangeError(`Expected [+-]h[:mm], received "${text}"`);
  return minutes;
}

function parseTransition(text: string): DstTransition {
  const match = TRANSITION_PATTERN.exec(text);
  if (!match) throw new RangeError(`Expected a transition Mm.w.d[/time], received "${text}"`);
  const [, month, weekOfMonth, weekday, time = DEFAULT_TRANSITION_TIME] = match;
  return {
    month: Number(month),
    weekOfMonth: Number(weekOfMonth),
    // Sunday is 0 in POSIX and 7 in ISO 8601.
    weekday: Number(weekday) || 7,
    minuteOfDay: parseMinutes(time),
  };
}

/** Parses a POSIX TZ string, such as `CET-1CEST,M3.5.0,M10.5.0/3`. */
export function parsePosixRule(text: string): Pick<TimeZone, 'standardOffsetMin' | 'dstRule'> {
  const [offsetsText = '', startText, endText = ''] = text.split(',');
  const [, standardText = '', daylightText] = offsetsText.split(ABBREVIATION_PATTERN);
  // POSIX offsets are positive west of Greenwich. Subtraction avoids a negative zero.
  const standardOffsetMin = 0 - parseMinutes(standardText);
  if (startText === undefined) return { standardOffsetMin, dstRule: null };

  const offsetMin = daylightText
    ? -parseMinutes(daylightText) - standardOffsetMin
    : DEFAULT_DST_OFFSET_MIN;
  const start = parseTransition(startText);
  const end = parseTransition(endText);
  if (offsetMin > 0) return { standardOffsetMin, dstRule: { offsetMin, start, end } };

  // The protocol requires a positive offsetMin, so Dublin's winter time becomes its standard time.
  return {
    standardOffsetMin: standardOffsetMin + offsetMin,
    dstRule: { offsetMin: -offsetMin, start: end, end: start },
  };
}
