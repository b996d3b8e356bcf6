import { expect } from '@playwright/test';
import { MAX_OUTPUT_LABEL_LENGTH } from '../../src/domain/remote/outputLabels';
import { test } from '../support/fixtures';

const LONGEST_LABEL = 'W'.repeat(MAX_OUTPUT_LABEL_LENGTH);

async function saveLabel({ app, t }, name, label) {
  await app.pressButton(t('remote.label.edit', { name }));
  await app.enterText(t('remote.label.field'), label);
  await app.pressButton(t('common.save'));
}

test('outputs and audio', async ({ app, page, t, simulators: { schoolBells } }) => {
  schoolBells.device.outputs = ['OUT1', 'OUT2'];
  await app.openWorkspace(schoolBells, 'remote');
  await app.pressButton(t('remote.label.edit', { name: 'OUT1' }));
  await app.captureScreen('remote-label', t('remote.label.title', { output: 'OUT1' }));
  await app.pressButton(t('common.cancel'));
  await saveLabel({ app, t }, 'OUT1', 'Corridor bell');
  await saveLabel({ app, t }, 'OUT2', 'Corridor bell');
  await app.captureScreen('remote-label-duplicate', t('remote.label.duplicate'));
  await app.pressButton(t('common.cancel'));
  await app.captureScreen('remote', '18/30');
  await app.pressButton(t('remote.pulseSummary', { duration: '5 s' }));
  await app.captureScreen('remote-pulse-duration', t('remote.pulseDuration'));
  await app.pressButton(t('common.done'));
  await app.pressButton(`${t('remote.commands.pulse')}: Corridor bell`);
  await app.captureScreen(
    'remote-toast',
    t('remote.sent.pulse', { name: 'Corridor bell', duration: '5 s' }),
  );

  // The slider's web build can cache a wrong position at mount, and measures again on a resize.
  await page.evaluate(() => dispatchEvent(new Event('resize')));
  const volumeRow = page.getByRole('slider', { name: t('remote.volume.title') });
  // A click lands on the centre of the track.
  await volumeRow.getByRole('slider', { includeHidden: true }).click();
  await app.captureScreen('remote-volume-saved', t('remote.volume.saved', { level: 15 }));
});

test('failed Off and a lost link', async ({ app, t, simulators: { schoolBells } }) => {
  await app.openWorkspace(schoolBells, 'remote');
  await saveLabel({ app, t }, 'OUT1', LONGEST_LABEL);
  await app.captureScreen('remote-longest-label', LONGEST_LABEL);
  schoolBells.setFault({ kind: 'error' });
  await app.pressButton(`${t('remote.commands.off')}: OUT2`);
  await app.waitForText(t('remote.failed.off', { name: 'OUT2' }));
  await app.captureScreen('remote-failed-off', t('errors.device.rejected'));
  await app.pressButton(`${t('remote.commands.off')}: ${LONGEST_LABEL}`);
  await app.pressButton(t('remote.commands.stop'));
  await app.waitForText(t('remote.failed.stop'));
  await app.captureScreen('remote-failed-several', t('errors.device.rejected'));

  schoolBells.cutPower();
  await app.pressButton(`${t('remote.commands.on')}: OUT2`);
  await app.scrollToText(t('remote.outputs'));
  await app.captureScreen('remote-failed-offline', t('workspace.banner.failed'));
});

test('no audio', async ({ app, t, simulators: { gateController } }) => {
  await app.openWorkspace(gateController, 'remote');
  await app.captureScreen('remote-no-audio', 'OUT2');
  gateController.setFault({ kind: 'silence', linePrefix: 'AT+OUTPUT' });
  await app.pressButton(`${t('remote.commands.on')}: OUT1`);
  await app.captureScreen('remote-sending', 'OUT2');
  gateController.cutPower();
  await app.waitForText(t('workspace.banner.failed'));
  await app.captureScreen('remote-offline', t('errors.device.network'));
});

test('narrowest window with button icons', async ({ app, page, t, simulators }) => {
  await page.setViewportSize({ width: 384, height: 800 });
  await app.openWorkspace(simulators.schoolBells, 'remote');
  await app.captureScreen('remote-narrow-icons', '18/30');
  const getButtonBox = (kind) =>
    app.findControl('button', `${t(`remote.commands.${kind}`)}: OUT1`).boundingBox();
  expect((await getButtonBox('pulse')).y).toBe((await getButtonBox('on')).y);
});

test('audio only', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.device.capabilities = ['wifi', 'audio'];
  schoolBells.setFault({ kind: 'error', linePrefix: 'AT+VOLUME?', requestCount: 1, delayMs: 3000 });
  await app.openWorkspace(schoolBells, 'remote');
  await app.captureScreen('remote-loading', t('remote.volume.reading'));
  await app.captureScreen('remote-read-failed', t('errors.readFailed'));
  await app.pressButton(t('common.tryAgain'));
  await app.captureScreen('remote-audio-only', '18/30');
  await app.chooseOption(t('remote.track'), '12');
  await app.pressControl('combobox', t('remote.track'));
  await app.captureScreen('remote-tracks', '11');
});

test('empty output list', async ({ app, t, simulators: { schoolBells } }) => {
  schoolBells.device.outputs = [];
  await app.openWorkspace(schoolBells, 'remote');
  await app.captureScreen('remote-no-outputs', t('remote.noOutputs.title'));
});
