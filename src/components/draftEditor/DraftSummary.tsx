import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { EventFields } from '../../domain/calendar/event';
import { findNextEvent } from '../../domain/calendar/occurrences';
import type { Device } from '../../domain/device';
import { shortenTime } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { StatusBadge } from '../common/StatusBadge';

const REFRESH_INTERVAL_MS = 30_000;

interface DraftSummaryProps {
  events: EventFields[];
  device: Device | undefined;
  warningCount: number;
}

export function DraftSummary({ events, device, warningCount }: DraftSummaryProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const next = useMemo(() => findNextEvent(events, now), [events, now]);
  const limit = device?.limits.maxEventCount;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <AppText color="onSurfaceVariant" style={styles.nextEvent}>
          {next
            ? t('events.next', {
                name: next.event.name,
                day: formatRelativeDay(parseISO(next.startsAt), now),
                time: shortenTime(next.event.startTime),
              })
            : t('events.noNext')}
        </AppText>
        <AppText color={events.length > (limit ?? Infinity) ? 'error' : 'onSurfaceVariant'}>
          {limit === undefined
            ? t('common.eventCount', { count: events.length })
            : t('events.usage', { eventCount: events.length, limit })}
        </AppText>
      </View>
      {warningCount > 0 && (
        <StatusBadge
          tone="warning"
          icon="alert"
          label={t('events.warningCount', { count: warningCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.sm },
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.md },
  nextEvent: { flex: 1 },
});
