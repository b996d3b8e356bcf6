import { parseTime } from '../time';
import { calculateDialShift, parseShift } from './shift';

it.each([
  ['02:25', '14:32:08', 5, 12],
  ['14:25', '14:32:59', 5, 12],
  ['02:40', '14:32:00', 0, -8],
  ['11:58', '00:03:00', 0, 5],
  ['12:03', '23:58:00', 0, -5],
  ['02:00', '14:30:00', 700, 10],
  ['03:00', '14:30:00', -700, -10],
])(
  'turns dial %s, device %s and stored %d into %d',
  (dialTime, deviceTime, storedMin, expected) => {
    const reading = {
      dialTimeSec: parseTime(`${dialTime}:00`),
      deviceLocalMs: Date.parse(`2027-01-10T${deviceTime}Z`),
    };
    expect(calculateDialShift(storedMin, reading)).toBe(expected);
  },
);

it.each([
  ['+5', 5],
  ['-720', -720],
  ['−3', -3],
  ['-0', 0],
  ['721', null],
  ['1.5', null],
  ['', null],
])('parses the shift %j as %p', (text, expected) => {
  expect(parseShift(text)).toBe(expected);
});
