import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { formatOffset } from '../../domain/timeZone/signedTime';
import type { TimeZone } from '../../domain/timeZone/zones';
import { selectLanguage } from '../../locales/i18n';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { CardSegment } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListContent } from '../common/ListContent';
import { RadioRow } from '../common/RadioRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SearchField } from '../common/SearchField';
import { StatusBadge } from '../common/StatusBadge';
import { useTimeZoneSearch } from './useTimeZoneSearch';

interface TimeZonePickerProps {
  selectedTz: string;
  onSelect: (zone: TimeZone) => void;
  onCustomPress: () => void;
}

export function TimeZonePicker({ selectedTz, onSelect, onCustomPress }: TimeZonePickerProps) {
  const { t, i18n } = useTranslation();
  const language = selectLanguage(i18n.language);
  const listRef = useRef<FlashListRef<TimeZone>>(null);
  const [query, setQuery] = useState('');
  const { zones, phoneZone, selectedZone } = useTimeZoneSearch(query, selectedTz, language);
  const phoneBadge = (
    <StatusBadge tone="primary" icon="cellphone" label={t('timeZone.phoneZone')} />
  );

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('timeZone.title')} />}
      footer={
        <BottomBar>
          <AppButton
            mode="outlined"
            icon="tune"
            label={t('timeZone.custom.open')}
            onPress={onCustomPress}
          />
        </BottomBar>
      }
    >
      <View style={styles.search}>
        <SearchField label={t('timeZone.search')} value={query} onChange={changeQuery} />
      </View>
      <ListContent
        ref={listRef}
        data={zones}
        keyExtractor={({ tz }) => tz}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title={t('timeZone.noMatch.title')}
            message={t('timeZone.noMatch.message')}
          />
        }
        renderItem={({ item: zone, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === zones.length - 1}>
            <RadioRow
              title={zone.cityNames[language]}
              description={`UTC${formatOffset(zone.standardOffsetMin)} · ${zone.tz}`}
              badge={zone === phoneZone && phoneBadge}
              isSelected={zone === selectedZone}
              onPress={() => onSelect(zone)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, padding: SPACING.lg, paddingBottom: SPACING.xs },
});
