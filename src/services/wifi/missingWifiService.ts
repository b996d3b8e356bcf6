import type { WifiService } from './types';

/** Serves a build without the native module. A network joined in the system settings still works. */
export function createMissingWifiService(hasLocalNetworkAlert: boolean): WifiService {
  return {
    supportsScan: true,
    hasLocalNetworkAlert,
    hasPermission: async () => true,
    scanNetworks: async () => ({ status: 'blocked', blocker: 'moduleMissing' }),
    joinNetwork: async () => ({ status: 'blocked', blocker: 'moduleMissing' }),
    bindCurrentNetwork: async () => true,
    isOnNetwork: async () => true,
    releaseNetwork: () => Promise.resolve(),
    forgetNetwork: () => Promise.resolve(),
  };
}
