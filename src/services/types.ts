import type { AxiosInstance } from 'axios';
import type { KeyValueStorage, SecureStorage } from './storage/types';
import type {
  AppStateService,
  FileService,
  HapticsService,
  KeepAwakeService,
  SystemSettingsService,
} from './system/types';
import type { WifiService } from './wifi/types';

/** Everything that differs between a phone and a test. The entry point supplies it. */
export interface AppServices {
  wifiService: WifiService;
  httpClient: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileService: FileService;
  systemSettingsService: SystemSettingsService;
  keepAwakeService: KeepAwakeService;
  hapticsService: HapticsService;
  appStateService: AppStateService;
  generateId: () => string;
  getCurrentTime: () => Date;
}
