import { createBackupContent } from '../../src/domain/backup/backup';
import { createRestorePlan } from '../../src/domain/backup/restorePlan';
import { readSnapshot } from '../../src/stores/actions/backup/readSnapshot';
import { createSteps } from '../../src/stores/actions/backup/runRestore';
import { getConnection } from './runtime';

/** Reads the connected device into a backup named "Template". */
export async function readBackup(runtime) {
  const { client, device } = getConnection(runtime);
  const snapshot = await readSnapshot(runtime, client, device);
  return { id: 'backup-1', ...createBackupContent('Template', device, snapshot, new Date()) };
}

/** Plans a restore of `backup` to the connected device, with the default selection. */
export async function planRestore(runtime, backup) {
  const { client, device } = getConnection(runtime);
  return createSteps(
    createRestorePlan(backup, device, await readSnapshot(runtime, client, device)),
  );
}
