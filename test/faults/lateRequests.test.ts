import { writeSlot } from '../../src/stores/actions/calendar/writeSlot';
import { sendRemoteCommand } from '../../src/stores/actions/remote/sendRemoteCommand';
import { buildEvents } from '../support/builders';
import { connectToSavedDevice, startConnectedRuntime } from '../support/runtime';
import { skipTimeouts } from '../support/timers';
import { sendWifiChange } from './operations';

/** Lets one request time out unexecuted. The returned function delivers it and resolves its HTTP status. */
function delayRequest({ services, simulator }, linePrefix) {
  skipTimeouts(simulator);
  simulator.setFault({ kind: 'silence', linePrefix, requestCount: 1 });
  return async () => {
    const request = simulator.requests.find(({ lines }) => lines[0].startsWith(linePrefix));
    const url = `http://127.0.0.1${request.url}`;
    const body = `${request.lines.join('\r\n')}\r\n`;
    return (await services.httpClient.post(url, body, { validateStatus: null })).status;
  };
}

it('leaves an output off when a timed-out On arrives after Off', async () => {
  const context = await startConnectedRuntime();
  const { runtime, client, device, simulator } = context;
  const deliverRequest = delayRequest(context, 'AT+OUTPUT=');
  await sendRemoteCommand(runtime, client, device.id, { kind: 'on', output: 'OUT1' });
  await sendRemoteCommand(runtime, client, device.id, { kind: 'off', output: 'OUT1' });

  expect(await deliverRequest()).toBe(409);
  expect(simulator.device.activeOutputs.size).toBe(0);
});

it('leaves a slot as it was read back when a timed-out commit arrives', async () => {
  const context = await startConnectedRuntime();
  const { runtime, client, device, simulator } = context;
  const deliverRequest = delayRequest(context, 'AT+CALCOMMIT');
  await writeSlot(runtime, client, { device, slot: 2, events: buildEvents(3) });

  expect(await deliverRequest()).toBe(409);
  expect(simulator.device.slots.has(2)).toBe(false);
});

it('keeps the old credentials valid when a timed-out Wi-Fi change arrives after a reconnect', async () => {
  const context = await startConnectedRuntime();
  const deliverRequest = delayRequest(context, 'AT+AP=');
  await sendWifiChange(context);
  const { device } = await connectToSavedDevice(context.runtime);

  expect(await deliverRequest()).toBe(409);
  expect(context.simulator.device.ssid).toBe(device.ssid);
});
