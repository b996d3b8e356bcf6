import type { AppServices } from '../../src/services/types';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './fakeStorage';
import {
  createFakeAppStateService,
  createFakeFileService,
  createFakeHapticsService,
  createFakeKeepAwakeService,
  createFakeSystemSettingsService,
} from './fakeSystemServices';
import { createFakeWifiService, type FakeWifiOptions } from './fakeWifiService';
import { createLoopbackHttpClient } from './loopbackHttpClient';

export function createFakeServices(wifiOptions: FakeWifiOptions) {
  const wifiService = createFakeWifiService(wifiOptions);
  return {
    wifiService,
    httpClient: createLoopbackHttpClient(wifiService),
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(createFakeKeyValueStorage()),
    fileService: createFakeFileService(),
    systemSettingsService: createFakeSystemSettingsService(),
    keepAwakeService: createFakeKeepAwakeService(),
    hapticsService: createFakeHapticsService(),
    appStateService: createFakeAppStateService(),
    generateId: (): string => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  } satisfies AppServices;
}
