import { createGateController, createSchoolBells, NEW_PASSWORD } from '../../dev/simulator/devices';
import { runRestore } from '../../src/stores/actions/backup/runRestore';
import { uploadDraft } from '../../src/stores/actions/calendar/uploadDraft';
import { changeWifi } from '../../src/stores/actions/changeWifi';
import { saveConfiguration } from '../../src/stores/actions/configuration/saveConfiguration';
import { saveProfile } from '../../src/stores/actions/profiles/localEdits';
import { sendProfile } from '../../src/stores/actions/profiles/syncProfile';
import { sendRemoteCommand } from '../../src/stores/actions/remote/sendRemoteCommand';
import backupFile from '../fixtures/backup-format-1.json';
import { planRestore } from '../support/backups';
import { buildEvent, buildEvents, buildProfile } from '../support/builders';
import { connectToSavedDevice, getConnection, startConnectedRuntime } from '../support/runtime';

// Each prepare function makes the local edit of one operation and returns:
// - runOperation, which resolves the status that the user is shown;
// - isApplied, whether the simulator holds the new value;
// - expectConsistentState, the checks that must pass after any outcome.

export const PROFILE = buildProfile({ durationSec: 90 });

export function sendWifiChange({ runtime, simulator }, change = {}) {
  const { client, device } = getConnection(runtime);
  return changeWifi(runtime, client, device, {
    ssid: 'CTRL-New',
    password: NEW_PASSWORD,
    isRemembered: true,
    currentSsid: simulator.device.ssid,
    ...change,
  });
}

function listEventNames(simulator, slot) {
  return (simulator.device.slots.get(slot) ?? []).map(([, name]) => name);
}

function prepareConnect({ runtime, simulator, device }) {
  return {
    runOperation: async () => (await connectToSavedDevice(runtime)).state.status,
    isApplied: () => simulator.executedLines.includes('AT+OPTIONS?'),
    async expectConsistentState() {
      expect(await runtime.storage.devices.listIds()).toEqual([device.id]);
    },
  };
}

function prepareWifiChange(context) {
  const { services, simulator } = context;
  return {
    runOperation: async () => (await sendWifiChange(context)).status,
    isApplied: () => simulator.device.password === NEW_PASSWORD,
    expectConsistentState() {
      expect([...services.secureStorage.values.values()]).toContain(simulator.device.password);
    },
  };
}

async function prepareProfileSend({ runtime, simulator, device }) {
  const target = { device, index: PROFILE.index };
  const isApplied = () => simulator.device.profiles.has(PROFILE.index);
  simulator.device.profiles.delete(PROFILE.index);
  await saveProfile(runtime, device.id, { fields: PROFILE, initialFields: null });
  return {
    runOperation: async () =>
      (await sendProfile(runtime, getConnection(runtime).client, target)).status,
    isApplied,
    async expectConsistentState() {
      const [profile] = await runtime.storage.profiles.readRecord(device.id);
      expect(profile).toMatchObject(PROFILE);
      if (!isApplied()) expect(profile.syncState).not.toBe('synced');
    },
  };
}

async function prepareUpload({ runtime, simulator, device }, eventCount) {
  const { createDraft } = runtime.stores.drafts.getState();
  const sendDraft = (draft) =>
    uploadDraft(runtime, getConnection(runtime).client, draft, { device, slot: 1 });
  await sendDraft(await createDraft({ title: 'Old', events: [buildEvent({ name: 'Old bell' })] }));
  const draft = await createDraft({ title: 'New', events: buildEvents(eventCount) });
  return {
    runOperation: async () => (await sendDraft(draft)).status,
    isApplied: () => listEventNames(simulator, 1).length === eventCount,
    async expectConsistentState() {
      const actualNames = listEventNames(simulator, 1);
      const shownSlots = runtime.stores.slots.getState().getSlots(getConnection(runtime).client);
      expect((await runtime.storage.drafts.readRecord(draft.id)).events).toEqual(draft.events);
      expect([['Old bell'], draft.events.map(({ name }) => name)]).toContainEqual(actualNames);
      if (shownSlots.has(1)) expect(shownSlots.get(1).map(({ name }) => name)).toEqual(actualNames);
    },
  };
}

