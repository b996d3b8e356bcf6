import { deburr } from 'es-toolkit/string/deburr';
import { ALL_WEEKDAYS, MONDAY_TO_FRIDAY } from '../date';
import { normalizeKeyword } from './normalizeKeyword';

const WEEKDAY_BY_NAME = new Map(
  [
    '1 mo mon monday pn pon poniedzialek poniedzialku',
    '2 tu tue tues tuesday wt wto wtorek wtorku',
    '3 we wed wednesday sr sro sroda srody',
    '4 th thu thur thurs thursday cz czw czwartek czwartku',
    '5 fr fri friday pt pia piatek piatku',
    '6 sa sat saturday so sb sob sobota soboty',
    '7 su sun sunday nd ndz nie niedz niedziela niedzieli',
  ].flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

const WEEKDAYS_BY_KEYWORD = new Map([
  ['daily', ALL_WEEKDAYS],
  ['everyday', ALL_WEEKDAYS],
  ['codziennie', ALL_WEEKDAYS],
  ['weekdays', MONDAY_TO_FRIDAY],
  ['dnirobocze', MONDAY_TO_FRIDAY],
  ['weekend', [6, 7]],
  ['weekends', [6, 7]],
  ['weekendy', [6, 7]],
]);

/** Parses one day or one range, which may pass Sunday. Returns no day if `term` is invalid. */
function parseTerm(term: string): number[] {
  if (/^[1-7]+$/.test(term)) return [...term].map(Number);
  const bounds = term.split('-').map((name) => WEEKDAY_BY_NAME.get(name));
  const [first, last] = [bounds[0], bounds.at(-1)];
  if (bounds.length > 2 || !first || !last) return [];
  return ALL_WEEKDAYS.filter((weekday) =>
    first <= last ? weekday >= first && weekday <= last : weekday >= first || weekday <= last,
  );
}

/** Parses days such as "1;2;3", "Mon-Fri" or "Środa". Null if any part of `text` is invalid. */
export function parseWeekdaysCell(text: string): number[] | null {
  const namedWeekdays = WEEKDAYS_BY_KEYWORD.get(normalizeKeyword(text));
  if (namedWeekdays) return namedWeekdays;
  const terms = deburr(text)
    .toLowerCase()
    .replace(/^(?:from|od) /, '')
    .replace(/\.?(?: ?[-–—] ?| to | do )/g, '-')
    .split(/ and | i |[ ;,./|+&]/)
    .filter((term) => term !== '')
    .map(parseTerm);
  return terms.length > 0 && terms.every((weekdays) => weekdays.length > 0) ? terms.flat() : null;
}
