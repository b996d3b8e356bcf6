import { type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { ModalCountContext } from '../../context/ModalCountContext';
import { useAppTheme } from '../../hooks/useAppTheme';
import { DoubleTapGuard } from './DoubleTapGuard';

const MAX_DIALOG_WIDTH = 420;

interface AppModalProps {
  placement: 'center' | 'bottom';
  /** Null if neither the backdrop nor the back button closes it. */
  onDismiss: (() => void) | null;
  children: ReactNode;
}

/** The surface of a dialog or a sheet: in the nearest ModalHost, above the keyboard. */
export function AppModal({ placement, onDismiss, children }: AppModalProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const setModalCount = use(ModalCountContext);
  // On iOS Paper splits a surface's style between two views, which breaks relative sizes.
  const [area, setArea] = useState<{ width: number; height: number }>(useWindowDimensions());

  useEffect(() => {
    // A dialog may focus a field of its own.
    if (placement === 'bottom') Keyboard.dismiss();
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [placement, setModalCount]);

  const maxHeight = area.height - insets.top - SPACING.xl;
  const surfaceStyle =
    placement === 'bottom'
      ? {
          ...styles.sheet,
          width: Math.min(area.width, MAX_CONTENT_WIDTH),
          maxHeight,
          paddingBottom: insets.bottom,
        }
      : {
          ...styles.dialog,
          width: Math.min(area.width - 2 * SPACING.lg, MAX_DIALOG_WIDTH),
          maxHeight: maxHeight - insets.bottom,
        };

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
          <Modal
            visible
            dismissable={onDismiss !== null}
            onDismiss={onDismiss ?? undefined}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={placement === 'bottom' && styles.sheetWrapper}
            contentContainerStyle={[surfaceStyle, { backgroundColor: colors.surface }]}
          >
            {children}
          </Modal>
          <DoubleTapGuard />
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetWrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { alignSelf: 'center', borderRadius: RADIUS.sheet },
});
