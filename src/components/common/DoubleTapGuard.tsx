import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 350;

/**
 * Covers its parent for a moment after it mounts. Otherwise the second tap of a double tap would
 * press whichever button has just appeared under the finger, such as a confirmation.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
