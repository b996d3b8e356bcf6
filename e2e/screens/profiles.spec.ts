import { test } from '../support/fixtures';

async function saveName(app, t, buttonName, name) {
  await app.pressButton(buttonName);
  await app.enterText(t('fields.name'), name);
  await app.pressButton(t('profiles.saveLocally'));
}

test('profiles loading, unreadable and empty', async ({
  app,
  t,
  simulators: { freshController },
}) => {
  await app.openWorkspace(freshController, 'wifi');
  freshController.processingTime.perRequestMs = 1500;
  freshController.setFault({ kind: 'error', linePrefix: 'AT+PROFILE?', requestCount: 1 });
  await app.openTab('profiles');
  await app.captureScreen('profiles-loading', t('workspace.status.connected'));
  freshController.processingTime.perRequestMs = 0;
  await app.captureScreen('profiles-read-failed', t('errors.readFailed'));
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('profiles-empty', t('profiles.empty.title'));
  await app.pressButton(t('profiles.add'));
  await app.captureScreen('profiles-editor-new', t('profiles.saveLocally'));
});

test('profiles offline before the first read', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.setFault({ kind: 'powerCut', linePrefix: 'AT+PROFILE?' });
  await app.openWorkspace(schoolBells, 'profiles');
  await app.captureScreen('profiles-empty-offline', t('profiles.emptyOffline.title'));
});

test('profile list and Send all', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.device.profiles.delete(3);
  schoolBells.device.profiles.set(4, [4, 'Dzwonek ż', 4, 'ring', 'OUT2', 5]);
  await app.openWorkspace(schoolBells, 'profiles');
  await app.pressButton('Dzwonek ż');
  await app.captureScreen('profiles-editor-invalid-name', t('profiles.fixToSend.name'));
  await app.pressButton(t('common.close'));
  await saveName(app, t, 'Fire drill', 'Evacuation');
  await saveName(app, t, t('profiles.add'), 'Gate');
  await app.captureScreen('profiles-list', t('profiles.syncState.local'));

  await app.pressButton(t('profiles.sendAll.action', { total: 2 }));
  await app.captureScreen('profiles-send-all', t('profiles.sendAll.question', { count: 2 }));
  schoolBells.setFault({ kind: 'error', linePrefix: 'AT+PROFILE=3', delayMs: 2000 });
  await app.pressButton(t('profiles.sendAll.confirm'));
  await app.captureScreen('profiles-sending', t('profiles.sendAll.stage', { name: 'Gate' }));
  await app.captureScreen('profiles-send-failed', t('errors.device.rejected'));
});

test('profile conflict, mismatch and lost link', async ({
  app,
  t,
  simulators: { schoolBells },
}) => {
  await app.openWorkspace(schoolBells, 'profiles');
  await app.pressButton('Fire drill');
  await app.enterText(t('fields.name'), 'Evacuation');
  schoolBells.device.profiles.set(2, [2, 'Side gate', 2, 'pulse', 'OUT1', 60]);
  await app.pressButton(t('workspace.sendToDevice'));
  await app.captureScreen('profiles-conflict', t('profiles.conflict.title', { index: 2 }));
  schoolBells.setFault({ kind: 'notStored', linePrefix: 'AT+PROFILE=' });
  await app.pressButton(t('profiles.conflict.action'));
  await app.captureScreen('profiles-mismatch', t('profiles.mismatch.title', { index: 2 }));
  schoolBells.setFault({ kind: 'powerCut', linePrefix: 'AT+PROFILE=' });
  await app.pressButton(t('profiles.mismatch.action'));
  await app.captureScreen('profiles-editor-offline', t('errors.device.network'));
  await app.pressButton(t('common.close'));
  await app.captureScreen('profiles-offline', t('profiles.unconfirmedHint'));
});

test('full profile list and deletion', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.device.limits.maxProfileCount = 3;
  await app.openWorkspace(schoolBells, 'profiles');
  await app.captureScreen('profiles-full', t('profiles.full'));
  await app.pressButton('Yard lights');
  await app.captureScreen('profiles-editor-instant', t('fields.instantHint'));
  await app.pressButton(t('profiles.deletion.action'));
  await app.captureScreen('profiles-delete', t('profiles.deletion.question', { index: 3 }));
  schoolBells.device.profiles.set(3, [3, 'Side gate', 2, 'pulse', 'OUT1', 60]);
  await app.pressButton(t('common.delete'));
  await app.captureScreen('profiles-delete-conflict', t('profiles.deletion.confirmConflict'));
});

test('profile picker', async ({ app, t, simulators: { schoolBells } }) => {
  await app.openWorkspace(schoolBells, 'calendar');
  await app.chooseMenuAction(t('drafts.create.title'), t('drafts.create.empty'));
  await app.pressButton(t('events.add'));
  await app.pressButton(t('profiles.picker.title'));
  await app.captureScreen('profiles-picker', 'Fire drill');
  await app.pressControl('menuitem', 'Fire drill');
  await app.captureScreen('profiles-picker-applied', t('profiles.picker.title'));
});
