import * as v from 'valibot';
import { type DeviceIdentity, deviceLimitsSchema } from '../../../domain/firmware';
import { integerSchema } from '../../../domain/schemas';
import { parseRecord, parseRecords, validateRecord } from '../atResponse';

const PROTOCOL_VERSION = 1;

const idRecordSchema = v.tuple([
  v.literal(PROTOCOL_VERSION),
  v.string(),
  v.string(),
  v.pipe(v.string(), v.nonEmpty()),
  v.string(),
]);

/** Parses the response to `AT+ID?`. */
export function parseIdentification(lines: string[]): {
  identity: DeviceIdentity;
  lastSequence: number;
} {
  const [, model, firmware, serialNumber, defaultName] = parseRecord(lines, 'ID', idRecordSchema);
  const [lastSequence] = parseRecord(lines, 'SEQUENCE', v.tuple([integerSchema]));
  const capabilities = parseRecords(lines, 'CAPS', v.array(v.string())).flat();
  const limitEntries = parseRecords(lines, 'LIMIT', v.tuple([v.string(), v.unknown()]));
  const limits = validateRecord('LIMIT', deviceLimitsSchema, Object.fromEntries(limitEntries));
  return {
    identity: { model, firmware, serialNumber, defaultName, capabilities, limits },
    lastSequence,
  };
}
