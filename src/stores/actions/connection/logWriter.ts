import { noop } from 'es-toolkit/function/noop';
import type { CommandLogResult } from '../../../domain/commandLog';
import type { Runtime } from '../../runtime';

/** Buffers entries while the device has no record, so that no log outlives its device. */
export function createLogWriter({ stores }: Runtime, deviceId: string) {
  const pendingEntries: { command: string; result: CommandLogResult }[] = [];
  const isDeviceSaved = () => stores.devices.getState().findDevice(deviceId) !== undefined;

  function flushEntries() {
    if (!isDeviceSaved()) return;
    for (const { command, result } of pendingEntries.splice(0)) {
      // The log is diagnostic: a failed write must not fail the command that it describes.
      stores.commandLog
        .getState()
        .appendEntry(deviceId, command, result, isDeviceSaved)
        .catch(noop);
    }
  }

  return {
    flushEntries,
    addEntry(command: string, result: CommandLogResult) {
      pendingEntries.push({ command, result });
      flushEntries();
    },
  };
}
