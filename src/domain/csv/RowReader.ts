import { removeFormulaGuard } from './formulaGuard';
import {
  AMBIGUITY_CHOICES,
  type AmbiguityChoices,
  type AmbiguityKind,
  type CellReference,
  type ColumnMapping,
  type CsvAmbiguity,
  type CsvColumn,
  type CsvError,
  type CsvField,
  type CsvRow,
} from './types';

export interface TableLayout {
  columns: CsvColumn[];
  mapping: ColumnMapping;
  choices?: AmbiguityChoices;
}

/** Reads the cells of one row by field, and collects their errors and ambiguities. */
export class RowReader {
  readonly errors: CsvError[] = [];
  readonly ambiguities: CsvAmbiguity[] = [];

  constructor(
    private readonly row: CsvRow,
    private readonly layout: TableLayout,
  ) {}

  hasColumn(field: CsvField): boolean {
    return this.layout.mapping[field] !== undefined;
  }

  getCell(field: CsvField): CellReference {
    const index = this.layout.mapping[field] ?? -1;
    return {
      row: this.row.rowNumber,
      column: this.layout.columns[index]?.label ?? field,
      value: this.row.cells[index] ?? '',
    };
  }

  /** Returns the value with plain digits, and with each run of white space as one space. */
  getValue(field: CsvField): string {
    return this.getCell(field).value.normalize('NFKC').replace(/\s+/g, ' ');
  }

  /** Returns free text as it was before the export guarded it. */
  getText(field: CsvField): string {
    // A no-break space looks like a space, and would make a name invalid for no visible reason.
    return removeFormulaGuard(this.getCell(field).value.replaceAll('\u00A0', ' '));
  }

  /** Records an error of `kind`, or a missing value if the cell is empty. */
  reportError(field: CsvField, kind: CsvError['kind']): null {
    const cell = this.getCell(field);
    this.errors.push({ kind: cell.value === '' ? 'missingValue' : kind, ...cell });
    return null;
  }

  /** Returns the only candidate or the chosen one. Otherwise records an error and returns null. */
  selectCandidate(
    field: CsvField,
    candidates: string[],
    errorKind: CsvError['kind'],
    ambiguityKind: AmbiguityKind,
  ): string | null {
    if (candidates.length < 2) return candidates[0] ?? this.reportError(field, errorKind);
    this.ambiguities.push({ kind: ambiguityKind, candidates, ...this.getCell(field) });
    const choiceIndex = AMBIGUITY_CHOICES[ambiguityKind].findIndex(
      (choice) => choice === this.layout.choices?.[ambiguityKind],
    );
    return candidates[choiceIndex] ?? this.reportError(field, 'ambiguous');
  }
}
