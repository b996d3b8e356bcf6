import type { EventFields } from '../calendar/event';
import type { Device } from '../device';
import type { OutputAction } from '../outputAction';

export const CSV_FIELDS = [
  'name',
  'start',
  'end',
  'date',
  'weekdays',
  'action',
  'output',
  'duration',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** The index of the column that feeds each field. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** A cell parser returns the two candidates of an ambiguous value in the order of these choices. */
export const AMBIGUITY_CHOICES = {
  dateOrder: ['dayFirst', 'monthFirst'],
  durationFormat: ['minutesSeconds', 'hoursMinutes'],
  dayPeriod: ['am', 'pm'],
} as const;
export type AmbiguityKind = keyof typeof AMBIGUITY_CHOICES;
export type AmbiguityChoices = {
  [Kind in AmbiguityKind]?: (typeof AMBIGUITY_CHOICES)[Kind][number];
};

/** The values of the fields that have no column. */
export interface CsvDefaults extends OutputAction {
  name: string;
  weekdays: number[];
}

export interface CsvOptions {
  /** Replaces the detected mapping. */
  mapping?: ColumnMapping;
  defaults?: Partial<CsvDefaults>;
  choices?: AmbiguityChoices;
  device?: Pick<Device, 'options' | 'outputLabels'>;
  /** Names the event at the end time of a row. */
  formatEndName?: (name: string) => string;
}

export interface CsvRow {
  /** Counts from 1 and includes empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
}

export interface CsvColumn {
  /** The header, or the column's spreadsheet letter if it has none. */
  label: string;
  sampleValue: string;
}

export interface CellReference {
  row: number;
  column: string;
  value: string;
}

export interface CsvAmbiguity extends CellReference {
  kind: AmbiguityKind;
  /** Two ISO dates, or two HH:MM:SS times or durations. */
  candidates: string[];
}

export interface CsvError extends CellReference {
  kind:
    | 'missingValue'
    | 'invalidTime'
    | 'invalidDate'
    | 'invalidWeekdays'
    | 'invalidDuration'
    | 'dateConflict'
    | 'endBeforeStart'
    | 'extraCell'
    | 'ambiguous';
}

/** Why no row of a file can be imported. */
export type CsvRefusal =
  | { kind: 'noRows' | 'noTimes' | 'notUtf8' }
  | { kind: 'invalidQuotes'; row: number }
  | { kind: 'tooManyRows'; rowCount: number };

export interface CsvResult {
  events: EventFields[];
  /** A row that has an error gives no event. */
  errors: CsvError[];
  refusal: CsvRefusal | null;
  /** The first value of each kind that needs a choice, whether or not it was made. */
  ambiguities: CsvAmbiguity[];
  /** The number of rows that were read as events, valid or not. */
  rowCount: number;
  /** Titles, comments and repeated headers. */
  skippedRows: CsvRow[];
  columns: CsvColumn[];
  mapping: ColumnMapping;
  defaults: CsvDefaults;
}
