import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ColorName } from '../../constants/theme';
import { countErrors, type DeviceStatus } from '../../domain/configuration/status';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { useStatusFormatters } from './useStatusFormatters';

const MIN_TILE_WIDTH = 76;
// Fits "23 h 59 min" on one line.
const MIN_UPTIME_TILE_WIDTH = 104;

interface StatusTileProps {
  label: string;
  value: string;
  color?: ColorName;
  minWidth?: number;
}

function StatusTile({ label, value, color, minWidth = MIN_TILE_WIDTH }: StatusTileProps) {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <Card style={[styles.tile, { flexBasis }]}>
      <View accessible aria-label={`${label}: ${value}`}>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {label}
        </AppText>
        <AppText variant="titleMedium" color={color} isCentered isTabular>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

export function StatusTiles({ status, firmware }: { status: DeviceStatus; firmware: string }) {
  const { t } = useTranslation();
  const { formatInterval } = useStatusFormatters();
  const errorCount = countErrors(status);
  return (
    <View style={styles.row}>
      <StatusTile
        label={t('status.uptime')}
        value={formatInterval(status.uptimeSec)}
        minWidth={MIN_UPTIME_TILE_WIDTH}
      />
      <StatusTile label={t('status.firmware')} value={firmware} />
      <StatusTile
        label={t('status.errorCount')}
        value={String(errorCount)}
        color={errorCount > 0 ? 'warning' : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
