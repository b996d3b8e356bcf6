import type { AccessPoint } from '../../domain/accessPoint';
import type { Credentials } from '../../domain/credentials';

/** A condition of the phone that prevents a scan or a join. */
export type WifiBlocker =
  | 'permissionDenied'
  /** Denied permanently: only the system settings can grant it. */
  | 'permissionBlocked'
  | 'approximateLocation'
  | 'locationOff'
  | 'wifiOff'
  /** The user cancelled the system's join alert. */
  | 'joinDeclined'
  | 'moduleMissing';

export type ScanResult =
  | { status: 'scanned'; accessPoints: AccessPoint[]; isCached: boolean }
  | { status: 'blocked'; blocker: WifiBlocker }
  | { status: 'failed' };

export type JoinResult =
  /** `isPasswordVerified` is false if the phone was already on the network. */
  | { status: 'joined'; isPasswordVerified: boolean }
  | { status: 'cancelled' }
  | { status: 'blocked'; blocker: WifiBlocker }
  /** No platform reports a wrong password, so `auth` only means that the SSID may be in range. */
  | { status: 'failed'; reason: 'auth' | 'notFound' };

/** No method rejects, and each settles within a bounded time. */
export interface WifiService {
  supportsScan: boolean;
  /** Whether a system alert about local network access can fail the first requests. */
  hasLocalNetworkAlert: boolean;
  /** Whether a scan or a join would run without a permission prompt. */
  hasPermission: () => Promise<boolean>;
  /** Requests the permission if it is missing. The results may repeat an SSID. */
  scanNetworks: () => Promise<ScanResult>;
  /** Requests the permission if it is missing. A queued join is skipped once `signal` aborts. */
  joinNetwork: (credentials: Credentials, signal: AbortSignal) => Promise<JoinResult>;
  /** Routes requests over the Wi-Fi network that the user joined. False if there is none. */
  bindCurrentNetwork: () => Promise<boolean>;
  /** Resolves false only if the phone is known not to be on `ssid`. */
  isOnNetwork: (ssid: string) => Promise<boolean>;
  /** Undoes the last join or bind, after any that is still pending has settled. */
  releaseNetwork: () => Promise<void>;
  /** Removes the copy of the credentials that the system keeps for the app. */
  forgetNetwork: (ssid: string) => Promise<void>;
}
