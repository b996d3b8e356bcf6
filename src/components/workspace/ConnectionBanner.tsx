import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { Device } from '../../domain/device';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useConnectNavigation } from '../../hooks/useConnectNavigation';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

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
  return (
    <View style={{ backgroundColor: colors[`${tone}Container`] }}>
      <View style={styles.row}>
        {status === 'lost' ? (
          <ActivityIndicator size={18} color={colors.warning} />
        ) : (
          <AppIcon name="wifi-off" size={20} color={tone} />
        )}
        <AppText variant="bodySmall" style={styles.message}>
          {t(`workspace.banner.${status}`)}
        </AppText>
        <AppButton
          color={tone}
          label={t(status === 'idle' ? 'connect.connect' : 'workspace.reconnect')}
          onPress={() => reconnectDevice(device)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  message: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
});
