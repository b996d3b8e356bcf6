import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppButton, type AppButtonProps } from './AppButton';
import type { IconName } from './AppIcon';
import { RowCard } from './Card';
import { IconBadge } from './IconBadge';
import { ListRow, type ListRowProps } from './ListRow';

interface ActionCardProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'badge' | 'children' | 'onPress'
> {
  icon: IconName;
  actions: AppButtonProps[];
  menu: ReactNode;
}

/** A card of a ListContent, with a row of text actions under its facts. */
export function ActionCard({ icon, actions, menu, ...rowProps }: ActionCardProps) {
  return (
    <RowCard style={styles.card}>
      <ListRow {...rowProps} leading={<IconBadge icon={icon} size={48} />} trailing={null} />
      <View style={styles.footer}>
        <View style={styles.actions}>
          {actions.map((action) => (
            <AppButton
              key={action.label}
              accessibilityLabel={`${action.label}: ${rowProps.title}`}
              {...action}
            />
          ))}
        </View>
        {menu}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  footer: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
