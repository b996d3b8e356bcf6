import { screen } from '@testing-library/react-native';
import { createFreshController, createGateController } from '../../dev/simulator/devices';
import { openWorkspace } from '../support/app';
import { chooseOption, enterText, pressButton, setWheel } from '../support/interactions';

const getSendButton = () => screen.getByRole('button', { name: 'Send to device' });

it('check 4: sends a profile of 1 min 30 s and marks it synced', async () => {
  const { simulator } = await openWorkspace('Profiles', { devices: [createFreshController()] });
  await pressButton('Add profile');
  await enterText('Name', 'Gate');
  await chooseOption('Output', 'OUT1');
  await setWheel('Duration, minutes', 1);
  await setWheel('Duration, seconds', 30);

  await pressButton('Send to device');

  expect(await screen.findByRole('button', { name: 'Gate' })).toHaveTextContent(
    /1 min 30 s.*Synced/,
  );
  expect(simulator.device.profiles.get(1)).toEqual([1, 'Gate', 1, 'ring', 'OUT1', 90]);
});

it('check 5: shows an ASCII error for "Dzwonek ż" and disables Send', async () => {
  await openWorkspace('Profiles');
  await pressButton('Add profile');

  await enterText('Name', 'Dzwonek ż');

  expect(screen.getByText(/Use ASCII characters only/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it('check 6: flags an older non-ASCII name and enables Send once it is fixed', async () => {
  await openWorkspace('Profiles', { devices: [createGateController()] });
  expect(await screen.findByText('Fix name')).toBeOnTheScreen();
  await pressButton('Dzwonek ż');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dzwonek ż');
  expect(getSendButton()).toBeDisabled();

  await enterText('Name', 'Dzwonek');

  expect(getSendButton()).toBeEnabled();
});
