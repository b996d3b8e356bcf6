import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openCalendarTab, openWorkspace, readStoredDrafts } from '../support/app';
import { fillStorage, listSentLines } from '../support/environment';
import { enterText, pressButton, pressControl, returnToForeground } from '../support/interactions';

const findRow = (name) => screen.findByRole('button', { name });

async function openEditedProfile() {
  const environment = await openWorkspace('Profiles');
  await pressButton('Fire drill');
  await enterText('Name', 'Evacuation');
  return environment;
}

async function saveTwoEdits() {
  const environment = await openEditedProfile();
  await pressButton('Save locally');
  await pressButton('Add profile');
  await enterText('Name', 'Gate');
  await pressButton('Save locally');
  return environment;
}

it('keeps unsent edits through pull-to-refresh', async () => {
  const { simulator } = await saveTwoEdits();
  await findRow('Gate');
  simulator.device.profiles.set(2, [2, 'Side gate', 2, 'pulse', 'OUT1', 60]);

  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

  await screen.findByText('Device has another version');
  expect(await findRow('Evacuation')).toHaveTextContent(/Modified/);
  expect(await findRow('Gate')).toHaveTextContent(/Local/);
});

describe('editor', () => {
  it('marks saved edits as modified or local and sends nothing', async () => {
    const { simulator } = await saveTwoEdits();

    expect(await findRow('Evacuation')).toHaveTextContent(/Modified/);
    expect(await findRow('Gate')).toHaveTextContent(/Local/);
    expect(listSentLines(simulator, 'AT+PROFILE=')).toEqual([]);
  });

  it('asks before discarding what was typed', async () => {
    await openEditedProfile();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps what was typed and disables Send when the link drops', async () => {
    const { simulator, services } = await openEditedProfile();

    simulator.cutPower();
    await returnToForeground(services);

    expect(await screen.findByText(/The device stopped answering/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evacuation');
    expect(screen.getByRole('button', { name: 'Send to device' })).toBeDisabled();
    expect(screen.getByText('Connect to the device to send.')).toBeOnTheScreen();
  });

  it('saves locally while offline', async () => {
    const { simulator, services } = await openEditedProfile();
    simulator.cutPower();
    await returnToForeground(services);
    await screen.findByText(/The device stopped answering/);

    await pressButton('Save locally');

    expect(await findRow('Evacuation')).toHaveTextContent(/Modified/);
    expect(screen.getByRole('button', { name: 'Send all (1)' })).toBeDisabled();
  });

  it('stays open if storage is full', async () => {
    const { services } = await openEditedProfile();
    fillStorage(services);

    await pressButton('Save locally');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evacuation');
  });

  it.each([
    ['error', 'Device rejected the setting'],
    ['truncatedResponse', /isn't known whether this took effect/],
  ])('reports the fault %s and enables Send again', async (kind, message) => {
    const { simulator } = await openEditedProfile();
    simulator.setFault({ kind, linePrefix: 'AT+PROFILE=' });

    await pressButton('Send to device');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Send to device', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('shows both durations if the device keeps another one', async () => {
    const { simulator } = await openEditedProfile();
    simulator.on('request', () => {
      const record = simulator.device.profiles.get(2);
      if (record[1] === 'Evacuation') record[5] = 60;
    });

    await pressButton('Send to device');

    expect(
      await screen.findByLabelText('Duration. On this phone: 3 min. On the device: 1 min'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Replace', 'Evacuation'],
    ["Keep the device's version", 'Side gate'],
  ])('resolves a conflict with "%s"', async (buttonName, expectedName) => {
    const { simulator } = await openEditedProfile();
    simulator.device.profiles.set(2, [2, 'Side gate', 2, 'pulse', 'OUT1', 60]);

    await pressButton('Send to device');
    await pressButton(buttonName);

    expect(await findRow(expectedName)).toHaveTextContent(/Synced/);
    expect(simulator.device.profiles.get(2)[1]).toBe(expectedName);
  });
});

describe('Send all', () => {
  it('sends only the unsent profiles', async () => {
    const { simulator } = await saveTwoEdits();

    await pressButton('Send all (2)');
    await pressButton('Send');

    await screen.findByText('2 profiles sent and verified');
    expect(listSentLines(simulator, 'AT+PROFILE=')).toEqual([
      'AT+PROFILE=2,"Evacuation",2,"ring","OUT1",180',
      'AT+PROFILE=4,"Gate",4,"ring","OUT1",5',
    ]);
  });

  it('names a rejected profile and continues with the next', async () => {
    const { simulator } = await saveTwoEdits();
    simulator.setFault({ kind: 'error', linePrefix: 'AT+PROFILE=2' });

    await pressButton('Send all (2)');
    await pressButton('Send');

    expect(await screen.findByText('Evacuation: Device rejected the setting')).toBeOnTheScreen();
    expect(await findRow('Gate')).toHaveTextContent(/Synced/);
  });

  it('stops after the profile in flight when cancelled', async () => {
    const { simulator } = await saveTwoEdits();
    simulator.setFault({ kind: 'lostResponse', linePrefix: 'AT+PROFILE=2' });
    await pressButton('Send all (2)');
    await pressButton('Send');
    await screen.findByText('Sending profiles');

    await pressButton('Cancel');

    await screen.findByText(/0 of 2 verified/);
    expect(listSentLines(simulator, 'AT+PROFILE=4')).toEqual([]);
  });
});

describe('deletion', () => {
  it('removes a profile from the device after a confirmation', async () => {
    const { simulator } = await openEditedProfile();

    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(await screen.findByText('Input profiles (2 of 8)')).toBeOnTheScreen();
    expect(simulator.device.profiles.has(2)).toBe(false);
  });

  it('asks again if the device now holds another profile', async () => {
    const { simulator } = await openEditedProfile();
    simulator.device.profiles.set(2, [2, 'Side gate', 2, 'pulse', 'OUT1', 60]);

    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(await screen.findByText(/is now “Side gate”/)).toBeOnTheScreen();
    expect(listSentLines(simulator, 'AT+PROFILEDEL')).toEqual([]);
  });

  it('offers Undo for a local profile', async () => {
    await saveTwoEdits();
    await pressButton('Gate');
    await pressButton('Delete profile');
    await screen.findByText('Input profiles (3 of 8)');

    await pressButton('Undo');

    expect(await findRow('Gate')).toHaveTextContent(/Local/);
  });
});

it('fills an event from a profile although the Profiles tab was never opened', async () => {
  const environment = await openCalendarTab([]);
  await pressButton('Edit: Timetable');
  await pressButton('Add event');
  await enterText('Name', 'Lights');

  await pressButton('Use a profile');
  await pressControl('menuitem', 'Yard lights');
  await pressButton('Save');

  const [draft] = await readStoredDrafts(environment);
  expect(draft.events).toMatchObject([
    { name: 'Lights', action: 'toggle', output: 'OUT4', durationSec: 0 },
  ]);
});
