import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { CsvRow } from '../../domain/csv/types';
import type { Device } from '../../domain/device';
import { CardSegment, RowCard } from '../common/Card';
import { ExpandableRows } from '../common/ExpandableRows';
import { ListContent } from '../common/ListContent';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/Section';
import { PreviewEventRow } from './PreviewEventRow';
import { truncateValue } from './truncateValue';
import type { CsvPreview } from './useCsvPreview';

const INITIAL_SKIPPED_ROW_COUNT = 3;

interface PreviewEventListProps {
  preview: CsvPreview;
  device: Device | undefined;
  /** Scrolls with the list, above the events. */
  children: ReactNode;
}

function SkippedRows({ rows }: { rows: CsvRow[] }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle title={t('csvImport.skippedRows', { total: rows.length })} />
      <RowCard>
        <ExpandableRows
          items={rows}
          initialCount={INITIAL_SKIPPED_ROW_COUNT}
          renderRow={({ rowNumber, cells }) => (
            <ListRow
              title={t('csvImport.row', { row: rowNumber })}
              description={truncateValue(compact(cells).join(', '))}
            />
          )}
        />
      </RowCard>
    </View>
  );
}

export function PreviewEventList({ preview, device, children }: PreviewEventListProps) {
  const { t } = useTranslation();
  const { events, skippedRows } = preview;
  return (
    <ListContent
      data={events}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{children}</View>
          {events.length > 0 && (
            <View style={styles.section}>
              <SectionTitle title={t('common.eventCount', { count: events.length })} />
            </View>
          )}
        </>
      }
      ListFooterComponent={<SkippedRows rows={skippedRows} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === events.length - 1}>
          <PreviewEventRow event={item} device={device} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  section: { paddingTop: SPACING.sm },
});
