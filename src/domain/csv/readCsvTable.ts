import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';
import { range } from 'es-toolkit/math/range';
import Papa from 'papaparse';
import { MAX_DRAFT_EVENT_COUNT } from '../calendar/draft';
import { matchHeaders } from './detectMapping';
import { isTimeCell } from './parseTimeCell';
import type { CsvColumn, CsvRefusal, CsvRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'] as const;
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_TEXT_LENGTH = 32 * 1024;
const MAX_COLUMN_COUNT = 100;
// Far above MAX_DRAFT_EVENT_COUNT, because titles, comments and repeated headers count too.
const MAX_LINE_COUNT = 10_000;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

interface CsvTable {
  columns: CsvColumn[];
  rows: CsvRow[];
  skippedRows: CsvRow[];
}

/** Counts the lines that hold more than delimiters, quotes and spaces, without parsing `text`. */
function countNonEmptyLines(text: string): number {
  return text.match(/[^\s,;|"].*/g)?.length ?? 0;
}

function trimCell(cell: string): string {
  // Papa keeps the quotes of a value that follows a space, as in `a, "b"`.
  const quotedText = /^\s+"(.*)"$/.exec(cell.trimEnd())?.[1];
  return (quotedText?.replaceAll('""', '"') ?? cell).trim();
}

function parseRows(text: string, delimiter: string, maxRowCount?: number) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(trimCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  return { rows, quoteError: errors[0] };
}

function listUsableCells({ cells }: CsvRow): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT);
}

function hasTime(row: CsvRow): boolean {
  return listUsableCells(row).some(isTimeCell);
}

function countKnownHeaders(row: CsvRow): number {
  return hasTime(row) ? 0 : Object.keys(matchHeaders(listUsableCells(row))).length;
}

/** Papa's own guess compares cell counts, which fails with a title row. This compares content. */
function detectDelimiter(text: string): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const { rows } = parseRows(text.slice(0, SAMPLE_TEXT_LENGTH), delimiter, SAMPLE_ROW_COUNT);
    return Math.max(0, ...rows.map(countKnownHeaders)) + rows.filter(hasTime).length;
  });
}

/** Finds the row with the most known headers, or else a full row directly above the first time. */
function findHeader(rows: CsvRow[]): CsvRow | undefined {
  const bestRow = maxBy(rows.slice(0, SAMPLE_ROW_COUNT), countKnownHeaders);
  if (bestRow && countKnownHeaders(bestRow) > 1) return bestRow;
  const firstTimeIndex = rows.findIndex(hasTime);
  const previousRow = rows[firstTimeIndex - 1];
  const isFull = rows[firstTimeIndex]?.cells.every(
    (cell, index) => !cell || previousRow?.cells[index],
  );
  // A cell that starts with a digit marks a row of data with a mistyped time.
  return isFull && !previousRow?.cells.some((cell) => /^\d/.test(cell)) ? previousRow : undefined;
}

export function formatColumnLetter(index: number): string {
  const { length } = COLUMN_LETTERS;
  return (
    COLUMN_LETTERS.charAt(Math.floor(index / length) - 1) + COLUMN_LETTERS.charAt(index % length)
  );
}

export function readCsvTable(fileText: string): CsvTable | CsvRefusal {
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL beside each letter.
  if (fileText.includes('\0')) return { kind: 'notUtf8' };
  const text = fileText.replace(/\r\n?/g, '\n').replace(/^\uFEFF?"?sep=.*/i, '');
  const lineCount = countNonEmptyLines(text);
  if (lineCount === 0) return { kind: 'noRows' };
  if (lineCount > MAX_LINE_COUNT) return { kind: 'tooManyRows', rowCount: lineCount };

  const { rows: allRows, quoteError } = parseRows(text, detectDelimiter(text));
  // An unclosed quote makes every later row part of one cell.
  if (quoteError) return { kind: 'invalidQuotes', row: (quoteError.row ?? 0) + 1 };

  const header = findHeader(allRows);
  const headerText = header?.cells.join();
  const [skippedRows, rows] = partition(
    allRows.filter((row) => row !== header),
    (row) =>
      row.rowNumber < (header?.rowNumber ?? 0) ||
      row.cells.join() === headerText ||
      (row.cells[0]?.charAt(0) === '#' && !hasTime(row)),
  );
  if (rows.length === 0) return { kind: 'noRows' };
  if (!header && !rows.some(hasTime)) return { kind: 'noTimes' };
  if (rows.length > MAX_DRAFT_EVENT_COUNT) return { kind: 'tooManyRows', rowCount: rows.length };

  const sampleRows = header ? rows : rows.filter(hasTime);
  const columnCount = header?.cells.length ?? Math.max(...rows.map(({ cells }) => cells.length));
  const columns = range(Math.min(columnCount, MAX_COLUMN_COUNT)).map((index) => ({
    label: header?.cells[index] || formatColumnLetter(index),
    sampleValue: sampleRows.find(({ cells }) => cells[index])?.cells[index] ?? '',
  }));
  return { columns, rows, skippedRows };
}
