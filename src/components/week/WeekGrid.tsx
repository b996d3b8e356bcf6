import { isSameDay } from 'date-fns/isSameDay';
import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACING } from '../../constants/layout';
import { HOUR_STEP, type WeekLayout } from '../../domain/calendar/weekLayout';
import type { Device } from '../../domain/device';
import { padToTwoDigits } from '../../domain/time';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { DAY_CHART_HEIGHT, DayChart } from './DayChart';

// Half a line of the hour axis, which centres its first and last label on the chart's edges.
const CHART_INSET = 8;
// The largest scale at which seven day names fit a 320 dp screen.
const MAX_FONT_SCALE = 1.3;

interface WeekGridProps {
  layout: WeekLayout;
  device: Device | undefined;
  selectedDate: Date;
  onSelectDate: (date: Date) => void;
}

export function WeekGrid({ layout, device, selectedDate, onSelectDate }: WeekGridProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatWeekday } = useFormatters();
  const { days, startHour, endHour } = layout;

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.axis}>
        {range(startHour, endHour + 1, HOUR_STEP).map((hour) => (
          <AppText
            key={hour}
            variant="labelSmall"
            color="onSurfaceVariant"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {`${padToTwoDigits(hour)}:00`}
          </AppText>
        ))}
      </View>
      {days.map(({ date, eventCount, blocks }, index) => {
        const isSelected = isSameDay(date, selectedDate);
        const backgroundColor = isSelected ? colors.primaryContainer : colors.background;
        return (
          <TouchableRipple
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatWeekday(index + 1, 'long')}, ${t('common.eventCount', { count: eventCount })}`}
            onPress={() => onSelectDate(date)}
            style={styles.day}
          >
            <>
              <AppText
                variant="labelMedium"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                isCentered
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatWeekday(index + 1, 'short')}
              </AppText>
              <View style={[styles.column, { backgroundColor }]}>
                <DayChart blocks={blocks} device={device} startHour={startHour} endHour={endHour} />
              </View>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: SPACING.sm },
  axis: {
    height: DAY_CHART_HEIGHT + 2 * CHART_INSET,
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
  day: { flex: 1, gap: SPACING.xs, paddingHorizontal: 2 },
  column: { paddingVertical: CHART_INSET, paddingHorizontal: 2, borderRadius: 6 },
});
