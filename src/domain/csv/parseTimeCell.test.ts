import { parseTimeCell } from './parseTimeCell';

it.each([
  ['7:45', '07:45:00'],
  ['7.45', '07:45:00'],
  ['23:59:59', '23:59:59'],
  ['7:45 AM', '07:45:00'],
  ['1:10pm', '13:10:00'],
  ['8 a.m.', '08:00:00'],
  ['12:05 AM', '00:05:00'],
  ['12:05 PM', '12:05:00'],
])('parses %s as %s', (text, expectedTime) => {
  expect(parseTimeCell(text)).toBe(expectedTime);
});

it.each(['', '8', '24:00', '7:60', '7:45:60', '13:00 PM', '7.5', '0.25'])('rejects %j', (text) => {
  expect(parseTimeCell(text)).toBeNull();
});
