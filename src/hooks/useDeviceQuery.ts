import { useEffect, useEffectEvent, useState } from 'react';
import type { DeviceClient } from '../services/device/DeviceClient';

export interface DeviceQuery<Data> {
  status: 'offline' | 'loading' | 'loaded' | 'failed';
  /** The last data that loaded. It stays through a refresh, a failure and a lost link. */
  data: Data | undefined;
  /** True while a load that `refreshData` started is running. */
  isRefreshing: boolean;
  refreshData: () => void;
}

interface QueryOutcome {
  client: DeviceClient;
  refreshCount: number;
  status: 'loaded' | 'failed';
}

/** Runs `loadData` on mount, after each reconnect and on `refreshData`. */
export function useDeviceQuery<Data>(
  client: DeviceClient | null,
  loadData: (client: DeviceClient) => Promise<Data>,
): DeviceQuery<Data> {
  const [data, setData] = useState<Data>();
  const [outcome, setOutcome] = useState<QueryOutcome | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);
  const runQuery = useEffectEvent(loadData);

  useEffect(() => {
    if (!client) return;
    let isCurrent = true;
    runQuery(client).then(
      (loadedData) => {
        if (!isCurrent) return;
        setData(loadedData);
        setOutcome({ client, refreshCount, status: 'loaded' });
      },
      () => {
        if (isCurrent) setOutcome({ client, refreshCount, status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [client, refreshCount]);

  const isRefreshPending = refreshCount !== (outcome?.refreshCount ?? 0);
  const onlineStatus = outcome?.client === client && !isRefreshPending ? outcome.status : 'loading';
  return {
    status: client ? onlineStatus : 'offline',
    data,
    isRefreshing: client !== null && isRefreshPending,
    refreshData: () => setRefreshCount((count) => count + 1),
  };
}
