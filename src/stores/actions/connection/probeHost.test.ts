import { createEnvironment } from '../../../../test/support/environment';
import { startRuntime } from '../../../../test/support/runtime';
import { DeviceError } from '../../../services/device/DeviceError';
import { probeHost } from './probeHost';

const IDENTIFIED_DEVICE = { identity: { serialNumber: 'BC8-1' } };

const createError = (kind) => new DeviceError(kind, 'Injected failure');

/** Starts a probe whose identifications fail with `errorKinds` in order, and then succeed. */
async function startProbe(errorKinds, { platform = 'ios', isActive = true, devices = [] } = {}) {
  const { services } = await createEnvironment([], platform);
  const runtime = await startRuntime(services);
  runtime.stores.devices.setState({ devices });
  services.appStateService.setActive(isActive);
  const identifyDevice = jest
    .spyOn(runtime.deviceProbe, 'identifyDevice')
    .mockResolvedValue(IDENTIFIED_DEVICE);
  errorKinds.forEach((kind) => identifyDevice.mockRejectedValueOnce(createError(kind)));

  jest.useFakeTimers();
  const outcome = probeHost(runtime, '127.0.0.1', new AbortController().signal).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(60_000);
  return { outcome, identifyDevice, appStateService: services.appStateService };
}

it('repeats the identification on iOS while it is refused at once', async () => {
  const { outcome } = await startProbe(Array(10).fill('network'));

  expect(await outcome).toBe(IDENTIFIED_DEVICE);
});

it.each([
  ['ios', 'timeout'],
  ['ios', 'invalidResponse'],
  ['android', 'network'],
])('on %s fails as unsupported after one %s error', async (platform, kind) => {
  const { outcome } = await startProbe([kind], { platform });

  expect(await outcome).toMatchObject({ reason: 'unsupported' });
});

it('waits for the app to be active before it repeats a timed-out identification', async () => {
  const { outcome, identifyDevice, appStateService } = await startProbe(['timeout'], {
    isActive: false,
  });
  expect(identifyDevice).toHaveBeenCalledTimes(1);

  appStateService.setActive(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await outcome).toBe(IDENTIFIED_DEVICE);
});

it.each([
  [[], 30],
  [[{ id: '1' }], 3],
])(
  'with the saved devices %j fails after %i inconclusive attempts',
  async (devices, attemptCount) => {
    const { outcome, identifyDevice } = await startProbe(Array(40).fill('network'), { devices });

    expect(await outcome).toMatchObject({ reason: 'noResponse', detail: 'localNetwork' });
    expect(identifyDevice).toHaveBeenCalledTimes(attemptCount);
  },
);
