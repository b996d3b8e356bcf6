import type { PickedFile } from './types';

const MAX_FILE_BYTES = 1024 * 1024;

// ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export type TextFileFailure = 'tooLarge' | 'unreadable' | 'workbook' | 'notUtf8';
type TextFileResult = { kind: 'text'; text: string } | { kind: TextFileFailure };

/** Reads `file` as UTF-8, without its byte order mark. Never rejects. */
export async function readTextFile(file: PickedFile): Promise<TextFileResult> {
  if (file.byteCount > MAX_FILE_BYTES) return { kind: 'tooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { kind: 'unreadable' };

  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) return { kind: 'workbook' };

  try {
    return { kind: 'text', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { kind: 'notUtf8' };
  }
}
