import { test } from '../support/fixtures';

test('Wi-Fi setup', async ({ app, t, simulators }) => {
  await app.openWorkspace(simulators.schoolBells, 'wifi');
  await app.captureScreen('wifi-initial', t('wifi.passwordSet'));
  await app.enterText(t('fields.ssid'), 'Szkola');
  await app.enterText(t('wifi.newPassword'), 'short');
  await app.pressButton(t('workspace.sendToDevice'));
  await app.captureScreen('wifi-invalid', t('fields.passwordErrors.length'));
  await app.pressControl('radio', t('wifi.open'));
  await app.pressButton(t('workspace.sendToDevice'));
  await app.captureScreen('wifi-confirm-open', t('wifi.confirm.open.title'));
  await app.pressButton(t('wifi.confirm.open.action'));
  await app.captureScreen('wifi-sent', t('wifi.sent.title'));
});

test('workspace without tabs', async ({ app, t, simulators: { gateController } }) => {
  gateController.device.capabilities = ['timeSet'];
  await app.openApp();
  await app.connectDevice(gateController);
  await app.captureScreen('workspace-no-tabs', t('workspace.noTabs.title'));
});

test('command log', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.setFault({ kind: 'error', linePrefix: 'AT+CALREAD=3' });
  await app.openWorkspace(schoolBells, 'calendar');
  await app.captureScreen('calendar-read-failed', t('errors.readFailed'));
  await app.pressButton(t('common.moreActions'));
  await app.captureScreen('workspace-menu', t('commandLog.title'));
  await app.pressControl('menuitem', t('commandLog.title'));
  await app.captureScreen('command-log', 'AT+OPTIONS?');
});

test('settings', async ({ app, t }) => {
  await app.openApp();
  await app.pressButton(t('settings.title'));
  await app.captureScreen('settings', t('settings.trust.title'));
  await app.pressButton(t('settings.prefixes.add'));
  await app.enterText(t('settings.prefixes.label'), 'gps-');
  await app.pressButton(t('settings.prefixes.add'));
  await app.captureScreen('settings-prefix-invalid', t('settings.prefixes.duplicate'));
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('settings.deleteData.title'));
  await app.captureScreen('settings-delete-data', t('settings.deleteData.question'));
});

test('unreadable storage', async ({ app, page, t }) => {
  await page.addInitScript(() => localStorage.setItem('device:damaged', '{'));
  await app.openApp();
  await app.captureScreen('devices-unreadable-data', t('devices.unreadable.message'));

  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await app.openApp();
  await app.captureScreen('startup-failed', t('errors.startup.title'));
});

test('empty and unreadable command log', async ({ app, page, t, simulators }) => {
  await app.openWorkspace(simulators.schoolBells, 'wifi');
  await app.openApp();
  await app.chooseMenuAction(
    t('common.actionsFor', { name: 'School bells' }),
    t('devices.openOffline'),
  );
  // The first read fails, and the second finds no log.
  await page.evaluate(() => {
    Storage.prototype.getItem = () => {
      Storage.prototype.getItem = () => null;
      throw new Error('Storage is unavailable');
    };
  });
  await app.chooseMenuAction(t('common.moreActions'), t('commandLog.title'));
  await app.captureScreen('command-log-failed', t('errors.loadFailed'));
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('command-log-empty', t('commandLog.empty.title'));
});

test('automatic reconnect', async ({ app, t, simulators: { schoolBells } }) => {
  await app.openApp({ radioDelayMs: 3000 });
  await app.connectDevice(schoolBells);
  schoolBells.cutPower();
  await app.openTab('calendar');
  await app.captureScreen('workspace-reconnecting', t('workspace.banner.lost'));
});

test('crash', async ({ app, page, t }) => {
  await app.openApp();
  await app.pressButton(t('drafts.title'));
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => undefined;
    // eslint-disable-next-line no-extend-native -- Makes the next screen throw as it formats a time.
    String.prototype.padStart = () => {
      throw new Error('Injected render failure');
    };
  });
  await app.chooseMenuAction(t('drafts.create.title'), t('lessons.title'));
  await app.captureScreen('crash', t('errors.crash.title'));
});
