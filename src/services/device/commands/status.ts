import { getUnixTime } from 'date-fns/getUnixTime';
import * as v from 'valibot';
import type { DeviceStatus } from '../../../domain/configuration/status';
import { integerSchema } from '../../../domain/schemas';
import { parseLocalTime } from '../../../domain/timeZone/localTime';
import { parseRecord, parseRecords } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { DeviceClient } from '../DeviceClient';

const countSchema = v.pipe(integerSchema, v.minValue(0));
const localTimeSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}$/),
  v.check((text) => !Number.isNaN(parseLocalTime(text))),
);
const statusRecordSchema = v.tuple([countSchema, v.union([v.literal(''), localTimeSchema])]);
const counterRecordSchema = v.tuple([v.string(), countSchema]);

export function readStatus(client: DeviceClient): Promise<DeviceStatus> {
  return client.sendQuery('AT+STATUS?', (lines) => {
    const [uptimeSec, deviceTime] = parseRecord(lines, 'STATUS', statusRecordSchema);
    const counterRecords = parseRecords(lines, 'COUNTER', counterRecordSchema);
    return {
      uptimeSec,
      deviceTime: deviceTime || null,
      errorCounters: counterRecords.map(([type, count]) => ({ type, count })),
    };
  });
}

export function writeTime(client: DeviceClient, time: Date): Promise<void> {
  return client.sendCommand([formatAtLine('TIME', [getUnixTime(time)])]);
}

export function sendCounterReset(client: DeviceClient): Promise<void> {
  return client.sendCommand(['AT+COUNTERRESET']);
}
