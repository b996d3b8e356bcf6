import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit/promise';
import { nativeAppStateService } from '../../src/services/system/nativeAppStateService';
import type { AppServices } from '../../src/services/types';
import type { WifiBlocker } from '../../src/services/wifi/types';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSecureStorage } from '../fakes/fakeStorage';
import { browserFileService } from './browserFileService';
import { listSimulatedNetworks } from './simulatedNetworks';

// Long enough to see the scanning and joining states.
const DEFAULT_RADIO_DELAY_MS = 700;
const BLOCKERS: WifiBlocker[] = [
  'permissionDenied',
  'permissionBlocked',
  'approximateLocation',
  'locationOff',
  'wifiOff',
  'joinDeclined',
  'moduleMissing',
];

/** dev/README.md lists the URL parameters. */
export function createPreviewServices() {
  const parameters = new URLSearchParams(location.search);
  const radioDelayMs = Number(parameters.get('radioDelayMs') ?? DEFAULT_RADIO_DELAY_MS);

  return {
    ...createFakeServices({
      listNetworks: () => delay(radioDelayMs).then(listSimulatedNetworks),
      platform: parameters.get('phone') === 'ios' ? 'ios' : 'android',
      blocker: BLOCKERS.find((blocker) => blocker === parameters.get('blocker')),
    }),
    keyValueStorage: AsyncStorage,
    secureStorage: createFakeSecureStorage({
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    }),
    fileService: browserFileService,
    appStateService: nativeAppStateService,
  } satisfies AppServices;
}
