import { createFreshController, NEW_PASSWORD } from '../../../../dev/simulator/devices';
import { createEnvironment, listSentLines } from '../../../../test/support/environment';
import {
  connectThroughSettings,
  connectToSavedDevice,
  connectToSimulator,
  getConnection,
  startConnectedRuntime,
  startRuntime,
} from '../../../../test/support/runtime';
import { disconnectDevice } from './disconnectDevice';
import { waitForRecovery } from './waitForRecovery';

async function startIdleRuntime() {
  const environment = await createEnvironment();
  return { ...environment, runtime: await startRuntime(environment.services) };
}

async function connectWithoutPermission() {
  const context = await startIdleRuntime();
  context.services.wifiService.blocker = 'permissionBlocked';
  await connectThroughSettings(context);
  return context;
}

async function dropLink({ runtime, simulator }) {
  simulator.setFault({ kind: 'connectionReset', requestCount: 1 });
  await Promise.allSettled([getConnection(runtime).client.sendCommand(['AT+STOP'])]);
  await waitForRecovery(runtime);
}

const listDevices = ({ stores }) => stores.devices.getState().devices;

it('connects with two requests', async () => {
  const { runtime, simulator } = await startConnectedRuntime();

  expect(getConnection(runtime).state).toEqual({ status: 'connected' });
  expect(listSentLines(simulator)).toEqual(['AT+ID?', 'AT+OPTIONS?']);
});

it.each([
  [{ kind: 'htmlPage' }, 'unsupported'],
  [{ kind: 'error' }, 'unsupported'],
  [{ kind: 'error', linePrefix: 'AT+OPTIONS?' }, 'noResponse'],
])('fails under the fault %j as %s and saves no device', async (fault, reason) => {
  const { runtime, simulator } = await startIdleRuntime();
  simulator.setFault(fault);

  expect((await connectToSimulator(runtime, simulator)).state).toEqual({
    status: 'failed',
    reason,
  });
  expect(listDevices(runtime)).toEqual([]);
});

it('releases the network after a failure', async () => {
  const { runtime, simulator, services } = await startIdleRuntime();
  simulator.setFault({ kind: 'htmlPage' });

  await connectToSimulator(runtime, simulator);

  expect(services.wifiService.currentNetwork).toBeNull();
});

it('ignores the late result of a cancelled join', async () => {
  const { runtime, simulator, services } = await startIdleRuntime();
  jest.spyOn(services.wifiService, 'joinNetwork').mockImplementation(async () => {
    disconnectDevice(runtime);
    services.wifiService.currentNetwork = simulator.network;
    return { status: 'joined', isPasswordVerified: true };
  });

  expect((await connectToSimulator(runtime, simulator)).state).toEqual({ status: 'idle' });
  expect(simulator.requests).toEqual([]);
});

it('keeps two records for two units with one SSID', async () => {
  const { runtime, simulator } = await startConnectedRuntime();
  simulator.device = { ...createFreshController(), ssid: 'CTRL-4F21' };

  await connectToSavedDevice(runtime);

  expect(listDevices(runtime).map(({ serialNumber }) => serialNumber)).toEqual([
    'BC8-002217',
    'BC8-001942',
  ]);
});

it('keeps one record for a renamed network', async () => {
  const { runtime, simulator, device } = await startConnectedRuntime();
  simulator.device.ssid = 'CTRL-Renamed';

  await connectToSimulator(runtime, simulator);

  expect(listDevices(runtime)).toMatchObject([{ id: device.id, ssid: 'CTRL-Renamed' }]);
});

it('stays connected in the background', async () => {
  const { runtime, services } = await startConnectedRuntime();

  services.appStateService.setActive(false);

  expect(getConnection(runtime).state.status).toBe('connected');
});

describe('passwords', () => {
  it('keeps the saved password after a wrong one is typed', async () => {
    const { runtime, simulator, services, device } = await startConnectedRuntime();

    await connectToSimulator(runtime, simulator, { password: NEW_PASSWORD });

    expect(services.secureStorage.values.get(`ap.${device.id}`)).toBe(simulator.device.password);
  });

  it('stores no password that the join did not verify', async () => {
    const { runtime, simulator, services } = await startIdleRuntime();
    services.wifiService.currentNetwork = simulator.network;
    jest
      .spyOn(services.wifiService, 'joinNetwork')
      .mockResolvedValue({ status: 'joined', isPasswordVerified: false });

    const { device } = await connectToSimulator(runtime, simulator, { password: NEW_PASSWORD });

    expect(device.passwordSaved).toBe(false);
    expect(services.secureStorage.values.size).toBe(0);
  });

  it('asks again after Disconnect for a password that is not remembered', async () => {
    const { runtime, simulator } = await startIdleRuntime();
    await connectToSimulator(runtime, simulator, { isRemembered: false });

    disconnectDevice(runtime);

    expect((await connectToSavedDevice(runtime)).prompt).toBe('password');
  });
});

describe('after a lost link', () => {
  it('rejoins once and is connected again', async () => {
    const context = await startConnectedRuntime();

    await dropLink(context);

    expect(getConnection(context.runtime).state.status).toBe('connected');
    expect(context.services.wifiService.joinedSsids).toHaveLength(2);
  });

  it('fails as noResponse if the device stays off', async () => {
    const context = await startConnectedRuntime();
    context.simulator.cutPower();

    await dropLink(context);

    expect(getConnection(context.runtime).state).toEqual({
      status: 'failed',
      reason: 'noResponse',
    });
  });

  it('never adopts another serial number', async () => {
    const context = await startConnectedRuntime();
    context.simulator.device = { ...createFreshController(), ssid: 'CTRL-4F21' };

    await dropLink(context);

    expect(getConnection(context.runtime)).toMatchObject({
      state: { status: 'failed' },
      failureDetail: 'otherDevice',
      deviceId: context.device.id,
    });
  });
});

describe('a network joined in the system settings', () => {
  it('takes its SSID from the device', async () => {
    const { runtime } = await connectWithoutPermission();

    expect(getConnection(runtime).device.ssid).toBe('CTRL-4F21');
  });

  it('is only probed again after a lost link', async () => {
    const context = await connectWithoutPermission();

    await dropLink(context);

    expect(getConnection(context.runtime).state.status).toBe('connected');
    expect(context.services.wifiService.joinedSsids).toEqual([]);
  });
});
