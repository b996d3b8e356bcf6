import { screen, waitFor } from '@testing-library/react-native';
import {
  createFreshController,
  createGateController,
  createTowerClock,
} from '../../dev/simulator/devices';
import { openWorkspace } from '../support/app';
import { openConfiguration, saveChanges } from '../support/configuration';
import { listSentLines, setPhoneUtcOffset } from '../support/environment';
import { enterText, pressButton, pressControl } from '../support/interactions';

// The tower clock is also at UTC+01:00.
beforeEach(() => setPhoneUtcOffset(60));

function createDriftingController(timeOffsetMs) {
  return { ...createFreshController(), timeZone: ['Europe/Warsaw', 60, 0], timeOffsetMs };
}

it('renders only the clock again on a tick', async () => {
  await openConfiguration(createTowerClock());
  const getTime = () => screen.getByText(/^\d\d:\d\d:\d\d$/).props.children;
  // A render gives an element a new props object.
  const listProps = () =>
    ['Matches phone', 'Uptime', 'Mechanism'].map((text) => screen.getByText(text).props);
  const initialTime = getTime();
  const initialProps = listProps();

  await waitFor(() => expect(getTime()).not.toBe(initialTime));

  expect(listProps().filter((props) => !initialProps.includes(props))).toEqual([]);
});

it('says that a GPS clock without a fix has no time yet', async () => {
  await openConfiguration({ ...createTowerClock(), timeOffsetMs: null });

  expect(screen.getByText('No time yet')).toBeOnTheScreen();
  expect(screen.getByText(/The time comes from GPS/)).toBeOnTheScreen();
});

it('reads the time again after the zone is saved', async () => {
  await openConfiguration(createTowerClock());
  await pressButton(/Time zone/);
  await enterText('Search for a city', 'Kathmandu');
  await pressControl('radio', /Kathmandu/);

  await saveChanges();

  expect(await screen.findByText('4 h 45 min ahead of phone')).toBeOnTheScreen();
});

it.each([
  [null, 'Counters reset'],
  [{ kind: 'notStored' }, 'The device accepted the reset but still counts 16 errors.'],
])('reports a counter reset under the fault %j', async (fault, expectedText) => {
  const { simulator } = await openConfiguration(createTowerClock());
  simulator.setFault(fault);

  await pressButton('Reset counters');
  await pressButton('Reset');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the counters if the reset is cancelled', async () => {
  const { simulator } = await openConfiguration();

  await pressButton('Reset counters');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Reset counters' })).toBeEnabled();
  expect(listSentLines(simulator, 'AT+COUNTERRESET')).toEqual([]);
});

describe('Calendar tab', () => {
  it.each([
    ['no time', createFreshController(), 'The device has no time yet'],
    ['a slow clock', createDriftingController(-720_000), /is 12 min behind this phone/],
    [
      'another zone',
      { ...createFreshController(), timeOffsetMs: 0 },
      /Check the device's time zone/,
    ],
    ['a fixed zone', createGateController(), /This firmware has no time zone setting/],
  ])('warns about %s', async (_name, device, expectedText) => {
    await openWorkspace('Calendar', { devices: [device] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not warn about less than a minute', async () => {
    await openConfiguration(createDriftingController(45_000));

    await pressControl('tab', 'Calendar');
    await screen.findByRole('button', { name: 'New draft' });

    expect(screen.queryByText(/ahead of this phone/)).toBeNull();
  });

  it('drops the warning once the time is set from the phone', async () => {
    await openWorkspace('Calendar', { devices: [createDriftingController(null)] });

    await pressButton('Set from phone');
    await pressButton('Set time');
    await screen.findByText('Time set from this phone');

    expect(screen.queryByRole('button', { name: 'Set from phone' })).toBeNull();
  });
});
