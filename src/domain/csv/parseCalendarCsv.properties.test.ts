import fc from 'fast-check';
import * as v from 'valibot';
import { buildEvent, buildEvents } from '../../../test/support/builders';
import { eventFieldsSchema } from '../calendar/event';
import { ALL_WEEKDAYS, formatIsoDate } from '../date';
import { formatTime, MAX_DURATION_SEC } from '../time';
import { formatCalendarCsv } from './formatCalendarCsv';
import { parseCalendarCsv } from './parseCalendarCsv';

const PARAMETERS = { seed: 20_270_320, numRuns: 500 };

const nameArbitrary = fc
  .oneof(
    fc.string(),
    fc.string({ unit: fc.constantFrom(...'\'=+-@#",;|\t\nż') }),
    fc.constantFrom('A&B=1,+%20"\\', 'name', 'sep=;', '8:00'),
  )
  .map((name) => name.trim());

const eventArbitrary = fc
  .record({
    name: nameArbitrary,
    date: fc.option(
      fc
        .date({ min: new Date(2000, 0), max: new Date(2099, 0), noInvalidDate: true })
        .map(formatIsoDate),
      { freq: 2 },
    ),
    weekdays: fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
    startTime: fc.nat(MAX_DURATION_SEC).map(formatTime),
    action: fc.constantFrom('ring', 'on', 'Chime', '=ring', '-on', "'@off"),
    output: fc.constantFrom('OUT1', 'AUX', '+OUT1', '-OUT2'),
    durationSec: fc.nat(MAX_DURATION_SEC),
  })
  .map(buildEvent);

const createCellArbitrary = (...values) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...values) },
    { weight: 1, arbitrary: fc.string() },
  );

const tableArbitrary = fc
  .array(
    fc.tuple(
      createCellArbitrary('Bell', '#'),
      createCellArbitrary('', '20.03.2027', '03/04/2027', '0000-01-01'),
      createCellArbitrary('', '7;1;1', 'Sat-Mon'),
      createCellArbitrary('7:45', '12 AM', '1:15', '8:00-9:00'),
      createCellArbitrary('5', '0', '1:30', '99:00:00'),
    ),
  )
  .map((rows) => ['name,date,days,start,duration', ...rows].join('\n'));

it('imports an export as the same events', () => {
  fc.assert(
    fc.property(fc.array(eventArbitrary, { minLength: 1 }), (events) => {
      expect(parseCalendarCsv(formatCalendarCsv(events)).events).toEqual(events);
    }),
    PARAMETERS,
  );
});

it('returns valid events, errors or a refusal for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), tableArbitrary), (text) => {
      const { events, errors, refusal } = parseCalendarCsv(text);

      expect(events.filter((event) => !v.is(eventFieldsSchema, event))).toEqual([]);
      expect(events.length + errors.length > 0).toBe(refusal === null);
    }),
    PARAMETERS,
  );
});

it('imports 1,000 events', () => {
  const events = buildEvents(1000);

  expect(parseCalendarCsv(formatCalendarCsv(events)).events).toEqual(events);
});
