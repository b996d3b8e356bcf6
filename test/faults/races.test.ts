import { createSchoolBells, createTowerClock, NEW_PASSWORD } from '../../dev/simulator/devices';
import { DeviceClient } from '../../src/services/device/DeviceClient';
import { clearSlot } from '../../src/stores/actions/calendar/clearSlot';
import { writeSlot } from '../../src/stores/actions/calendar/writeSlot';
import { createLogWriter } from '../../src/stores/actions/connection/logWriter';
import { waitForRecovery } from '../../src/stores/actions/connection/waitForRecovery';
import { deleteDevice } from '../../src/stores/actions/deleteDevice';
import { deleteLocalData } from '../../src/stores/actions/deleteLocalData';
import { forgetPassword } from '../../src/stores/actions/forgetPasswords';
import { saveOutputLabel } from '../../src/stores/actions/remote/saveOutputLabel';
import { buildEvent } from '../support/builders';
import {
  connectToSavedDevice,
  connectToSimulator,
  getConnection,
  startConnectedRuntime,
  waitForWrites,
} from '../support/runtime';
import { sendWifiChange } from './operations';
import { pauseNextCall, runDuringPause } from './pauseCall';

/** Resolves the client of the automatic reconnect, or null if there is none. */
async function dropLink(runtime, simulator) {
  simulator.setFault({ kind: 'connectionReset', requestCount: 2 });
  await getConnection(runtime).client.sendHeartbeat();
  return waitForRecovery(runtime);
}

function listDeviceKeys({ services: { keyValueStorage, secureStorage }, device }) {
  const keys = [...keyValueStorage.values.keys(), ...secureStorage.values.keys()];
  return keys.filter((key) => key.includes(device.id));
}

describe.each([deleteDevice, deleteLocalData])('%p', (deleteData) => {
  it.each([
    ['a connection', ({ runtime }) => connectToSavedDevice(runtime)],
    ['a Wi-Fi change', sendWifiChange],
  ])('leaves no key while %s is storing its password', async (_title, runOperation) => {
    const context = await startConnectedRuntime();
    const pause = pauseNextCall(context.services.secureStorage, 'setItem');

    await Promise.all([
      runOperation(context),
      runDuringPause(pause, () => deleteData(context.runtime, context.device)),
    ]);

    await waitForWrites(context.runtime);
    expect(listDeviceKeys(context)).toEqual([]);
  });

  it('leaves no log if a request ends during the deletion', async () => {
    const context = await startConnectedRuntime();
    const { runtime, services, device } = context;
    const pause = pauseNextCall(services.keyValueStorage, 'removeItem', 'log:');

    await Promise.all([
      deleteData(runtime, device),
      runDuringPause(pause, () => createLogWriter(runtime, device.id).addEntry('AT+STOP', 'error')),
    ]);

    await waitForWrites(runtime);
    expect(listDeviceKeys(context)).toEqual([]);
  });
});

it('keeps a rename that is being written when a connection saves the device', async () => {
  const { runtime, services, device } = await startConnectedRuntime();
  const renameWrite = pauseNextCall(services.keyValueStorage, 'setItem', 'device:');
  const passwordWrite = pauseNextCall(services.secureStorage, 'setItem');

  await Promise.all([
    runtime.stores.devices.getState().updateDevice(device.id, { name: 'Gym' }),
    connectToSavedDevice(runtime),
    passwordWrite.then((resumeCall) => runDuringPause(renameWrite, resumeCall)),
  ]);

  expect(getConnection(runtime).device.name).toBe('Gym');
});

it('keeps both of two output labels that are saved at once', async () => {
  const { runtime, device } = await startConnectedRuntime();

  await Promise.all([
    saveOutputLabel(runtime, device.id, 'OUT1', 'Bell'),
    saveOutputLabel(runtime, device.id, 'OUT2', 'Lights'),
  ]);

  expect(getConnection(runtime).device.outputLabels).toHaveLength(2);
});

it('records both of two slots that are cleared from one copy of the device record', async () => {
  const { runtime, client, device } = await startConnectedRuntime();

  await clearSlot(runtime, client, { device, slot: 1, title: 'Slot 1' });
  await clearSlot(runtime, client, { device, slot: 2, title: 'Slot 2' });

  expect(getConnection(runtime).device.clearedSlots).toHaveLength(2);
});

it('does not interleave two uploads in the staging buffer', async () => {
  const { runtime, client, device } = await startConnectedRuntime();

  const results = await Promise.all(
    [2, 3].map((slot) =>
      writeSlot(runtime, client, { device, slot, events: [buildEvent({ name: `Slot ${slot}` })] }),
    ),
  );

  expect(results).toEqual([{ status: 'verified' }, { status: 'verified' }]);
});

it('closes the client of a failed attempt', async () => {
  const { runtime, simulator } = await startConnectedRuntime();
  const sendQuery = jest.spyOn(DeviceClient.prototype, 'sendQuery');
  simulator.setFault({ kind: 'error', linePrefix: 'AT+OPTIONS?' });

  await connectToSavedDevice(runtime);

  expect(sendQuery.mock.contexts.at(-1).closeSignal.aborted).toBe(true);
});

it('does not store a forgotten password again on an automatic reconnect', async () => {
  const { runtime, services, simulator, device } = await startConnectedRuntime();
  await forgetPassword(runtime, device);

  expect(await dropLink(runtime, simulator)).not.toBeNull();

  expect([...services.secureStorage.values.values()]).not.toContain(simulator.device.password);
});

it('does not store a forgotten password again if only the automatic reconnect verifies it', async () => {
  const { runtime, services, simulator, device } = await startConnectedRuntime();
  jest.spyOn(services.wifiService, 'joinNetwork').mockImplementationOnce(async () => {
    services.wifiService.currentNetwork = simulator.network;
    return { status: 'joined', isPasswordVerified: false };
  });
  await connectToSavedDevice(runtime);
  await forgetPassword(runtime, device);

  expect(await dropLink(runtime, simulator)).not.toBeNull();
  expect([...services.secureStorage.values.values()]).not.toContain(simulator.device.password);
});

describe('a Wi-Fi change whose connection ends before it is sent', () => {
  it('leaves the automatic reconnect of the next device working', async () => {
    const context = await startConnectedRuntime([createSchoolBells(), createTowerClock()]);
    const { runtime, services, simulators } = context;
    const pause = pauseNextCall(services.secureStorage, 'setItem');

    await Promise.all([
      sendWifiChange(context),
      runDuringPause(pause, () => connectToSimulator(runtime, simulators[1])),
    ]);

    expect(await dropLink(runtime, simulators[1])).not.toBeNull();
  });

  it('does not close the connection that replaced it', async () => {
    const context = await startConnectedRuntime();
    const { runtime, services, simulator, client } = context;
    const pause = pauseNextCall(services.secureStorage, 'setItem');
    const change = sendWifiChange(context);
    const resumeCall = await pause;
    simulator.setFault({ kind: 'connectionReset', requestCount: 2 });
    await client.sendHeartbeat();

    resumeCall();

    expect(await change).toEqual({ status: 'failed', errorKind: 'notSent' });
    await waitForRecovery(runtime);
    expect(getConnection(runtime).state.status).toBe('connected');
    expect([...services.secureStorage.values.values()]).not.toContain(NEW_PASSWORD);
  });
});
