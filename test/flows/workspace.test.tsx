import { screen } from '@testing-library/react-native';
import { createGateController, createTowerClock } from '../../dev/simulator/devices';
import { getPlatformRole } from '../../src/components/common/platformRole';
import { openCalendarTab, openWorkspace, renderApp, seedDevice } from '../support/app';
import { createEnvironment } from '../support/environment';
import {
  chooseMenuAction,
  connectManually,
  enterText,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/interactions';

it('shows only the tabs that the firmware supports', async () => {
  await openWorkspace('Wi-Fi setup', { devices: [createTowerClock()] });

  const tabs = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.accessibilityState?.selected !== undefined,
  );
  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Wi-Fi setup',
    'Configuration',
  ]);
});

it('shows an empty state for a device with no tab', async () => {
  const environment = await createEnvironment([{ ...createGateController(), capabilities: [] }]);
  await renderApp(environment);

  await connectManually(environment.simulator.device);

  expect(await screen.findByText('Nothing to configure')).toBeOnTheScreen();
});

it('reconnects from the banner at the same tab', async () => {
  const { simulator, services } = await openWorkspace('Calendar');
  simulator.cutPower();
  await returnToForeground(services);
  await screen.findByText('Not connected');

  simulator.restorePower();
  await pressButton('Reconnect');

  await screen.findByText('Connected');
  expect(screen.getByRole(getPlatformRole('tab'), { name: 'Calendar' })).toBeSelected();
});

it('keeps what was typed in an editor when the link is lost', async () => {
  const { simulator, services } = await openCalendarTab([]);
  await pressButton('Edit: Timetable');
  await pressButton('Add event');
  await enterText('Name', 'Assembly');

  simulator.cutPower();
  await returnToForeground(services);
  await screen.findByText('Not connected', { includeHiddenElements: true });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Assembly');
});

it('shares the command log as text', async () => {
  const { services } = await openWorkspace('Wi-Fi setup');
  await chooseMenuAction('More actions', 'Command log');

  await pressButton('Share as text');

  expect(services.fileService.sharedFiles[0].content).toMatch(/ok +AT\+OPTIONS\?/);
});

it('offers to load the command log again after a storage failure', async () => {
  const environment = await createEnvironment();
  await seedDevice(environment);
  await renderApp(environment);
  await chooseMenuAction('Actions for School bells', 'Open offline');
  await pressButton('More actions');
  jest
    .spyOn(environment.services.keyValueStorage, 'multiGet')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControl('menuitem', 'Command log');

  await pressButton('Try again');

  expect(await screen.findByText('AT+OPTIONS?')).toBeOnTheScreen();
});
