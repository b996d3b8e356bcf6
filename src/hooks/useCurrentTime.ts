import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Renders the calling component again every `intervalMs`, so call it in a leaf. */
export function useCurrentTime(intervalMs: number): Date {
  const { getCurrentTime } = useRuntime().services;
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getCurrentTime, intervalMs]);
  return now;
}
