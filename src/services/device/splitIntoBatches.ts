import { countUtf8Bytes } from '../../domain/text';
import { LINE_TERMINATOR } from './httpTransport';

/**
 * Splits `lines` into batches whose encoded size is at most `maxRequestBytes`. With null, each
 * batch holds one line.
 */
export function splitIntoBatches(lines: string[], maxRequestBytes: number | null): string[][] {
  if (maxRequestBytes === null) return lines.map((line) => [line]);

  const batches: string[][] = [];
  let batchByteCount = 0;
  for (const line of lines) {
    const lineByteCount = countUtf8Bytes(line + LINE_TERMINATOR);
    const batch = batches.at(-1);
    if (batch && batchByteCount + lineByteCount <= maxRequestBytes) {
      batch.push(line);
      batchByteCount += lineByteCount;
    } else {
      batches.push([line]);
      batchByteCount = lineByteCount;
    }
  }
  return batches;
}
