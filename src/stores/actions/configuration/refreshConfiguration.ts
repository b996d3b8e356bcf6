import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import { readClockSettings } from '../../../services/device/commands/clock';
import { readTimeZone } from '../../../services/device/commands/timeZone';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import { refreshStatus } from './refreshStatus';

/** Reads the status and the settings. A failed read rejects, and does not stop the others. */
export async function refreshConfiguration(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
): Promise<void> {
  const { updatePart } = runtime.stores.configuration.getState();
  await Promise.all([
    hasCapability(device, 'status') && refreshStatus(runtime, client, device.id),
    hasCapability(device, 'clock') &&
      readClockSettings(client).then((stored) => updatePart(device.id, 'clock', { stored })),
    hasCapability(device, 'timeZone') &&
      readTimeZone(client).then((stored) => updatePart(device.id, 'timeZone', { stored })),
  ]);
}
