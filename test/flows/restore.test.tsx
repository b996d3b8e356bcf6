import { screen } from '@testing-library/react-native';
import {
  createFreshController,
  createGateController,
  createSchoolBells,
  createTowerClock,
} from '../../dev/simulator/devices';
import { renderApp, seedStorage } from '../support/app';
import { readBackup } from '../support/backups';
import { createEnvironment, setPhoneUtcOffset } from '../support/environment';
import {
  chooseMenuAction,
  connectManually,
  pressButton,
  pressControl,
} from '../support/interactions';
import { connectToSimulator } from '../support/runtime';

const CONFIRM_BUTTON = /^Restore \d+ parts$/;

/** Saves the first simulated device and a backup of it. */
function seedBackup(environment) {
  return seedStorage(environment, async (runtime) => {
    await connectToSimulator(runtime, environment.simulator);
    await runtime.stores.backups.getState().saveBackup(await readBackup(runtime));
  });
}

/** Renders the app with School bells saved and backed up, and `targetDevice` in range. */
async function renderWithBackup(targetDevice, platform) {
  const environment = await createEnvironment([createSchoolBells(), targetDevice], platform);
  await seedBackup(environment);
  await renderApp(environment);
  return { services: environment.services, target: environment.simulators[1] };
}

async function openReview(targetDevice = createFreshController()) {
  const context = await renderWithBackup(targetDevice);
  await pressButton('Backups');
  await pressButton('Restore: Template');
  await connectManually(targetDevice);
  await screen.findByText('From the backup');
  return context;
}

it('goes from a scanned factory-fresh controller to a verified restore in six taps', async () => {
  // Only Android has a scan.
  const { target } = await renderWithBackup(createFreshController(), 'android');
  await pressButton('Scan');

  await pressButton('CTRL-7C3E');
  await pressButton('Use the password of School bells');
  await pressButton('More actions');
  await pressControl('menuitem', 'Restore');
  await pressButton('Restore: Template');
  await pressButton(CONFIRM_BUTTON);

  expect(await screen.findByText('Restored and verified')).toBeOnTheScreen();
  const { profiles, slots, timeZone } = createSchoolBells();
  expect(target.device).toMatchObject({ profiles, slots, timeZone });
});

it('sends only queries before the confirmation', async () => {
  const { target } = await openReview();

  expect(target.executedLines.filter((line) => !/^AT$|\?$|CALREAD/.test(line))).toEqual([]);
});

it('says what a part replaces', async () => {
  await openReview(createGateController());

  expect(screen.getByRole('checkbox', { name: 'Profile 1' })).toHaveTextContent(
    /Replaces: Dzwonek ż/,
  );
});

it('says why the firmware cannot take a part', async () => {
  await openReview(createGateController());

  expect(screen.getByText('The device has no OUT4.')).toBeOnTheScreen();
});

it('names a missing action by its label', async () => {
  const device = createFreshController();

  await openReview({ ...device, actions: device.actions.filter(({ name }) => name !== 'toggle') });

  expect(screen.getByText('The device has no “Toggle” action.')).toBeOnTheScreen();
});

it('shows the time of a restored zone on the open Configuration tab', async () => {
  const environment = await createEnvironment([
    { ...createSchoolBells(), timeZone: ['Asia/Kathmandu', 345, 0] },
    createTowerClock(),
  ]);
  await seedBackup(environment);
  setPhoneUtcOffset(60);
  await renderApp(environment);
  await connectManually(environment.simulators[1].device);
  await pressControl('tab', 'Configuration');
  await screen.findByText('Matches phone');

  await chooseMenuAction('More actions', 'Restore');
  await pressButton('Restore: Template');
  await pressButton('Restore 1 part');
  await pressButton('Done');

  expect(await screen.findByText('4 h 45 min ahead of phone')).toBeOnTheScreen();
});

it('removes a profile once its removal is ticked', async () => {
  const profiles = new Map([[7, [7, 'Old', 1, 'ring', 'OUT1', 5]]]);
  const { target } = await openReview({ ...createFreshController(), profiles });

  await pressControl('checkbox', 'Delete profile 7');
  await pressButton(CONFIRM_BUTTON);

  await screen.findByText('Restored and verified');
  expect([...target.device.profiles.keys()]).toEqual([1, 2, 3]);
});

it('finishes with Retry after a power cut and a reconnect', async () => {
  const { target } = await openReview();
  target.setFault({ kind: 'powerCut', linePrefix: 'AT+PROFILE=2', requestCount: 1 });
  await pressButton(CONFIRM_BUTTON);
  await screen.findByRole('button', { name: 'Reconnect' });

  target.restorePower();
  await pressButton('Reconnect');
  await pressButton('Retry');

  expect(await screen.findByText('Restored and verified')).toBeOnTheScreen();
});

it('shares the result as a handover record', async () => {
  const { services } = await openReview();
  await pressButton(CONFIRM_BUTTON);

  await pressButton('Share record');

  expect(services.fileService.sharedFiles[0].content.split('\n')).toEqual(
    expect.arrayContaining([
      'Device: Controller (BC-8)',
      'Serial number: BC8-002217',
      'Firmware: 2.4.1',
      expect.stringMatching(/^Date: \d{4}-/),
      '[Verified] Calendar 1: 16 events',
    ]),
  );
});
