import { screen } from '@testing-library/react-native';
import { createSchoolBells } from '../../dev/simulator/devices';
import { openWorkspace } from './app';
import { pressButton } from './interactions';

export function waitForRefresh() {
  return screen.findByRole('button', { name: 'Refresh', disabled: false });
}

/** Renders the app at the Configuration tab of `device`, once that has loaded. */
export async function openConfiguration(device = createSchoolBells()) {
  const environment = await openWorkspace('Configuration', { devices: [device] });
  await waitForRefresh();
  return environment;
}

export async function saveChanges() {
  await pressButton('Save');
  await screen.findByText('Saved on the device');
}
