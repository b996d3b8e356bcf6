import { createSchoolBells } from '../../../dev/simulator/devices';
import { createTestClient } from '../../../test/support/client';
import { listSentLines } from '../../../test/support/environment';
import { skipTimeouts } from '../../../test/support/timers';
import { readAccessPoint, writeAccessPoint } from './commands/accessPoint';

it('continues above the sequence number that the device reports', async () => {
  const { client, simulator } = await createTestClient([
    { ...createSchoolBells(), lastSequence: 41 },
  ]);

  await client.sendCommand(['AT+STOP']);

  expect(simulator.requests[0].url).toBe('/at?serial=BC8-001942&sequence=42');
});

it('percent-encodes the serial number', async () => {
  const { client, simulator } = await createTestClient([
    { ...createSchoolBells(), serialNumber: 'A&B 1+' },
  ]);

  await client.sendCommand(['AT+STOP']);

  expect(simulator.requests[0].url).toContain('serial=A%26B%201%2B&');
});

it('sends plain text that must not be cached', async () => {
  const { client, simulator } = await createTestClient();

  await client.sendCommand(['AT+STOP']);

  expect(simulator.requests[0].headers).toMatchObject({
    'content-type': 'text/plain; charset=utf-8',
    'cache-control': 'no-store',
  });
});

it('sends an urgent command before the queued ones', async () => {
  const { client, simulator } = await createTestClient();

  await Promise.all([
    client.sendCommand(['AT+PLAY=1']),
    client.sendCommand(['AT+VOLUME=1']),
    client.sendCommand(['AT+STOP'], { isUrgent: true }),
  ]);

  expect(listSentLines(simulator)).toEqual(['AT+PLAY=1', 'AT+STOP', 'AT+VOLUME=1']);
});

it.each(['silence', 'connectionReset'])('retries a query once after %s', async (kind) => {
  const { client, simulator } = await createTestClient();
  skipTimeouts(simulator);
  simulator.setFault({ kind, requestCount: 1 });

  await expect(readAccessPoint(client)).resolves.toEqual({ ssid: 'CTRL-4F21', isSecured: true });
});

it('reports the link as lost when the retry of a query fails', async () => {
  const { client, simulator, onLinkLost } = await createTestClient();
  skipTimeouts(simulator);
  simulator.setFault({ kind: 'silence' });

  await expect(readAccessPoint(client)).rejects.toMatchObject({ kind: 'timeout' });

  expect(simulator.requests).toHaveLength(2);
  expect(onLinkLost).toHaveBeenCalledTimes(1);
});

it('follows a timed-out command with a heartbeat instead of a retry', async () => {
  const { client, simulator } = await createTestClient();
  skipTimeouts(simulator);
  simulator.setFault({ kind: 'lostResponse', requestCount: 1 });

  await Promise.allSettled([
    client.sendCommand(['AT+PLAY=1']),
    client.sendCommand(['AT+VOLUME=1']),
  ]);

  expect(listSentLines(simulator)).toEqual(['AT+PLAY=1', 'AT', 'AT+VOLUME=1']);
});

it('fails the commands queued behind a network error as not sent', async () => {
  const { client, simulator } = await createTestClient();
  simulator.setFault({ kind: 'connectionReset', requestCount: 1 });

  const results = await Promise.allSettled([
    client.sendCommand(['AT+PLAY=1']),
    client.sendCommand(['AT+PLAY=2']),
  ]);

  expect(results.map(({ reason }) => reason.kind)).toEqual(['network', 'notSent']);
  expect(listSentLines(simulator)).toEqual(['AT+PLAY=1']);
});

it('reports the link as lost after HTTP 409', async () => {
  const { client, simulator, onLinkLost } = await createTestClient();
  simulator.device.serialNumber = 'OTHER';

  await expect(client.sendCommand(['AT+STOP'])).rejects.toMatchObject({ kind: 'conflict' });

  expect(onLinkLost).toHaveBeenCalledTimes(1);
});

it('keeps the link after ERROR', async () => {
  const { client, onLinkLost } = await createTestClient();

  await expect(client.sendCommand(['AT+PLAY=99'])).rejects.toMatchObject({ kind: 'rejected' });

  expect(onLinkLost).not.toHaveBeenCalled();
});

it('sends no command once the phone has left the network', async () => {
  const { client, simulator, isOnDeviceNetwork } = await createTestClient();
  isOnDeviceNetwork.mockResolvedValue(false);

  await expect(client.sendCommand(['AT+STOP'])).rejects.toMatchObject({ kind: 'notSent' });

  expect(simulator.requests).toEqual([]);
});

it('masks the password in the log', async () => {
  const { client, simulator, onLogEntry } = await createTestClient();

  await writeAccessPoint(client, { ssid: 'CTRL-1', password: simulator.device.password });

  expect(onLogEntry.mock.calls).toEqual([['AT+AP="CTRL-1","***"', 'ok']]);
});

it.each([
  ['silence', 'timeout'],
  ['error', 'error'],
])('logs the fault %s as %s', async (kind, expected) => {
  const { client, simulator, onLogEntry } = await createTestClient();
  skipTimeouts(simulator);
  simulator.setFault({ kind, requestCount: 1 });

  await Promise.allSettled([client.sendCommand(['AT+STOP'])]);

  expect(onLogEntry.mock.calls).toEqual([['AT+STOP', expected]]);
});

it('does not log a heartbeat', async () => {
  const { client, onLogEntry } = await createTestClient();

  await client.sendHeartbeat();

  expect(onLogEntry).not.toHaveBeenCalled();
});
