import { useEffect, useEffectEvent, useState } from 'react';

export interface StorageLoad {
  hasFailed: boolean;
  retryLoad: () => void;
}

/** Calls `loadRecords` until `isLoaded`, for records that start-up does not read. */
export function useStorageLoad(
  isLoaded: boolean,
  loadRecords: () => Promise<unknown>,
): StorageLoad {
  const [hasFailed, setHasFailed] = useState(false);
  const runLoad = useEffectEvent(loadRecords);

  useEffect(() => {
    if (!isLoaded && !hasFailed) runLoad().catch(() => setHasFailed(true));
  }, [hasFailed, isLoaded]);

  return { hasFailed: hasFailed && !isLoaded, retryLoad: () => setHasFailed(false) };
}
