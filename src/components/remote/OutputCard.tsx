import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Device } from '../../domain/device';
import { useOutputs } from '../../hooks/useOutputs';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CommandButton } from './CommandButton';
import { ControlRow } from './ControlRow';

interface OutputCardProps {
  device: Device;
  output: string;
  pulseDurationSec: number;
  onEditLabel: () => void;
}

export function OutputCard({ device, output, pulseDurationSec, onEditLabel }: OutputCardProps) {
  const { t } = useTranslation();
  const { getLabel, getColor } = useOutputs(device);
  const label = getLabel(output);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.dot, { backgroundColor: getColor(output) }]} />
        <AppText variant="titleSmall" style={styles.label}>
          {label}
        </AppText>
        {label !== output && <AppText color="onSurfaceVariant">{output}</AppText>}
        <AppIconButton
          icon="pencil-outline"
          accessibilityLabel={t('remote.label.edit', { name: label })}
          onPress={onEditLabel}
        />
      </View>
      <ControlRow>
        <CommandButton device={device} command={{ kind: 'on', output }} />
        <CommandButton device={device} command={{ kind: 'off', output }} />
        <CommandButton
          device={device}
          command={{ kind: 'pulse', output, durationSec: pulseDurationSec }}
        />
      </ControlRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target, which already gives it space above and below.
  card: { paddingTop: 0, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flex: 1, minWidth: 0, padding: SPACING.sm },
});
