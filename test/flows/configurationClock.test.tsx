import { screen } from '@testing-library/react-native';
import {
  createFreshController,
  createGateController,
  createSchoolBells,
  createTowerClock,
} from '../../dev/simulator/devices';
import { openConfiguration, saveChanges } from '../support/configuration';
import { enterText, pressButton, pressControl, setWheel } from '../support/interactions';

const CONTROLS = ['Uptime', 'Mechanism', 'Daylight saving', 'Set from phone', 'Reset counters'];

it.each([
  { device: createSchoolBells(), expected: CONTROLS },
  { device: createGateController(), expected: ['Uptime', 'Set from phone'] },
  {
    device: createTowerClock(),
    expected: ['Uptime', 'Mechanism', 'Daylight saving', 'Reset counters'],
  },
  {
    device: { ...createFreshController(), capabilities: ['clock', 'timeSet'] },
    expected: ['Mechanism', 'Set from phone'],
  },
])('shows only what the firmware of $device.name supports', async ({ device, expected }) => {
  await openConfiguration(device);

  expect(CONTROLS.filter((text) => screen.queryByText(text))).toEqual(expected);
});

it('saves a mechanism that the app does not know as the device spells it', async () => {
  const { simulator } = await openConfiguration({
    ...createTowerClock(),
    mechanisms: ['minutePulse', 'stepper24V'],
  });

  await pressButton(/Mechanism/);
  await pressControl('radio', /stepper24V/);
  await saveChanges();

  expect(simulator.device.clock).toEqual(['stepper24V', 0]);
});

it('rejects a typed shift outside the range', async () => {
  await openConfiguration();

  await pressButton('Clock shift: 0 min');
  await enterText('Shift in minutes', '721');
  await pressButton('Done');

  expect(screen.getByText('Enter a whole number from −720 to 720.')).toBeOnTheScreen();
});

it('calculates the shift from the dial and the stored shift, not an unsaved one', async () => {
  const { simulator } = await openConfiguration({
    ...createTowerClock(),
    clock: ['minutePulse', 5],
    timeOffsetMs: Date.parse('2027-01-10T14:32:00+01:00') - Date.now(),
  });
  await pressButton('Increase: Clock shift');

  await pressButton(/The dial shows/);
  await setWheel('Dial, hours', 2);
  await setWheel('Dial, minutes', 25);
  await pressButton('Use this shift');
  await saveChanges();

  expect(simulator.device.clock).toEqual(['minutePulse', 12]);
});

it('disables the dial entry while the device has no time', async () => {
  await openConfiguration(createFreshController());

  expect(screen.getByRole('button', { name: /Needs the controller's time/ })).toBeDisabled();
});
