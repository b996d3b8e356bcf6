import { createTestClient } from '../../../test/support/client';
import { installFakeTimers } from '../../../test/support/timers';
import { HEARTBEAT_IDLE_MS, startHeartbeat } from './heartbeat';

async function startMonitoredClient() {
  const { client, services } = await createTestClient();
  installFakeTimers();
  const sendHeartbeat = jest.spyOn(client, 'sendHeartbeat');
  startHeartbeat(client, services.appStateService);
  return { client, sendHeartbeat, appStateService: services.appStateService };
}

it('sends a heartbeat after 10 s with nothing queued', async () => {
  const { sendHeartbeat } = await startMonitoredClient();

  jest.advanceTimersByTime(10_000);

  expect(sendHeartbeat).toHaveBeenCalledTimes(1);
});

it('restarts the idle time after a request', async () => {
  const { client, sendHeartbeat } = await startMonitoredClient();

  jest.advanceTimersByTime(HEARTBEAT_IDLE_MS - 1);
  await client.sendCommand(['AT+STOP']);
  await jest.advanceTimersByTimeAsync(HEARTBEAT_IDLE_MS - 1);

  expect(sendHeartbeat).not.toHaveBeenCalled();
});

it('sends no heartbeat in the background', async () => {
  const { sendHeartbeat, appStateService } = await startMonitoredClient();

  appStateService.setActive(false);
  jest.advanceTimersByTime(5 * HEARTBEAT_IDLE_MS);

  expect(sendHeartbeat).not.toHaveBeenCalled();
});

it('sends a heartbeat on return to the foreground', async () => {
  const { sendHeartbeat, appStateService } = await startMonitoredClient();

  appStateService.setActive(false);
  appStateService.setActive(true);

  expect(sendHeartbeat).toHaveBeenCalledTimes(1);
});

it('stops when the client closes', async () => {
  const { client, sendHeartbeat, appStateService } = await startMonitoredClient();

  client.close();
  jest.advanceTimersByTime(HEARTBEAT_IDLE_MS);
  appStateService.setActive(true);

  expect(sendHeartbeat).not.toHaveBeenCalled();
});
