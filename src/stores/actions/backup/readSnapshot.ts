import type { DeviceSnapshot } from '../../../domain/backup/backup';
import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import { readClockSettings } from '../../../services/device/commands/clock';
import { readTimeZone } from '../../../services/device/commands/timeZone';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import { readAllSlots } from '../calendar/readSlots';
import { refreshProfiles } from '../profiles/refreshProfiles';

export async function readSnapshot(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
): Promise<DeviceSnapshot> {
  return {
    profiles: hasCapability(device, 'profiles')
      ? await refreshProfiles(runtime, client, device.id)
      : [],
    eventsBySlot: await readAllSlots(runtime, client, device),
    timeZone: hasCapability(device, 'timeZone') ? await readTimeZone(client) : null,
    clock: hasCapability(device, 'clock') ? await readClockSettings(client) : null,
  };
}
