import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';
import { type Device } from '../../domain/device';
import { getTargetKey, type StopCommand } from '../../domain/remote/command';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useOutputs } from '../../hooks/useOutputs';
import { useRuntime } from '../../hooks/useRuntime';
import { AppIcon } from '../common/AppIcon';
import { HeaderBanner } from '../workspace/HeaderBanner';
import { useRemoteCommand } from './useRemoteCommand';

// Beyond this share of the window the banners scroll, so that the tab under them stays usable.
const MAX_HEIGHT_RATIO = 0.22;

function FailedStopBanner({ device, command }: { device: Device; command: StopCommand }) {
  const { t } = useTranslation();
  const { getLabel } = useOutputs(device);
  const { colors } = useAppTheme();
  const { removeFailedStop } = useRuntime().stores.remote.getState();
  const { sendCommand, canSend, isPending } = useRemoteCommand(device, command);
  const label = t(`remote.retry.${command.kind}`);
  const message =
    command.kind === 'off'
      ? t('remote.failed.off', { name: getLabel(command.output) })
      : t('remote.failed.stop');
  useAnnouncement(message);

  const icon = isPending ? (
    <ActivityIndicator size={20} color={colors.error} aria-label={t('remote.sending')} />
  ) : (
    <AppIcon name="alert-circle-outline" size={20} color="error" />
  );
  return (
    <HeaderBanner
      tone="error"
      icon={icon}
      message={message}
      action={{
        label,
        accessibilityLabel: `${label}: ${message}`,
        // The ConnectionBanner directly above gives the reason and offers Reconnect.
        isDisabled: !canSend,
        onPress: sendCommand,
      }}
      onDismiss={() => removeFailedStop({ deviceId: device.id, command })}
    />
  );
}

/** One banner for each Off or Stop that failed on `device`. */
export function FailedStopBanners({ device }: { device: Device }) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const allFailedStops = useStore(useRuntime().stores.remote, (state) => state.failedStops);
  const failedStops = allFailedStops.filter(({ deviceId }) => deviceId === device.id);
  if (failedStops.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      bounces={false}
      style={[styles.list, { maxHeight }]}
    >
      {failedStops.map(({ command }) => (
        <FailedStopBanner key={getTargetKey(command)} device={device} command={command} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, flexShrink: 0 } });
