import { screen } from '@testing-library/react-native';
import { createFreshController } from '../../dev/simulator/devices';
import { openConfiguration, saveChanges } from '../support/configuration';
import { enterText, pressButton, pressControl } from '../support/interactions';

async function openPicker() {
  const environment = await openConfiguration();
  await pressButton(/Time zone/);
  return environment;
}

it("lists the phone's zone first", async () => {
  await openPicker();

  const [firstRow] = await screen.findAllByRole('radio');

  // America/New_York is the zone of expo-localization's Jest mock.
  expect(firstRow).toHaveTextContent(/New York.*This phone/);
});

it('saves a zone found by its Polish name', async () => {
  const { simulator } = await openPicker();

  await enterText('Search for a city', 'kalkuta');
  await pressControl('radio', /Kolkata/);
  await saveChanges();

  expect(simulator.device.timeZone).toEqual(['Asia/Kolkata', 330, 0]);
});

it('describes a rule that starts at hour 26, with its next change', async () => {
  await openPicker();

  await enterText('Search for a city', 'Jerusalem');
  await pressControl('radio', /Jerusalem/);

  expect(
    await screen.findByText(
      /fourth Thursday of March \(02:00 the next day\).*Next change: \d+ (March|October)/,
    ),
  ).toBeOnTheScreen();
});

it('asks for a rule when daylight saving is turned on in a zone without one', async () => {
  const { simulator } = await openConfiguration(createFreshController());
  await pressControl('switch', /Daylight saving/);
  await screen.findByText(/No daylight saving rule is known/);

  await enterText('Offset from UTC', '-3:30');
  await enterText('Clocks go ahead by', '0:30');
  await enterText('Start time', '26:00');
  await pressButton('Done');
  await saveChanges();

  expect(simulator.device.timeZone).toEqual(['', -210, 1, 30, 3, 5, 7, 1560, 10, 5, 7, 180]);
});

it('rejects a custom offset outside the range', async () => {
  await openPicker();
  await pressButton('Custom offset and rule');

  await enterText('Offset from UTC', '+15');
  await pressButton('Done');

  expect(await screen.findByText('Enter an offset from -12:00 to +14:00.')).toBeOnTheScreen();
});

it('asks before closing an edited custom zone', async () => {
  await openPicker();
  await pressButton('Custom offset and rule');
  await enterText('Offset from UTC', '+2');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
