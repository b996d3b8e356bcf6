import { omit } from 'es-toolkit/object';
import { StorageError } from '../../src/services/storage/StorageError';
import { clearSlot } from '../../src/stores/actions/calendar/clearSlot';
import { copySlotToDraft } from '../../src/stores/actions/calendar/copySlotToDraft';
import { deleteDevice } from '../../src/stores/actions/deleteDevice';
import { deleteLocalData } from '../../src/stores/actions/deleteLocalData';
import { deleteUnreadableData } from '../../src/stores/actions/deleteUnreadableData';
import { forgetAllPasswords, forgetPassword } from '../../src/stores/actions/forgetPasswords';
import { saveProfile } from '../../src/stores/actions/profiles/localEdits';
import { createEnvironment, fillStorage, listSentLines } from '../support/environment';
import {
  connectToSavedDevice,
  connectToSimulator,
  startConnectedRuntime,
  startRuntime,
} from '../support/runtime';
import { PROFILE, sendWifiChange } from './operations';
import { DEVICE_ID, FIXTURE_RECORDS, loadAllRecords, startFromFixture } from './storedRecords';

const saveNewProfile = (runtime) =>
  saveProfile(runtime, DEVICE_ID, { fields: PROFILE, initialFields: null });

describe('full storage', () => {
  it.each([
    ['device', ({ stores }) => stores.devices.getState().updateDevice(DEVICE_ID, { name: 'Gym' })],
    ['profile', saveNewProfile],
    ['draft', ({ stores }) => stores.drafts.getState().updateEvents('draft-1', () => [])],
    [
      'backup',
      ({ stores }) =>
        stores.backups
          .getState()
          .saveBackup({ ...FIXTURE_RECORDS['backup:backup-1'], name: 'Gym' }),
    ],
    [
      'setting',
      ({ stores }) => stores.settings.getState().updateSettings(() => ({ ssidPrefixes: [] })),
    ],
  ])('fails the save of a %s until space is freed', async (_title, saveRecord) => {
    const { runtime, services } = await startFromFixture();
    const setItem = fillStorage(services);

    await expect(saveRecord(runtime)).rejects.toThrow(StorageError);
    expect(await loadAllRecords(runtime)).toEqual(FIXTURE_RECORDS);

    setItem.mockRestore();
    await saveRecord(runtime);
    expect(await loadAllRecords(await startRuntime(services))).not.toEqual(FIXTURE_RECORDS);
  });

  it('is reported and does not fail a connection', async () => {
    const { services, simulator } = await createEnvironment();
    const runtime = await startRuntime(services);
    fillStorage(services);

    expect((await connectToSimulator(runtime, simulator)).state.status).toBe('connected');
    expect(runtime.stores.storageStatus.getState().failedWrite).toBe('device');
  });

  it('stops the clearing of a slot whose events cannot be kept', async () => {
    const { runtime, services, simulator, client, device } = await startConnectedRuntime();
    fillStorage(services);

    await expect(clearSlot(runtime, client, { device, slot: 1, title: 'Term' })).rejects.toThrow(
      StorageError,
    );
    expect(simulator.device.slots.get(1)).toHaveLength(16);
  });

  it('does not report a slot that was cleared as a failure', async () => {
    const { runtime, services, client, device } = await startConnectedRuntime();
    const slotCopy = { device, slot: 1, title: 'Term' };
    await copySlotToDraft(runtime, client, slotCopy);
    fillStorage(services);

    expect(await clearSlot(runtime, client, slotCopy)).toEqual({ status: 'verified' });
  });
});

describe.each([
  ['truncated JSON', (data) => JSON.stringify({ version: 1, data }).slice(0, -5)],
  ['a value of the wrong shape', () => JSON.stringify({ version: 1, data: { id: 7 } })],
  ['a value from a newer version', (data) => JSON.stringify({ version: 2, data })],
])('%s', (_title, formatValue) => {
  it.each(Object.keys(FIXTURE_RECORDS))(
    'under %s is kept and reported, and the rest loads',
    async (key) => {
      const value = formatValue(FIXTURE_RECORDS[key]);
      const { runtime, services } = await startFromFixture({ [key]: value });

      expect(await loadAllRecords(runtime)).toMatchObject(omit(FIXTURE_RECORDS, [key]));
      expect(runtime.stores.storageStatus.getState().unreadableCount).toBe(1);
      expect(services.keyValueStorage.values.get(key)).toBe(value);
    },
  );
});