function prepareRemoteCommand({ runtime, services, simulator, device }) {
  const command = { kind: 'off', output: 'OUT1' };
  simulator.device.activeOutputs.add(command.output);
  // Each reading is a second later, so that a second attempt is not a double tap.
  let timeMs = Date.now();
  services.getCurrentTime = () => new Date((timeMs += 1000));
  return {
    runOperation: async () =>
      (await sendRemoteCommand(runtime, getConnection(runtime).client, device.id, command)).status,
    isApplied: () => !simulator.device.activeOutputs.has(command.output),
    expectConsistentState(status) {
      expect(runtime.stores.remote.getState().failedStops).toHaveLength(status === 'sent' ? 0 : 1);
    },
  };
}

function prepareClockSave({ runtime, simulator, device }) {
  const { updatePart, getConfiguration } = runtime.stores.configuration.getState();
  const edit = { mechanism: 'motor', shiftMin: 5 };
  const isApplied = () => simulator.device.clock.join() === 'motor,5';
  updatePart(device.id, 'clock', { edit });
  return {
    runOperation: async () =>
      (await saveConfiguration(runtime, getConnection(runtime).client, device.id)).clock.status,
    isApplied,
    expectConsistentState(status) {
      expect(getConfiguration(device.id).clock).toMatchObject(
        status === 'verified' ? { stored: edit, edit: null } : { edit },
      );
    },
  };
}

async function prepareRestore({ runtime, simulator, device }) {
  const checksByStepId = {
    timeZone: () => simulator.device.timeZone[0] === 'Australia/Lord_Howe',
    clock: () => simulator.device.clock.join() === 'halfMinutePulse,-17',
    'profile:8': () => simulator.device.profiles.has(8),
    'calendar:3': () => listEventNames(simulator, 3).length === 2,
  };
  let steps = (await planRestore(runtime, backupFile.backup)).filter(
    ({ id }) => id in checksByStepId,
  );
  const listVerifiedSteps = () => steps.filter(({ result }) => result.status === 'verified');
  return {
    async runOperation() {
      steps = await runRestore(runtime, getConnection(runtime).client, { device, steps });
      return listVerifiedSteps().length === steps.length ? 'verified' : 'failed';
    },
    isApplied: () => Object.values(checksByStepId).every((isStepApplied) => isStepApplied()),
    expectConsistentState() {
      for (const { result } of steps) expect(['verified', 'failed']).toContain(result.status);
      expect(listVerifiedSteps().filter(({ id }) => !checksByStepId[id]())).toEqual([]);
      expect([[], ['=Lights', 'Open day']]).toContainEqual(listEventNames(simulator, 3));
    },
  };
}

/** `requestCount` and `successStatus` describe a run without a fault. */
export const OPERATIONS = [
  {
    name: 'connect',
    requestCount: 2,
    successStatus: 'connected',
    prepareOperation: prepareConnect,
  },
  {
    name: 'Wi-Fi change',
    requestCount: 1,
    successStatus: 'sent',
    prepareOperation: prepareWifiChange,
  },
  {
    name: 'profile send',
    requestCount: 3,
    successStatus: 'verified',
    prepareOperation: prepareProfileSend,
  },
  {
    name: 'batched upload',
    requestCount: 5,
    successStatus: 'verified',
    prepareOperation: (context) => prepareUpload(context, 70),
  },
  {
    name: 'unbatched upload',
    requestCount: 5,
    successStatus: 'sent',
    createDevice: createGateController,
    prepareOperation: (context) => prepareUpload(context, 3),
  },
  {
    name: 'remote command',
    requestCount: 1,
    successStatus: 'sent',
    prepareOperation: prepareRemoteCommand,
  },
  {
    name: 'clock save',
    requestCount: 2,
    successStatus: 'verified',
    prepareOperation: prepareClockSave,
  },
  { name: 'restore', requestCount: 9, successStatus: 'verified', prepareOperation: prepareRestore },
];

/** Starts the app, connected and with the edit of `operation` made but not sent. */
export async function setUpOperation(operation, otherDevices = []) {
  const { createDevice = createSchoolBells, prepareOperation } = operation;
  const context = await startConnectedRuntime([createDevice(), ...otherDevices]);
  const preparedOperation = await prepareOperation(context);
  context.simulator.requests.length = 0;
  context.simulator.executedLines.length = 0;
  return { ...context, ...preparedOperation };
}

export function expectNothingBusy({ runtime: { stores }, services, device }) {
  expect(['idle', 'connected', 'failed']).toContain(stores.connection.getState().state.status);
  expect(services.keepAwakeService.isScreenKeptOn).toBe(false);
  expect(stores.remote.getState().pendingRequests).toEqual([]);
  expect(stores.configuration.getState().getConfiguration(device.id)).toMatchObject({
    clock: { isSaving: false },
    timeZone: { isSaving: false },
  });
}
