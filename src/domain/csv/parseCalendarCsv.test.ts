import { buildEvent, buildEvents } from '../../../test/support/builders';
import { formatCalendarCsv } from './formatCalendarCsv';
import { parseCalendarCsv } from './parseCalendarCsv';

const HEADER = 'name,date,weekdays,start,action,output,duration';
const ROW = 'Morning bell,,1-3,07:45:00,pulse,OUT2,00:00:09';
const CLEAN_CSV = `${HEADER}\n${ROW}\n`;
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');

const listStarts = (text, options) =>
  parseCalendarCsv(text, options).events.map(({ name, startTime }) => `${name} ${startTime}`);

it.each([
  ['semicolons', SEMICOLON_CSV],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line ends', `${HEADER}\r\n${ROW}\n`],
  ['a sep line', `sep=;\n${SEMICOLON_CSV}`],
  ['title and comment rows', `Bells, 2027, term 1\n# Printed,10:30\n${SEMICOLON_CSV}`],
  ['empty rows', `\n${HEADER}\n\n,,,,,,\n${ROW}\n \n`],
  [
    'reordered upper-case columns',
    'OUTPUT,Start,NAME,Duration,Action,WeekDays\nOUT2,7:45,Morning bell,9,pulse,1;2;3',
  ],
  ['extra columns', `id,${HEADER},end\n1,${ROW},9:00`],
  ['spaces around values', CLEAN_CSV.replaceAll(',', ' , ')],
  ['spaces before quotes', CLEAN_CSV.replace('pulse', ' "pulse"')],
  ['no-break spaces', CLEAN_CSV.replace(' ', '\u00A0')],
  [
    'Polish headers',
    'Nazwa;Data;Dni tygodnia;Początek;Akcja;Wyjście;Czas trwania\nMorning bell;;pn-śr;7:45;Impuls;OUT2;9',
  ],
])('reads a file with %s like a clean one', (_variant, text) => {
  expect(parseCalendarCsv(text)).toMatchObject({
    events: [buildEvent({ weekdays: [1, 2, 3], action: 'pulse', output: 'OUT2', durationSec: 9 })],
    errors: [],
  });
});

describe('columns', () => {
  it('gives Mon-Fri, ring, OUT1 and 5 s to fields with no column', () => {
    expect(parseCalendarCsv('name,start\nMorning bell,7:45').events).toEqual([buildEvent()]);
  });

  it('applies the given defaults', () => {
    const defaults = {
      name: 'Gate',
      weekdays: [6],
      action: 'pulse',
      output: 'OUT4',
      durationSec: 2,
    };

    expect(parseCalendarCsv('time\n7:45', { defaults }).events).toEqual([buildEvent(defaults)]);
  });

  it('applies the given mapping', () => {
    expect(
      listStarts('Period,Start,End\nArt,8:00,8:41', { mapping: { name: 0, start: 2 } }),
    ).toEqual(['Art 08:41:00']);
  });

  it.each(['Art,8:00', 'Timetable\nArt,8:00', 'Fach,Beginn\nArt,8:00'])(
    'maps the columns of %j by their values',
    (text) => {
      expect(listStarts(text)).toEqual(['Art 08:00:00']);
    },
  );

  it('reports an invalid first row in a file with no header', () => {
    expect(parseCalendarCsv('Art,8:75\nMath,9:00').errors).toMatchObject([
      { row: 1, value: '8:75' },
    ]);
  });

  it('does not ring for the length of a period', () => {
    const { events } = parseCalendarCsv('Period,Start,End,Duration\nArt,8:00,8:45,0:45:00');

    expect(events.map(({ durationSec }) => durationSec)).toEqual([5, 5]);
  });
});

describe('end time', () => {
  it.each(['Period,Start,End\nPeriod 1,8:00 AM,8:41 AM', 'Lekcja;Godziny\nPeriod 1;8.00 – 8.41'])(
    'adds a second ring for %j',
    (text) => {
      expect(listStarts(text)).toEqual(['Period 1 08:00:00', 'Period 1 end 08:41:00']);
    },
  );

  it.each([
    ['6:00-7:30 PM', '18:00:00'],
    ['11:30-12:15 PM', '11:30:00'],
  ])('starts the range %s at %s', (range, expectedTime) => {
    expect(listStarts(`Period,Time\nArt,${range}`)[0]).toBe(`Art ${expectedTime}`);
  });

  it('rings once where one period ends and the next starts', () => {
    expect(listStarts('Period,Start,End\nA,8:00,9:00\nB,9:00,10:00')).toEqual([
      'A 08:00:00',
      'B 09:00:00',
      'B end 10:00:00',
    ]);
  });

  it('does not make a valid name too long', () => {
    expect(listStarts('Period,Start,End\nMorning assembly,8:00,9:00')[1]).toBe(
      'Morning assembly 09:00:00',
    );
  });
});

