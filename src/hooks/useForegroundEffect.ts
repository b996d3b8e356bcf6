import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './useRuntime';

/** Runs `onForeground` each time the app becomes active again. */
export function useForegroundEffect(onForeground: () => void): void {
  const { appStateService } = useRuntime().services;
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () =>
      appStateService.subscribe((isActive) => {
        if (isActive) handleForeground();
      }),
    [appStateService],
  );
}
