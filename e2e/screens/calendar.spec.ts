import { createPowerCutAtEvent } from '../../dev/simulator/faults';
import { formatIsoDate } from '../../src/domain/date';
import { test } from '../support/fixtures';

const TOMORROW = formatIsoDate(new Date(Date.now() + 86_400_000));

/** Opens a draft copied from a slot with several outputs, a date and an overlap. */
async function openCopiedDraft({ app, t, simulators: { schoolBells } }) {
  schoolBells.device.slots
    .get(1)
    .push(
      [17, 'Yard lights', '', '1234567', '16:00:00', 'pulse', 'OUT3', 14_400],
      [18, 'Sprinklers', '', '67', '10:00:30', 'pulse', 'OUT2', 3600],
      [19, 'Open evening', TOMORROW, '', '17:00:00', 'pulse', 'OUT3', 7200],
    );
  await app.openWorkspace(schoolBells, 'calendar');
  await app.pressButton(t('slots.copy'));
}

async function createLessonDraft(app, t) {
  await app.chooseMenuAction(t('drafts.create.title'), t('lessons.title'));
  await app.pressButton(t('lessons.add', { count: 16 }));
}

test('drafts and the event editor', async ({ app, t }) => {
  await app.openApp();
  await app.pressButton(t('drafts.title'));
  await app.captureScreen('drafts-empty', t('drafts.empty.title'));
  await app.pressButton(t('drafts.create.title'));
  await app.captureScreen('drafts-new', t('drafts.create.emptyHint'));
  await app.pressControl('menuitem', t('drafts.create.empty'));
  await app.captureScreen('draft-empty', t('events.empty.title'));

  await app.pressButton(t('events.add'));
  await app.captureScreen('event-new', t('events.editor.newTitle'));
  await app.enterText(t('fields.name'), 'Dzwonek ż');
  await app.pressControl('radio', t('events.editor.dated'));
  await app.captureScreen('event-invalid-name', t('fields.fixName', { name: 'Dzwonek z' }));
  await app.pressButton(t('events.editor.date'));
  await app.captureScreen('event-date', '15');
  await app.pressButton('15');
  await app.waitForText(/, 15 \S+ \d{4}$/);
  await app.pressButton(t('events.editor.startTime'));
  await app.captureScreen('event-time', t('common.done'));
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.close'));
  await app.captureScreen('event-discard', t('common.discard.title'));
  await app.pressButton(t('common.discard.cancel'));
  await app.pressButton(t('common.save'));
  await app.captureScreen('draft-invalid-name', t('events.names.fixAll'));
  await app.pressButton(t('upload.action'));
  await app.captureScreen('device-picker', t('devices.pickerTitle'));
});

test('lesson generator', async ({ app, t }) => {
  await app.openApp();
  await app.pressButton(t('drafts.title'));
  await app.chooseMenuAction(t('drafts.create.title'), t('lessons.title'));
  await app.captureScreen('lessons', t('lessons.firstStart'));
  await app.scrollToText(t('lessons.names.lesson', { lessonNumber: 3 }));
  await app.captureScreen('lessons-preview', t('lessons.preview'));
  await app.pressButton('45 min');
  await app.enterText(t('lessons.minutes'), '200');
  await app.pressButton(t('common.done'));
  await app.captureScreen('lessons-past-midnight', t('lessons.pastMidnight'));
});

test('draft views and selection', async ({ app, t, simulators }) => {
  await openCopiedDraft({ app, t, simulators });
  await app.captureScreen('draft-list', 'Lesson 2');
  await app.pressControl('radio', t('events.weekView'));
  await app.captureScreen('draft-week', '12:00');
  await app.pressControl('radio', t('events.listView'));
  const name = t('drafts.copyTitle', { title: t('common.slotName', { slot: 1 }) });
  await app.pressButton(t('common.actionsFor', { name }));
  await app.captureScreen('draft-menu', t('events.selection.start'));
  await app.pressControl('menuitem', t('events.selection.start'));
  await app.pressControl('checkbox', 'Lesson 1');
  await app.captureScreen('draft-selection', t('events.selection.count', { total: 1 }));
  await app.pressButton(t('events.move.action'));
  await app.captureScreen('draft-move', t('events.move.title'));
});

