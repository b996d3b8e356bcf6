import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import type { Device } from '../../domain/device';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { AppIcon } from '../common/AppIcon';
import { HeaderBanner } from './HeaderBanner';

interface ConnectionBannerProps {
  device: Device;
  /** Also shows the banner while the user works offline by choice. */
  isShownWhenIdle?: boolean;
}

export function ConnectionBanner({ device, isShownWhenIdle }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { reconnectDevice } = useConnectNavigation();
  const status = useConnectionStatus(device.id);
  if (status !== 'lost' && status !== 'failed' && !(status === 'idle' && isShownWhenIdle)) {
    return null;
  }

  const tone = status === 'idle' ? 'primary' : 'warning';
  const icon =
    status === 'lost' ? (
      <ActivityIndicator size={18} color={colors.warning} />
    ) : (
      <AppIcon name="wifi-off" size={20} color={tone} />
    );
  return (
    <HeaderBanner
      tone={tone}
      icon={icon}
      message={t(`workspace.banner.${status}`)}
      action={{
        label: t(status === 'idle' ? 'connect.connect' : 'workspace.reconnect'),
        onPress: () => reconnectDevice(device),
      }}
    />
  );
}
