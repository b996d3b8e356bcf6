import { screen } from '@testing-library/react-native';
import {
  openOfflineDraft,
  openWorkspace,
  readStoredDrafts,
  renderApp,
  seedDraft,
} from '../support/app';
import { buildEvent, buildEvents } from '../support/builders';
import { createEnvironment } from '../support/environment';
import {
  chooseDate,
  chooseMenuAction,
  chooseOption,
  enterText,
  pressButton,
  pressControl,
} from '../support/interactions';

const MENU_NAME = 'Actions for Timetable';

it('renames a draft', async () => {
  await openOfflineDraft([]);

  await chooseMenuAction(MENU_NAME, 'Rename');
  await enterText('Name', 'Short lessons');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Short lessons' })).toBeOnTheScreen();
});

it('opens the copy of a duplicated draft', async () => {
  await openOfflineDraft(buildEvents(1));

  await chooseMenuAction(MENU_NAME, 'Duplicate');

  expect(await screen.findByRole('heading', { name: 'Timetable (copy)' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bell 1' })).toBeOnTheScreen();
});

it('restores a deleted draft with Undo', async () => {
  const environment = await openOfflineDraft(buildEvents(2));
  const draftsBefore = await readStoredDrafts(environment);

  await chooseMenuAction(MENU_NAME, 'Delete');
  await screen.findByText('No drafts yet');
  await pressButton('Undo');

  expect(await readStoredDrafts(environment)).toEqual(draftsBefore);
});

it('links a draft created in a workspace to the device and the selected slot', async () => {
  const environment = await openWorkspace('Calendar');
  await chooseOption('Calendar on the device', /^Calendar 3/);

  await chooseMenuAction('New draft', 'Empty');

  expect(await readStoredDrafts(environment)).toMatchObject([
    { deviceId: environment.device.id, targetSlot: 3 },
  ]);
});

it("lists the device's own drafts first", async () => {
  await openWorkspace('Calendar', {
    async prepareData(environment, device) {
      await seedDraft(environment, { title: 'Own draft', deviceId: device.id });
      await seedDraft(environment, { title: 'Newer draft' });
    },
  });

  const [firstButton] = await screen.findAllByRole('button', { name: /^Edit:/ });
  expect(firstButton).toHaveAccessibleName('Edit: Own draft');
});

it('fixes all invalid names at once', async () => {
  await openOfflineDraft([buildEvent({ name: 'Śniadanie' })]);

  await pressButton('Fix all names');

  expect(await screen.findByRole('button', { name: 'Sniadanie' })).toBeOnTheScreen();
});

it('names the next event', async () => {
  await openOfflineDraft([buildEvent()]);

  expect(await screen.findByText(/^Next: Morning bell, .+ 07:45$/)).toBeOnTheScreen();
});

it('flags overlapping events without blocking the upload', async () => {
  await openOfflineDraft([buildEvent({ durationSec: 60 }), buildEvent({ startTime: '07:45:30' })]);

  expect(await screen.findAllByText('Overlap')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Upload' })).toBeEnabled();
});

it('lists the events of the day that is tapped in the week view', async () => {
  await openOfflineDraft([buildEvent(), buildEvent({ name: 'Weekend bell', weekdays: [6] })]);
  await pressControl('radio', 'Week');

  await pressControl('radio', 'Saturday, 1 event');

  expect(await screen.findByRole('button', { name: 'Weekend bell' })).toBeOnTheScreen();
  expect(screen.queryByText('Morning bell')).toBeNull();
});

describe('Add lessons', () => {
  it('creates 16 events in four taps from the device list', async () => {
    const environment = await createEnvironment([]);
    await renderApp(environment);

    await pressButton('Calendar drafts');
    await pressButton('New draft');
    await pressControl('menuitem', 'Add lessons');
    await pressButton('Add 16 events');

    const [{ events }] = await readStoredDrafts(environment);
    expect(events).toHaveLength(16);
    expect(events.slice(0, 2)).toMatchObject([
      { name: 'Lesson 1', startTime: '08:00:00' },
      { name: 'Break 1', startTime: '08:45:00' },
    ]);
  });

  it('previews a longer break', async () => {
    await openOfflineDraft([]);
    await pressButton('Add lessons');

    await pressButton('Increase: Break 1');

    expect(screen.getByText('09:00–09:45')).toBeOnTheScreen();
  });

  it('refuses to grow a draft past 1,000 events', async () => {
    await openOfflineDraft(buildEvents(990));

    await chooseMenuAction(MENU_NAME, 'Add lessons');
    await pressButton('Add 16 events');

    expect(await screen.findByText('A draft holds at most 1000 events.')).toBeOnTheScreen();
  });
});

it('jumps to any week through the date picker', async () => {
  await openOfflineDraft([buildEvent()]);
  await pressControl('radio', 'Week');

  await chooseDate(/^Go to a date/, new Date(2027, 2, 20));

  expect(await screen.findByText('15–21 March 2027')).toBeOnTheScreen();
});
