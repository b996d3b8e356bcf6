import {
  createFreshController,
  createSchoolBells,
  NEW_PASSWORD,
} from '../../../dev/simulator/devices';
import { fillStorage, listSentLines } from '../../../test/support/environment';
import {
  connectToSavedDevice,
  getConnection,
  startConnectedRuntime,
  startRuntime,
} from '../../../test/support/runtime';
import { StorageError } from '../../services/storage/StorageError';
import { changeWifi } from './changeWifi';
import { deleteDevice } from './deleteDevice';
import { forgetPassword } from './forgetPasswords';

function sendChange({ runtime, client, device }, change = {}) {
  return changeWifi(runtime, client, device, {
    ssid: 'CTRL-New',
    password: NEW_PASSWORD,
    isRemembered: true,
    currentSsid: device.ssid,
    ...change,
  });
}

const listSecrets = ({ services }) => [...services.secureStorage.values.values()];

it('goes idle with no read-back or rejoin when the response is lost', async () => {
  const context = await startConnectedRuntime();
  context.simulator.setFault({ kind: 'connectionReset' });

  expect(await sendChange(context)).toEqual({ status: 'unconfirmed' });

  expect(getConnection(context.runtime).state.status).toBe('idle');
  expect(context.services.wifiService.joinedSsids).toEqual(['CTRL-4F21']);
  expect(listSentLines(context.simulator).at(-1)).toMatch(/^AT\+AP=/);
});

it('discards the pending credentials after ERROR', async () => {
  const context = await startConnectedRuntime();
  context.simulator.setFault({ kind: 'error' });

  await sendChange(context);

  expect(getConnection(context.runtime).device).toEqual(context.device);
  expect(listSecrets(context)).not.toContain(NEW_PASSWORD);
});

it('keeps the new credentials once they have worked', async () => {
  const context = await startConnectedRuntime();
  await sendChange(context);

  const { device } = await connectToSavedDevice(context.runtime);

  expect(device).toMatchObject({ ssid: 'CTRL-New', pendingSsid: null });
  expect(listSecrets(context)).toEqual([device.id, NEW_PASSWORD]);
});

it.each(['CTRL-New', 'CTRL-4F21'])(
  'falls back to the old credentials if the device ignored a change to %s',
  async (ssid) => {
    const context = await startConnectedRuntime();
    context.simulator.setFault({ kind: 'notStored' });
    await sendChange(context, { ssid });

    const { device } = await connectToSavedDevice(context.runtime);

    expect(device).toMatchObject({ ssid: 'CTRL-4F21', pendingSsid: null });
    expect(listSecrets(context)).toEqual([device.id, context.simulator.device.password]);
  },
);

it('skips another unit that has the new credentials', async () => {
  const otherUnit = { ...createFreshController(), ssid: 'CTRL-New', password: NEW_PASSWORD };
  const context = await startConnectedRuntime([createSchoolBells(), otherUnit]);
  context.simulator.setFault({ kind: 'notStored' });
  await sendChange(context);

  const { device } = await connectToSavedDevice(context.runtime);

  expect(device).toMatchObject({ id: context.device.id, ssid: 'CTRL-4F21', pendingSsid: null });
});

it('reconnects from memory with a password that is not remembered', async () => {
  const context = await startConnectedRuntime();
  await sendChange(context, { isRemembered: false });

  expect((await connectToSavedDevice(context.runtime)).state.status).toBe('connected');
  expect(listSecrets(context)).not.toContain(NEW_PASSWORD);
});

it('asks after a restart for a pending password that is not remembered', async () => {
  const context = await startConnectedRuntime();
  await sendChange(context, { isRemembered: false });

  expect((await connectToSavedDevice(await startRuntime(context.services))).prompt).toBe(
    'password',
  );
});

it('reconnects after a restart to a network that was made open', async () => {
  const context = await startConnectedRuntime();
  await sendChange(context, { password: '' });

  const { device } = await connectToSavedDevice(await startRuntime(context.services));

  expect(device).toMatchObject({ isSecured: false, passwordSaved: false });
});

it('sends nothing if the pending credentials cannot be stored', async () => {
  const context = await startConnectedRuntime();
  fillStorage(context.services);

  await expect(sendChange(context)).rejects.toThrow(StorageError);

  expect(listSentLines(context.simulator, 'AT+AP=')).toEqual([]);
});

it.each([forgetPassword, deleteDevice])(
  'removes the pending password in %p',
  async (removePasswords) => {
    const context = await startConnectedRuntime();
    await sendChange(context);

    await removePasswords(context.runtime, context.device);

    expect(listSecrets(context)).not.toContain(NEW_PASSWORD);
  },
);
