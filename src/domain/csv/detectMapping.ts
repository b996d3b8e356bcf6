import { normalizeKeyword } from './normalizeKeyword';
import { parseDateCell } from './parseDateCell';
import { isTimeCell, splitTimeRange } from './parseTimeCell';
import { parseWeekdaysCell } from './parseWeekdaysCell';
import { type ColumnMapping, CSV_FIELDS, type CsvColumn, type CsvField } from './types';

// Longer than any keyword. Normalizing a cell of 1 MB would block the UI thread.
const MAX_HEADER_LENGTH = 64;

/** Normalized headers, the most specific first. */
const HEADER_KEYWORDS: Record<CsvField, string> = {
  name: 'name eventname nazwa nazwazdarzenia event zdarzenie title tytul period periodname lesson lekcja nrlekcji numerlekcji subject przedmiot label description opis nr lp',
  start:
    'start starttime starts begin begins begintime poczatek rozpoczecie godzinarozpoczecia czasrozpoczecia godzinaod from od time times godzina godziny godz czas',
  end: 'end endtime ends finish stop koniec zakonczenie godzinazakonczenia czaszakonczenia godzinado to do',
  date: 'date startdate data',
  weekdays: 'weekdays weekday daysofweek dayofweek days day dnitygodnia dzientygodnia dni dzien',
  action: 'action akcja dzialanie',
  output: 'output wyjscie relay przekaznik',
  duration:
    'duration durationsec durationseconds durationmin durationminutes ringtime czastrwania czasdzwonienia length dlugosc czas',
};

/** Maps the fields whose header is known. A note in brackets, as in "Duration (s)", is ignored. */
export function matchHeaders(headers: string[]): ColumnMapping {
  const keywords = headers.map((header) =>
    normalizeKeyword(header.slice(0, MAX_HEADER_LENGTH).replace(/[([].*/, '')),
  );
  const mapping: ColumnMapping = {};
  for (const field of CSV_FIELDS) {
    const columnIndex = HEADER_KEYWORDS[field]
      .split(' ')
      .map((keyword) => keywords.indexOf(keyword))
      .find((index) => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}

const VALUE_MATCHERS: [CsvField, (value: string) => boolean][] = [
  ['start', isTimeCell],
  ['date', (value) => parseDateCell(value).length > 0],
  // A bare number is more often the number of a lesson than a weekday.
  ['weekdays', (value) => /\D/.test(value) && parseWeekdaysCell(value) !== null],
  ['name', (value) => /^\p{L}/u.test(value)],
];

/** Maps columns by their headers, and by their values if no header names the start time. */
export function detectMapping(columns: CsvColumn[]): ColumnMapping {
  const mapping = matchHeaders(columns.map(({ label }) => label));
  if (mapping.start === undefined) {
    for (const [field, matchesValue] of VALUE_MATCHERS) {
      const columnIndex = columns.findIndex(
        ({ sampleValue }, index) =>
          !Object.values(mapping).includes(index) && matchesValue(sampleValue),
      );
      if (columnIndex >= 0) mapping[field] ??= columnIndex;
    }
  }

  const startSample = columns[mapping.start ?? -1]?.sampleValue ?? '';
  if (splitTimeRange(startSample).start !== startSample) mapping.end ??= mapping.start;

  // A list of actions must not repeat them at an end time. In a list of periods, a duration is the
  // length of the period and not of the ring.
  if (mapping.action !== undefined) delete mapping.end;
  else if (mapping.end !== undefined) delete mapping.duration;
  return mapping;
}
