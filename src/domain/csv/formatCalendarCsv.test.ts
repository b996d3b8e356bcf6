import { buildEvent } from '../../../test/support/builders';
import { formatCalendarCsv } from './formatCalendarCsv';

const formatRow = (fields) => formatCalendarCsv([buildEvent(fields)]).split('\r\n')[1];

it('writes only the header for no events', () => {
  expect(formatCalendarCsv([])).toBe('name,date,weekdays,start,action,output,duration\r\n');
});

it.each([
  [{}, 'Morning bell,,1;2;3;4;5,07:45:00,ring,OUT1,00:00:05'],
  [
    { date: '2027-03-20', durationSec: 3690 },
    'Morning bell,2027-03-20,,07:45:00,ring,OUT1,01:01:30',
  ],
  [{ name: 'A&B=1,+%20"\\' }, '"A&B=1,+%20""\\",,1;2;3;4;5,07:45:00,ring,OUT1,00:00:05'],
])('writes the event %j as %s', (fields, expectedRow) => {
  expect(formatRow(fields)).toBe(expectedRow);
});

it('guards the name, the action and the output against formulas', () => {
  expect(formatRow({ name: '=1+1', action: '@ring', output: '-A' })).toBe(
    "'=1+1,,1;2;3;4;5,07:45:00,'@ring,'-A,00:00:05",
  );
});
