import {
  createSchoolBells,
  createTowerClock,
  SECOND_NEW_PASSWORD,
} from '../../dev/simulator/devices';
import { clearSlot } from '../../src/stores/actions/calendar/clearSlot';
import {
  connectDevice,
  createDeviceTarget,
} from '../../src/stores/actions/connection/connectDevice';
import { closeConnection } from '../../src/stores/actions/connection/disconnectDevice';
import { deleteDevice } from '../../src/stores/actions/deleteDevice';
import { deleteLocalData } from '../../src/stores/actions/deleteLocalData';
import { forgetAllPasswords } from '../../src/stores/actions/forgetPasswords';
import { saveProfile } from '../../src/stores/actions/profiles/localEdits';
import { refreshProfiles } from '../../src/stores/actions/profiles/refreshProfiles';
import { replaceDeviceProfile } from '../../src/stores/actions/profiles/replaceDeviceProfile';
import { sendProfile } from '../../src/stores/actions/profiles/syncProfile';
import {
  connectThroughSettings,
  connectToSavedDevice,
  connectToSimulator,
  startConnectedRuntime,
  startRuntime,
  waitForWrites,
} from '../support/runtime';
import { PROFILE, sendWifiChange } from './operations';

/** Lets `writeCount` writes pass. Resolves at the next one, which never runs or settles. */
function blockWritesAfter({ keyValueStorage, secureStorage }, writeCount) {
  let remainingCount = writeCount;
  return new Promise((resolve) => {
    for (const storage of [keyValueStorage, secureStorage]) {
      for (const methodName of ['setItem', 'removeItem']) {
        const writeValue = storage[methodName];
        storage[methodName] = (...values) =>
          remainingCount-- > 0 ? writeValue(...values) : new Promise(() => resolve());
      }
    }
  });
}

/** Kills the app before each write of `runOperation` in turn, and checks the restarted app. */
async function killAtEachWrite({ prepareData, runOperation, expectAfterRestart }) {
  for (let writeCount = 0; ; writeCount += 1) {
    const context = await startConnectedRuntime([createSchoolBells(), createTowerClock()]);
    const { runtime, services } = context;
    await prepareData?.(context);
    await waitForWrites(runtime);
    const unblockedServices = {
      ...services,
      keyValueStorage: { ...services.keyValueStorage },
      secureStorage: { ...services.secureStorage },
    };

    const wasKilled = await Promise.race([
      blockWritesAfter(services, writeCount).then(() => true),
      runOperation(context).then(() => false),
    ]);
    closeConnection(runtime);

    await expectAfterRestart({ ...context, runtime: await startRuntime(unblockedServices) });
    if (!wasKilled) return expect(writeCount).toBeGreaterThan(1);
  }
}

async function expectEveryDeviceConnects({ runtime, services }) {
  const { devices } = runtime.stores.devices.getState();
  for (const device of devices) {
    await connectDevice(runtime, createDeviceTarget(device, true), { kind: 'savedPassword' });
    expect(runtime.stores.connection.getState().state.status).toBe('connected');
  }
  const securedDevices = runtime.stores.devices
    .getState()
    .devices.filter(({ isSecured }) => isSecured);
  expect(new Set(services.secureStorage.values.keys())).toEqual(
    new Set(['ap-index.0', ...securedDevices.map(({ id }) => `ap.${id}`)]),
  );
}

