import { noop } from 'es-toolkit/function/noop';
import { mapValues } from 'es-toolkit/object/mapValues';
import { delay } from 'es-toolkit/promise/delay';
import { createFakeAndroidWifiModule, createNativeError } from '../../../dev/fakes/fakeWifiModules';
import { createSchoolBells } from '../../../dev/simulator/devices';
import { createAndroidWifiService } from './androidWifiService';

const DEVICE = createSchoolBells();
const THROTTLE_MESSAGE = "Starting Android 9, it's only allowed to scan 4 times per 2 minuts";
const { signal } = new AbortController();

const stayPending = () => new Promise(noop);
const rejectWith = (code) => () => Promise.reject(createNativeError(code));

/** `calls` lists the native calls that change the phone's network state. */
function createService(overrides = {}, permissionBlocker = null) {
  const calls = [];
  const wifiModule = mapValues(
    { ...createFakeAndroidWifiModule(DEVICE), ...overrides },
    (method, name) =>
      (...callArguments) => {
        if (name === 'forceWifiUsageWithOptions') calls.push(callArguments[0] ? 'bind' : 'unbind');
        if (name === 'connectToProtectedWifiSSID') calls.push('join');
        if (name === 'disconnect') calls.push('disconnect');
        if (name === 'isRemoveWifiNetwork') calls.push('remove');
        return method(...callArguments);
      },
  );
  return {
    service: createAndroidWifiService(wifiModule, {
      requestPermission: async () => permissionBlocker,
    }),
    calls,
  };
}

async function runTimersFor(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

beforeEach(() => jest.useFakeTimers());

describe('scanNetworks', () => {
  const accessPoints = [{ ssid: 'CTRL-4F21', signalDbm: -44, isSecured: true }];

  it.each([
    ['completes', {}, { status: 'scanned', accessPoints, isCached: false }],
    [
      'is throttled',
      { reScanAndLoadWifiList: async () => THROTTLE_MESSAGE },
      { status: 'scanned', accessPoints, isCached: true },
    ],
    [
      'never settles',
      { reScanAndLoadWifiList: stayPending },
      { status: 'scanned', accessPoints, isCached: true },
    ],
    [
      'finds Location off',
      { reScanAndLoadWifiList: rejectWith('locationServicesOff') },
      { status: 'blocked', blocker: 'locationOff' },
    ],
    [
      'finds Wi-Fi off',
      { isEnabled: async () => false },
      { status: 'blocked', blocker: 'wifiOff' },
    ],
    ['throws', { reScanAndLoadWifiList: rejectWith('exception') }, { status: 'failed' }],
  ])('reports a scan that %s', async (_description, overrides, expected) => {
    expect(await runTimersFor(createService(overrides).service.scanNetworks())).toEqual(expected);
  });
});

describe('joinNetwork', () => {
  it('binds the process after the join', async () => {
    const { service, calls } = createService();

    await runTimersFor(service.joinNetwork(DEVICE, signal));

    expect(calls).toEqual(['join', 'bind']);
  });

  it('does not join without the permission', async () => {
    const { service, calls } = createService({}, 'permissionBlocked');

    expect(await service.joinNetwork(DEVICE, signal)).toEqual({
      status: 'blocked',
      blocker: 'permissionBlocked',
    });
    expect(calls).toEqual([]);
  });

  it.each([
    ['didNotFindNetwork', { reason: 'auth' }],
    ['timeoutOccurred', { reason: 'auth' }],
    ['android10ImmediatelyDroppedConnection', { reason: 'auth' }],
    ['EUNSPECIFIED', { reason: 'auth' }],
    ['locationServicesOff', { blocker: 'locationOff' }],
    ['couldNotEnableWifi', { blocker: 'wifiOff' }],
  ])('maps the code %s for an SSID in range to %j', async (code, expected) => {
    const { service } = createService({ connectToProtectedWifiSSID: rejectWith(code) });

    expect(await service.joinNetwork(DEVICE, signal)).toMatchObject(expected);
  });

  it.each([
    [[], 'notFound'],
    [THROTTLE_MESSAGE, 'auth'],
  ])('with the scan result %j reports an absent SSID as %s', async (scanResult, reason) => {
    const { service } = createService({ reScanAndLoadWifiList: async () => scanResult });

    expect(await service.joinNetwork({ ssid: 'CTRL-NONE', password: '' }, signal)).toEqual({
      status: 'failed',
      reason,
    });
  });

  it('releases the network after a join that never settles', async () => {
    const { service, calls } = createService({ connectToProtectedWifiSSID: stayPending });

    await runTimersFor(service.joinNetwork(DEVICE, signal));

    expect(calls).toEqual(['join', 'unbind', 'disconnect', 'remove']);
  });

  it('lets a join settle before the release and the next join', async () => {
    const { service, calls } = createService({ connectToProtectedWifiSSID: () => delay(20_000) });

    await runTimersFor(
      Promise.all([
        service.joinNetwork(DEVICE, signal),
        service.releaseNetwork(),
        service.joinNetwork(DEVICE, signal),
      ]),
    );

    expect(calls).toEqual(['join', 'bind', 'unbind', 'disconnect', 'remove', 'join', 'bind']);
  });

  it('skips a join that was cancelled while queued', async () => {
    const { service, calls } = createService();

    await service.joinNetwork(DEVICE, AbortSignal.abort());

    expect(calls).toEqual([]);
  });

  it('still removes the first network after a blocked rejoin', async () => {
    const connectToProtectedWifiSSID = jest
      .fn(rejectWith('locationServicesOff'))
      .mockResolvedValueOnce('connected');
    const { service, calls } = createService({ connectToProtectedWifiSSID });

    await runTimersFor(
      Promise.all([service.joinNetwork(DEVICE, signal), service.joinNetwork(DEVICE, signal)]),
    );

    expect(calls).toContain('remove');
  });
});

describe('bindCurrentNetwork', () => {
  it('needs no permission', async () => {
    expect(await createService({}, 'permissionBlocked').service.bindCurrentNetwork()).toBe(true);
  });

  it('fails while the phone is on no Wi-Fi network', async () => {
    expect(
      await createService({ connectionStatus: async () => false }).service.bindCurrentNetwork(),
    ).toBe(false);
  });

  it('is released without disconnecting the network', async () => {
    const { service, calls } = createService();

    await runTimersFor(Promise.all([service.bindCurrentNetwork(), service.releaseNetwork()]));

    expect(calls).toEqual(['bind', 'unbind']);
  });

  it('undoes a binding that arrives after its timeout', async () => {
    const { service, calls } = createService({
      forceWifiUsageWithOptions: (shouldBind) => delay(shouldBind ? 60_000 : 0),
    });

    await runTimersFor(service.bindCurrentNetwork());

    expect(calls).toEqual(['bind', 'unbind', 'unbind']);
  });
});

it.each([
  ['the same SSID', async () => 'CTRL-4F21', true],
  ['another SSID', async () => 'Home', false],
  ['an unreadable SSID', rejectWith('locationPermissionMissing'), true],
  ['a read that never settles', stayPending, true],
])('answers isOnNetwork for %s', async (_description, getCurrentWifiSSID, expected) => {
  const { service } = createService({ getCurrentWifiSSID });

  expect(await runTimersFor(service.isOnNetwork('CTRL-4F21'))).toBe(expected);
});
