import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { type Device, getExpectedSsid } from '../../domain/device';
import { matchesSearch } from '../../domain/search';
import type { ConnectDestination } from '../../navigation/types';
import { CardSegment } from '../common/Card';
import { ListContent } from '../common/ListContent';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';
import { SectionTitle } from '../common/Section';
import { SavedDeviceRow } from './SavedDeviceRow';
import { UnreadableDataNotice } from './UnreadableDataNotice';
import type { ScanState } from './useScan';

const MAX_COUNT_WITHOUT_SEARCH = 8;
// With more rows than this, the scan results under them start outside a small screen.
const MAX_COUNT_WITHOUT_SCROLL = 3;

interface SavedDeviceListProps {
  devices: Device[];
  scan: ScanState;
  destination: ConnectDestination | undefined;
  footer: ReactNode;
}

export function SavedDeviceList({ devices, scan, destination, footer }: SavedDeviceListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Device>>(null);
  const [query, setQuery] = useState('');

  const hasSearch = devices.length > MAX_COUNT_WITHOUT_SEARCH;
  const visibleDevices = devices.filter(
    (device) =>
      !hasSearch ||
      matchesSearch(query, [
        device.name,
        getExpectedSsid(device),
        device.serialNumber,
        device.model,
      ]),
  );
  const nearbySsids = scan.status === 'scanned' ? scan.accessPoints.map(({ ssid }) => ssid) : [];

  useEffect(() => {
    const rowCount = listRef.current?.props.data?.length ?? 0;
    if (scan.status !== 'idle' && rowCount > MAX_COUNT_WITHOUT_SCROLL) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [scan.status]);

  const header = (
    <View>
      <UnreadableDataNotice />
      <SectionTitle title={t('devices.saved', { total: devices.length })} />
      {hasSearch && (
        <View style={styles.search}>
          <SearchField label={t('devices.search')} value={query} onChange={setQuery} />
        </View>
      )}
      {visibleDevices.length === 0 && (
        <Notice tone="neutral" message={t('devices.noMatch', { query })} />
      )}
    </View>
  );

  return (
    <ListContent
      ref={listRef}
      data={visibleDevices}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderItem={({ item: device, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === visibleDevices.length - 1}>
          <SavedDeviceRow
            device={device}
            isInRange={nearbySsids.includes(getExpectedSsid(device))}
            destination={destination}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.xs },
  search: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md, gap: SPACING.md },
});
