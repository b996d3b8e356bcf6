import { readFileSync } from 'node:fs';
import { test } from '../support/fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-format-1.json', 'utf8');

async function openReview(app, t, simulator) {
  await app.openWorkspace(simulator, 'wifi');
  await app.chooseMenuAction(t('common.moreActions'), t('restore.title'));
  await app.pickFile(t('backups.import.action'), 'backup.json', BACKUP_TEXT);
  await app.pressButton(t('restore.title'));
}

test('backup list', async ({ app, t }) => {
  await app.openApp();
  await app.pressButton(t('backups.title'));
  await app.captureScreen('backups-empty', t('backups.empty.title'));
  await app.pickFile(t('backups.import.action'), 'timetable.csv', 'name,start');
  await app.captureScreen('backups-refused', t('backups.import.refusals.foreign'));
  await app.pickFile(
    t('backups.import.pickAgain'),
    'backup.json',
    BACKUP_TEXT.replace('"device"', '"drafts"'),
  );
  await app.captureScreen('backups-filled', t('backups.fromDrafts'));
});

test('creating a backup', async ({ app, t, simulators: { schoolBells, gateController } }) => {
  await app.openWorkspace(schoolBells, 'wifi');
  schoolBells.setFault({ kind: 'error', linePrefix: 'AT+CLOCK?', requestCount: 1, delayMs: 3000 });
  await app.chooseMenuAction(t('common.moreActions'), t('backups.create.title'));
  await app.captureScreen('backup-reading', t('backups.reading'));
  await app.captureScreen('backup-read-failed', t('errors.readFailed'));
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('backup-create', t('backups.create.contentTitle'));

  await app.openWorkspace(gateController, 'wifi');
  await app.chooseMenuAction(t('common.moreActions'), t('backups.create.title'));
  await app.captureScreen('backup-create-drafts', t('backups.create.contentTitle'));
});

test('restore', async ({ app, t, simulators: { freshController } }) => {
  await openReview(app, t, freshController);
  await app.captureScreen('restore-review', t('restore.review.writes'));
  freshController.setFault({
    kind: 'error',
    linePrefix: 'AT+PROFILE=',
    requestCount: 1,
    delayMs: 3000,
  });
  await app.pressButton(t('restore.review.confirm', { count: 6 }));
  await app.captureScreen('restore-running', t('restore.statuses.verified'));
  await app.captureScreen('restore-failed', t('restore.summaries.failed.title'));
  await app.pressButton(t('restore.retry'));
  await app.captureScreen('restore-verified', t('restore.summaries.verified.title'));
});

test('restore to a smaller device', async ({ app, t, simulators }) => {
  await openReview(app, t, simulators.gateController);
  await app.scrollToText(t('restore.review.blocked'));
  await app.captureScreen('restore-review-blocked', t('restore.review.blocked'));
});
