import type { WifiBlocker, WifiService } from '../../src/services/wifi/types';
import type { SimulatedNetwork } from '../simulator/types';

export interface FakeWifiOptions {
  /** Lists the networks in range. Its duration is also that of a scan or a join. */
  listNetworks: () => Promise<SimulatedNetwork[]>;
  platform?: 'android' | 'ios';
  blocker?: WifiBlocker | null;
}

export interface FakeWifiService extends WifiService {
  blocker: WifiBlocker | null;
  /** Assign it to imitate a join in the system settings, or the phone changing networks. */
  currentNetwork: SimulatedNetwork | null;
  joinedSsids: string[];
  forgottenSsids: string[];
}

/** Reports only what a phone can: iOS has no scan, and cannot tell `auth` from `notFound`. */
export function createFakeWifiService(options: FakeWifiOptions): FakeWifiService {
  const { listNetworks, platform = 'android', blocker = null } = options;
  let isJoinedByApp = false;

  const service: FakeWifiService = {
    blocker,
    currentNetwork: null,
    joinedSsids: [],
    forgottenSsids: [],
    supportsScan: platform === 'android',
    hasLocalNetworkAlert: platform === 'ios',

    hasPermission: async () =>
      service.blocker !== 'permissionDenied' &&
      service.blocker !== 'permissionBlocked' &&
      service.blocker !== 'approximateLocation',

    async scanNetworks() {
      if (service.blocker) return { status: 'blocked', blocker: service.blocker };
      const accessPoints = (await listNetworks()).map(({ ssid, signalDbm, password }) => ({
        ssid,
        signalDbm,
        isSecured: password !== '',
      }));
      return { status: 'scanned', accessPoints, isCached: false };
    },

    async joinNetwork({ ssid, password }, signal) {
      if (service.blocker) return { status: 'blocked', blocker: service.blocker };
      service.joinedSsids.push(ssid);
      const networks = (await listNetworks()).filter((network) => network.ssid === ssid);
      if (signal.aborted) return { status: 'cancelled' };
      isJoinedByApp = true;
      service.currentNetwork = networks.find((network) => network.password === password) ?? null;
      if (service.currentNetwork) return { status: 'joined', isPasswordVerified: true };
      const isAbsent = service.supportsScan && networks.length === 0;
      return { status: 'failed', reason: isAbsent ? 'notFound' : 'auth' };
    },

    bindCurrentNetwork: async () => platform === 'ios' || service.currentNetwork !== null,

    isOnNetwork: async (ssid) =>
      platform === 'ios' || service.currentNetwork === null || service.currentNetwork.ssid === ssid,

    async releaseNetwork() {
      if (isJoinedByApp) service.currentNetwork = null;
      isJoinedByApp = false;
    },

    async forgetNetwork(ssid) {
      service.forgottenSsids.push(ssid);
    },
  };
  return service;
}
