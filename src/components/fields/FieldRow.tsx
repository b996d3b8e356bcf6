import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';

const MIN_FIELD_WIDTH = 140;

/** Puts fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => field && <View style={cellStyle}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
