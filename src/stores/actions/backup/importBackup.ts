import type { Backup } from '../../../domain/backup/backup';
import { type BackupFileFailure, parseBackupFile } from '../../../domain/backup/backupFile';
import { readTextFile, type TextFileFailure } from '../../../services/system/readTextFile';
import type { PickedFile } from '../../../services/system/types';
import type { Runtime } from '../../runtime';

export type ImportFailure = BackupFileFailure | TextFileFailure;

/** Stores the backup in `file` as a new one. A refused file changes nothing. */
export async function importBackup(
  { services, stores }: Runtime,
  file: PickedFile,
): Promise<{ kind: 'imported'; backup: Backup } | { kind: ImportFailure }> {
  const textResult = await readTextFile(file);
  if (textResult.kind !== 'text') return textResult;
  const parseResult = parseBackupFile(textResult.text);
  if (parseResult.kind !== 'backup') return parseResult;

  const backup = { id: services.generateId(), ...parseResult.content };
  await stores.backups.getState().saveBackup(backup);
  return { kind: 'imported', backup };
}
