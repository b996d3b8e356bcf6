import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { matchesSsidPrefix } from '../domain/accessPoint';
import { useRuntime } from './useRuntime';

export function useSsidPrefixes() {
  const { t } = useTranslation();
  const { ssidPrefixes } = useStore(useRuntime().stores.settings, (state) => state.settings);
  return {
    /** Gives "CTRL- or GPS-". */
    prefixes: ssidPrefixes.join(t('devices.prefixSeparator')),
    matchesPrefix: (ssid: string) => matchesSsidPrefix(ssid, ssidPrefixes),
  };
}
