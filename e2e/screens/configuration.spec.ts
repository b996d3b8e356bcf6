import { test } from '../support/fixtures';

function increaseShift(app, t) {
  return app.pressButton(t('common.increase', { name: t('configuration.shift.title') }));
}

test('status and counters', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.setFault({
    kind: 'latency',
    linePrefix: 'AT+STATUS?',
    delayMs: 2000,
    requestCount: 1,
  });
  await app.openWorkspace(schoolBells, 'config');
  await app.captureScreen('config-loading', t('configuration.clockAndZone'));
  await app.captureScreen('config-filled', t('timeZone.dst'));
  await app.pressButton(t('status.reset.action'));
  await app.captureScreen('config-reset-confirm', t('status.reset.question'));
  await app.pressButton(t('status.reset.confirm'));
  await app.captureScreen('config-reset-done', t('status.reset.verified'));
  schoolBells.setFault({ kind: 'error', linePrefix: 'AT+STATUS?' });
  await app.pressButton(t('common.refresh'));
  await app.scrollToText(t('errors.readFailed'));
  await app.captureScreen('config-read-failed', t('errors.readFailed'));
});

test('clock settings', async ({ app, t, simulators: { towerClock } }) => {
  await app.openWorkspace(towerClock, 'config');
  await app.pressButton(t('configuration.mechanism'));
  await app.captureScreen('config-mechanism', t('configuration.mechanismHint'));
  await app.pressControl('radio', t('configuration.mechanisms.halfMinutePulse'));
  await app.pressButton(t('configuration.dial.title'));
  await app.captureScreen('config-dial', t('configuration.dial.instruction'));
  await app.pressButton(t('common.cancel'));
  await app.pressButton(`${t('configuration.shift.title')}: 0 min`);
  await app.enterText(t('configuration.shift.label'), '900');
  await app.pressButton(t('common.done'));
  await app.captureScreen('config-shift-invalid', t('configuration.shift.invalid', { limit: 720 }));
  await app.enterText(t('configuration.shift.label'), '-125');
  await app.pressButton(t('common.done'));
  await app.pressControl('switch', t('timeZone.dst'));
  await app.captureScreen('config-edited', t('configuration.catchUp'));

  towerClock.setFault({ kind: 'notStored', linePrefix: 'AT+CLOCK=' });
  await app.pressButton(t('common.save'));
  await app.captureScreen('config-mismatch', t('configuration.result.partlyFailed'));
  await app.pressButton(t('configuration.result.close'));
  towerClock.setFault({ kind: 'error', linePrefix: 'AT+CLOCK=' });
  await app.pressButton(t('common.save'));
  await app.captureScreen('config-rejected', t('errors.device.rejected'));
  await app.pressButton(t('configuration.result.close'));
  towerClock.setFault({ kind: 'powerCut', linePrefix: 'AT+CLOCK=' });
  await app.pressButton(t('common.save'));
  await app.captureScreen('config-unknown', t('configuration.result.unknown'));
  await app.pressButton(t('configuration.result.close'));
  await increaseShift(app, t);
  await app.captureScreen('config-link-lost', t('workspace.connectToSend'));
});

test('configuration that was never read', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.setFault({ kind: 'powerCut', linePrefix: 'AT+STATUS?' });
  await app.openWorkspace(schoolBells, 'config');
  await app.captureScreen('config-offline', t('configuration.offline.title'));
});

test('controller without a time', async ({ app, t, simulators: { freshController } }) => {
  await app.openWorkspace(freshController, 'calendar');
  await app.captureScreen('config-calendar-no-time', t('status.warning.noTime'));
  await app.pressButton(t('status.setTime.action'));
  await app.captureScreen('config-set-time-confirm', t('status.setTime.question'));
  await app.pressButton(t('common.cancel'));
  await app.openTab('config');
  await app.captureScreen('config-no-time', t('timeZone.dstOff'));
  await app.pressControl('switch', t('timeZone.dst'));
  await app.captureScreen('config-rule-required', t('timeZone.custom.ruleRequired'));
});

test('GPS clock without a fix', async ({ app, t, simulators: { towerClock } }) => {
  towerClock.device.timeOffsetMs = null;
  await app.openWorkspace(towerClock, 'config');
  await app.captureScreen('config-no-gps', t('timeZone.dstOff'));
});

test('firmware without a time zone', async ({ app, t, simulators: { gateController } }) => {
  await app.openWorkspace(gateController, 'calendar');
  await app.captureScreen('config-calendar-fixed-zone', t('status.advice.fixedZone'));
  await app.openTab('config');
  await app.captureScreen('config-status-only', t('status.counters.title'));
});

test('time zone', async ({ app, t, simulators: { schoolBells } }) => {
  await app.openWorkspace(schoolBells, 'config');
  await app.pressButton(t('timeZone.title'));
  await app.captureScreen('config-zones', t('timeZone.phoneZone'));
  await app.enterText(t('timeZone.search'), 'argentina');
  await app.captureScreen('config-zones-search', 'Buenos Aires');
  await app.enterText(t('timeZone.search'), 'Atlantis');
  await app.captureScreen('config-zones-empty', t('timeZone.noMatch.title'));
  await app.pressButton(t('timeZone.custom.open'));
  await app.enterText(t('timeZone.custom.offset'), '+15');
  await app.pressButton(t('common.done'));
  await app.captureScreen('config-custom-invalid', t('timeZone.custom.offsetError'));
  await app.scrollToText(t('timeZone.custom.end.title'));
  await app.captureScreen('config-custom-rule', t('timeZone.custom.end.title'));
});
