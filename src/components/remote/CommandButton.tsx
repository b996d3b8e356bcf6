import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../../constants/layout';
import { type Device } from '../../domain/device';
import type { RemoteCommand } from '../../domain/remote/command';
import { useOutputs } from '../../hooks/useOutputs';
import { AppButton } from '../common/AppButton';
import type { IconName } from '../common/AppIcon';
import { useRemoteCommand } from './useRemoteCommand';

const COMMAND_ICONS: Record<RemoteCommand['kind'], IconName> = {
  on: 'power',
  off: 'circle-outline',
  pulse: 'pulse',
  play: 'play',
  stop: 'stop',
};
// From this window width, three Polish labels fit one row together with their icons.
const MIN_WIDTH_FOR_ICONS = 384;

interface CommandButtonProps {
  device: Device;
  command: RemoteCommand;
}

export function CommandButton({ device, command }: CommandButtonProps) {
  const { t } = useTranslation();
  const { getLabel } = useOutputs(device);
  const { width, fontScale } = useWindowDimensions();
  const { sendCommand, canSend, isPending } = useRemoteCommand(device, command);
  const label = t(`remote.commands.${command.kind}`);
  const accessibilityLabel = 'output' in command ? `${label}: ${getLabel(command.output)}` : label;

  return (
    <View>
      <AppButton
        mode="contained-tonal"
        label={label}
        accessibilityLabel={accessibilityLabel}
        icon={width >= MIN_WIDTH_FOR_ICONS * fontScale ? COMMAND_ICONS[command.kind] : undefined}
        isDisabled={!canSend}
        onPress={sendCommand}
      />
      {/* Unlike `isBusy`, an overlay neither disables Off and Stop nor moves them. */}
      {isPending && (
        <ActivityIndicator size={12} aria-label={t('remote.sending')} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, pointerEvents: 'none' },
});
