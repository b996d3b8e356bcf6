import { formatOffset, parseSignedTime } from './signedTime';

it.each([
  ['+05:45', 345],
  ['-3:30', -210],
  ['−00:30', -30],
  ['26', 1560],
  [' 2:00 ', 120],
  ['-0', 0],
  ['', null],
  ['1:60', null],
  ['5.5', null],
])('parses %j as %p', (text, expected) => {
  expect(parseSignedTime(text)).toBe(expected);
});

it.each([
  [0, '+00:00'],
  [345, '+05:45'],
  [-30, '-00:30'],
])('formats an offset of %d minutes as %s', (offsetMin, expected) => {
  expect(formatOffset(offsetMin)).toBe(expected);
});
