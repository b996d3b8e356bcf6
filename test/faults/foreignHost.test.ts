import { createFreshController } from '../../dev/simulator/devices';
import { waitForRecovery } from '../../src/stores/actions/connection/waitForRecovery';
import { listSentLines } from '../support/environment';
import { getConnection, startConnectedRuntime } from '../support/runtime';
import { expectNothingBusy, OPERATIONS, setUpOperation } from './operations';

it.each(OPERATIONS.filter(({ name }) => name !== 'connect'))(
  'executes nothing of a $name on another unit at the same address',
  async (operation) => {
    const context = await setUpOperation(operation);
    const { runtime, simulator, device } = context;
    simulator.device.serialNumber = createFreshController().serialNumber;

    const status = await context.runOperation();
    await waitForRecovery(runtime);

    expect(status).not.toBe(operation.successStatus);
    expect(simulator.executedLines).toEqual(['AT+ID?']);
    expect(getConnection(runtime)).toMatchObject({ failureDetail: 'otherDevice', device });
    await context.expectConsistentState(status);
    expectNothingBusy(context);
  },
);

it.each(['htmlPage', 'redirect'])(
  'fails after one identification when %s answers a heartbeat',
  async (kind) => {
    const { runtime, simulator, client } = await startConnectedRuntime();
    simulator.requests.length = 0;
    simulator.setFault({ kind });

    await client.sendHeartbeat();
    await waitForRecovery(runtime);

    expect(getConnection(runtime).state).toEqual({ status: 'failed', reason: 'noResponse' });
    expect(listSentLines(simulator)).toEqual(['AT', 'AT+ID?']);
  },
);
