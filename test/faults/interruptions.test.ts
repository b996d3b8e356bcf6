import { once } from 'node:events';
import { createTowerClock } from '../../dev/simulator/devices';
import { writeSlot } from '../../src/stores/actions/calendar/writeSlot';
import { disconnectDevice } from '../../src/stores/actions/connection/disconnectDevice';
import { deleteDevice } from '../../src/stores/actions/deleteDevice';
import { deleteLocalData } from '../../src/stores/actions/deleteLocalData';
import { buildEvents } from '../support/builders';
import { listSentLines } from '../support/environment';
import {
  connectToSavedDevice,
  connectToSimulator,
  getConnection,
  startConnectedRuntime,
  waitForWrites,
} from '../support/runtime';
import { expectNothingBusy, OPERATIONS, setUpOperation } from './operations';
import { pauseNextCall } from './pauseCall';

/** Calls `interruptOperation` while the response to the middle request is outstanding. */
async function runInterrupted(operation, interruptOperation) {
  const context = await setUpOperation(operation, [createTowerClock()]);
  const skipCount = Math.floor(operation.requestCount / 2);
  context.simulator.setFault({ kind: 'lostResponse', skipCount, requestCount: 1 });

  const [status] = await Promise.all([
    context.runOperation(),
    once(context.simulator, 'fault').then(() => interruptOperation(context)),
  ]);
  await waitForWrites(context.runtime);

  expect(context.simulator.requests).toHaveLength(skipCount + 1);
  expectNothingBusy(context);
  return { ...context, status };
}

describe.each(OPERATIONS)('a $name in flight', (operation) => {
  it('can be repeated after Disconnect', async () => {
    const context = await runInterrupted(operation, ({ runtime }) => disconnectDevice(runtime));
    expect(getConnection(context.runtime).state.status).toBe('idle');
    await context.expectConsistentState(context.status);

    await connectToSavedDevice(context.runtime);

    expect(await context.runOperation()).toBe(operation.successStatus);
  });

  it('does not affect the device that the user switches to', async () => {
    const { runtime, simulators } = await runInterrupted(operation, (context) =>
      connectToSimulator(context.runtime, context.simulators[1]),
    );

    expect(listSentLines(simulators[1])).toEqual(['AT+ID?', 'AT+OPTIONS?']);
    expect(getConnection(runtime)).toMatchObject({
      state: { status: 'connected' },
      device: { name: 'Tower clock', pendingSsid: null },
    });
  });

  it('leaves only unlinked drafts after the deletion of its device', async () => {
    const { services, device } = await runInterrupted(operation, (context) =>
      deleteDevice(context.runtime, context.device),
    );

    expect([...services.keyValueStorage.values].join()).not.toContain(device.id);
    expect([...services.secureStorage.values.keys()]).toEqual(['ap-index.0']);
  });

  it('leaves nothing after "Delete all local data"', async () => {
    const { services } = await runInterrupted(operation, ({ runtime }) => deleteLocalData(runtime));

    expect([...services.keyValueStorage.values, ...services.secureStorage.values]).toEqual([]);
  });
});

it('commits nothing after Cancel with the last events in flight', async () => {
  const { runtime, client, device, simulator } = await startConnectedRuntime();
  const abortController = new AbortController();
  const { signal } = abortController;
  simulator.once('request', () => abortController.abort());

  const result = await writeSlot(runtime, client, {
    device,
    signal,
    slot: 2,
    events: buildEvents(3),
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(simulator.device.slots.has(2)).toBe(false);
});

it('does not verify an unconfirmed commit on the device that the user switches to', async () => {
  const context = await setUpOperation(
    OPERATIONS.find(({ name }) => name === 'batched upload'),
    [createTowerClock()],
  );
  context.simulator.setFault({ kind: 'connectionReset', linePrefix: 'AT+CALCOMMIT' });
  const rejoin = pauseNextCall(context.services.wifiService, 'joinNetwork');
  const upload = context.runOperation();
  await rejoin;

  await connectToSimulator(context.runtime, context.simulators[1]);

  expect(await upload).toBe('unconfirmed');
  expect(listSentLines(context.simulators[1], 'AT+CALREAD')).toEqual([]);
});
