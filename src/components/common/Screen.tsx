import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { AppSnackbar } from './AppSnackbar';

interface ScreenProps {
  /** Omitted by a workspace tab. */
  header?: ReactNode;
  /** A BottomBar. It rises with the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** Stacks the floating button, the snackbar and the footer so that none covers another. */
export function Screen({ header, footer, floatingButton, children }: ScreenProps) {
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const { padding, keyboardOverlap } = useBottomInset();
  const keyboardOffset = { opened: keyboardOverlap };
  const [footerHeight, setFooterHeight] = useState(0);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const layout = useMemo(() => ({ footerHeight, overlayHeight }), [footerHeight, overlayHeight]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={styles.fill}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        <KeyboardStickyView offset={keyboardOffset} style={styles.overlay}>
          <View
            style={styles.overlayColumn}
            onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
          >
            {floatingButton}
            {isFocused && <AppSnackbar />}
          </View>
        </KeyboardStickyView>
      </View>
      <KeyboardStickyView
        offset={keyboardOffset}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer || <View style={{ height: padding }} />}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  overlayColumn: {
    ...CONTENT_COLUMN,
    padding: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
