import type { RestoreChange } from '../../../domain/backup/restoreChange';
import type { Device } from '../../../domain/device';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';
import { writeSlot } from '../calendar/writeSlot';
import { writeConfigurationPart } from '../configuration/saveConfiguration';
import { setTimeFromPhone } from '../configuration/setTimeFromPhone';
import { replaceDeviceProfile } from '../profiles/replaceDeviceProfile';
import { saveOutputLabel } from '../remote/saveOutputLabel';

/** Writes one change with the action that its tab uses. */
export async function applyRestoreChange(
  runtime: Runtime,
  client: DeviceClient,
  { device, signal }: { device: Device; signal?: AbortSignal },
  change: RestoreChange,
) {
  const deviceId = device.id;
  switch (change.kind) {
    case 'profile':
      return replaceDeviceProfile(runtime, client, {
        deviceId,
        index: change.profile.index,
        expected: change.profile,
      });
    case 'profileRemoval':
      return replaceDeviceProfile(runtime, client, {
        deviceId,
        index: change.current.index,
        expected: null,
      });
    case 'calendar':
      return writeSlot(runtime, client, {
        device,
        signal,
        slot: change.slot,
        events: change.events,
      });
    case 'calendarRemoval':
      return writeSlot(runtime, client, { device, signal, slot: change.slot, events: [] });
    case 'timeZone':
    case 'clock':
      return writeConfigurationPart(runtime, client, {
        deviceId,
        part: change.kind,
        expected: change.settings,
      });
    case 'time':
      return setTimeFromPhone(runtime, client, device);
    case 'outputLabel':
      await saveOutputLabel(runtime, deviceId, change.output, change.label);
      return { status: 'verified' } as const;
  }
}
