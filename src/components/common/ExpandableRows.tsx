import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppButton } from './AppButton';

// The rows are not virtualized, so each press adds a bounded number of them.
const PAGE_SIZE = 50;

interface ExpandableRowsProps<Item> {
  items: Item[];
  initialCount: number;
  renderRow: (item: Item) => ReactNode;
}

/** Shows the first rows of a list that may be long, and a button for more. */
export function ExpandableRows<Item>({
  items,
  initialCount,
  renderRow,
}: ExpandableRowsProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <View>
      {items.slice(0, visibleCount).map((item, index) => (
        <View key={index}>
          {index > 0 && <Divider bold />}
          {renderRow(item)}
        </View>
      ))}
      {items.length > visibleCount && (
        <AppButton
          label={t('common.showMore', { total: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
