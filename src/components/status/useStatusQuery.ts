import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useDeviceClient } from '../../hooks/useConnection';
import { type DeviceQuery, useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshStatus } from '../../stores/actions/configuration/refreshStatus';

/** Reads the status into its store, if the firmware reports one. */
export function useStatusQuery(device: Device): DeviceQuery<unknown> {
  const runtime = useRuntime();
  return useDeviceQuery(useDeviceClient(device.id), async (client) => {
    if (hasCapability(device, 'status')) await refreshStatus(runtime, client, device.id);
  });
}
