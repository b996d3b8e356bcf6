import { inspect } from 'node:util';
import { createSchoolBells, NEW_PASSWORD } from '../../dev/simulator/devices';
import { FAULT_KINDS } from '../../dev/simulator/faults';
import { writeAccessPoint } from '../../src/services/device/commands/accessPoint';
import { DeviceError } from '../../src/services/device/DeviceError';
import { StorageError } from '../../src/services/storage/StorageError';
import { startConnectedRuntime, waitForWrites } from '../support/runtime';
import { skipTimeouts } from '../support/timers';
import { sendWifiChange } from './operations';

function expectNoPassword(value) {
  const text = inspect(value, { depth: null, showHidden: true, maxStringLength: null });
  expect(text).not.toContain(createSchoolBells().password);
  expect(text).not.toContain(NEW_PASSWORD);
}

it.each(FAULT_KINDS)(
  'puts no password in key-value storage, the log, a URL or a header under %s',
  async (kind) => {
    const context = await startConnectedRuntime();
    const { runtime, services, simulator, device } = context;
    skipTimeouts(simulator);
    simulator.setFault({ kind, linePrefix: 'AT+AP=' });

    await sendWifiChange(context);

    await waitForWrites(runtime);
    expect(services.keyValueStorage.values.get(`log:${device.id}`)).toContain('AT+AP=');
    expectNoPassword(services.keyValueStorage.values);
    expectNoPassword(simulator.requests.map(({ url, headers }) => [url, headers]));
  },
);

it.each(FAULT_KINDS.filter((kind) => kind !== 'notStored' && kind !== 'latency'))(
  'puts no password in the error of %s',
  async (kind) => {
    const { client, simulator } = await startConnectedRuntime();
    skipTimeouts(simulator);
    simulator.setFault({ kind, linePrefix: 'AT+AP=' });

    const [{ reason }] = await Promise.allSettled([
      writeAccessPoint(client, { ssid: 'CTRL-New', password: NEW_PASSWORD }),
    ]);

    expect(reason).toBeInstanceOf(DeviceError);
    expectNoPassword(reason);
  },
);

it('drops a secure storage error that quotes the password', async () => {
  const context = await startConnectedRuntime();
  context.services.secureStorage.setItem = (key, value) =>
    Promise.reject(new Error(`Cannot store ${value} under ${key}`));

  const [{ reason }] = await Promise.allSettled([sendWifiChange(context)]);

  expect(reason).toBeInstanceOf(StorageError);
  expectNoPassword(reason);
});
