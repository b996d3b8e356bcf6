import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getEventKeyWithoutName } from '../calendar/event';
import { MONDAY_TO_FRIDAY } from '../date';
import { DEFAULT_OPTIONS } from '../firmware';
import { MAX_NAME_LENGTH } from '../name';
import { createDefaultOutputAction } from '../outputAction';
import { detectMapping } from './detectMapping';
import { parseCsvRow, type ParsedRow } from './parseCsvRow';
import { has24HourTime } from './parseTimeCell';
import { readCsvTable } from './readCsvTable';
import type { CsvOptions, CsvResult } from './types';

const EMPTY_RESULT = {
  events: [],
  errors: [],
  ambiguities: [],
  rowCount: 0,
  skippedRows: [],
  columns: [],
  mapping: {},
};

function listEvents(rows: ParsedRow[], formatEndName = (name: string) => `${name} end`) {
  const startKeys = new Set(
    rows.flatMap(({ event }) => (event ? getEventKeyWithoutName(event) : [])),
  );
  return rows.flatMap(({ event, endTime }) => {
    if (!event || !endTime) return event ?? [];
    const endName = formatEndName(event.name).trim();
    const name = endName.length <= MAX_NAME_LENGTH ? endName : event.name;
    const endEvent = { ...event, name, startTime: endTime };
    // With no break, the next period's event already rings at this one's end.
    return startKeys.has(getEventKeyWithoutName(endEvent)) ? event : [event, endEvent];
  });
}

/** Converts `text` to events. Never throws: each row gives an event or an error, or is skipped. */
export function parseCalendarCsv(text: string, options: CsvOptions = {}): CsvResult {
  const defaults = {
    name: 'Bell',
    weekdays: MONDAY_TO_FRIDAY,
    ...createDefaultOutputAction(options.device?.options ?? DEFAULT_OPTIONS),
    ...options.defaults,
  };
  const table = readCsvTable(text);
  if ('kind' in table) return { ...EMPTY_RESULT, refusal: table, defaults };

  const { columns, rows, skippedRows } = table;
  const mapping = options.mapping ?? detectMapping(columns);
  const is24HourFile = rows.some(({ cells }) =>
    cells.some(
      (cell, index) => (index === mapping.start || index === mapping.end) && has24HourTime(cell),
    ),
  );
  const context = { ...options, columns, mapping, defaults, is24HourFile };
  const parsedRows = rows.map((row) => parseCsvRow(row, context));
  return {
    events: listEvents(parsedRows, options.formatEndName),
    errors: parsedRows.flatMap(({ errors }) => errors),
    refusal: null,
    ambiguities: uniqBy(
      parsedRows.flatMap(({ ambiguities }) => ambiguities),
      ({ kind }) => kind,
    ),
    rowCount: rows.length,
    skippedRows,
    columns,
    mapping,
    defaults,
  };
}
