import { screen } from '@testing-library/react-native';
import { createSchoolBells, NEW_PASSWORD } from '../../dev/simulator/devices';
import { openWorkspace, renderApp } from '../support/app';
import { createEnvironment } from '../support/environment';
import { chooseMenuAction, enterText, pressButton, pressControl } from '../support/interactions';

async function sendSsid(ssid) {
  await enterText('Network name (SSID)', ssid);
  await pressButton('Send to device');
  await pressButton('Change');
}

it('reconnects with one tap after a change', async () => {
  const { simulator } = await openWorkspace('Wi-Fi setup');
  await enterText('New password', NEW_PASSWORD);
  await sendSsid('CTRL-School');

  await pressButton('Reconnect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(simulator.device).toMatchObject({ ssid: 'CTRL-School', password: NEW_PASSWORD });
});

it('shows the new SSID in the device list', async () => {
  await openWorkspace('Wi-Fi setup');
  await sendSsid('CTRL-School');
  await screen.findByText('New Wi-Fi settings sent');

  await pressButton('Close');

  expect(await screen.findByText('CTRL-School')).toBeOnTheScreen();
});

it('keeps the password when only the SSID changes', async () => {
  const { simulator } = await openWorkspace('Wi-Fi setup');

  await sendSsid('CTRL-School');

  await screen.findByText('New Wi-Fi settings sent');
  expect(simulator.device.password).toBe(createSchoolBells().password);
});

it('asks for the password if the app did not join with one', async () => {
  const environment = await createEnvironment();
  environment.services.wifiService.currentNetwork = environment.simulator.network;
  await renderApp(environment);
  await pressButton('Connect manually');
  await pressButton('Join in phone settings instead');
  await pressButton("I've joined");
  await screen.findByText('Connected');

  await enterText('Network name (SSID)', 'CTRL-School');
  await pressButton('Send to device');

  expect(await screen.findByText('Enter the password.')).toBeOnTheScreen();
});

it('makes the network open after a confirmation', async () => {
  const { simulator } = await openWorkspace('Wi-Fi setup');

  await pressControl('radio', 'Open network');
  await pressButton('Send to device');
  await pressButton('Make it open');

  await screen.findByText('New Wi-Fi settings sent');
  expect(simulator.device.password).toBe('');
});

it('points out an SSID that Scan would not match', async () => {
  await openWorkspace('Wi-Fi setup');

  await enterText('Network name (SSID)', 'School');

  expect(screen.getByText(/won't find this name/)).toBeOnTheScreen();
});

it('shows a rejection', async () => {
  const { simulator } = await openWorkspace('Wi-Fi setup');
  simulator.setFault({ kind: 'error', linePrefix: 'AT+AP=' });

  await sendSsid('CTRL-School');

  expect(await screen.findByText('Device rejected the setting')).toBeOnTheScreen();
});

it('disables sending offline, with the reason', async () => {
  await openWorkspace('Wi-Fi setup');
  await pressButton('Disconnect');

  await chooseMenuAction('Actions for School bells', 'Open offline');

  expect(await screen.findByRole('button', { name: 'Send to device' })).toBeDisabled();
  expect(screen.getByText('Connect to the device to send.')).toBeOnTheScreen();
});