test('upload', async ({ app, t, simulators }) => {
  const { schoolBells } = simulators;
  schoolBells.device.slots.set(2, [[1, 'Evening bell', '', '5', '18:00:00', 'ring', 'OUT1', 5]]);
  await openCopiedDraft({ app, t, simulators });
  await app.waitForText('Lesson 2');
  const slotEvents = schoolBells.device.slots.get(1);
  slotEvents.splice(17, 2, [18, 'Early bell', '', '12345', '07:45:00', 'ring', 'OUT1', 5]);
  slotEvents[2][4] = '08:50:00';

  await app.pressButton(t('upload.action'));
  await app.captureScreen('upload-review', 'Early bell');
  schoolBells.setFault({ kind: 'latency', linePrefix: 'AT+CALCOMMIT', delayMs: 2500 });
  await app.pressButton(t('upload.review.confirm', { count: 19 }));
  await app.captureScreen('upload-progress', t('upload.stages.committing'));
  await app.captureScreen('upload-verified', t('upload.results.verified.title'));
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.back'));
  await app.captureScreen('calendar-filled', t('drafts.onDevice'));
  await app.pressControl('combobox', t('slots.label'));
  await app.captureScreen('calendar-slot-picker', t('common.slotName', { slot: 4 }));
});

test('upload failures', async ({ app, t, simulators: { gateController } }) => {
  await app.openWorkspace(gateController, 'calendar');
  await createLessonDraft(app, t);
  await app.pressButton(t('upload.action'));
  await app.captureScreen('upload-review-unreadable', t('upload.review.unreadable'));
  gateController.setFault({ kind: 'truncatedResponse', linePrefix: 'AT+CALCOMMIT' });
  await app.pressButton(t('upload.review.confirm', { count: 16 }));
  await app.captureScreen('upload-unconfirmed', t('upload.results.unconfirmed.title'));
  gateController.setFault({ kind: 'error', linePrefix: 'AT+CALCOMMIT' });
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('upload-rejected', t('upload.results.failed.title'));
  gateController.setFault(createPowerCutAtEvent(12));
  await app.pressButton(t('common.tryAgain'));
  await app.waitForText(t('workspace.banner.failed'));
  await app.captureScreen('upload-incomplete', '11/16');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.captureScreen('workspace-link-failed', t('workspace.status.failed'));
});

test('cancelled and mismatched upload', async ({ app, t, simulators: { freshController } }) => {
  await app.openWorkspace(freshController, 'calendar');
  await createLessonDraft(app, t);
  await app.pressButton(t('upload.action'));
  await app.captureScreen('upload-review-empty-slot', t('upload.review.emptyTitle', { slot: 1 }));
  freshController.setFault({ kind: 'latency', linePrefix: 'AT+CALBEGIN', delayMs: 4000 });
  await app.pressButton(t('upload.review.confirm', { count: 16 }));
  await app.pressButton(t('common.cancel'));
  await app.captureScreen('upload-cancelled', t('upload.results.cancelled.title'));
  freshController.setFault({ kind: 'notStored', linePrefix: 'AT+CALCOMMIT' });
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('upload-mismatch', t('upload.results.mismatch.title'));
});

test('offline calendar', async ({ app, t, simulators }) => {
  await app.openWorkspace(simulators.schoolBells, 'calendar');
  await app.pressButton(t('workspace.disconnect'));
  await app.chooseMenuAction(
    t('common.actionsFor', { name: 'School bells' }),
    t('devices.openOffline'),
  );
  await app.captureScreen('calendar-offline', t('slots.offline'));
});

test('blocked upload', async ({ app, t, simulators }) => {
  simulators.schoolBells.device.limits.maxEventCount = 18;
  simulators.schoolBells.device.outputs = ['OUT1', 'OUT2'];
  await openCopiedDraft({ app, t, simulators });
  await app.pressButton(t('upload.action'));
  await app.captureScreen('upload-blocked', t('upload.blocked.limitTitle'));
});

test('holidays', async ({ app, t, simulators }) => {
  await app.openWorkspace(simulators.schoolBells, 'calendar');
  await app.captureScreen('calendar-no-drafts', t('slots.copy'));
  await app.chooseMenuAction(
    t('common.actionsFor', { name: t('common.slotName', { slot: 1 }) }),
    t('slots.clear.action'),
  );
  await app.captureScreen('calendar-clear', t('slots.clear.message'));
  await app.pressButton(t('slots.clear.confirm'));
  await app.captureScreen('calendar-cleared', t('slots.cleared.action'));
});

test('upload without a read-back', async ({ app, t, simulators }) => {
  await app.openWorkspace(simulators.gateController, 'calendar');
  await createLessonDraft(app, t);
  await app.pressButton(t('upload.action'));
  await app.pressButton(t('upload.review.confirm', { count: 16 }));
  await app.captureScreen('upload-sent', t('upload.results.sent.title'));
});
