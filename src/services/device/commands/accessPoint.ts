import * as v from 'valibot';
import type { Credentials } from '../../../domain/credentials';
import { booleanFieldSchema, parseRecord } from '../atResponse';
import { formatAtLine } from '../atSyntax';
import type { DeviceClient } from '../DeviceClient';

const PASSWORD_MASK = '***';

export interface AccessPointSettings {
  ssid: string;
  isSecured: boolean;
}

export function readAccessPoint(client: DeviceClient): Promise<AccessPointSettings> {
  return client.sendQuery('AT+AP?', (lines) => {
    const [ssid, isSecured] = parseRecord(lines, 'AP', v.tuple([v.string(), booleanFieldSchema]));
    return { ssid, isSecured };
  });
}

/** The device restarts its access point, so the response may be lost. */
export function writeAccessPoint(client: DeviceClient, credentials: Credentials): Promise<void> {
  const { ssid, password } = credentials;
  return client.sendCommand([formatAtLine('AP', [ssid, password])], {
    logText: formatAtLine('AP', [ssid, PASSWORD_MASK]),
    endsConnection: true,
  });
}
