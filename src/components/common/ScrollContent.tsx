import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';
import type { DeviceQuery } from '../../hooks/useDeviceQuery';
import { useRefreshControl } from './useRefreshControl';

// Room under the focused field for its error message.
const FIELD_CLEARANCE = 56;

interface ScrollContentProps {
  /** Adds pull-to-refresh. */
  query?: DeviceQuery<unknown>;
  children: ReactNode;
}

/** The scrolling column of a screen. It keeps the focused field above the keyboard and footer. */
export function ScrollContent({ query, children }: ScrollContentProps) {
  const { footerHeight, overlayHeight } = use(ScreenLayoutContext);
  const refreshControl = useRefreshControl(query);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: overlayHeight }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SPACING.lg, flexGrow: 1, gap: SPACING.md },
});
