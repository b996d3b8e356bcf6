import * as v from 'valibot';
import { integerSchema } from '../../../domain/schemas';
import { parseRecord } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { DeviceClient } from '../DeviceClient';

export const STOP_LINE = 'AT+STOP';

export function formatPlayLine(track: number): string {
  return formatAtLine('PLAY', [track]);
}

export function readVolume(client: DeviceClient): Promise<number> {
  return client.sendQuery('AT+VOLUME?', (lines) => {
    const [level] = parseRecord(lines, 'VOLUME', v.tuple([integerSchema]));
    return level;
  });
}

export function writeVolume(
  client: DeviceClient,
  level: number,
  signal?: AbortSignal,
): Promise<void> {
  return client.sendCommand([formatAtLine('VOLUME', [level])], { signal });
}
