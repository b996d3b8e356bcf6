import { parseDateCell } from './parseDateCell';

it.each([
  '2027-03-20',
  '2027/03/20',
  '20270320',
  '20.03.2027',
  '20.03.2027 r.',
  '20/03/2027',
  '3/20/2027',
  '20 marca 2027',
  '20-Mar-2027',
  'March 20, 2027',
  '2027-03-20 00:00:00',
])('parses %s', (text) => {
  expect(parseDateCell(text)).toEqual(['2027-03-20']);
});

it.each([
  ['03/04/2027', ['2027-04-03', '2027-03-04']],
  ['04/04/2027', ['2027-04-04']],
  ['03.04.2027', ['2027-04-03']],
])('lists the candidates of %s', (text, expectedDates) => {
  expect(parseDateCell(text)).toEqual(expectedDates);
});

it.each(['', '2027-02-29', '20/03/27', '46466', '20 abc 2027', '2027-03-20 08:00'])(
  'rejects %j',
  (text) => {
    expect(parseDateCell(text)).toEqual([]);
  },
);
