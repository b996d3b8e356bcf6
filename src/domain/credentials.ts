import * as v from 'valibot';
import { countUtf8Bytes, findNonAsciiCharacter } from './text';

export const DEFAULT_HOST = '192.168.4.1';

const MAX_SSID_BYTES = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;
const MAX_PORT = 65_535;

export interface Credentials {
  ssid: string;
  /** Empty for an open network. */
  password: string;
}

export type SsidError = 'empty' | 'tooLong' | 'lineBreak';
export type PasswordError = 'nonAscii' | 'length';

export function getSsidError(ssid: string): SsidError | null {
  if (ssid === '') return 'empty';
  if (/[\r\n]/.test(ssid)) return 'lineBreak';
  if (countUtf8Bytes(ssid) > MAX_SSID_BYTES) return 'tooLong';
  return null;
}

export function getPasswordError(password: string): PasswordError | null {
  if (password === '') return null;
  if (findNonAsciiCharacter(password) !== null) return 'nonAscii';
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    return 'length';
  }
  return null;
}

const ipv4Schema = v.pipe(v.string(), v.ipv4());

/** Whether `host` is an IPv4 address with an optional port. */
export function isValidHost(host: string): boolean {
  const [, address, port = '80'] = /^([\d.]+)(?::([1-9]\d*))?$/.exec(host) ?? [];
  return v.is(ipv4Schema, address) && Number(port) <= MAX_PORT;
}
