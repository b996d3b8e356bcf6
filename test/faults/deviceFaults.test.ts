import { uniq } from 'es-toolkit/array';
import { FAULT_KINDS } from '../../dev/simulator/faults';
import { waitForRecovery } from '../../src/stores/actions/connection/waitForRecovery';
import { listSentLines } from '../support/environment';
import { connectToSavedDevice, getConnection } from '../support/runtime';
import { skipTimeouts } from '../support/timers';
import { expectNothingBusy, OPERATIONS, setUpOperation } from './operations';

const QUERY_PATTERN = /^AT$|\?$|^AT\+CALREAD=/;

const FAULTS = [
  ...FAULT_KINDS.map((kind) => [
    kind,
    { kind, requestCount: 1, delayMs: kind === 'latency' ? 20 : 0 },
  ]),
  // These also fail the retry of a query and the automatic reconnect.
  ['persistent silence', { kind: 'silence' }],
  ['a persistent htmlPage', { kind: 'htmlPage' }],
];

/** The request before the last is included because it is the commit of a verified upload. */
function listCases(requestCount) {
  const requestNumbers = uniq([
    1,
    Math.ceil(requestCount / 2),
    requestCount - 1 || 1,
    requestCount,
  ]);
  return FAULTS.flatMap(([title, fault]) =>
    requestNumbers.map((number) => [title, number, { ...fault, skipCount: number - 1 }]),
  );
}

/** Runs the operation under `fault`, and waits for any heartbeat and reconnect that follow. */
async function runUnderFault({ runtime, simulator, runOperation }, fault) {
  const onFault = jest.fn();
  skipTimeouts(simulator);
  simulator.on('fault', onFault).setFault(fault);

  const status = await runOperation();
  expect(onFault).toHaveBeenCalled();
  await getConnection(runtime).client?.sendHeartbeat();
  await waitForRecovery(runtime);
  return status;
}

async function removeFault({ runtime, simulator }) {
  simulator.setFault(null);
  if (!simulator.isPowered) simulator.restorePower();
  if (!getConnection(runtime).client) await connectToSavedDevice(runtime);
}

describe.each(OPERATIONS)('$name', (operation) => {
  it(`takes ${operation.requestCount} request(s) without a fault`, async () => {
    const { simulator, runOperation } = await setUpOperation(operation);

    expect(await runOperation()).toBe(operation.successStatus);
    expect(simulator.requests).toHaveLength(operation.requestCount);
  });

  it.each(listCases(operation.requestCount))(
    'loses nothing under %s at request %i',
    async (_title, _requestNumber, fault) => {
      const context = await setUpOperation(operation);
      const { simulator, runOperation, isApplied, expectConsistentState } = context;

      const status = await runUnderFault(context, fault);

      const commands = listSentLines(simulator).filter((line) => !QUERY_PATTERN.test(line));
      expect(commands).toEqual(uniq(commands));
      if (!isApplied()) expect(['verified', 'connected']).not.toContain(status);
      await expectConsistentState(status);
      expectNothingBusy(context);

      const needsRetry = status !== operation.successStatus || !isApplied();
      await removeFault(context);
      if (needsRetry) expect(await runOperation()).toBe(operation.successStatus);
      expect(isApplied()).toBe(true);
      await expectConsistentState(operation.successStatus);
    },
  );
});
