import { screen } from '@testing-library/react-native';
import { openCalendarTab } from '../support/app';
import { buildEvents } from '../support/builders';
import { chooseMenuAction, pressButton } from '../support/interactions';

/** Opens Settings on a phone with a saved device, its password, a draft and an export. */
async function openSettings() {
  const { services } = await openCalendarTab(buildEvents(1));
  await chooseMenuAction('Actions for Timetable', 'Export CSV');
  await pressButton('Disconnect');
  await pressButton('Settings');
  return services;
}

it('forgets every copy of every password', async () => {
  const { secureStorage, wifiService } = await openSettings();

  await pressButton('Forget all saved passwords');
  await pressButton('Forget all');

  await screen.findByText('All passwords forgotten');
  expect(secureStorage.values.size).toBe(0);
  expect(wifiService.forgottenSsids).toEqual(['CTRL-4F21']);
});

it('leaves no key, secret or exported file after deleting all local data', async () => {
  const { keyValueStorage, secureStorage, fileService } = await openSettings();

  await pressButton('Delete all local data');
  await pressButton('Delete everything');

  await screen.findByText('All local data deleted');
  expect([...keyValueStorage.values, ...secureStorage.values, ...fileService.sharedFiles]).toEqual(
    [],
  );
});

it('restores a removed prefix with Undo', async () => {
  await openSettings();

  await pressButton('Remove GPS-');
  await pressButton('Undo');

  expect(await screen.findByText('GPS-')).toBeOnTheScreen();
});
