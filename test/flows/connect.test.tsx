import { screen } from '@testing-library/react-native';
import {
  createFreshController,
  createSchoolBells,
  createSilentHost,
  NEW_PASSWORD,
} from '../../dev/simulator/devices';
import { renderApp, seedDevice } from '../support/app';
import { createEnvironment } from '../support/environment';
import {
  connectManually,
  enterText,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/interactions';

async function renderFreshApp(devices, platform) {
  const environment = await createEnvironment(devices, platform);
  await renderApp(environment);
  return environment;
}

async function renderWithSavedDevice(devices, platform) {
  const environment = await createEnvironment(devices, platform);
  await seedDevice(environment);
  await renderApp(environment);
  return environment;
}

it.each([
  ['Network name (SSID)', '', 'Enter the network name.'],
  ['Wi-Fi password', 'short', 'Use 8 to 63 characters.'],
  ['Device address', 'router', /^Enter an address such as/],
])('shows an error under "%s" for the value %j', async (label, text, expectedError) => {
  await renderFreshApp();
  await pressButton('Connect manually');

  await enterText(label, text);
  await pressButton('Connect');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('points out a trailing space in the SSID', async () => {
  await renderFreshApp();
  await pressButton('Connect manually');

  await enterText('Network name (SSID)', 'CTRL-4F21 ');

  expect(screen.getByText(/starts or ends with a space/)).toBeOnTheScreen();
});

it('asks before leaving Manual connect with typed text', async () => {
  await renderFreshApp();
  await pressButton('Connect manually');
  await enterText('Wi-Fi password', NEW_PASSWORD);

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('connects after a wrong password is typed again', async () => {
  const { simulator } = await renderFreshApp();
  await connectManually({ ssid: 'CTRL-4F21', password: NEW_PASSWORD });
  await screen.findByText("Couldn't join CTRL-4F21");

  await enterText('Wi-Fi password', simulator.device.password);
  await pressButton('Try again');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

it('explains a forgotten password', async () => {
  await renderFreshApp();
  await connectManually({ ssid: 'CTRL-4F21', password: NEW_PASSWORD });

  await pressButton('Forgot the password?');

  expect(await screen.findByText(/never reveals its password/)).toBeOnTheScreen();
});

it('retries the saved password after power is restored', async () => {
  const { simulator } = await renderWithSavedDevice();
  simulator.cutPower();
  await pressButton('School bells');
  await screen.findByRole('button', { name: 'Try again' });

  simulator.restorePower();
  await pressButton('Try again');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

it('opens the workspace offline after a failure', async () => {
  const { simulator } = await renderWithSavedDevice();
  simulator.cutPower();
  await pressButton('School bells');

  await pressButton('Open offline');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('releases the network on Cancel', async () => {
  const { simulator, services } = await renderFreshApp([createSilentHost()]);
  await connectManually(simulator.device);
  await screen.findByText("Joined the device's Wi-Fi");

  await pressButton('Cancel');

  expect(services.wifiService.currentNetwork).toBeNull();
});

it('connects without the permission on return from the phone settings', async () => {
  const { simulator, services } = await renderFreshApp();
  services.wifiService.blocker = 'permissionDenied';
  await connectManually(simulator.device);
  await pressButton('Join in phone settings');
  await pressButton('Open settings');

  services.wifiService.currentNetwork = simulator.network;
  await returnToForeground(services);

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

it('says before opening it that another serial number answered', async () => {
  const { simulator } = await renderWithSavedDevice();
  simulator.device = { ...createFreshController(), ssid: 'CTRL-4F21' };

  await pressButton('School bells');
  await screen.findByText('A different device answered');
  await pressButton('Open this device');

  expect(await screen.findByRole('heading', { name: 'Controller' })).toBeOnTheScreen();
});

it('offers the password of a saved device without trying it', async () => {
  const { services } = await renderWithSavedDevice(
    [createSchoolBells(), createFreshController()],
    'android',
  );

  await pressButton('Scan');
  await pressButton('CTRL-7C3E');

  expect(
    await screen.findByRole('button', { name: 'Use the password of School bells' }),
  ).toBeOnTheScreen();
  expect(services.wifiService.joinedSsids).toEqual([]);
});

it('connects the next device with the factory password that was not remembered', async () => {
  const { simulator } = await renderFreshApp([createSchoolBells(), createFreshController()]);
  await pressButton('Connect manually');
  await enterText('Network name (SSID)', 'CTRL-4F21');
  await enterText('Wi-Fi password', simulator.device.password);
  await pressControl('switch', 'Remember password');
  await pressButton('Connect');
  await pressButton('Disconnect');

  await pressButton('Connect manually');
  await enterText('Network name (SSID)', 'CTRL-7C3E');
  await pressButton('Use the factory password');

  expect(await screen.findByRole('heading', { name: 'Controller' })).toBeOnTheScreen();
});
