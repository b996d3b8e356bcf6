import type { Permission, PermissionsAndroidStatic } from 'react-native';
import type { WifiBlocker } from './types';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const NEARBY_DEVICES = 'android.permission.NEARBY_WIFI_DEVICES';
const ANDROID_13_API_LEVEL = 33;

export interface AndroidPermissions {
  hasPermission: () => Promise<boolean>;
  /** Resolves null if fine location, the only permission that the library checks, is granted. */
  requestPermission: () => Promise<WifiBlocker | null>;
}

export function createAndroidPermissions(
  permissionsModule: Pick<PermissionsAndroidStatic, 'check' | 'requestMultiple'>,
  apiLevel: number,
): AndroidPermissions {
  const hasPermission = () => permissionsModule.check(FINE_LOCATION);

  return {
    hasPermission,
    async requestPermission() {
      if (await hasPermission()) return null;
      // Android 12 ignores a request for fine location that omits coarse location.
      const permissions: Permission[] = [FINE_LOCATION, COARSE_LOCATION];
      if (apiLevel >= ANDROID_13_API_LEVEL) permissions.push(NEARBY_DEVICES);

      // The request rejects if the app has no current activity.
      const results = await permissionsModule.requestMultiple(permissions).catch(() => null);
      if (results?.[FINE_LOCATION] === 'granted') return null;
      if (results?.[COARSE_LOCATION] === 'granted') return 'approximateLocation';
      if (results?.[FINE_LOCATION] === 'never_ask_again') return 'permissionBlocked';
      return 'permissionDenied';
    },
  };
}
