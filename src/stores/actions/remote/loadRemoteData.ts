import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Device } from '../../../domain/device';
import { hasCapability } from '../../../domain/firmware';
import { readVolume } from '../../../services/device/commands/audio';
import { readOptions } from '../../../services/device/commands/options';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { Runtime } from '../../runtime';

export async function loadVolume({ stores }: Runtime, client: DeviceClient): Promise<number> {
  const level = await readVolume(client);
  stores.remote.setState({ volume: { client, level } });
  return level;
}

/** Reads the volume and the list of outputs, each only if the firmware has its capability. */
export async function loadRemoteData(
  runtime: Runtime,
  client: DeviceClient,
  device: Device,
): Promise<void> {
  if (hasCapability(device, 'audio')) await loadVolume(runtime, client);
  if (!hasCapability(device, 'outputs')) return;
  const options = await readOptions(client);
  if (isEqual(options, device.options)) return;
  await runtime.stores.devices.getState().updateDevice(device.id, { options });
}
