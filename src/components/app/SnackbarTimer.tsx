import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;

/** Announces and expires each message once. The snackbar itself remounts on every navigation. */
export function SnackbarTimer() {
  const { message, dismissMessage } = useStore(useRuntime().stores.snackbar);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs =
      message.tone === 'error' || message.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => dismissMessage(message), durationMs);
    return () => clearTimeout(timer);
  }, [dismissMessage, message]);

  return null;
}
