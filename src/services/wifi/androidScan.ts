import { TimeoutError } from 'p-timeout';
import type { WifiEntry } from 'react-native-wifi-reborn';
import type { AccessPoint } from '../../domain/accessPoint';
import { getErrorCode, applyTimeout } from './nativeCall';
import type { ScanResult, WifiBlocker } from './types';

const SCAN_TIMEOUT_MS = 12_000;

const BLOCKERS_BY_ERROR_CODE = new Map<string | null, WifiBlocker>([
  ['locationPermissionMissing', 'permissionDenied'],
  ['locationServicesOff', 'locationOff'],
  ['couldNotEnableWifi', 'wifiOff'],
]);

export interface AndroidScanModule {
  loadWifiList: () => Promise<WifiEntry[]>;
  /** Despite the library's type, a throttled scan resolves with a message. */
  reScanAndLoadWifiList: () => Promise<WifiEntry[] | string>;
}

export function findBlocker(error: unknown): WifiBlocker | undefined {
  return BLOCKERS_BY_ERROR_CODE.get(getErrorCode(error));
}

function convertEntry({ SSID, level, capabilities }: WifiEntry): AccessPoint {
  return { ssid: SSID, signalDbm: level, isSecured: /PSK|SAE|WEP|EAP/.test(capabilities) };
}

async function requestFreshEntries(wifiModule: AndroidScanModule): Promise<WifiEntry[] | null> {
  try {
    const result = await applyTimeout(wifiModule.reScanAndLoadWifiList(), SCAN_TIMEOUT_MS);
    return Array.isArray(result) ? result : null;
  } catch (error) {
    if (error instanceof TimeoutError) return null;
    throw error;
  }
}

/** Returns the system's cached results if the scan is throttled or never completes. */
export async function scanAccessPoints(wifiModule: AndroidScanModule): Promise<ScanResult> {
  try {
    const freshEntries = await requestFreshEntries(wifiModule);
    const entries = freshEntries ?? (await applyTimeout(wifiModule.loadWifiList()));
    return { status: 'scanned', accessPoints: entries.map(convertEntry), isCached: !freshEntries };
  } catch (error) {
    const blocker = findBlocker(error);
    return blocker ? { status: 'blocked', blocker } : { status: 'failed' };
  }
}
