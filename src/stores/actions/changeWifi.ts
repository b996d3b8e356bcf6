import { noop } from 'es-toolkit/function';
import type { Credentials } from '../../domain/credentials';
import type { Device } from '../../domain/device';
import { writeAccessPoint } from '../../services/device/commands/accessPoint';
import type { DeviceClient } from '../../services/device/DeviceClient';
import {
  type DeviceErrorKind,
  isOutcomeUnknown,
  requireDeviceError,
} from '../../services/device/DeviceError';
import type { Runtime } from '../runtime';
import { closeConnection } from './connection/disconnectDevice';

export interface WifiChange extends Credentials {
  isRemembered: boolean;
  /** The SSID that the device reports now. */
  currentSsid: string;
}

export type WifiChangeResult =
  { status: 'sent' | 'unconfirmed' } | { status: 'failed'; errorKind: DeviceErrorKind };

/** Makes room for a second change while the first is pending, as after a join in the settings. */
async function promotePendingChange({ storage, stores }: Runtime, deviceId: string, ssid: string) {
  const entry = await storage.passwords.readPassword(deviceId, 'pending');
  if (entry) await storage.passwords.writePassword(deviceId, 'current', entry);
  await stores.devices
    .getState()
    .updateDevice(deviceId, { ssid, isSecured: entry?.password !== '', pendingSsid: null });
}

/**
 * Sends new credentials. They are stored as pending first, so that the next connection can try
 * both sets whatever happens to the request or to the app. Rejects, unsent, if storing them fails.
 */
export async function changeWifi(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
  change: WifiChange,
): Promise<WifiChangeResult> {
  const { storage, stores } = runtime;
  const { updateDevice } = stores.devices.getState();
  const { abortController } = stores.connection.getState();
  const { ssid, password, currentSsid } = change;

  if (device.pendingSsid === currentSsid) {
    await promotePendingChange(runtime, device.id, currentSsid);
  }
  // An empty password is no secret, and must outlive the app to mark the network as open.
  const isRemembered = change.isRemembered || password === '';
  const passwordSaved = device.passwordSaved || (change.isRemembered && password !== '');
  await storage.passwords.writePassword(device.id, 'pending', { password, isRemembered });
  await updateDevice(device.id, { pendingSsid: ssid, passwordSaved });

  let status: 'sent' | 'unconfirmed' = 'sent';
  stores.connection.setState({ isLinkDropExpected: true });
  try {
    await writeAccessPoint(client, change);
  } catch (error) {
    const { kind } = requireDeviceError(error);
    if (!isOutcomeUnknown(kind)) {
      endExpectedLinkDrop(runtime, abortController, client.closeSignal.aborted);
      // If either write fails, the next connection falls back to the old credentials.
      await updateDevice(device.id, { pendingSsid: null, passwordSaved: device.passwordSaved })
        .then(() => storage.passwords.deletePassword(device.id, 'pending'))
        .catch(noop);
      return { status: 'failed', errorKind: kind };
    }
    status = 'unconfirmed';
  }
  endExpectedLinkDrop(runtime, abortController, true);
  return { status };
}

function endExpectedLinkDrop(
  runtime: Runtime,
  abortController: AbortController | null,
  isLinkDown: boolean,
) {
  // The user may have moved on to another connection while the request was in flight.
  if (abortController?.signal.aborted) return;
  runtime.stores.connection.setState({ isLinkDropExpected: false });
  if (isLinkDown) closeConnection(runtime);
}
