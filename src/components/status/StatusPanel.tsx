import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { StatusReading } from '../../domain/configuration/status';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ControllerClock } from './ControllerClock';
import { SetTimeButton } from './SetTimeButton';
import { StatusTiles } from './StatusTiles';
import { TimeDifferenceBadge } from './TimeDifferenceBadge';
import { useTimeWarning } from './useTimeWarning';

interface StatusPanelProps {
  device: Device;
  reading: StatusReading;
  isStale: boolean;
}

export function StatusPanel({ device, reading, isStale }: StatusPanelProps) {
  const { t } = useTranslation();
  const warning = useTimeWarning(device);
  return (
    <>
      <Card>
        <View style={styles.clock}>
          <AppText color="onSurfaceVariant" isCentered>
            {t(hasCapability(device, 'clock') ? 'status.timeLabelWithHands' : 'status.timeLabel')}
          </AppText>
          <ControllerClock
            reading={reading}
            badge={<TimeDifferenceBadge reading={reading} isStale={isStale} />}
          />
        </View>
        {warning && <Notice tone="warning" message={warning.advice} />}
        <SetTimeButton device={device} />
      </Card>
      <StatusTiles status={reading} firmware={device.firmware} />
    </>
  );
}

const styles = StyleSheet.create({ clock: { gap: SPACING.xs } });
