import { noop } from 'es-toolkit/function/noop';
import { mapValues } from 'es-toolkit/object/mapValues';
import { createFakeIosWifiModule, createNativeError } from '../../../dev/fakes/fakeWifiModules';
import { createSchoolBells } from '../../../dev/simulator/devices';
import { createIosWifiService } from './iosWifiService';

const DEVICE = createSchoolBells();

function createService(overrides = {}) {
  const wifiModule = mapValues({ ...createFakeIosWifiModule(DEVICE), ...overrides }, (method) =>
    jest.fn(method),
  );
  return { service: createIosWifiService(wifiModule), ...wifiModule };
}

async function joinNetwork(service, credentials = DEVICE) {
  const result = service.joinNetwork(credentials, new AbortController().signal);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());

it('counts the password as verified after a real association', async () => {
  expect(await joinNetwork(createService().service)).toEqual({
    status: 'joined',
    isPasswordVerified: true,
  });
});

it('reports a wrong password as auth', async () => {
  expect(await joinNetwork(createService().service, { ...DEVICE, password: '' })).toEqual({
    status: 'failed',
    reason: 'auth',
  });
});

it.each([
  [
    'resolves at once on the current SSID',
    () => Promise.resolve(),
    { status: 'joined', isPasswordVerified: false },
  ],
  [
    'is declined',
    () => Promise.reject(createNativeError('userDenied')),
    { status: 'blocked', blocker: 'joinDeclined' },
  ],
  ['never settles', () => new Promise(noop), { status: 'failed', reason: 'auth' }],
])('reports a join that %s', async (_description, connectToProtectedWifiSSID, expected) => {
  expect(await joinNetwork(createService({ connectToProtectedWifiSSID }).service)).toEqual(
    expected,
  );
});

it('removes the configuration on release', async () => {
  const { service, disconnectFromSSID } = createService();
  await joinNetwork(service);
  disconnectFromSSID.mockClear();

  await service.releaseNetwork();

  expect(disconnectFromSSID.mock.calls).toEqual([['CTRL-4F21']]);
});

it('removes the configuration after a failed join', async () => {
  const { service, disconnectFromSSID, connectToProtectedWifiSSID } = createService();

  await joinNetwork(service, { ...DEVICE, password: '' });

  expect(disconnectFromSSID.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    connectToProtectedWifiSSID.mock.invocationCallOrder[0],
  );
});
