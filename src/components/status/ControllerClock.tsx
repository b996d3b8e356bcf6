import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getDeviceLocalMs } from '../../domain/configuration/deviceTime';
import type { StatusReading } from '../../domain/configuration/status';
import { splitLocalTime } from '../../domain/timeZone/localTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';

const TICK_INTERVAL_MS = 1000;
// The largest scale at which HH:MM:SS fits one line of a narrow phone.
const MAX_FONT_SCALE = 1.5;

interface ControllerClockProps {
  reading: StatusReading;
  /** Shown beside the date. As the parent's element, it does not render again on a tick. */
  badge: ReactNode;
}

export function ControllerClock({ reading, badge }: ControllerClockProps) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const localMs = getDeviceLocalMs(reading, useCurrentTime(TICK_INTERVAL_MS));
  if (localMs === null) {
    return (
      <AppText variant="headlineSmall" isCentered style={styles.noTime}>
        {t('status.noTime')}
      </AppText>
    );
  }

  const { date, time } = splitLocalTime(localMs);
  return (
    <>
      <AppText variant="displaySmall" isCentered isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {time}
      </AppText>
      <View style={styles.dateRow}>
        <AppText color="onSurfaceVariant">{formatFullDate(parseISO(date))}</AppText>
        {badge}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  noTime: { paddingVertical: SPACING.sm },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
