import { screen } from '@testing-library/react-native';
import { createSchoolBells, NEW_PASSWORD } from '../../dev/simulator/devices';
import { renderApp, seedDraft } from '../support/app';
import { buildEvents } from '../support/builders';
import { createEnvironment } from '../support/environment';
import {
  chooseMenuAction,
  connectManually,
  enterText,
  pressButton,
  pressControl,
} from '../support/interactions';
import { pauseNextCall } from './pauseCall';

/** Lists the route of every mounted screen, with its parameters. */
function listRoutes() {
  return screen.UNSAFE_root.findAll(({ props }) => props.route?.name).map(
    ({ props }) => props.route,
  );
}

it('puts no password in navigation parameters or a shared file', async () => {
  const environment = await createEnvironment();
  const { wifiService, fileService } = environment.services;
  await seedDraft(environment, { events: buildEvents(1) });
  await renderApp(environment);
  const routes = [];

  async function recordConnectionRoutes(startConnection) {
    const join = pauseNextCall(wifiService, 'joinNetwork');
    await startConnection();
    const resumeJoin = await join;
    routes.push(...listRoutes());
    resumeJoin();
    await screen.findByText('Connected', { includeHiddenElements: true });
    routes.push(...listRoutes());
  }

  await recordConnectionRoutes(() => connectManually(createSchoolBells()));
  await enterText('New password', NEW_PASSWORD);
  await pressButton('Send to device');
  await pressButton('Change');
  await recordConnectionRoutes(() => pressButton('Reconnect'));

  await chooseMenuAction('More actions', 'Command log');
  await pressButton('Share as text');
  await pressButton('Back');
  await chooseMenuAction('More actions', 'Back up');
  await pressButton('Save backup');
  await pressControl('tab', 'Calendar');
  await chooseMenuAction('Actions for Timetable', 'Export CSV');
  await chooseMenuAction('More actions', 'Restore');
  await pressButton(/^Share:/);
  await pressButton(/^Restore:/);
  await pressButton(/^Restore \d+ parts?$/);
  await pressButton('Share record');

  expect(routes.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['ManualConnect', 'Connect', 'Workspace']),
  );
  expect(fileService.sharedFiles).toHaveLength(4);
  for (const password of [createSchoolBells().password, NEW_PASSWORD]) {
    expect(JSON.stringify([routes, fileService.sharedFiles])).not.toContain(password);
  }
});
