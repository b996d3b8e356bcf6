import { addWeeks } from 'date-fns/addWeeks';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { uniq } from 'es-toolkit/array/uniq';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { EventFields } from '../../domain/calendar/event';
import { buildWeekLayout } from '../../domain/calendar/weekLayout';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { AppButton } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DateSheet } from '../common/DateSheet';
import { WeekGrid } from './WeekGrid';

interface WeekCardProps {
  events: EventFields[];
  device: Device | undefined;
  selectedDate: Date;
  onSelectDate: (date: Date) => void;
}

export function WeekCard({ events, device, selectedDate, onSelectDate }: WeekCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getColor, getLabel } = useOutputs(device);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = device?.options ?? DEFAULT_OPTIONS;
  const layout = useMemo(
    () => buildWeekLayout(events, options, selectedDate),
    [events, options, selectedDate],
  );

  const monday = startOfISOWeek(selectedDate);
  const sunday = endOfISOWeek(selectedDate);
  const weekText =
    monday.getMonth() === sunday.getMonth()
      ? `${formatDate(monday, 'd')}–${formatDate(sunday, 'd MMMM yyyy')}`
      : `${formatDate(monday, 'd MMM')} – ${formatDate(sunday, 'd MMM yyyy')}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppIconButton
          icon="chevron-left"
          color="onSurface"
          accessibilityLabel={t('events.week.previous')}
          onPress={() => onSelectDate(addWeeks(selectedDate, -1))}
        />
        <AppButton
          label={weekText}
          accessibilityLabel={`${t('events.week.jump')}: ${weekText}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.weekButton}
        />
        <AppIconButton
          icon="chevron-right"
          color="onSurface"
          accessibilityLabel={t('events.week.next')}
          onPress={() => onSelectDate(addWeeks(selectedDate, 1))}
        />
      </View>
      <WeekGrid
        layout={layout}
        device={device}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
      />
      <View style={styles.legend}>
        {uniq(events.map(({ output }) => output))
          .sort()
          .map((output) => (
            <View key={output} style={styles.legendEntry}>
              <View style={[styles.legendDot, { backgroundColor: getColor(output) }]} />
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {getLabel(output)}
              </AppText>
            </View>
          ))}
      </View>
      {isPickerOpen && (
        <DateSheet
          title={t('events.week.jump')}
          value={selectedDate}
          onSubmit={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekButton: { flexShrink: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    padding: SPACING.md,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
});
