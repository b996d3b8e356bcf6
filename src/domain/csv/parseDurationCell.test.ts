import { parseDurationCell } from './parseDurationCell';

it.each([
  ['0:00:05', [5]],
  ['5', [5]],
  ['5,0', [5]],
  ['5E+00', [5]],
  ['3.600E+03', [3600]],
  ['5 sek.', [5]],
  ['1 h 2 min 3 s', [3723]],
  ['23:59:59', [86_399]],
  ['45:00', [2700]],
  ['1:30', [90, 5400]],
])('parses %s as %j', (text, expectedDurations) => {
  expect(parseDurationCell(text, 'duration')).toEqual(expectedDurations);
});

it.each([
  ['Duration (min)', '2', 120],
  ['DurationMinutes', '2', 120],
  ['Czas [godz.]', '2', 7200],
  ['Duration (hrs)', '2', 7200],
  ['duration_hours', '2', 7200],
  ['Duration (ms)', '9000', 9],
  ['Duration (milliseconds)', '9000', 9],
  ['durationMs', '9000', 9],
  ['Ring timing', '2', 2],
])('takes the unit from the header %s', (header, text, expectedSec) => {
  expect(parseDurationCell(text, header)).toEqual([expectedSec]);
});

it('converts a fraction whose floating-point product is not an integer', () => {
  expect(parseDurationCell('1.1', 'Duration (h)')).toEqual([3960]);
});

it.each(['', '-5', '1.5', '3,000', '86400', '24:00:00', 'about 5'])('rejects %j', (text) => {
  expect(parseDurationCell(text, 'duration')).toEqual([]);
});
