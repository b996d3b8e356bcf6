import { screen } from '@testing-library/react-native';
import { createGateController } from '../../dev/simulator/devices';
import {
  openCalendarTab,
  openOfflineDraft,
  openWorkspace,
  readStoredDrafts,
  readStoredEvents,
  seedDraft,
} from '../support/app';
import { buildEvent, buildEvents } from '../support/builders';
import { fillStorage } from '../support/environment';
import {
  chooseMenuAction,
  chooseOption,
  connectManually,
  enterText,
  pressButton,
  pressControl,
} from '../support/interactions';

async function startSlowUpload() {
  const environment = await openCalendarTab(buildEvents(100), [createGateController()]);
  environment.simulator.setFault({ kind: 'latency', linePrefix: 'AT+CALEVENT', delayMs: 300 });
  await pressButton('Upload: Timetable');
  await pressButton('Upload 100 events');
  await screen.findByText(/^[1-9]\d?\/100$/);
  return environment;
}

async function renameFirstEventOfSlot() {
  await openWorkspace('Calendar');
  await pressButton('Copy to a draft');
  await pressButton('Lesson 1');
  await enterText('Name', 'Assembly');
  await pressButton('Save');
}

it('marks a verified draft as on the device', async () => {
  await openCalendarTab(buildEvents(2));

  await pressButton('Upload: Timetable');
  await pressButton('Upload 2 events');
  await screen.findByText('Uploaded and verified');
  await pressButton('Done');

  expect(await screen.findByText('On the device')).toBeOnTheScreen();
});

it('links the draft to the slot that it was uploaded to', async () => {
  const environment = await openCalendarTab(buildEvents(2));
  await pressButton('Upload: Timetable');

  await chooseOption('Calendar on the device', /^Calendar 2/);
  await pressButton('Upload 2 events');

  await screen.findByText('Uploaded and verified');
  expect(await readStoredDrafts(environment)).toMatchObject([
    { deviceId: environment.device.id, targetSlot: 2 },
  ]);
});

it("proposes the draft's own slot while no slot has been chosen", async () => {
  await openWorkspace('Calendar', {
    prepareData: (environment, device) =>
      seedDraft(environment, { events: buildEvents(1), deviceId: device.id, targetSlot: 3 }),
  });

  await pressButton('Upload: Timetable');

  expect(await screen.findByText('Upload to Calendar 3?')).toBeOnTheScreen();
});

it('says "sent" where the firmware cannot read back', async () => {
  await openCalendarTab(buildEvents(2), [createGateController()]);

  await pressButton('Upload: Timetable');
  await pressButton('Upload 2 events');

  expect(await screen.findByText('Calendar sent')).toBeOnTheScreen();
});

it('leads from Upload through connecting to the review', async () => {
  const { simulator } = await openOfflineDraft(buildEvents(2));

  await pressButton('Upload');
  await connectManually(simulator.device);

  expect(await screen.findByText('Replace Calendar 1?')).toBeOnTheScreen();
});

it('leads to an event that the device would reject, and back to the review', async () => {
  await openCalendarTab([buildEvent({ output: 'OUT8' })]);
  await pressButton('Upload: Timetable');

  await pressButton('Morning bell');
  await chooseOption('Output', 'OUT2');
  await pressButton('Save');

  expect(await screen.findByText('Replace Calendar 1?')).toBeOnTheScreen();
});

it('keeps the screen on during an upload', async () => {
  const { services } = await startSlowUpload();

  expect(services.keepAwakeService.isScreenKeptOn).toBe(true);
});

it('leaves the slot unchanged after Cancel', async () => {
  const { simulator } = await startSlowUpload();

  await pressButton('Cancel');

  await screen.findByText('Upload cancelled');
  expect(simulator.device.slots.size).toBe(0);
});

it('shows the event count of each slot in the picker', async () => {
  await openWorkspace('Calendar');

  await pressControl('combobox', 'Calendar on the device');

  expect(await screen.findByLabelText('Calendar 1 · 16 events')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Calendar 4 · empty')).toBeOnTheScreen();
});

it('marks an edited copy of a slot as different', async () => {
  await renameFirstEventOfSlot();

  await pressButton('Back');

  expect(await screen.findByText('Differs')).toBeOnTheScreen();
});

it('reuses an unchanged copy of a slot', async () => {
  const environment = await openWorkspace('Calendar');
  await pressButton('Copy to a draft');
  await pressButton('Back');

  await pressButton('Copy to a draft');

  await screen.findByText('Lesson 1');
  expect(await readStoredDrafts(environment)).toHaveLength(1);
});

it('lists what an upload will change', async () => {
  await renameFirstEventOfSlot();

  await pressButton('Upload');

  expect(await screen.findByText('Renamed from “Lesson 1”')).toBeOnTheScreen();
  expect(screen.getByText('School bells · 15 events stay the same')).toBeOnTheScreen();
});

it('names another slot that drives the same output', async () => {
  await openCalendarTab(buildEvents(1));
  await chooseOption('Calendar on the device', /^Calendar 2/);

  await pressButton('Upload: Timetable');

  expect(await screen.findByText(/^Calendar 1 also drives OUT1/)).toBeOnTheScreen();
});

describe('Clear this calendar', () => {
  async function clearFirstSlot() {
    await chooseMenuAction('Actions for Calendar 1', 'Clear this calendar');
    await pressButton('Clear');
  }

  it('moves the events of the slot into a draft', async () => {
    const environment = await openWorkspace('Calendar');

    await clearFirstSlot();

    await screen.findByText('Calendar 1 is empty');
    expect(environment.simulator.device.slots.get(1)).toEqual([]);
    expect(await readStoredEvents(environment)).toHaveLength(16);
  });

  it('offers that draft for upload at the next connection', async () => {
    const { simulator } = await openWorkspace('Calendar');
    const eventsBefore = simulator.device.slots.get(1);
    await clearFirstSlot();
    await screen.findByText('Calendar 1 is empty');
    await pressButton('Disconnect');
    await pressButton('School bells');

    await pressButton('Upload it again');
    await pressButton('Upload 16 events');

    await screen.findByText('Uploaded and verified');
    expect(simulator.device.slots.get(1)).toEqual(eventsBefore);
  });

  it('clears nothing if the draft cannot be stored', async () => {
    const { simulator, services } = await openWorkspace('Calendar');
    fillStorage(services);

    await clearFirstSlot();

    await screen.findByText(/^Couldn't save on this phone/);
    expect(simulator.device.slots.get(1)).toHaveLength(16);
  });
});
