import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { nativeSecureStorage } from './storage/nativeSecureStorage';
import { nativeAppStateService } from './system/nativeAppStateService';
import { nativeFileService } from './system/nativeFileService';
import { nativeHapticsService } from './system/nativeHapticsService';
import { nativeKeepAwakeService } from './system/nativeKeepAwakeService';
import { nativeSystemSettingsService } from './system/nativeSystemSettingsService';
import type { AppServices } from './types';
import { createAndroidPermissions } from './wifi/androidPermissions';
import { createAndroidWifiService } from './wifi/androidWifiService';
import { createIosWifiService } from './wifi/iosWifiService';
import { createMissingWifiService } from './wifi/missingWifiService';
import type { WifiService } from './wifi/types';

function createWifiService(): WifiService {
  // Despite its type, the module is null where it is not linked, as in Expo Go.
  if (!WifiManager) return createMissingWifiService(Platform.OS === 'ios');
  if (Platform.OS !== 'android') return createIosWifiService(WifiManager);
  const permissions = createAndroidPermissions(PermissionsAndroid, Platform.Version);
  return createAndroidWifiService(WifiManager, permissions);
}

export function createNativeServices(): AppServices {
  return {
    wifiService: createWifiService(),
    // OkHttp silently re-sends a POST that fails on a reused connection.
    httpClient: axios.create({ headers: { Connection: 'close' } }),
    keyValueStorage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    fileService: nativeFileService,
    systemSettingsService: nativeSystemSettingsService,
    keepAwakeService: nativeKeepAwakeService,
    hapticsService: nativeHapticsService,
    appStateService: nativeAppStateService,
    generateId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
