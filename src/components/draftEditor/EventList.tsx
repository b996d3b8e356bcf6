import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { CalendarEvent } from '../../domain/calendar/draft';
import { getDateRuleKey } from '../../domain/calendar/event';
import { listEventsOnDate } from '../../domain/calendar/occurrences';
import { findEventWarnings } from '../../domain/calendar/warnings';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { groupByKey } from '../../domain/groupByKey';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { CardSegment } from '../common/Card';
import { ListContent } from '../common/ListContent';
import { SectionTitle } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { WeekCard } from '../week/WeekCard';
import { DraftSummary } from './DraftSummary';
import { EventRow } from './EventRow';
import { InvalidNamesNotice } from './InvalidNamesNotice';
import { useFixNames } from './useFixNames';

interface EventListProps {
  draftId: string;
  events: CalendarEvent[];
  device: Device | undefined;
  selectedIds: string[] | null;
  onOpen: (eventId: string) => void;
  onToggle: (eventId: string) => void;
}

function listGroupRows(group: CalendarEvent[]) {
  return group.map((event, index) => ({
    event,
    isFirst: index === 0,
    isLast: index === group.length - 1,
  }));
}

/** Groups by date rule: the weekly rules by their first day, then the dates. */
function listAllRows(events: CalendarEvent[]) {
  const groups = [...groupByKey(events, getDateRuleKey)].map(([key, group]) => ({ key, group }));
  return sortBy(groups, [({ group }) => group[0]?.dateMode === 'date', 'key']).flatMap(
    ({ group }) => listGroupRows(group),
  );
}

/** The List and Week views of a draft. Both end in one virtualized list of events. */
export function EventList({
  draftId,
  events,
  device,
  selectedIds,
  onOpen,
  onToggle,
}: EventListProps) {
  const { t } = useTranslation();
  const { formatDateRule, formatFullDate } = useFormatters();
  const { getCurrentTime } = useRuntime().services;
  const fixNames = useFixNames(draftId);
  const [view, setView] = useState<'list' | 'week'>('list');
  const [selectedDate, setSelectedDate] = useState(getCurrentTime);
  const options = device?.options ?? DEFAULT_OPTIONS;

  const warnings = useMemo(
    () => findEventWarnings(events, options, getCurrentTime()),
    [events, options, getCurrentTime],
  );
  const rows = useMemo(
    () =>
      view === 'list' ? listAllRows(events) : listGroupRows(listEventsOnDate(events, selectedDate)),
    [events, selectedDate, view],
  );

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        value={view}
        options={[
          { value: 'list', label: t('events.listView') },
          { value: 'week', label: t('events.weekView') },
        ]}
        onChange={setView}
      />
      <InvalidNamesNotice events={events} onFixAll={fixNames} />
      {view === 'list' ? (
        <DraftSummary events={events} device={device} warningCount={warnings.size} />
      ) : (
        <View style={styles.week}>
          <WeekCard
            events={events}
            device={device}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
          <SectionTitle
            title={`${formatFullDate(selectedDate)} · ${t('common.eventCount', { count: rows.length })}`}
          />
        </View>
      )}
    </View>
  );

  return (
    <ListContent
      data={rows}
      keyExtractor={({ event }) => event.id}
      ListHeaderComponent={header}
      renderItem={({ item: { event, isFirst, isLast } }) => (
        <>
          {view === 'list' && isFirst && (
            <View style={styles.groupTitle}>
              <SectionTitle title={formatDateRule(event)} />
            </View>
          )}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <EventRow
              event={event}
              device={device}
              warning={warnings.get(event)}
              isSelected={selectedIds?.includes(event.id)}
              onOpen={onOpen}
              onToggle={onToggle}
            />
          </CardSegment>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  week: { gap: SPACING.sm },
  groupTitle: { paddingTop: SPACING.sm },
});
