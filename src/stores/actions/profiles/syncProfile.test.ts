import { fillStorage, listSentLines } from '../../../../test/support/environment';
import { startConnectedRuntime, waitForWrites } from '../../../../test/support/runtime';
import { skipTimeouts } from '../../../../test/support/timers';
import { deleteDevice } from '../deleteDevice';
import { saveProfile } from './localEdits';
import { refreshProfiles } from './refreshProfiles';
import { replaceDeviceProfile } from './replaceDeviceProfile';
import { deleteProfile, sendProfile } from './syncProfile';

const ORIGINAL = {
  index: 1,
  name: 'Manual bell',
  inputNo: 1,
  action: 'ring',
  output: 'OUT1',
  durationSec: 5,
};
const EDITED = { ...ORIGINAL, name: 'A "b", c\\' };
const LATER = { ...ORIGINAL, name: 'Later' };

async function startWithProfiles() {
  const environment = await startConnectedRuntime();
  const { runtime, client, device } = environment;
  await refreshProfiles(runtime, client, device.id);
  return {
    ...environment,
    target: { device, index: 1 },
    saveFields: (fields) => saveProfile(runtime, device.id, { fields, initialFields: ORIGINAL }),
    readStoredProfile: async () =>
      (await runtime.storage.profiles.readRecord(device.id)).find(({ index }) => index === 1),
  };
}

function waitForRequest(simulator, linePrefix) {
  return new Promise((resolve) =>
    simulator.on('request', ({ lines }) => lines[0].startsWith(linePrefix) && resolve()),
  );
}

it.each([
  ['latency', { status: 'verified' }, 'synced'],
  ['error', { status: 'failed', errorKind: 'rejected' }, 'modified'],
  ['notStored', { status: 'mismatch', actual: ORIGINAL }, 'modified'],
  ['truncatedResponse', { status: 'failed', errorKind: 'invalidResponse' }, 'modified'],
  ['connectionReset', { status: 'failed', errorKind: 'network' }, 'modified'],
  ['lostResponse', { status: 'failed', errorKind: 'timeout' }, 'modified'],
])('keeps the edit of a send under the fault %s', async (kind, expected, syncState) => {
  const { runtime, client, simulator, target, saveFields, readStoredProfile } =
    await startWithProfiles();
  await saveFields(EDITED);
  skipTimeouts(simulator);
  simulator.setFault({ kind, linePrefix: 'AT+PROFILE=' });

  expect(await sendProfile(runtime, client, target)).toEqual(expected);
  expect(await readStoredProfile()).toMatchObject({ ...EDITED, syncState });
});

it.each([
  [0, 'readFailed', 0],
  [1, 'unconfirmed', 1],
])(
  'reports a read that fails after %i successful ones as %s',
  async (skipCount, status, commandCount) => {
    const { runtime, client, simulator, target, saveFields } = await startWithProfiles();
    await saveFields(EDITED);
    simulator.setFault({ kind: 'htmlPage', linePrefix: 'AT+PROFILE?', skipCount });

    expect(await sendProfile(runtime, client, target)).toEqual({ status });
    expect(listSentLines(simulator, 'AT+PROFILE=')).toHaveLength(commandCount);
  },
);

it.each([
  ['AT+PROFILE=', sendProfile, 'modified'],
  ['AT+PROFILEDEL=', deleteProfile, 'local'],
])(
  'keeps an edit back to the old value unsent after an unconfirmed %s',
  async (linePrefix, runAction, syncState) => {
    const { runtime, client, device, simulator, target, saveFields, readStoredProfile } =
      await startWithProfiles();
    await saveFields(EDITED);
    simulator.setFault({ kind: 'truncatedResponse', linePrefix });
    await runAction(runtime, client, target);

    await saveFields(ORIGINAL);
    expect((await readStoredProfile()).syncState).toBe('modified');
    await refreshProfiles(runtime, client, device.id);
    expect(await readStoredProfile()).toMatchObject({ ...ORIGINAL, syncState, conflict: null });
  },
);

it('keeps an edit made during a send', async () => {
  const { runtime, client, simulator, target, saveFields, readStoredProfile } =
    await startWithProfiles();
  await saveFields(EDITED);

  await Promise.all([
    waitForRequest(simulator, 'AT+PROFILE=').then(() => saveFields(LATER)),
    sendProfile(runtime, client, target),
  ]);

  expect(await readStoredProfile()).toMatchObject({
    ...LATER,
    syncState: 'modified',
    baseline: EDITED,
  });
});

it.each(['AT+PROFILE?', 'AT+PROFILEDEL'])(
  'keeps an edit made while a deletion waits for %s',
  async (linePrefix) => {
    const { runtime, client, simulator, target, saveFields, readStoredProfile } =
      await startWithProfiles();
    simulator.processingTime.perRequestMs = 20;

    await Promise.all([
      waitForRequest(simulator, linePrefix).then(() => saveFields(LATER)),
      deleteProfile(runtime, client, target),
    ]);

    expect(await readStoredProfile()).toMatchObject(LATER);
  },
);

it('leaves a profile synced if its deletion is rejected', async () => {
  const { runtime, client, simulator, target, readStoredProfile } = await startWithProfiles();
  simulator.setFault({ kind: 'error', linePrefix: 'AT+PROFILEDEL' });

  await deleteProfile(runtime, client, target);

  expect(await readStoredProfile()).toMatchObject({ syncState: 'synced', pendingCommand: null });
});

it('does not send an invalid profile', async () => {
  const { runtime, client, simulator, target, saveFields } = await startWithProfiles();
  await saveFields({ ...ORIGINAL, name: 'Dzwonek ż' });

  expect(await sendProfile(runtime, client, target)).toEqual({ status: 'invalid' });
  expect(listSentLines(simulator, 'AT+PROFILE=')).toEqual([]);
});

it.each(['AT+PROFILE?', 'AT+PROFILE='])(
  'writes nothing if the device is deleted during %s',
  async (linePrefix) => {
    const { runtime, client, device, simulator, target, saveFields } = await startWithProfiles();
    await saveFields(EDITED);

    await Promise.all([
      waitForRequest(simulator, linePrefix).then(() => deleteDevice(runtime, device)),
      sendProfile(runtime, client, target),
    ]);
    await waitForWrites(runtime);

    expect(await runtime.storage.profiles.listIds()).toEqual([]);
    expect(runtime.stores.profiles.getState().profilesByDeviceId).toEqual({});
  },
);

it('applies a refresh in memory if storage is full', async () => {
  const { runtime, client, device, simulator, services } = await startWithProfiles();
  simulator.device.profiles.delete(1);
  fillStorage(services);

  await refreshProfiles(runtime, client, device.id);

  expect(await runtime.stores.profiles.getState().readProfile(device.id, 1)).toBeNull();
});

it.each([
  ['replaces a synced profile', ORIGINAL, { ...LATER, syncState: 'synced' }],
  ['keeps an unsent edit', EDITED, { ...EDITED, syncState: 'modified', baseline: LATER }],
])('replaceDeviceProfile %s', async (_title, savedFields, expected) => {
  const { runtime, client, device, saveFields, readStoredProfile } = await startWithProfiles();
  await saveFields(savedFields);

  expect(
    await replaceDeviceProfile(runtime, client, {
      deviceId: device.id,
      index: LATER.index,
      expected: LATER,
    }),
  ).toEqual({
    status: 'verified',
  });
  expect(await readStoredProfile()).toMatchObject(expected);
});
