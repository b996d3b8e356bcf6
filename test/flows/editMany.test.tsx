import { screen } from '@testing-library/react-native';

import { openOfflineDraft, readStoredEvents } from '../support/app';
import { buildEvents } from '../support/builders';
import { chooseMenuAction, pressButton, pressControl, setWheel } from '../support/interactions';

/** Selects the first two of three events. */
async function selectEvents() {
  const environment = await openOfflineDraft(buildEvents(3));
  await chooseMenuAction('Actions for Timetable', 'Select events');
  await pressControl('checkbox', 'Bell 1');
  await pressControl('checkbox', 'Bell 2');
  return environment;
}

async function readField(environment, fieldName) {
  return (await readStoredEvents(environment)).map((event) => event[fieldName]);
}

it('moves the selected events', async () => {
  const environment = await selectEvents();

  await pressButton('Move');
  await pressControl('radio', 'Earlier');
  await pressButton('Move');

  expect(await readField(environment, 'startTime')).toEqual(['05:55:00', '05:56:00', '06:02:00']);
});

it('changes the output of the selected events', async () => {
  const environment = await selectEvents();

  await chooseMenuAction('Output', 'OUT3');

  expect(await readField(environment, 'output')).toEqual(['OUT3', 'OUT3', 'OUT1']);
});

it('changes the duration of the selected events', async () => {
  const environment = await selectEvents();

  await pressButton('Duration');
  await setWheel('Duration, seconds', 8);
  await pressButton('Done');

  expect(await readField(environment, 'durationSec')).toEqual([8, 8, 5]);
});

it('deletes the selected events', async () => {
  const environment = await selectEvents();

  await pressButton('Delete');

  expect(await readField(environment, 'name')).toEqual(['Bell 3']);
});

it('reverts a change of all events with one Undo', async () => {
  const environment = await selectEvents();
  const eventsBefore = await readStoredEvents(environment);
  await pressButton('Select all');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await readStoredEvents(environment)).toEqual(eventsBefore);
});

it('drops the events that Undo removes from the selection', async () => {
  await openOfflineDraft(buildEvents(3));
  await chooseMenuAction('Actions for Timetable', 'Add lessons');
  await pressButton('Add 16 events');
  await chooseMenuAction('Actions for Timetable', 'Select events');
  await pressButton('Select all');

  await pressButton('Undo');

  expect(await screen.findByText('3 selected')).toBeOnTheScreen();
});
