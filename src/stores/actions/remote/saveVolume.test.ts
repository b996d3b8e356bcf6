import { once } from 'node:events';
import { startConnectedRuntime } from '../../../../test/support/runtime';
import { loadVolume } from './loadRemoteData';
import { saveVolume } from './saveVolume';

it.each([
  [null, { status: 'verified' }, 25],
  [{ kind: 'notStored', linePrefix: 'AT+VOLUME=' }, { status: 'mismatch', actual: 18 }, 18],
  [{ kind: 'error' }, { status: 'failed', errorKind: 'rejected' }, 18],
  [{ kind: 'error', linePrefix: 'AT+VOLUME?' }, { status: 'unconfirmed' }, undefined],
  [{ kind: 'truncatedResponse' }, { status: 'failed', errorKind: 'invalidResponse' }, undefined],
])('keeps only a known level after the fault %j', async (fault, expectedResult, expectedLevel) => {
  const { runtime, client, simulator } = await startConnectedRuntime();
  await loadVolume(runtime, client);
  simulator.setFault(fault);

  expect(await saveVolume(runtime, client, 25)).toEqual(expectedResult);
  expect(runtime.stores.remote.getState().volume?.level).toBe(expectedLevel);
});

it('reports only the last of several overlapping changes', async () => {
  const { runtime, client, simulator } = await startConnectedRuntime();
  const firstResult = saveVolume(runtime, client, 19);
  await once(simulator, 'request');

  const results = await Promise.all([
    firstResult,
    saveVolume(runtime, client, 20),
    saveVolume(runtime, client, 21),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['superseded', 'superseded', 'verified']);
  expect(simulator.device.volume).toBe(21);
});
