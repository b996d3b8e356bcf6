import type { StatusReading } from '../../../domain/configuration/status';
import { readStatus } from '../../../services/device/commands/status';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';

export async function refreshStatus(
  { services, stores }: Runtime,
  client: DeviceClient,
  deviceId: string,
): Promise<StatusReading> {
  const status = await readStatus(client);
  const reading = { ...status, readAt: services.getCurrentTime() };
  stores.status.getState().setReading(deviceId, reading);
  return reading;
}
