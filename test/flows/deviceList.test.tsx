import { screen } from '@testing-library/react-native';
import {
  createFreshController,
  createGateController,
  createSchoolBells,
} from '../../dev/simulator/devices';
import { renderApp, seedDevice } from '../support/app';
import { createEnvironment } from '../support/environment';
import { chooseMenuAction, enterText, pressButton } from '../support/interactions';

const MENU_NAME = 'Actions for School bells';

async function renderSavedDevices(devices) {
  const environment = await createEnvironment(devices);
  for (const simulator of environment.simulators) await seedDevice(environment, simulator);
  await renderApp(environment);
  return environment;
}

function createControllers(length) {
  return Array.from({ length }, (_, index) => ({
    ...createFreshController(),
    ssid: `CTRL-${index}`,
    serialNumber: `BC8-00100${index}`,
  }));
}

it('shows the empty state on a fresh install', async () => {
  await renderSavedDevices([]);

  expect(screen.getByText('No devices yet. Scan or connect manually.')).toBeOnTheScreen();
});

it('lists the most recently connected device first', async () => {
  await renderSavedDevices([createSchoolBells(), createGateController()]);

  expect(screen.getAllByText(/^CTRL-/).map(({ children }) => children[0])).toEqual([
    'CTRL-88A0',
    'CTRL-4F21',
  ]);
});

it('distinguishes devices with the same name by their serial numbers', async () => {
  await renderSavedDevices(createControllers(2));

  expect(screen.getByText('Controller #1000')).toBeOnTheScreen();
});

it('has no search field for eight devices', async () => {
  await renderSavedDevices(createControllers(8));

  expect(screen.queryByLabelText('Search devices')).toBeNull();
});

it('filters nine devices by the search text', async () => {
  await renderSavedDevices(createControllers(9));

  await enterText('Search devices', 'ctrl-3');

  expect(screen.getByText(/^Controller/)).toHaveTextContent('Controller #1003');
});

it('renames a device', async () => {
  await renderSavedDevices();

  await chooseMenuAction(MENU_NAME, 'Rename');
  await enterText('Name', 'Main building');
  await pressButton('Save');

  expect(await screen.findByText('Main building')).toBeOnTheScreen();
});

it.each(['Forget password', 'Delete'])(
  'warns before "%s" that a password cannot be read back',
  async (actionName) => {
    await renderSavedDevices();

    await chooseMenuAction(MENU_NAME, actionName);

    expect(await screen.findByText(/A device never reveals its password/)).toBeOnTheScreen();
  },
);

it('asks for the password after it was forgotten', async () => {
  await renderSavedDevices();
  await chooseMenuAction(MENU_NAME, 'Forget password');
  await pressButton('Forget');

  await pressButton('School bells');

  expect(await screen.findByText('Password for CTRL-4F21')).toBeOnTheScreen();
});

it('deletes a device after a confirmation', async () => {
  await renderSavedDevices();

  await chooseMenuAction(MENU_NAME, 'Delete');
  await pressButton('Delete');

  expect(await screen.findByText(/^No devices yet/)).toBeOnTheScreen();
});

it('opens a workspace offline without any request', async () => {
  const { simulator } = await renderSavedDevices();

  await chooseMenuAction(MENU_NAME, 'Open offline');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(simulator.requests).toEqual([]);
});
