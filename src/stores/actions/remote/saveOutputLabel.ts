import { setOutputLabel } from '../../../domain/remote/outputLabels';
import type { Runtime } from '../../runtime';

/** Stores `label` on the phone only, so it needs no connection. */
export function saveOutputLabel(
  { stores }: Runtime,
  deviceId: string,
  output: string,
  label: string,
): Promise<void> {
  return stores.devices.getState().updateDevice(deviceId, ({ outputLabels }) => ({
    outputLabels: setOutputLabel(outputLabels, output, label),
  }));
}
