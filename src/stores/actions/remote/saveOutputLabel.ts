import { setOutputLabel } from '../../../domain/remote/outputLabels';
import type { Runtime } from '../../runtime';

/** Stores `label` on the phone only, so it needs no connection. */
export async function saveOutputLabel(
  { stores }: Runtime,
  deviceId: string,
  output: string,
  label: string,
): Promise<void> {
  const { findDevice, updateDevice } = stores.devices.getState();
  const device = findDevice(deviceId);
  if (!device) return;
  await updateDevice(deviceId, {
    outputLabels: setOutputLabel(device.outputLabels, output, label),
  });
}
