import { screen } from '@testing-library/react-native';
import { createSilentHost } from '../../dev/simulator/devices';
import { getPlatformRole } from '../../src/components/common/platformRole';
import { openWorkspace, renderApp } from '../support/app';
import { createEnvironment, listSentLines } from '../support/environment';
import { connectManually, pressButton } from '../support/interactions';

it('check 1: explains a denied permission and offers manual connect', async () => {
  // Only Android has a scan and its permission.
  const environment = await createEnvironment([], 'android');
  environment.services.wifiService.blocker = 'permissionDenied';
  await renderApp(environment);

  await pressButton('Scan');
  await pressButton('Continue');

  expect(await screen.findByText('Location access is needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open app settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Connect manually' })).toBeEnabled();
});

it('check 2: opens Wi-Fi setup after a manual connect and saves the device with its password', async () => {
  const environment = await createEnvironment();
  await renderApp(environment);

  await connectManually(environment.simulator.device);

  expect(await screen.findByRole(getPlatformRole('tab'), { name: 'Wi-Fi setup' })).toBeSelected();
  await pressButton('Disconnect');
  expect(await screen.findByRole('button', { name: 'School bells' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password saved')).toBeOnTheScreen();
});

it('check 3: reopens the last tab without a password prompt', async () => {
  await openWorkspace('Calendar');

  await pressButton('Disconnect');
  await pressButton('School bells');

  expect(await screen.findByRole(getPlatformRole('tab'), { name: 'Calendar' })).toBeSelected();
});

it('check 12: sends only the identification to a host that does not answer it', async () => {
  const environment = await createEnvironment([createSilentHost()]);
  await renderApp(environment);

  await connectManually(environment.simulator.device);

  expect(await screen.findByText('Not a supported device')).toBeOnTheScreen();
  expect(listSentLines(environment.simulator)).toEqual(['AT+ID?']);
});
