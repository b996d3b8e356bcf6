import { screen } from '@testing-library/react-native';
import { createGateController } from '../../dev/simulator/devices';
import backupFile from '../fixtures/backup-format-1.json';
import { openCalendarTab, openWorkspace, renderApp } from '../support/app';
import { buildEvents } from '../support/builders';
import { createEnvironment } from '../support/environment';
import { chooseMenuAction, chooseOption, enterText, pressButton } from '../support/interactions';

const MENU_NAME = 'Actions for Szkoła nr 12';

async function importText(text) {
  const { services } = await createEnvironment([]);
  services.fileService.fileToPick = {
    fileName: 'backup.json',
    bytes: new TextEncoder().encode(text),
  };
  await renderApp({ services });
  await pressButton('Backups');
  await pressButton('Import');
  return services;
}

async function saveAndShareBackup({ services }) {
  await pressButton('Save backup');
  await pressButton('Disconnect');
  await pressButton('Backups');
  await pressButton(/^Share:/);
  return services.fileService.sharedFiles[0].content;
}

it('backs up what the device holds', async () => {
  const environment = await openWorkspace('Wi-Fi setup');

  await chooseMenuAction('More actions', 'Back up');

  expect(JSON.parse(await saveAndShareBackup(environment)).backup).toMatchObject({
    name: 'School bells',
    profiles: { length: 3 },
    calendars: [{ slot: 1, events: { length: 16 } }],
    timeZone: { tz: 'Europe/Warsaw' },
    clock: { mechanism: 'minutePulse' },
  });
});

it('keeps the SSID and the password out of a backup', async () => {
  const environment = await openWorkspace('Wi-Fi setup');
  const { ssid, password } = environment.simulator.device;

  await chooseMenuAction('More actions', 'Back up');

  expect(await saveAndShareBackup(environment)).not.toMatch(new RegExp(`${ssid}|${password}`));
});

it('takes a chosen draft where the firmware cannot read its calendars, and says so', async () => {
  const environment = await openCalendarTab(buildEvents(2), [createGateController()]);
  await chooseMenuAction('More actions', 'Back up');

  await chooseOption('Calendar 1', 'Timetable');

  expect(JSON.parse(await saveAndShareBackup(environment)).backup.calendars).toEqual([
    { slot: 1, events: buildEvents(2) },
  ]);
  expect(screen.getByText('Calendars from drafts')).toBeOnTheScreen();
});

it('keeps a backup after its device is deleted', async () => {
  await openWorkspace('Wi-Fi setup');
  await chooseMenuAction('More actions', 'Back up');
  await pressButton('Save backup');
  await pressButton('Disconnect');

  await chooseMenuAction('Actions for School bells', 'Delete');
  await pressButton('Delete');

  await screen.findByText(/^No devices yet/);
  expect(screen.getByText('1 backup')).toBeOnTheScreen();
});

it('renames an imported backup', async () => {
  await importText(JSON.stringify(backupFile));

  await chooseMenuAction(MENU_NAME, 'Rename');
  await enterText('Name', 'Template');
  await pressButton('Save');

  expect(await screen.findByText('Template')).toBeOnTheScreen();
});

it('restores a deleted backup with Undo', async () => {
  await importText(JSON.stringify(backupFile));

  await chooseMenuAction(MENU_NAME, 'Delete');
  await screen.findByText('No backups yet');
  await pressButton('Undo');

  expect(await screen.findByText('Szkoła nr 12')).toBeOnTheScreen();
});

it.each([
  [/is damaged/, JSON.stringify(backupFile).slice(0, -9)],
  [/isn't a Kurant backup/, '{}'],
  [/newer version/, JSON.stringify({ ...backupFile, version: 2 })],
  [/larger than 1 MB/, JSON.stringify(backupFile).padEnd(1024 * 1024 + 1)],
])('refuses a file with the reason %p and stores nothing', async (expectedReason, text) => {
  const { keyValueStorage } = await importText(text);

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(keyValueStorage.values.size).toBe(0);
});
