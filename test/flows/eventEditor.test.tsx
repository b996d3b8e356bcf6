import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openEventEditor, openOfflineDraft, readStoredEvents } from '../support/app';
import { buildEvent } from '../support/builders';
import { fillStorage } from '../support/environment';
import {
  chooseDate,
  chooseOption,
  enterText,
  pressButton,
  pressControl,
  setWheel,
} from '../support/interactions';

async function setStartSeconds(seconds) {
  await pressButton('Start time');
  await setWheel('Start time, seconds', seconds);
  await pressButton('Done');
}

async function setDate(date) {
  await pressControl('radio', 'On a date');
  await chooseDate('Date', date);
}

it.each([
  [{ name: 'Assembly' }, () => enterText('Name', ' Assembly ')],
  [{ weekdays: [1, 2, 3, 4, 5, 7] }, () => pressControl('checkbox', 'Sunday')],
  [{ date: '2027-03-20' }, () => setDate(new Date(2027, 2, 20))],
  [{ startTime: '07:45:02' }, () => setStartSeconds(2)],
  [{ action: 'pulse' }, () => chooseOption('Action', 'Pulse')],
  [{ output: 'OUT8' }, () => chooseOption('Output', 'OUT8')],
  [{ durationSec: 65 }, () => setWheel('Duration, minutes', 1)],
])('saves the change %j', async (expectedFields, changeField) => {
  const environment = await openEventEditor();

  await changeField();
  await pressButton('Save');

  expect(await readStoredEvents(environment)).toMatchObject([buildEvent(expectedFields)]);
});

it('saves the number that a wheel shows before it has settled', async () => {
  const environment = await openEventEditor();
  const wheel = within(screen.getByRole('adjustable', { name: 'Duration, seconds' }));
  const item = wheel.getByText('05', { includeHiddenElements: true });

  await act(async () => fireEvent(item, 'valueChanging', { item: { value: 9 } }));
  await pressButton('Save');

  expect(await readStoredEvents(environment)).toMatchObject([{ durationSec: 9 }]);
});

it('fixes an invalid name with one tap', async () => {
  await openEventEditor();
  await enterText('Name', 'Dzwonek ż');

  await pressButton('Change to “Dzwonek z”');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dzwonek z');
});

it('saves an invalid name locally and flags it', async () => {
  await openEventEditor();

  await enterText('Name', 'Dzwonek ż');
  await pressButton('Save');

  expect(await screen.findByText('Fix name')).toBeOnTheScreen();
});

it('asks for a name only after a submit', async () => {
  await openOfflineDraft([]);
  await pressButton('Add event');
  expect(screen.queryByText('Enter a name.')).toBeNull();

  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('duplicates an event', async () => {
  const environment = await openEventEditor();

  await pressButton('Duplicate');

  expect(await readStoredEvents(environment)).toMatchObject([buildEvent(), buildEvent()]);
});

it('restores a deleted event with Undo', async () => {
  await openEventEditor();

  await pressButton('Delete');
  await screen.findByText('No events yet');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Morning bell' })).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  await openEventEditor();
  await enterText('Name', 'Assembly');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Assembly');
});

it('stays open with its changes when the save fails', async () => {
  const { services } = await openEventEditor();
  await enterText('Name', 'Assembly');
  fillStorage(services);

  await pressButton('Save');

  expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Assembly');
});
