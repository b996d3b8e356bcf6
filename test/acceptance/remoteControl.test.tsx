import { screen } from '@testing-library/react-native';
import { createGateController } from '../../dev/simulator/devices';
import { getPlatformRole } from '../../src/components/common/platformRole';
import { openWorkspace } from '../support/app';
import { listSentLines } from '../support/environment';

it('check 10: shows no audio controls for firmware without audio', async () => {
  const { simulator } = await openWorkspace('Remote control', {
    devices: [createGateController()],
  });

  expect(await screen.findByRole('button', { name: 'On: OUT2' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Audio' })).toBeNull();
  expect(screen.queryByRole(getPlatformRole('combobox'), { name: 'Track' })).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Play|Stop)$/ })).toBeNull();
  expect(screen.queryByRole('adjustable', { name: 'Volume' })).toBeNull();
  expect(listSentLines(simulator, 'AT+VOLUME')).toEqual([]);
});
