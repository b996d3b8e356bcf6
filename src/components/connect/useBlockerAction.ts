import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { SettingsPage } from '../../services/system/types';
import type { FailureDetail } from '../../stores/connectionStore';
import type { AppButtonProps } from '../common/AppButton';

const SETTINGS_PAGES: Partial<Record<FailureDetail, SettingsPage>> = {
  permissionDenied: 'app',
  permissionBlocked: 'app',
  approximateLocation: 'app',
  localNetwork: 'app',
  locationOff: 'location',
  wifiOff: 'wifi',
};

/** Returns the button to the system page that clears `detail`, and calls `onRetry` on return. */
export function useBlockerAction(
  detail: FailureDetail | null,
  onRetry: () => void,
): AppButtonProps | null {
  const { t } = useTranslation();
  const { systemSettingsService, wifiService } = useRuntime().services;
  const { reportError } = useSnackbar();
  const isFocused = useIsFocused();
  const page = detail && SETTINGS_PAGES[detail];

  useForegroundEffect(async () => {
    // A permission prompt also pauses the app, so a retry without the permission would loop.
    if (page && isFocused && (await wifiService.hasPermission())) onRetry();
  });

  if (!page) return null;
  return {
    label: t(`connect.openSettings.${page}`),
    onPress: () => void systemSettingsService.openSettings(page).catch(reportError),
  };
}
