import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

// Above the width of a tablet in portrait, which gets the whole window.
const MIN_WIDE_WINDOW_WIDTH = 900;

interface PreviewFrameProps {
  sidePanel: ReactNode;
  children: ReactNode;
}

/** In a wide window, shows the app at phone size beside `sidePanel`. */
export function PreviewFrame({ sidePanel, children }: PreviewFrameProps) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={[styles.fullSize, isWide && styles.wideWindow]}>
      <View style={isWide ? styles.phone : styles.fullSize}>{children}</View>
      {isWide && sidePanel}
    </View>
  );
}

const styles = StyleSheet.create({
  fullSize: { flex: 1 },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
    backgroundColor: '#4F5C5F',
  },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
});
