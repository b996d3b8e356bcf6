import type { AppStateService } from '../system/types';
import type { DeviceClient } from './DeviceClient';

export const HEARTBEAT_IDLE_MS = 10_000;

/**
 * Sends a heartbeat on return to the foreground, and after HEARTBEAT_IDLE_MS in the foreground
 * with nothing queued. Stops when `client` closes.
 */
export function startHeartbeat(client: DeviceClient, appStateService: AppStateService): void {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    if (client.closeSignal.aborted) return;
    idleTimer = setTimeout(() => {
      if (client.isIdle && appStateService.isActive()) void client.sendHeartbeat();
    }, HEARTBEAT_IDLE_MS);
  }

  const unsubscribe = appStateService.subscribe((isActive) => {
    if (isActive) void client.sendHeartbeat();
  });
  client.addIdleListener(restartIdleTimer);
  client.closeSignal.addEventListener('abort', () => {
    clearTimeout(idleTimer);
    unsubscribe();
  });
  restartIdleTimer();
}
