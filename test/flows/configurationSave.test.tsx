import { screen } from '@testing-library/react-native';
import { createSchoolBells, createTowerClock } from '../../dev/simulator/devices';
import { openWorkspace, seedDevice } from '../support/app';
import { openConfiguration, saveChanges, waitForRefresh } from '../support/configuration';
import { listSentLines } from '../support/environment';
import { pressButton, pressControl } from '../support/interactions';

async function openEditedShift() {
  const environment = await openConfiguration(createTowerClock());
  await pressButton('Increase: Clock shift');
  return environment;
}

it('sends only the part that changed', async () => {
  const { simulator } = await openEditedShift();

  await saveChanges();

  expect(listSentLines(simulator).filter((line) => line.includes('='))).toEqual([
    'AT+CLOCK="minutePulse",1',
  ]);
});

it('keeps the edit of a rejected part, and sends only that part again', async () => {
  const { simulator } = await openEditedShift();
  await pressControl('switch', /Daylight saving/);
  simulator.setFault({ kind: 'error', linePrefix: 'AT+CLOCK=', requestCount: 1 });
  await pressButton('Save');
  await screen.findByText('Device rejected the setting');
  await pressButton('Back to settings');

  await saveChanges();

  expect(simulator.device.clock).toEqual(['minutePulse', 1]);
  expect(listSentLines(simulator, 'AT+TZ=')).toHaveLength(1);
});

it.each([
  ['notStored', 'AT+CLOCK=', /Sent: Minute pulse, \+1 min\sOn the device: Minute pulse, 0 min/],
  ['truncatedResponse', 'AT+CLOCK=', /isn't known whether this took effect/],
  ['error', 'AT+CLOCK?', /reading it back failed/],
])('explains the fault %s on %s', async (kind, linePrefix, expectedText) => {
  const { simulator } = await openEditedShift();
  simulator.setFault({ kind, linePrefix });

  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps an edit made during a save', async () => {
  const { services } = await openEditedShift();
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  services.httpClient.interceptors.request.use((request) => release.then(() => request));
  await pressButton('Save');

  await pressButton('Decrease: Clock shift');
  releaseRequests();
  await screen.findByText('Saved on the device');

  expect(screen.getByRole('button', { name: 'Clock shift: 0 min' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save', disabled: false })).toBeOnTheScreen();
});

it('keeps an edit through a lost link and a reconnect', async () => {
  const { simulator } = await openEditedShift();
  simulator.cutPower();
  await pressButton('Refresh');
  await screen.findByText('Not connected');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  simulator.restorePower();
  await pressButton('Reconnect');
  await saveChanges();

  expect(simulator.device.clock).toEqual(['minutePulse', 1]);
});

it('restores reverted edits with Undo', async () => {
  await openEditedShift();
  await pressButton('Revert');
  await screen.findByRole('button', { name: 'Clock shift: 0 min' });

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Clock shift: +1 min' })).toBeOnTheScreen();
});

it('asks before leaving the workspace, and then discards the edit', async () => {
  await openEditedShift();

  await pressButton('Disconnect');
  await pressButton('Discard');
  await pressButton('Tower clock');

  expect(await screen.findByRole('button', { name: 'Clock shift: 0 min' })).toBeOnTheScreen();
});

it("shows nothing of the previous device when another one can't be read", async () => {
  const { simulators } = await openWorkspace('Configuration', {
    devices: [createTowerClock(), createSchoolBells()],
    prepareData: (environment) => seedDevice(environment, environment.simulators[1]),
  });
  await waitForRefresh();
  await pressButton('Disconnect');
  await pressButton('School bells');
  await screen.findByText('Connected');
  simulators[1].setFault({ kind: 'error', linePrefix: 'AT+' });

  await pressControl('tab', 'Configuration');
  await screen.findByText(/Couldn't read from the device/);

  expect(screen.queryByText(/Uptime|Mechanism|Daylight saving/)).toBeNull();
});