describe('ambiguous values', () => {
  const text = 'date,start,duration\n03/04/2027,1:15,1:30';

  it('are errors until a choice is made', () => {
    expect(parseCalendarCsv(text)).toMatchObject({
      events: [],
      errors: [
        { kind: 'ambiguous', row: 2, column: 'date', value: '03/04/2027' },
        { kind: 'ambiguous', row: 2, column: 'start', value: '1:15' },
        { kind: 'ambiguous', row: 2, column: 'duration', value: '1:30' },
      ],
    });
  });

  it.each([
    [
      { dateOrder: 'dayFirst', dayPeriod: 'am', durationFormat: 'minutesSeconds' },
      { date: '2027-04-03', startTime: '01:15:00', durationSec: 90 },
    ],
    [
      { dateOrder: 'monthFirst', dayPeriod: 'pm', durationFormat: 'hoursMinutes' },
      { date: '2027-03-04', startTime: '13:15:00', durationSec: 5400 },
    ],
  ])('follow the choices %j', (choices, expectedFields) => {
    expect(parseCalendarCsv(text, { choices }).events).toMatchObject([expectedFields]);
  });

  it('do not include an early hour in a 24-hour file', () => {
    expect(listStarts('name,start\nA,5:30\nB,14:00')).toEqual(['A 05:30:00', 'B 14:00:00']);
  });
});

it.each([
  ['A,,1,25:00,ring,OUT1,5', 'invalidTime', 'start', '25:00'],
  ['A,31.02.2027,,8:00,ring,OUT1,5', 'invalidDate', 'date', '31.02.2027'],
  ['A,,0-4,8:00,ring,OUT1,5', 'invalidWeekdays', 'weekdays', '0-4'],
  ['A,,1,8:00,ring,OUT1,long', 'invalidDuration', 'duration', 'long'],
  ['A,2027-03-20,1-5,8:00,ring,OUT1,5', 'dateConflict', 'weekdays', '1-5'],
  ['A,,,8:00,ring,OUT1,5', 'missingValue', 'weekdays', ''],
  ['A,,1,8:00,ring,,5', 'missingValue', 'output', ''],
  ['A,,1,2,8:00,ring,OUT1,5', 'extraCell', 'H', '5'],
])('reports the row %s as %s and keeps the others', (row, kind, column, value) => {
  expect(parseCalendarCsv(`${HEADER}\n\n${row}\n${ROW}`)).toMatchObject({
    events: [{ name: 'Morning bell' }],
    errors: [{ kind, row: 3, column, value }],
  });
});

it('reports an end before the start', () => {
  expect(parseCalendarCsv('Start,End\n9:00,8:00').errors).toEqual([
    { kind: 'endBeforeStart', row: 2, column: 'End', value: '8:00' },
  ]);
});

it('accepts the matching weekday beside a date', () => {
  expect(parseCalendarCsv('name,date,day,start\nMorning bell,20.03.2027,Sat,7:45').events).toEqual([
    buildEvent({ date: '2027-03-20' }),
  ]);
});

it('needs no duration for an instant action', () => {
  expect(parseCalendarCsv('start,action,duration\n8:00,on,').events).toMatchObject([
    { durationSec: 0 },
  ]);
});

it('lists titles, comments and repeated headers as skipped', () => {
  const { skippedRows } = parseCalendarCsv(`Bells\n${CLEAN_CSV}# Term 2\n${CLEAN_CSV}`);

  expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([1, 4, 5]);
});

it.each([
  [{ kind: 'noRows' }, ''],
  [{ kind: 'noRows' }, HEADER],
  [{ kind: 'noTimes' }, 'Shopping list\nMilk'],
  [{ kind: 'notUtf8' }, 'n\0a\0m\0e\0'],
  [{ kind: 'invalidQuotes', row: 3 }, `${CLEAN_CSV}"${ROW}\n${ROW}`],
  [{ kind: 'tooManyRows', rowCount: 1001 }, formatCalendarCsv(buildEvents(1001))],
])('refuses a file with %j', (refusal, text) => {
  expect(parseCalendarCsv(text)).toMatchObject({ events: [], refusal });
});

it('refuses more than 10,000 lines even if they are comments', () => {
  expect(parseCalendarCsv(CLEAN_CSV + '#\n'.repeat(9999)).refusal).toEqual({
    kind: 'tooManyRows',
    rowCount: 10_001,
  });
});

it('does not count the empty rows of a spreadsheet against the line limit', () => {
  expect(parseCalendarCsv(CLEAN_CSV + ',,,,,,\n'.repeat(10_001)).events).toHaveLength(1);
});
