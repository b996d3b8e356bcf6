import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

const STRONG_SIGNAL_DBM = -60;
const FAIR_SIGNAL_DBM = -72;

export interface AccessPoint {
  ssid: string;
  signalDbm: number;
  isSecured: boolean;
}

export interface NearbyNetwork extends AccessPoint {
  /** More than 1 if several devices use this SSID. */
  accessPointCount: number;
}

export function matchesSsidPrefix(ssid: string, prefixes: string[]): boolean {
  return prefixes.some((prefix) => ssid.toLowerCase().startsWith(prefix.toLowerCase()));
}

/** Keeps the strongest access point of each SSID, strongest first. */
export function mergeAccessPoints(accessPoints: AccessPoint[]): NearbyNetwork[] {
  const sortedAccessPoints = orderBy(accessPoints, ['signalDbm'], ['desc']);
  return uniqBy(sortedAccessPoints, ({ ssid }) => ssid).map((strongest) => ({
    ...strongest,
    accessPointCount: accessPoints.filter(({ ssid }) => ssid === strongest.ssid).length,
  }));
}

export function getSignalStrength(signalDbm: number): 'strong' | 'fair' | 'weak' {
  if (signalDbm >= STRONG_SIGNAL_DBM) return 'strong';
  return signalDbm >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}
