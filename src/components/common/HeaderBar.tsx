import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

/** Unlike Paper's fixed-height Appbar, it grows with large text and with the workspace's lines. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export function HeaderTitle({ children, isCentered }: { children: string; isCentered?: boolean }) {
  return (
    <AppText
      role="heading"
      variant="titleLarge"
      color="onHeader"
      numberOfLines={2}
      isCentered={isCentered}
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
