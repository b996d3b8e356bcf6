import { useEffect, useState } from 'react';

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

  useEffect(() => {
    if (!isLoaded && !hasFailed) loadRecords().catch(() => setHasFailed(true));
  }, [hasFailed, isLoaded, loadRecords]);

  return { hasFailed, retryLoad: () => setHasFailed(false) };
}
