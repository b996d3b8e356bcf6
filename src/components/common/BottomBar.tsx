import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ButtonRow } from './ButtonRow';
import { DisabledReason } from './DisabledReason';
import { DoubleTapGuard } from './DoubleTapGuard';

interface BottomBarProps {
  /** Why a button is disabled. */
  hint?: string | null;
  children: ReactNode;
}

export function BottomBar({ hint, children }: BottomBarProps) {
  const { colors } = useAppTheme();
  const { padding } = useBottomInset();
  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: padding }}>
      <Divider bold />
      <View style={styles.content}>
        {hint ? <DisabledReason text={hint} /> : null}
        <ButtonRow>{children}</ButtonRow>
      </View>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
});
