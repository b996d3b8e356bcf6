import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { disconnectDevice } from '../../src/stores/actions/connection/disconnectDevice';
import { buildEvent } from './builders';
import { createEnvironment } from './environment';
import { pressButton, pressControl } from './interactions';
import { connectToSimulator, startRuntime, waitForWrites } from './runtime';

export async function renderApp({ services }) {
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Kurant' });
}

/** Stores data as an earlier run of the app would have, and returns the result of `storeData`. */
export async function seedStorage({ services }, storeData) {
  const runtime = await startRuntime(services);
  const result = await storeData(runtime);
  disconnectDevice(runtime);
  await waitForWrites(runtime);
  return result;
}

/** Saves the simulated device with its password, and returns its record. */
export async function seedDevice(environment, simulator = environment.simulator) {
  const { device } = await seedStorage(environment, (runtime) =>
    connectToSimulator(runtime, simulator),
  );
  simulator.requests.length = 0;
  simulator.executedLines.length = 0;
  environment.services.wifiService.joinedSsids.length = 0;
  return device;
}

export function seedDraft(environment, fields) {
  return seedStorage(environment, ({ stores }) =>
    stores.drafts.getState().createDraft({ title: 'Timetable', events: [], ...fields }),
  );
}

export function readStoredDrafts(environment) {
  return seedStorage(environment, ({ stores }) => stores.drafts.getState().loadDrafts());
}

/** Reads the events of the only stored draft. */
export async function readStoredEvents(environment) {
  const [draft] = await readStoredDrafts(environment);
  return draft.events;
}

/**
 * Renders the app connected to the first of `devices`, at the tab named `tabName`.
 * `prepareData(environment, device)` runs before the app starts.
 */
export async function openWorkspace(tabName, { devices, prepareData } = {}) {
  const environment = await createEnvironment(devices);
  const device = await seedDevice(environment);
  await prepareData?.(environment, device);
  await renderApp(environment);
  await pressButton(device.name);
  await pressControl('tab', tabName);
  return { ...environment, device };
}

/** Renders the app with no device, at the editor of a stored draft. */
export async function openOfflineDraft(events) {
  const environment = await createEnvironment();
  await seedDraft(environment, { events });
  await renderApp(environment);
  await pressButton('Calendar drafts');
  await pressButton('Edit: Timetable');
  return environment;
}

/** Renders the app connected, at the Calendar tab, with a stored draft named "Timetable". */
export function openCalendarTab(events, devices) {
  return openWorkspace('Calendar', {
    devices,
    prepareData: (environment) => seedDraft(environment, { events }),
  });
}

/** Renders the app with no device, at the editor of the event "Morning bell". */
export async function openEventEditor() {
  const environment = await openOfflineDraft([buildEvent()]);
  await pressButton('Morning bell');
  return environment;
}
