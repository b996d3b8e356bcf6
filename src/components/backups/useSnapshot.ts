import type { Device } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { readSnapshot } from '../../stores/actions/backup/readSnapshot';

/** Reads everything that `device` holds. `snapshot` is undefined unless that read is current. */
export function useSnapshot(device: Device) {
  const runtime = useRuntime();
  const query = useDeviceQuery(useDeviceClient(device.id), (client) =>
    readSnapshot(runtime, client, device),
  );
  return { query, snapshot: query.status === 'loaded' ? query.data : undefined };
}
