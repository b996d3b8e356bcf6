import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a user scans, connects, writes a calendar, uploads it and exports it', async ({
  app,
  page,
  simulators,
}) => {
  await app.openWorkspace(simulators.schoolBells, 'calendar');
  await app.chooseMenuAction('New draft', 'Empty');
  await app.pressButton('Add event');
  await app.enterText('Name', 'Morning bell');
  await app.chooseOption('Output', 'OUT2');
  const secondsWheel = page.getByRole('slider', { name: 'Duration, seconds' });
  await secondsWheel.getByText('06').click();
  await expect(secondsWheel).toHaveAttribute('aria-valuetext', '6');
  await app.pressButton('Save');

  await app.pressButton('Upload');
  await app.pressButton('Upload 1 event');
  await app.waitForText('Uploaded and verified');
  await app.pressButton('Done');
  const download = page.waitForEvent('download');
  await app.pressButton('Export CSV');

  expect(simulators.schoolBells.device.slots.get(1)).toEqual([
    [1, 'Morning bell', '', '12345', '08:00:00', 'ring', 'OUT2', 6],
  ]);
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Morning bell,,1;2;3;4;5,08:00:00,ring,OUT2,00:00:06',
  );
});
