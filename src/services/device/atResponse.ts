import * as v from 'valibot';
import { parseFields } from './atSyntax';
import { DeviceError } from './DeviceError';

export const booleanFieldSchema = v.pipe(
  v.picklist([0, 1]),
  v.transform((field) => field === 1),
);

function isErrorLine(line: string): boolean {
  return line === 'ERROR' || line.startsWith('+CME ERROR:');
}

/**
 * Returns the `+NAME:` lines of a response in which all `sentLineCount` lines succeeded, and
 * throws a `rejected` or `invalidResponse` DeviceError for any other body.
 */
export function parseResponse(body: string, sentLineCount: number): string[] {
  const lines = body.split(/[\r\n]+/);
  const resultLines = lines.filter((line) => line === 'OK' || isErrorLine(line));
  const errorIndex = resultLines.findIndex(isErrorLine);

  if (errorIndex === -1 && resultLines.length === sentLineCount) {
    return lines.filter((line) => line.startsWith('+'));
  }
  if (errorIndex !== -1 && errorIndex === resultLines.length - 1 && errorIndex < sentLineCount) {
    throw new DeviceError('rejected', `Line ${errorIndex + 1} was answered with ERROR`, errorIndex);
  }
  throw new DeviceError(
    'invalidResponse',
    `Expected ${sentLineCount} result lines, received ${resultLines.length}`,
  );
}

/** Validates `value`, taken from a `+<name>:` line, and throws `invalidResponse` on a mismatch. */
export function validateRecord<Output>(
  name: string,
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  throw new DeviceError('invalidResponse', `A +${name} line has a missing or mistyped field`);
}

/** Parses every `+<name>:` line with `schema`. Other lines are skipped unparsed. */
export function parseRecords<Output>(
  lines: string[],
  name: string,
  schema: v.GenericSchema<unknown, Output>,
): Output[] {
  const prefix = `+${name}:`;
  return lines
    .filter((line) => line.startsWith(prefix))
    .map((line) => validateRecord(name, schema, parseFields(line.slice(prefix.length).trim())));
}

/** Parses a `+<name>:` line that the response must contain. */
export function parseRecord<Output>(
  lines: string[],
  name: string,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  const [record] = parseRecords(lines, name, schema);
  if (record !== undefined) return record;
  throw new DeviceError('invalidResponse', `The response has no +${name} line`);
}
