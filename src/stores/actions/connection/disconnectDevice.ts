import { IDLE_CONNECTION_FIELDS } from '../../connectionStore';
import type { Runtime } from '../../runtime';

/** Ends the connection or the attempt, and moves the state to idle. */
export function closeConnection({ services, stores }: Runtime): void {
  const { abortController, dispatchEvent } = stores.connection.getState();
  if (abortController) {
    abortController.abort();
    // Not awaited: a native join cannot be cancelled, and the release queues behind it.
    void services.wifiService.releaseNetwork();
  }
  dispatchEvent({ type: 'disconnected' }, IDLE_CONNECTION_FIELDS);
}

/** Closes the connection, and drops a password that the user chose not to remember. */
export function disconnectDevice(runtime: Runtime): void {
  const { stores, storage } = runtime;
  const device = stores.devices.getState().findDevice(stores.connection.getState().deviceId);
  // While a Wi-Fi change is pending, the old password is the fallback.
  if (device?.pendingSsid === null) storage.passwords.discardTransientPassword(device.id);
  closeConnection(runtime);
}
