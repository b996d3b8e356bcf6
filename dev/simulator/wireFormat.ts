import type { Field } from './types';

// Deliberately shares no code with the app's parser, so that one mistake cannot hide on both sides.

/** Makes the simulator answer ERROR. */
export class RejectedLineError extends Error {}

export function requireCondition(condition: unknown): asserts condition {
  if (!condition) throw new RejectedLineError();
}

function splitFields(text: string): Field[] {
  const tokens = text.match(/(?:\\.|[^,\\])+/gs) ?? [];
  requireCondition(tokens.join(',') === text);
  return tokens.map((token) => {
    if (/^-?\d+$/.test(token)) return Number(token);
    requireCondition(/^"(?:\\[\\",]|[^\\"\r\n])*"$/.test(token));
    return token.slice(1, -1).replace(/\\(.)/g, '$1');
  });
}

/** Reads the fields of a request line in order, and rejects the line at the first invalid one. */
export class FieldReader {
  readonly fields: Field[];
  private nextIndex = 0;

  constructor(text: string) {
    this.fields = splitFields(text);
  }

  get hasNextField(): boolean {
    return this.nextIndex < this.fields.length;
  }

  readInteger(min: number, max: number): number {
    const field = this.fields[this.nextIndex++];
    requireCondition(typeof field === 'number' && field >= min && field <= max);
    return field;
  }

  readString(): string {
    const field = this.fields[this.nextIndex++];
    requireCondition(typeof field === 'string');
    return field;
  }

  readOption(options: string[]): string {
    const field = this.readString();
    requireCondition(options.includes(field));
    return field;
  }

  requireEnd(): void {
    requireCondition(!this.hasNextField);
  }
}

export function formatRecord(name: string, fields: Field[]): string {
  const tokens = fields.map((field) =>
    typeof field === 'number'
      ? field
      : `"${field.replaceAll('\\', '\\\\').replaceAll('"', '\\"').replaceAll(',', '\\,')}"`,
  );
  return `+${name}:${tokens.join(',')}`;
}
