import { noop } from 'es-toolkit/function/noop';
import type { Device } from '../../domain/device';
import { readAccessPoint, writeAccessPoint } from '../../services/device/commands/accessPoint';
import type { DeviceClient } from '../../services/device/DeviceClient';
import {
  type DeviceErrorKind,
  isOutcomeUnknown,
  requireDeviceError,
} from '../../services/device/DeviceError';
import type { Runtime } from '../runtime';
import { closeConnection } from './connection/disconnectDevice';
import { discardPendingChange, storePendingChange, type WifiChange } from './pendingWifiChange';

export type WifiChangeResult =
  { status: 'sent' | 'unconfirmed' } | { status: 'failed'; errorKind: DeviceErrorKind };

/** Resolves null if the read fails. */
async function readSsid(client: DeviceClient): Promise<string | null> {
  try {
    return (await readAccessPoint(client)).ssid;
  } catch (error) {
    requireDeviceError(error);
    return null;
  }
}

async function sendChange(client: DeviceClient, change: WifiChange): Promise<WifiChangeResult> {
  try {
    await writeAccessPoint(client, change);
    return { status: 'sent' };
  } catch (error) {
    const errorKind = requireDeviceError(error).kind;
    return isOutcomeUnknown(errorKind)
      ? { status: 'unconfirmed' }
      : { status: 'failed', errorKind };
  }
}

/**
 * Sends new credentials. They are stored as pending first, so that the next connection can try
 * both sets whatever happens to the request or to the app. Rejects, unsent, if storing them fails.
 */
export async function changeWifi(
  runtime: Runtime,
  client: DeviceClient,
  { id: deviceId }: Pick<Device, 'id'>,
  change: WifiChange,
): Promise<WifiChangeResult> {
  const { storage, stores } = runtime;
  const { findDevice } = stores.devices.getState();
  // While an earlier change is pending, only the device knows which of the two SSIDs it has.
  const currentSsid = findDevice(deviceId)?.pendingSsid
    ? await readSsid(client)
    : change.currentSsid;
  if (currentSsid === null) return { status: 'failed', errorKind: 'notSent' };

  const previousDevice = await storage.runCredentialOperation(async () => {
    const device = findDevice(deviceId);
    if (!device || client.closeSignal.aborted) return null;
    await storePendingChange(runtime, device, { ...change, currentSsid });
    return device;
  });
  if (!previousDevice) return { status: 'failed', errorKind: 'notSent' };

  const result = await sendChange(client, change);
  if (result.status === 'failed') {
    // If this fails, the next connection falls back to the old credentials.
    await storage
      .runCredentialOperation(() => discardPendingChange(runtime, previousDevice))
      .catch(noop);
    return result;
  }
  // The user may have opened another connection while the request was in flight.
  if (stores.connection.getState().client === client) closeConnection(runtime);
  return result;
}
