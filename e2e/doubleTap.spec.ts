import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a double tap on Upload does not confirm the review', async ({
  app,
  simulators: { gateController },
}) => {
  await app.openWorkspace(gateController, 'calendar');
  await app.chooseMenuAction('New draft', 'Add lessons');
  await app.pressButton('Add 16 events');

  await app.findControl('button', 'Upload').dblclick({ delay: 50 });
  await app.pressButton('Cancel');

  expect(gateController.executedLines).not.toContain('AT+CALBEGIN=1,16');
});
