import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

/** Puts up to three controls side by side, and wraps them where their labels would not fit. */
export function ControlRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (control) => control && <View style={styles.cell}>{control}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '31%', maxWidth: '100%' },
});
