import { once } from 'node:events';
import { listSentLines } from '../../../../test/support/environment';
import { startConnectedRuntime } from '../../../../test/support/runtime';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../domain/remote/command';
import { sendRemoteCommand } from './sendRemoteCommand';

const ON = { kind: 'on', output: 'OUT1' };
const OFF = { kind: 'off', output: 'OUT1' };
const PULSE = { kind: 'pulse', output: 'OUT1', durationSec: 5 };
const PLAY = { kind: 'play', track: 3 };
const STOP = { kind: 'stop' };
const ON_LINE = 'AT+OUTPUT="OUT1",1';
const OFF_LINE = 'AT+OUTPUT="OUT1",0';

async function startRemote() {
  const { runtime, client, device, simulator, services } = await startConnectedRuntime();
  let nowMs = Date.now();
  services.getCurrentTime = () => new Date(nowMs);
  simulator.requests.length = 0;
  return {
    client,
    simulator,
    sendCommand: (command) => sendRemoteCommand(runtime, client, device.id, command),
    advanceClock: () => (nowMs += DOUBLE_TAP_INTERVAL_MS),
    listFailedStops: () =>
      runtime.stores.remote.getState().failedStops.map(({ command }) => command),
  };
}

it.each([ON, OFF, PULSE, PLAY, STOP])(
  'ignores a second $kind tap after a fast response',
  async (command) => {
    const { sendCommand, simulator } = await startRemote();
    await sendCommand(command);
    expect(await sendCommand(command)).toEqual({ status: 'duplicate' });
    expect(simulator.requests).toHaveLength(1);
  },
);

it('sends the same command again after the double tap interval', async () => {
  const { sendCommand, advanceClock, simulator } = await startRemote();
  await sendCommand(ON);
  advanceClock();
  await sendCommand(ON);
  expect(listSentLines(simulator)).toEqual([ON_LINE, ON_LINE]);
});

it.each([
  [PULSE, 1],
  [OFF, 2],
])('sends %j, repeated while pending, %i time(s)', async (command, requestCount) => {
  const { sendCommand, advanceClock, simulator } = await startRemote();
  const firstResult = sendCommand(command);
  advanceClock();
  await Promise.all([firstResult, sendCommand(command)]);
  expect(simulator.requests).toHaveLength(requestCount);
});

it('sends every command of a rapid Off, On, Off', async () => {
  const { sendCommand, simulator } = await startRemote();
  for (const command of [OFF, ON, OFF]) await sendCommand(command);
  expect(listSentLines(simulator)).toEqual([OFF_LINE, ON_LINE, OFF_LINE]);
});

it.each([
  [OFF, [OFF_LINE, 'AT+OUTPUT="OUT2",1', 'AT+PLAY=3']],
  [STOP, ['AT+STOP', ON_LINE, 'AT+PULSE="OUT1",5', 'AT+OUTPUT="OUT2",1']],
])('sends %j first and cancels only the queue of its target', async (command, expectedLines) => {
  const { sendCommand, client, simulator } = await startRemote();
  const commands = [ON, PULSE, { kind: 'on', output: 'OUT2' }, PLAY, command];
  await Promise.all([client.sendHeartbeat(), ...commands.map(sendCommand)]);
  expect(listSentLines(simulator)).toEqual(['AT', ...expectedLines]);
});

it('reports a queued On as cancelled by Off', async () => {
  const { sendCommand } = await startRemote();
  expect(await Promise.all([ON, OFF].map(sendCommand))).toEqual([
    { status: 'cancelled' },
    { status: 'sent' },
  ]);
});

it('sends Off after an On that is already in flight', async () => {
  const { sendCommand, simulator } = await startRemote();
  const onResult = sendCommand(ON);
  await once(simulator, 'request');
  await Promise.all([onResult, sendCommand(OFF)]);
  expect(listSentLines(simulator)).toEqual([ON_LINE, OFF_LINE]);
});

it.each([
  ['error', 'rejected'],
  ['truncatedResponse', 'invalidResponse'],
  ['connectionReset', 'network'],
])('records an Off that fails with the fault %s', async (kind, errorKind) => {
  const { sendCommand, listFailedStops, simulator } = await startRemote();
  simulator.setFault({ kind, linePrefix: OFF_LINE });
  expect(await sendCommand(OFF)).toEqual({ status: 'failed', errorKind });
  expect(listFailedStops()).toEqual([OFF]);
});

it('keeps a failed Off when other commands succeed', async () => {
  const { sendCommand, listFailedStops, simulator } = await startRemote();
  simulator.setFault({ kind: 'error', linePrefix: OFF_LINE });
  for (const command of [OFF, ON, OFF, STOP, { kind: 'off', output: 'OUT2' }]) {
    await sendCommand(command);
  }
  expect(listFailedStops()).toEqual([OFF]);
});
