import { parseWeekdaysCell } from './parseWeekdaysCell';

it.each([
  '1;2;3;4;5',
  '12345',
  '1-5',
  'Mon-Fri',
  'Monday to Friday',
  'pn-pt',
  'pon. – pt.',
  'od poniedziałku do piątku',
  'Dni robocze',
])('parses %s as Monday to Friday', (text) => {
  expect(parseWeekdaysCell(text)).toEqual([1, 2, 3, 4, 5]);
});

it.each([
  ['1;2;3', [1, 2, 3]],
  ['Środa', [3]],
  ['Mon, Wed and Fri', [1, 3, 5]],
  ['Sat-Mon', [1, 6, 7]],
  ['Every day', [1, 2, 3, 4, 5, 6, 7]],
])('parses %s as %j', (text, expectedWeekdays) => {
  expect(parseWeekdaysCell(text)).toEqual(expectedWeekdays);
});

it.each(['', '0', '8', 'T', 'Mon-', '1-3-5', 'Mon, holiday', '01-May'])('rejects %j', (text) => {
  expect(parseWeekdaysCell(text)).toBeNull();
});
