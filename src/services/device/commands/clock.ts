import * as v from 'valibot';
import { type ClockSettings, clockSettingsSchema } from '../../../domain/configuration/settings';
import { parseRecord } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { DeviceClient } from '../DeviceClient';
import { writeAndVerify, type WriteResult } from '../writeAndVerify';

const clockRecordSchema = v.tuple([v.string(), clockSettingsSchema.entries.shiftMin]);

export function readClockSettings(client: DeviceClient): Promise<ClockSettings> {
  return client.sendQuery('AT+CLOCK?', (lines) => {
    const [mechanism, shiftMin] = parseRecord(lines, 'CLOCK', clockRecordSchema);
    return { mechanism, shiftMin };
  });
}

export function saveClockSettings(
  client: DeviceClient,
  settings: ClockSettings,
): Promise<WriteResult<ClockSettings>> {
  const { mechanism, shiftMin } = settings;
  return writeAndVerify({
    expected: settings,
    writeValue: () => client.sendCommand([formatAtLine('CLOCK', [mechanism, shiftMin])]),
    readValue: () => readClockSettings(client),
  });
}
