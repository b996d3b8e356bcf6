import { noop } from 'es-toolkit/function/noop';
import PQueue from 'p-queue';
import type WifiManager from 'react-native-wifi-reborn';
import type { Credentials } from '../../domain/credentials';
import type { AndroidPermissions } from './androidPermissions';
import { type AndroidScanModule, findBlocker, scanAccessPoints } from './androidScan';
import { applyTimeout } from './nativeCall';
import type { JoinResult, WifiBlocker, WifiService } from './types';

// Includes the time that the user spends in the system dialog.
const JOIN_TIMEOUT_SEC = 45;
// Longer than the library's own timer, which on expiry tears down whichever join is current.
const JOIN_CALL_TIMEOUT_MS = (JOIN_TIMEOUT_SEC + 15) * 1000;
const BIND_OPTIONS = { noInternet: true };

export type AndroidWifiModule = AndroidScanModule &
  Pick<
    typeof WifiManager,
    | 'connectToProtectedWifiSSID'
    | 'connectionStatus'
    | 'disconnect'
    | 'forceWifiUsageWithOptions'
    | 'getCurrentWifiSSID'
    | 'isEnabled'
    | 'isRemoveWifiNetwork'
  >;

export function createAndroidWifiService(
  wifiModule: AndroidWifiModule,
  permissions: AndroidPermissions,
): WifiService {
  // A native join cannot be cancelled, so joins, binds and releases run one at a time.
  const queue = new PQueue({ concurrency: 1 });
  let requestedSsid: string | null = null;
  let isBindingExpected = false;

  async function checkPreconditions(): Promise<WifiBlocker | null> {
    const permissionBlocker = await permissions.requestPermission();
    if (permissionBlocker) return permissionBlocker;
    const isWifiEnabled = await applyTimeout(wifiModule.isEnabled()).catch(() => true);
    return isWifiEnabled ? null : 'wifiOff';
  }

  function unbindProcess() {
    return applyTimeout(wifiModule.forceWifiUsageWithOptions(false, BIND_OPTIONS)).catch(noop);
  }

  // Without the binding, Android routes requests over mobile data.
  function bindProcess() {
    isBindingExpected = true;
    // The request stays registered after a timeout and would bind to the next Wi-Fi network.
    const binding = wifiModule.forceWifiUsageWithOptions(true, BIND_OPTIONS).then(async () => {
      if (!isBindingExpected) await unbindProcess();
    });
    return applyTimeout(binding);
  }

  async function releaseNetwork() {
    isBindingExpected = false;
    await unbindProcess();
    // On Android 7 to 9, disconnect() would also drop a network that the user joined.
    if (requestedSsid === null) return;
    await applyTimeout(wifiModule.disconnect()).catch(noop);
    await applyTimeout(wifiModule.isRemoveWifiNetwork(requestedSsid)).catch(noop);
    requestedSsid = null;
  }

  async function classifyJoinError(error: unknown, ssid: string): Promise<JoinResult> {
    const blocker = findBlocker(error);
    if (blocker) return { status: 'blocked', blocker };
    const scan = await scanAccessPoints(wifiModule);
    const isAbsent =
      scan.status === 'scanned' &&
      !scan.isCached &&
      !scan.accessPoints.some((accessPoint) => accessPoint.ssid === ssid);
    return { status: 'failed', reason: isAbsent ? 'notFound' : 'auth' };
  }

  async function joinNetwork(credentials: Credentials, signal: AbortSignal): Promise<JoinResult> {
    const blocker = signal.aborted ? null : await checkPreconditions();
    if (signal.aborted) return { status: 'cancelled' };
    if (blocker) return { status: 'blocked', blocker };

    const { ssid, password } = credentials;
    const previousSsid = requestedSsid;
    try {
      requestedSsid = ssid;
      await applyTimeout(
        wifiModule.connectToProtectedWifiSSID({ ssid, password, timeout: JOIN_TIMEOUT_SEC }),
        JOIN_CALL_TIMEOUT_MS,
      );
      await bindProcess();
      // The library removes any earlier configuration first, so every join checks the password.
      return { status: 'joined', isPasswordVerified: true };
    } catch (error) {
      // A blocked join requested no network of its own.
      if (findBlocker(error)) requestedSsid = previousSsid;
      await releaseNetwork();
      return signal.aborted ? { status: 'cancelled' } : classifyJoinError(error, ssid);
    }
  }

  async function bindCurrentNetwork(): Promise<boolean> {
    try {
      if (!(await applyTimeout(wifiModule.connectionStatus()))) return false;
      await bindProcess();
      return true;
    } catch {
      await releaseNetwork();
      return false;
    }
  }

  return {
    supportsScan: true,
    hasLocalNetworkAlert: false,
    hasPermission: permissions.hasPermission,
    async scanNetworks() {
      const blocker = await checkPreconditions();
      return blocker ? { status: 'blocked', blocker } : scanAccessPoints(wifiModule);
    },
    joinNetwork: (credentials, signal) => queue.add(() => joinNetwork(credentials, signal)),
    bindCurrentNetwork: () => queue.add(bindCurrentNetwork),
    async isOnNetwork(ssid) {
      const currentSsid = await applyTimeout(wifiModule.getCurrentWifiSSID()).catch(() => null);
      return currentSsid === null || currentSsid === ssid;
    },
    releaseNetwork: () => queue.add(releaseNetwork),
    // releaseNetwork already removes the only copy that Android keeps.
    forgetNetwork: () => Promise.resolve(),
  };
}
