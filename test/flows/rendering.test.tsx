import { screen } from '@testing-library/react-native';
import { createGateController } from '../../dev/simulator/devices';
import { ListRow } from '../../src/components/common/ListRow';
import {
  openCalendarTab,
  openOfflineDraft,
  openWorkspace,
  renderApp,
  seedDevice,
  seedDraft,
} from '../support/app';
import { buildEvents } from '../support/builders';
import { createEnvironment } from '../support/environment';
import { enterText, pressButton, pressControl } from '../support/interactions';

// Every list row renders a ListRow, so its calls count the renders of rows.
jest.mock('../../src/components/common/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../../src/components/common/ListRow').ListRow),
}));

const TIME_PATTERN = /^\d\d:\d\d:\d\d$/;

const listRenderedTitles = () => ListRow.mock.calls.map(([props]) => props.title);

it('reads no draft and no command log before the device list shows', async () => {
  const environment = await createEnvironment();
  await seedDevice(environment);
  await seedDraft(environment, { events: buildEvents(1) });
  const multiGet = jest.spyOn(environment.services.keyValueStorage, 'multiGet');

  await renderApp(environment);

  expect(
    multiGet.mock.calls
      .flat(2)
      .map((key) => key.split(':')[0])
      .sort(),
  ).toEqual(['device', 'settings']);
});

it('renders no row for a keystroke in the event editor', async () => {
  await openOfflineDraft(buildEvents(5));
  await pressButton('Bell 1');
  ListRow.mockClear();

  await enterText('Name', 'Bell 1a');

  expect(listRenderedTitles()).toEqual([]);
});

it('renders no row for a keystroke in the profile editor', async () => {
  await openWorkspace('Profiles');
  await pressButton('Fire drill');
  ListRow.mockClear();

  await enterText('Name', 'Fire drills');

  expect(listRenderedTitles()).toEqual([]);
});

it('renders no row for the progress steps of an upload', async () => {
  const { simulator } = await openCalendarTab(buildEvents(20), [createGateController()]);
  simulator.setFault({ kind: 'silence', linePrefix: 'AT+CALEVENT=20,' });
  await pressButton('Edit: Timetable');
  await pressButton('Upload');
  ListRow.mockClear();

  await pressButton('Upload 20 events');
  await screen.findByText('19/20');

  expect(listRenderedTitles()).toEqual([]);
});

it('renders no row for a tick of the clock', async () => {
  await openWorkspace('Configuration');
  await screen.findByText('Daylight saving');
  const [firstTime] = screen.getByText(TIME_PATTERN).children;
  ListRow.mockClear();

  await screen.findByText(new RegExp(`^(?!${firstTime})${TIME_PATTERN.source}`));

  expect(listRenderedTitles()).toEqual([]);
});

it('mounts at most 40 of 1,000 rows in the list view', async () => {
  await openOfflineDraft(buildEvents(1000));

  expect((await screen.findAllByText(/^Bell \d+$/)).length).toBeLessThanOrEqual(40);
});

it('mounts at most 40 of 1,000 rows in the week view', async () => {
  await openOfflineDraft(buildEvents(1000));

  await pressControl('radio', 'Week');
  await pressControl('radio', 'Monday, 1000 events');

  expect((await screen.findAllByText(/^Bell \d+$/)).length).toBeLessThanOrEqual(40);
});

it('writes only its own draft when an event is saved', async () => {
  const environment = await createEnvironment([]);
  await seedDraft(environment, { title: 'Other' });
  const draft = await seedDraft(environment, { events: buildEvents(1000) });
  await renderApp(environment);
  await pressButton('Calendar drafts');
  await pressButton('Edit: Timetable');
  await pressButton('Bell 1');
  const setItem = jest.spyOn(environment.services.keyValueStorage, 'setItem');

  await pressButton('Save');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`draft:${draft.id}`]);
});
