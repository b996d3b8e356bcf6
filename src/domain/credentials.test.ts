import { getPasswordError, getSsidError, isValidHost } from './credentials';

it.each([
  ['a'.repeat(32), null],
  [' CTRL ', null],
  ['', 'empty'],
  ['ż'.repeat(17), 'tooLong'],
  ['CTRL\r\nAT', 'lineBreak'],
])('classifies the SSID %j as %s', (ssid, expected) => {
  expect(getSsidError(ssid)).toBe(expected);
});

it.each([
  ['', null],
  ['a'.repeat(8), null],
  ['a'.repeat(63), null],
  ['a'.repeat(7), 'length'],
  ['a'.repeat(64), 'length'],
  ['ż'.repeat(8), 'nonAscii'],
])('classifies the password %j as %s', (password, expected) => {
  expect(getPasswordError(password)).toBe(expected);
});

it.each(['127.0.0.1', '127.0.0.1:65535'])('accepts the host %s', (host) => {
  expect(isValidHost(host)).toBe(true);
});

it.each([
  '',
  'localhost',
  '127.0.0',
  '127.0.0.256',
  '127.0.0.01',
  '127.0.0.1:0',
  '127.0.0.1:65536',
  '127.0.0.1/at',
  'a@127.0.0.1',
])('rejects the host %j', (host) => {
  expect(isValidHost(host)).toBe(false);
});
