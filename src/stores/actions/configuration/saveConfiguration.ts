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

const SAVE_FUNCTIONS: { [Part in ConfigurationPart]: SaveValue<ConfigurationValues[Part]> } = {
  clock: saveClockSettings,
  timeZone: saveTimeZone,
};

/** Writes one part and records what the device reads back. */
export async function writeConfigurationPart<Part extends ConfigurationPart>(
  { stores }: Runtime,
  client: DeviceClient,
  {
    deviceId,
    part,
    expected,
  }: { deviceId: string; part: Part; expected: ConfigurationValues[Part] },
): Promise<WriteResult<ConfigurationValues[Part]>> {
  const { updatePart } = stores.configuration.getState();
  updatePart(deviceId, part, { isSaving: true });
  try {
    const result = await SAVE_FUNCTIONS[part](client, expected);
    if (result.status === 'verified') updatePart(deviceId, part, { stored: expected });
    if (result.status === 'mismatch') updatePart(deviceId, part, { stored: result.actual });
    return result;
  } finally {
    updatePart(deviceId, part, { isSaving: false });
  }
}

/** Sends each edited part. An edit stays until the device reports an equal value. */
export async function saveConfiguration(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
): Promise<SaveResults> {
  const configuration = runtime.stores.configuration.getState().getConfiguration(deviceId);

  async function savePart<Part extends ConfigurationPart>(part: Part) {
    const expected = configuration[part].edit;
    if (expected === null) return null;
    const result = await writeConfigurationPart(runtime, client, { deviceId, part, expected });
    return { ...result, expected };
  }

  const [clock, timeZone] = await Promise.all([savePart('clock'), savePart('timeZone')]);
  return { clock, timeZone };
}
