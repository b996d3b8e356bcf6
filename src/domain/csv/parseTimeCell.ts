import { formatTime, sumTimeParts } from '../time';

// A value such as 0.25 is a spreadsheet's fraction of a day, not 00:25.
const TIME_PATTERN =
  /^(?!0\.)(\d{1,2})(?:[:.](\d{2})(?:[:.](\d{2})(?:[.,]0+)?)?)?\s?(?:([ap])\.?\s?m\.?)?$/i;
const HOURS_PER_DAY_PERIOD = 12;

/** Converts a time of day such as "7:45", "7.45" or "7:45 AM" to HH:MM:SS. Null if it is invalid. */
export function parseTimeCell(text: string): string | null {
  const [, hourText, minuteText, secondText, dayPeriod] = TIME_PATTERN.exec(text) ?? [];
  if (!minuteText && !dayPeriod) return null;
  let hours = Number(hourText);
  const minutes = Number(minuteText ?? 0);
  const seconds = Number(secondText ?? 0);
  if (dayPeriod) {
    if (hours < 1 || hours > HOURS_PER_DAY_PERIOD) return null;
    hours %= HOURS_PER_DAY_PERIOD;
    if (dayPeriod.toLowerCase() === 'p') hours += HOURS_PER_DAY_PERIOD;
  }
  if (hours > 23 || minutes > 59 || seconds > 59) return null;
  return formatTime(sumTimeParts({ hours, minutes, seconds }));
}

/** Splits "8:00-8:45". Any other text is both the start and the end. */
export function splitTimeRange(text: string): { start: string; end: string } {
  const [start = '', end = '', ...rest] = text.split(/[-–—]/, 3).map((part) => part.trim());
  const endTime = parseTimeCell(end);
  const isRange = rest.length === 0 && endTime !== null && parseTimeCell(start) !== null;
  if (!isRange) return { start: text, end: text };
  // The PM of "6:00-7:30 PM" also covers the start, but that of "11:30-12:15 PM" does not.
  const afternoonStart = /p\.?\s?m/i.test(end) ? parseTimeCell(`${start} PM`) : null;
  return { start: afternoonStart && afternoonStart <= endTime ? afternoonStart : start, end };
}

export function isTimeCell(text: string): boolean {
  return parseTimeCell(splitTimeRange(text).start) !== null;
}

/** Whether `text` holds an hour that only the 24-hour clock has. */
export function has24HourTime(text: string): boolean {
  return /(?:^|[-–—\s])(?:1[3-9]|2[0-3])[:.]/.test(text);
}

/** School timetables often write 13:15 as "1:15", with no PM, so such a value has two candidates. */
export function listTimeCandidates(text: string, is24HourFile: boolean): string[] {
  const isAmbiguous = !is24HourFile && /^[1-5][:.]\d{2}$/.test(text);
  const spellings = isAmbiguous ? [`${text} AM`, `${text} PM`] : [text];
  return spellings.flatMap((spelling) => parseTimeCell(spelling) ?? []);
}
