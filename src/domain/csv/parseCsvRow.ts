import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import {
  createDatedRule,
  createWeeklyRule,
  type DateRule,
  type EventFields,
} from '../calendar/event';
import { DEFAULT_OPTIONS } from '../firmware';
import { isInstantAction, type OutputAction } from '../outputAction';
import { formatTime, parseTime } from '../time';
import { parseDateCell } from './parseDateCell';
import { parseDurationCell } from './parseDurationCell';
import { listTimeCandidates, splitTimeRange } from './parseTimeCell';
import { parseWeekdaysCell } from './parseWeekdaysCell';
import { formatColumnLetter } from './readCsvTable';
import { resolveAction, resolveOutput } from './resolveIdentifiers';
import { RowReader, type TableLayout } from './RowReader';
import type { CsvAmbiguity, CsvDefaults, CsvError, CsvOptions, CsvRow } from './types';

interface RowContext extends TableLayout, Pick<CsvOptions, 'device'> {
  defaults: CsvDefaults;
  is24HourFile: boolean;
}

export interface ParsedRow {
  event?: EventFields;
  endTime?: string | null;
  errors: CsvError[];
  ambiguities: CsvAmbiguity[];
}

function readTime(reader: RowReader, field: 'start' | 'end', { is24HourFile }: RowContext) {
  const candidates = listTimeCandidates(
    splitTimeRange(reader.getValue(field))[field],
    is24HourFile,
  );
  return reader.selectCandidate(field, candidates, 'invalidTime', 'dayPeriod');
}

function readDateRule(reader: RowReader, { defaults }: RowContext): DateRule | null {
  const dateText = reader.getValue('date');
  const weekdaysText = reader.getValue('weekdays');
  const weekdays = reader.hasColumn('weekdays')
    ? parseWeekdaysCell(weekdaysText)
    : defaults.weekdays;
  const isDated = dateText !== '' || (reader.hasColumn('date') && !reader.hasColumn('weekdays'));
  if (!isDated) {
    return weekdays?.length
      ? createWeeklyRule(weekdays)
      : reader.reportError('weekdays', 'invalidWeekdays');
  }

  const date = reader.selectCandidate('date', parseDateCell(dateText), 'invalidDate', 'dateOrder');
  if (date === null) return null;
  // People write the day of the week beside a date. Any other day contradicts the date.
  if (weekdaysText !== '' && !weekdays?.every((weekday) => weekday === getISODay(parseISO(date)))) {
    return reader.reportError('weekdays', 'dateConflict');
  }
  return createDatedRule(date);
}

function readOutputAction(
  reader: RowReader,
  { defaults, device }: RowContext,
): OutputAction | null {
  function readIdentifier(field: 'action' | 'output', resolveText: typeof resolveAction) {
    if (!reader.hasColumn(field)) return defaults[field];
    const text = reader.getText(field);
    return text === '' ? reader.reportError(field, 'missingValue') : resolveText(text, device);
  }

  function readDuration(action: string) {
    if (!reader.hasColumn('duration')) return defaults.durationSec;
    const text = reader.getValue('duration');
    if (text === '' && isInstantAction(device?.options ?? DEFAULT_OPTIONS, action)) return 0;
    const candidates = parseDurationCell(text, reader.getCell('duration').column).map(formatTime);
    const duration = reader.selectCandidate(
      'duration',
      candidates,
      'invalidDuration',
      'durationFormat',
    );
    return duration === null ? null : parseTime(duration);
  }

  const action = readIdentifier('action', resolveAction);
  const output = readIdentifier('output', resolveOutput);
  const durationSec = readDuration(action ?? '');
  if (action === null || output === null || durationSec === null) return null;
  return { action, output, durationSec };
}

export function parseCsvRow(row: CsvRow, context: RowContext): ParsedRow {
  // An unquoted delimiter inside a value shifts the cells after it into the wrong columns.
  const extraIndex = row.cells.findIndex((cell, index) => cell && index >= context.columns.length);
  const value = row.cells[extraIndex];
  if (value) {
    const column = formatColumnLetter(extraIndex);
    return { errors: [{ kind: 'extraCell', row: row.rowNumber, column, value }], ambiguities: [] };
  }

  const reader = new RowReader(row, context);
  const name = reader.hasColumn('name') ? reader.getText('name') : context.defaults.name.trim();
  const dateRule = readDateRule(reader, context);
  const startTime = readTime(reader, 'start', context);
  const endTime = reader.getValue('end') === '' ? null : readTime(reader, 'end', context);
  if (startTime && endTime && endTime < startTime) reader.reportError('end', 'endBeforeStart');
  const outputAction = readOutputAction(reader, context);

  const { errors, ambiguities } = reader;
  if (!dateRule || !startTime || !outputAction || errors.length > 0) return { errors, ambiguities };
  return { event: { name, ...dateRule, startTime, ...outputAction }, endTime, errors, ambiguities };
}
