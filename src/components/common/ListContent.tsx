import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';
import type { DeviceQuery } from '../../hooks/useDeviceQuery';
import { useRefreshControl } from './useRefreshControl';

// FlashList's default would keep a row that is added at the top out of view.
const CONTENT_POSITION = { disabled: true };

interface ListContentProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Adds pull-to-refresh. */
  query?: DeviceQuery<unknown>;
}

/** The scrolling column of a screen whose list can be long. Wrap each row in a CardSegment. */
export function ListContent<Item>({ query, ...listProps }: ListContentProps<Item>) {
  const { overlayHeight } = use(ScreenLayoutContext);
  const refreshControl = useRefreshControl(query);
  return (
    <View style={styles.column}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={{ padding: SPACING.lg, paddingBottom: overlayHeight }}
        refreshControl={refreshControl}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { ...CONTENT_COLUMN, flex: 1 } });
