import { Linking, Platform } from 'react-native';
import type { SystemSettingsService } from './types';

const ANDROID_INTENTS = {
  wifi: 'android.settings.WIFI_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const nativeSystemSettingsService: SystemSettingsService = {
  // iOS has a public link to the app's own page only.
  openSettings: (page) =>
    Platform.OS === 'android' && page !== 'app'
      ? Linking.sendIntent(ANDROID_INTENTS[page])
      : Linking.openSettings(),
};