describe('an unreadable record', () => {
  it('is not overwritten by a save', async () => {
    const { runtime, services } = await startFromFixture({ 'profiles:device-1': '{' });

    await expect(saveNewProfile(runtime)).rejects.toMatchObject({ kind: 'unreadable' });
    expect(services.keyValueStorage.values.get('profiles:device-1')).toBe('{');
  });

  it('of a device keeps its password at start-up', async () => {
    const { services } = await startFromFixture({ 'device:device-1': '{' });

    expect(services.secureStorage.values.has(`ap-pending.${DEVICE_ID}`)).toBe(true);
  });

  it('of a device is deleted with its password, profiles, log and draft links', async () => {
    const { runtime, services } = await startFromFixture({ 'device:device-1': '{' });

    await deleteUnreadableData(runtime);

    expect([...services.keyValueStorage.values.keys()]).toEqual([
      'draft:draft-1',
      'backup:backup-1',
      'settings:app',
    ]);
    expect([...services.secureStorage.values.keys()]).toEqual(['ap-index.0']);
    expect(runtime.stores.drafts.getState().findDraft('draft-1').deviceId).toBeNull();
  });

  it('is not deleted before it has been reported', async () => {
    const { runtime, services } = await startFromFixture({
      'device:device-1': '{',
      'draft:draft-1': '{',
    });

    await deleteUnreadableData(runtime);

    expect(services.keyValueStorage.values.get('draft:draft-1')).toBe('{');
  });
});

describe('secure storage that throws', () => {
  function breakSecureStorage({ secureStorage }) {
    for (const methodName of ['getItem', 'setItem', 'removeItem']) {
      jest.spyOn(secureStorage, methodName).mockRejectedValue(new Error('Keystore failed'));
    }
  }

  it('leads to the password prompt', async () => {
    const { services } = await startConnectedRuntime();
    breakSecureStorage(services);

    expect((await connectToSavedDevice(await startRuntime(services))).prompt).toBe('password');
  });

  it('is reported and does not fail a connection', async () => {
    const { services, simulator } = await createEnvironment();
    breakSecureStorage(services);
    const runtime = await startRuntime(services);

    expect(await connectToSimulator(runtime, simulator)).toMatchObject({
      state: { status: 'connected' },
      device: { passwordSaved: false },
    });
    expect(runtime.stores.storageStatus.getState().failedWrite).toBe('password');
  });

  it('stops a Wi-Fi change before it is sent', async () => {
    const context = await startConnectedRuntime();
    breakSecureStorage(context.services);

    await expect(sendWifiChange(context)).rejects.toThrow(StorageError);
    expect(listSentLines(context.simulator, 'AT+AP=')).toEqual([]);
  });

  it.each([forgetPassword, forgetAllPasswords, deleteDevice, deleteLocalData])(
    'fails %p, and the password is still shown as saved',
    async (deleteData) => {
      const { runtime, services, device } = await startConnectedRuntime();
      breakSecureStorage(services);

      await expect(deleteData(runtime, device)).rejects.toThrow(StorageError);
      expect(runtime.stores.devices.getState().devices).toMatchObject([{ passwordSaved: true }]);
    },
  );
});

describe('secure storage that has lost its encryption key', () => {
  /** Reading an existing entry throws until that entry is replaced or removed. */
  function invalidateEntries({ secureStorage }) {
    const { values, getItem } = secureStorage;
    for (const key of values.keys()) values.set(key, 'undecryptable');
    secureStorage.getItem = (key) =>
      values.get(key) === 'undecryptable'
        ? Promise.reject(new Error('Could not decrypt'))
        : getItem(key);
  }

  it('remembers a password that is entered again', async () => {
    const { runtime, services, simulator } = await startConnectedRuntime();
    invalidateEntries(services);

    await connectToSimulator(runtime, simulator);

    expect((await connectToSavedDevice(runtime)).state.status).toBe('connected');
  });

  it('is emptied by "Delete all local data"', async () => {
    const { runtime, services } = await startConnectedRuntime();
    invalidateEntries(services);

    await deleteLocalData(runtime);

    expect(services.secureStorage.values.size).toBe(0);
  });
});
