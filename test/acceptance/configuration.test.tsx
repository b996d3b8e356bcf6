import { screen } from '@testing-library/react-native';
import { createTowerClock } from '../../dev/simulator/devices';
import { openConfiguration, saveChanges, waitForRefresh } from '../support/configuration';
import { enterText, pressButton, pressControl } from '../support/interactions';

it('check 11: reads back a shift of +5 min and daylight saving on', async () => {
  const { simulator } = await openConfiguration(createTowerClock());
  await pressButton('Clock shift: 0 min');
  await enterText('Shift in minutes', '+5');
  await pressButton('Done');
  await pressControl('switch', /Daylight saving/);

  await saveChanges();
  await pressButton('Refresh');
  await waitForRefresh();

  expect(screen.getByRole('button', { name: 'Clock shift: +5 min' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Daylight saving/ })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(simulator.device).toMatchObject({
    clock: ['minutePulse', 5],
    timeZone: ['Europe/Warsaw', 60, 1, 60, 3, 5, 7, 120, 10, 5, 7, 180],
  });
});
