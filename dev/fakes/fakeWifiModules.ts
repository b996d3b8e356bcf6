import type { Credentials } from '../../src/domain/credentials';
import type { SimulatedDevice } from '../simulator/types';

// These fakes return what RNWifiModule.java and RNWifi.m of react-native-wifi-reborn 4.13.6 return.

export function createNativeError(code: string): Error {
  return Object.assign(new Error('A message that must never reach the screen'), { code });
}

export function createFakeAndroidWifiModule(device: SimulatedDevice) {
  const entry = {
    SSID: device.ssid,
    BSSID: '02:00:00:00:00:01',
    capabilities: '[WPA2-PSK-CCMP][ESS]',
    frequency: 2412,
    level: device.signalDbm,
    timestamp: 0,
  };
  return {
    loadWifiList: async () => [entry],
    reScanAndLoadWifiList: async () => [entry],
    async connectToProtectedWifiSSID({ ssid, password }: Credentials) {
      // A wrong password and an absent network give the same code.
      if (ssid !== device.ssid || password !== device.password) {
        throw createNativeError('didNotFindNetwork');
      }
      return 'connected';
    },
    forceWifiUsageWithOptions: async () => null,
    getCurrentWifiSSID: async () => device.ssid,
    connectionStatus: async () => true,
    isEnabled: async () => true,
    disconnect: async () => true,
    isRemoveWifiNetwork: async () => true,
  };
}

const IOS_ASSOCIATION_MS = 2000;

export function createFakeIosWifiModule(device: SimulatedDevice) {
  return {
    async connectToProtectedWifiSSID({ ssid, password }: Credentials) {
      await new Promise((resolve) => setTimeout(resolve, IOS_ASSOCIATION_MS));
      if (ssid !== device.ssid || password !== device.password) {
        throw createNativeError('unableToConnect');
      }
    },
    disconnectFromSSID: () => Promise.resolve(),
  };
}
