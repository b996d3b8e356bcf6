import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import PQueue from 'p-queue';
import type WifiManager from 'react-native-wifi-reborn';
import type { Credentials } from '../../domain/credentials';
import { getErrorCode, applyTimeout } from './nativeCall';
import type { JoinResult, WifiService } from './types';

// The system's join alert has no timeout of its own.
const JOIN_TIMEOUT_MS = 90_000;
// If the phone is already on the SSID, the library resolves at once without using the password.
// Elapsed time is the only sign of that: reading the SSID would show the location prompt.
const MIN_ASSOCIATION_MS = 300;

export type IosWifiModule = Pick<
  typeof WifiManager,
  'connectToProtectedWifiSSID' | 'disconnectFromSSID'
>;

export function createIosWifiService(wifiModule: IosWifiModule): WifiService {
  const queue = new PQueue({ concurrency: 1 });
  let appliedCredentials: Credentials | null = null;

  function removeConfiguration(ssid: string) {
    return applyTimeout(wifiModule.disconnectFromSSID(ssid)).catch(noop);
  }

  // iOS keeps the configuration, password included, until the app removes it.
  async function releaseNetwork() {
    if (appliedCredentials) await removeConfiguration(appliedCredentials.ssid);
    appliedCredentials = null;
  }

  async function joinNetwork(
    { ssid, password }: Credentials,
    signal: AbortSignal,
  ): Promise<JoinResult> {
    if (signal.aborted) return { status: 'cancelled' };
    // A rejoin keeps the configuration, which avoids a second join alert if iOS has reconnected.
    if (!isEqual(appliedCredentials, { ssid, password })) {
      await releaseNetwork();
      await removeConfiguration(ssid);
    }
    appliedCredentials = { ssid, password };
    const startedAtMs = Date.now();
    try {
      await applyTimeout(
        wifiModule.connectToProtectedWifiSSID({ ssid, password }),
        JOIN_TIMEOUT_MS,
      );
      return {
        status: 'joined',
        isPasswordVerified: Date.now() - startedAtMs >= MIN_ASSOCIATION_MS,
      };
    } catch (error) {
      await releaseNetwork();
      return getErrorCode(error) === 'userDenied'
        ? { status: 'blocked', blocker: 'joinDeclined' }
        : { status: 'failed', reason: 'auth' };
    }
  }

  return {
    supportsScan: false,
    hasLocalNetworkAlert: true,
    hasPermission: async () => true,
    scanNetworks: async () => ({ status: 'failed' }),
    joinNetwork: (credentials, signal) => queue.add(() => joinNetwork(credentials, signal)),
    // iOS needs no binding; the queue only lets a pending release finish first.
    bindCurrentNetwork: () => queue.add(async () => true),
    // The SSID is unreadable without the location permission, which the app never requests here.
    isOnNetwork: async () => true,
    releaseNetwork: () => queue.add(releaseNetwork),
    forgetNetwork: removeConfiguration,
  };
}
