import * as v from 'valibot';
import type { ProfileFields } from '../../../domain/profiles/profile';
import { integerSchema, positiveIntegerSchema } from '../../../domain/schemas';
import { parseRecords } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { DeviceClient } from '../DeviceClient';

const profileRecordSchema = v.pipe(
  v.tuple([
    positiveIntegerSchema,
    v.string(),
    integerSchema,
    v.string(),
    v.string(),
    integerSchema,
  ]),
  v.transform(([index, name, inputNo, action, output, durationSec]) => ({
    index,
    name,
    inputNo,
    action,
    output,
    durationSec,
  })),
);

export function readProfiles(client: DeviceClient): Promise<ProfileFields[]> {
  return client.sendQuery('AT+PROFILE?', (lines) =>
    parseRecords(lines, 'PROFILE', profileRecordSchema),
  );
}

export function writeProfile(client: DeviceClient, profile: ProfileFields): Promise<void> {
  const { index, name, inputNo, action, output, durationSec } = profile;
  return client.sendCommand([
    formatAtLine('PROFILE', [index, name, inputNo, action, output, durationSec]),
  ]);
}

export function clearProfile(client: DeviceClient, index: number): Promise<void> {
  return client.sendCommand([formatAtLine('PROFILEDEL', [index])]);
}
