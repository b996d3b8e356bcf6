import { createFreshController } from '../../dev/simulator/devices';
import { test } from '../support/fixtures';

const SLOW_RADIO = { radioDelayMs: 60_000 };

test('first run and manual connect', async ({ app, t }) => {
  await app.openApp();
  await app.captureScreen('devices-first-run', t('devices.empty.message'));
  await app.pressButton(t('devices.connectManually'));
  await app.captureScreen('manual-empty', t('connect.manual.hostHint'));
  await app.enterText(t('fields.password'), 'short');
  await app.enterText(t('connect.manual.host'), 'router');
  await app.pressButton(t('connect.connect'));
  await app.captureScreen('manual-invalid', t('connect.manual.hostError'));
  await app.enterText(t('fields.ssid'), 'CTRL-NONE');
  await app.enterText(t('fields.password'), '');
  await app.enterText(t('connect.manual.host'), '127.0.0.1');
  await app.pressButton(t('connect.connect'));
  await app.captureScreen('connect-not-found', t('connect.failures.notFound.message'));
  await app.pressButton(t('connect.system.title'));
  await app.captureScreen('connect-system-join', t('connect.system.message'));
  await app.pressButton(t('connect.system.joined'));
  await app.captureScreen('connect-not-joined', t('connect.failures.notJoined.message'));
});

test('scan states', async ({ app, t, simulators }) => {
  await app.openApp(SLOW_RADIO);
  await app.pressButton(t('devices.scan'));
  await app.captureScreen('devices-scanning', t('devices.nearby'));

  await app.openApp({ phone: 'ios' });
  await app.pressButton(t('devices.scan'));
  await app.captureScreen('devices-ios-scan', t('connect.system.title'));

  simulators.schoolBells.cutPower();
  await app.openApp({ ports: simulators.schoolBells.port });
  await app.pressButton(t('devices.scan'));
  await app.captureScreen('devices-none-found', t('devices.noneFound.title'));
});

test('scan blockers', async ({ app, t }) => {
  for (const blocker of ['permissionDenied', 'permissionBlocked', 'approximateLocation']) {
    await app.openApp({ blocker });
    await app.pressButton(t('devices.scan'));
    await app.captureScreen('devices-permission-dialog', t('devices.permission.message'));
    await app.pressButton(t('common.continue'));
    await app.captureScreen(`devices-${blocker}`, t(`connect.failures.${blocker}.title`));
  }
  for (const blocker of ['moduleMissing', 'locationOff', 'wifiOff']) {
    await app.openApp({ blocker });
    await app.pressButton(t('devices.scan'));
    await app.captureScreen(`devices-${blocker}`, t(`connect.failures.${blocker}.title`));
  }
  await app.pressButton(t('devices.connectManually'));
  await app.enterText(t('fields.ssid'), 'CTRL-0000');
  await app.pressButton(t('connect.connect'));
  await app.captureScreen('connect-blocked', t('connect.failures.wifiOff.title'));
});

test('connect failures', async ({ app, t, simulators: { schoolBells } }) => {
  await app.openApp();
  await app.pressButton(t('devices.scan'));
  await app.pressButton('CTRL-0000');
  await app.captureScreen('connect-progress', t('connect.joined'));
  await app.captureScreen('connect-unsupported', t('connect.failures.unsupported.title'));
  await app.pressButton(t('common.back'));

  await app.pressButton('CTRL-4F21');
  await app.captureScreen('connect-password', t('connect.password.prompt.message'));
  await app.enterText(t('fields.password'), `${schoolBells.device.password}!`);
  await app.pressButton(t('connect.connect'));
  await app.captureScreen('connect-auth', t('connect.password.failed.message'));
  await app.pressButton(t('connect.password.forgot.title'));
  await app.captureScreen('connect-forgot-password', t('common.close'));
  await app.pressButton(t('common.close'));

  schoolBells.setFault({ kind: 'error', linePrefix: 'AT+OPTIONS?' });
  await app.enterText(t('fields.password'), schoolBells.device.password);
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('connect-no-response', t('connect.failures.noResponse.message'));
});

test('saved devices', async ({ app, t, simulators: { schoolBells, towerClock } }) => {
  const menuName = t('common.actionsFor', { name: 'School bells' });
  await app.openApp();
  for (const simulator of [towerClock, schoolBells]) {
    await app.connectDevice(simulator);
    await app.pressButton(t('workspace.disconnect'));
  }
  await app.captureScreen('devices-filled', t('devices.inRange'));
  await app.pressButton('CTRL-7C3E');
  await app.captureScreen('connect-password-offers', t('connect.password.useFactory'));
  await app.pressButton(t('common.back'));

  await app.pressButton(menuName);
  await app.captureScreen('devices-menu', t('devices.openOffline'));
  await app.pressControl('menuitem', t('common.rename'));
  await app.captureScreen('devices-rename', t('common.save'));
  await app.pressButton(t('common.cancel'));
  await app.chooseMenuAction(menuName, t('devices.forget.action'));
  await app.captureScreen('devices-forget', t('devices.forget.warning'));
  await app.pressButton(t('common.cancel'));
  await app.chooseMenuAction(menuName, t('common.delete'));
  await app.captureScreen('devices-delete', t('devices.delete.message'));
  await app.pressButton(t('common.cancel'));

  schoolBells.device = { ...createFreshController(), ssid: 'CTRL-4F21' };
  await app.pressButton('School bells');
  await app.captureScreen('connect-other-device', t('connect.otherDevice.message'));
});

test('many devices with long names', async ({ app, t, simulators: { freshController } }) => {
  freshController.device.name = 'Szkoła Podstawowa nr 12, dzwonki w budynku głównym';
  await app.openApp();
  for (let index = 1; index <= 9; index += 1) {
    Object.assign(freshController.device, {
      ssid: `CTRL-budynek-glowny-pietro-${index}`,
      serialNumber: `BC8-00310${index}`,
    });
    await app.connectDevice(freshController);
    if (index === 9) await app.captureScreen('workspace-long-name', t('wifi.passwordSet'));
    await app.pressButton(t('workspace.disconnect'));
  }
  await app.openApp();
  await app.captureScreen('devices-many', t('devices.saved', { total: 9 }));
  await app.enterText(t('devices.search'), 'tower');
  await app.captureScreen('devices-no-match', t('devices.noMatch', { query: 'tower' }));
});
