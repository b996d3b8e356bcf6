import * as v from 'valibot';
import type { DeviceOptions } from '../../../domain/firmware';
import { booleanFieldSchema, parseRecords } from '../atResponse';
import type { DeviceClient } from '../DeviceClient';

const actionRecordSchema = v.tuple([v.string(), booleanFieldSchema]);
const nameRecordSchema = v.tuple([v.string()]);

export function readOptions(client: DeviceClient): Promise<DeviceOptions> {
  return client.sendQuery('AT+OPTIONS?', (lines) => ({
    actions: parseRecords(lines, 'ACTION', actionRecordSchema).map(([name, isInstant]) => ({
      name,
      isInstant,
    })),
    outputs: parseRecords(lines, 'OUTPUT', nameRecordSchema).flat(),
    mechanisms: parseRecords(lines, 'MECHANISM', nameRecordSchema).flat(),
  }));
}
