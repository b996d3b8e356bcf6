import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

interface RowWithActionProps {
  action: ReactNode;
  children: ReactNode;
}

/** Puts a button beside a pressable row. A screen reader could not reach one inside it. */
export function RowWithAction({ action, children }: RowWithActionProps) {
  if (!action) return children;
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: { flex: 1, marginRight: -SPACING.lg },
});
