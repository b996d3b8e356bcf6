import { saveClockSettings } from '../../../services/device/commands/clock';
import { saveTimeZone } from '../../../services/device/commands/timeZone';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import type { WriteResult } from '../../../services/device/writeAndVerify';
import type { ConfigurationPart, ConfigurationValues } from '../../configurationStore';
import type { Runtime } from '../../runtime';

export type PartResult<Value> = WriteResult<Value> & { expected: Value };

/** A part that had no edit is null. */
export type SaveResults = {
  [Part in ConfigurationPart]: PartResult<ConfigurationValues[Part]> | null;
};

type SaveValue<Value> = (client: DeviceClient, value: Value) => Promise<WriteResult<Value>>;

/** Sends each edited part. An edit stays until the device reports an equal value. */
export async function saveConfiguration(
  { stores }: Runtime,
  client: DeviceClient,
  deviceId: string,
): Promise<SaveResults> {
  const { getConfiguration, updatePart } = stores.configuration.getState();
  const configuration = getConfiguration(deviceId);

  async function savePart<Part extends ConfigurationPart>(
    part: Part,
    saveValue: SaveValue<ConfigurationValues[Part]>,
  ) {
    const expected = configuration[part].edit;
    if (expected === null) return null;
    updatePart(deviceId, part, { isSaving: true });
    try {
      const result = await saveValue(client, expected);
      if (result.status === 'verified') updatePart(deviceId, part, { stored: expected });
      if (result.status === 'mismatch') updatePart(deviceId, part, { stored: result.actual });
      return { ...result, expected };
    } finally {
      updatePart(deviceId, part, { isSaving: false });
    }
  }

  const [clock, timeZone] = await Promise.all([
    savePart('clock', saveClockSettings),
    savePart('timeZone', saveTimeZone),
  ]);
  return { clock, timeZone };
}
