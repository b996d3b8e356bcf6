import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Device } from '../../domain/device';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useDeviceName } from '../../hooks/useDevice';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { RootNavigation } from '../../navigation/types';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { HeaderBar, HeaderTitle } from '../common/HeaderBar';
import { FailedStopBanners } from '../remote/FailedStopBanners';
import { ConnectionBanner } from './ConnectionBanner';
import { WorkspaceMenu } from './WorkspaceMenu';

export function WorkspaceHeader({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation<RootNavigation>();
  const deviceName = useDeviceName(device);
  const status = useConnectionStatus(device.id);
  const statusText = t(`workspace.status.${status}`);
  useAnnouncement(statusText);
  const { hasLargeText } = useWindowClass();
  const exitLabel = t(
    status === 'connected' || status === 'lost' ? 'workspace.disconnect' : 'common.close',
  );

  return (
    <>
      <HeaderBar>
        <View style={styles.texts}>
          <HeaderTitle>{deviceName}</HeaderTitle>
          <AppText variant="bodySmall" color="onHeaderVariant">
            {t('workspace.subtitle', { model: device.model, firmware: device.firmware })}
          </AppText>
          <View style={styles.status}>
            <AppIcon
              name="circle"
              size={10}
              color={status === 'connected' ? 'headerSuccess' : 'headerWarning'}
            />
            <AppText variant="labelMedium" color="onHeader" style={styles.statusText}>
              {statusText}
            </AppText>
          </View>
        </View>
        {hasLargeText ? (
          <AppIconButton
            icon="logout"
            color="onHeader"
            accessibilityLabel={exitLabel}
            onPress={navigation.popToTop}
          />
        ) : (
          <AppButton
            mode="outlined"
            color="onHeader"
            label={exitLabel}
            onPress={navigation.popToTop}
            style={{ borderColor: colors.onHeaderVariant }}
          />
        )}
        <WorkspaceMenu device={device} />
      </HeaderBar>
      <ConnectionBanner device={device} isShownWhenIdle />
      <FailedStopBanners device={device} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, padding: SPACING.sm, paddingLeft: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  statusText: { flexShrink: 1 },
});
