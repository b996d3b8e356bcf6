import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { integerSchema } from '../schemas';
import { type Backup, type BackupContent, backupContentSchema } from './backup';

const FORMAT_NAME = 'kurant-backup';
const FORMAT_VERSION = 1;

const jsonSchema = v.pipe(v.string(), v.parseJson());
const markerSchema = v.object({ format: v.literal(FORMAT_NAME) });
const newerFileSchema = v.object({ version: v.pipe(integerSchema, v.gtValue(FORMAT_VERSION)) });
const fileSchema = v.object({ version: v.literal(FORMAT_VERSION), backup: backupContentSchema });

export type BackupFileFailure = 'damaged' | 'foreign' | 'newer';

export function formatBackupFile({ id, ...backup }: Backup): string {
  // Not indented: that would double the size and could take a large backup past the import limit.
  return `${JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, backup })}\n`;
}

/** The backup list shows `name` on one line, and compares `createdAt` as a string. */
function normalizeContent(content: BackupContent): BackupContent {
  return {
    ...content,
    name: content.name.replace(/\p{Cc}+/gu, ' ').trim() || content.source.name,
    createdAt: parseISO(content.createdAt).toISOString(),
  };
}

export function parseBackupFile(
  text: string,
): { kind: 'backup'; content: BackupContent } | { kind: BackupFileFailure } {
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) return { kind: text.includes(FORMAT_NAME) ? 'damaged' : 'foreign' };
  if (!v.is(markerSchema, json.output)) return { kind: 'foreign' };
  if (v.is(newerFileSchema, json.output)) return { kind: 'newer' };

  const file = v.safeParse(fileSchema, json.output, { abortEarly: true });
  if (!file.success) return { kind: 'damaged' };
  return { kind: 'backup', content: normalizeContent(file.output.backup) };
}