it.each([
  {
    name: 'a first connection',
    runOperation: ({ runtime, simulators }) => connectToSimulator(runtime, simulators[1]),
  },
  { name: 'a Wi-Fi change', runOperation: sendWifiChange },
  {
    name: 'a change to an open network',
    runOperation: (context) => sendWifiChange(context, { password: '' }),
  },
  {
    name: 'a rejected Wi-Fi change',
    prepareData: ({ simulator }) => simulator.setFault({ kind: 'error', linePrefix: 'AT+AP=' }),
    runOperation: sendWifiChange,
  },
  {
    name: 'the connection that confirms a Wi-Fi change',
    prepareData: sendWifiChange,
    runOperation: ({ runtime }) => connectToSavedDevice(runtime),
  },
  {
    name: 'a rejected second Wi-Fi change',
    async prepareData(context) {
      await sendWifiChange(context);
      await connectThroughSettings(context);
      context.simulator.setFault({ kind: 'error', linePrefix: 'AT+AP=' });
    },
    runOperation: (context) =>
      sendWifiChange(context, { ssid: 'CTRL-Second', password: SECOND_NEW_PASSWORD }),
  },
])('connects without a prompt after a kill during $name', (operation) =>
  killAtEachWrite({ ...operation, expectAfterRestart: expectEveryDeviceConnects }),
);

it.each([deleteDevice, deleteLocalData])(
  'lists the device for as long as any of its data is left, after a kill during %p',
  (deleteData) =>
    killAtEachWrite({
      async prepareData({ runtime, client, device }) {
        await refreshProfiles(runtime, client, device.id);
        await runtime.stores.drafts
          .getState()
          .createDraft({ title: 'Term', events: [], deviceId: device.id });
      },
      runOperation: ({ runtime, device }) => deleteData(runtime, device),
      expectAfterRestart({ runtime, services, device }) {
        const storedText = [
          ...services.keyValueStorage.values,
          ...services.secureStorage.values.keys(),
        ].join();
        const isListed = runtime.stores.devices.getState().devices.length === 1;
        expect(storedText.includes(device.id)).toBe(isListed);
      },
    }),
);

it('shows a password as saved for as long as it is, after a kill during "Forget all"', () =>
  killAtEachWrite({
    runOperation: ({ runtime }) => forgetAllPasswords(runtime),
    expectAfterRestart({ runtime, services, device }) {
      const { passwordSaved } = runtime.stores.devices.getState().findDevice(device.id);
      if (!passwordSaved) expect(services.secureStorage.values.size).toBe(0);
    },
  }));

it('keeps the edit after a kill during a profile send', () =>
  killAtEachWrite({
    async prepareData({ runtime, client, device }) {
      const [initialFields] = await refreshProfiles(runtime, client, device.id);
      await saveProfile(runtime, device.id, { fields: PROFILE, initialFields });
    },
    runOperation: ({ runtime, client, device }) =>
      sendProfile(runtime, client, { device, index: 1 }),
    async expectAfterRestart({ runtime, simulator }) {
      const { client, device } = await connectToSavedDevice(runtime);
      expect(await sendProfile(runtime, client, { device, index: 1 })).toEqual({
        status: 'verified',
      });
      expect(simulator.device.profiles.get(1)).toEqual(Object.values(PROFILE));
    },
  }));

it('shows no replaced profile as synced after a kill during its restore', () =>
  killAtEachWrite({
    prepareData: ({ runtime, client, device }) => refreshProfiles(runtime, client, device.id),
    runOperation: ({ runtime, client, device }) =>
      replaceDeviceProfile(runtime, client, { deviceId: device.id, index: 1, expected: PROFILE }),
    async expectAfterRestart({ runtime, simulator, device }) {
      const { name, syncState } = await runtime.stores.profiles
        .getState()
        .readProfile(device.id, 1);
      if (syncState === 'synced') expect(simulator.device.profiles.get(1)).toContain(name);
    },
  }));

it('keeps the events in the slot or in a draft after a kill while the slot is cleared', () =>
  killAtEachWrite({
    runOperation: ({ runtime, client, device }) =>
      clearSlot(runtime, client, { device, slot: 1, title: 'Term' }),
    async expectAfterRestart({ runtime, simulator }) {
      const [draft] = await runtime.stores.drafts.getState().loadDrafts();
      expect(draft?.events ?? simulator.device.slots.get(1)).toHaveLength(16);
    },
  }));
