import { buildEvent } from '../../../test/support/builders';
import { DEFAULT_OPTIONS } from '../firmware';
import { findEventWarnings } from './warnings';

const NOW = new Date(2027, 0, 10, 12);
const SUNDAY_NIGHT = { weekdays: [7], startTime: '23:59:30', durationSec: 60 };

it.each([
  [
    'an overlap across the end of the week',
    [SUNDAY_NIGHT, { weekdays: [1], startTime: '00:00:10' }],
    ['overlap', 'overlap'],
  ],
  ['events that only touch', [{}, { startTime: '07:45:05' }], [undefined, undefined]],
  ['events on different outputs', [{}, { output: 'OUT2' }], [undefined, undefined]],
  ['events on different weekdays', [{ weekdays: [1] }, { weekdays: [2] }], [undefined, undefined]],
  [
    'two short events inside a long one',
    [{ durationSec: 7200 }, { startTime: '08:00:00' }, { startTime: '09:00:00' }],
    ['overlap', 'overlap', 'overlap'],
  ],
  [
    'a dated event during a weekly one',
    [SUNDAY_NIGHT, { date: '2027-01-18', startTime: '00:00:10' }],
    [undefined, 'overlap'],
  ],
  [
    'dated events across midnight',
    [
      { ...SUNDAY_NIGHT, date: '2027-01-17' },
      { date: '2027-01-18', startTime: '00:00:10' },
    ],
    ['overlap', 'overlap'],
  ],
  [
    'dated events a week apart',
    [{ date: '2027-01-18' }, { date: '2027-01-25' }],
    [undefined, undefined],
  ],
  [
    'the stored duration of an instant action',
    [{ action: 'on', durationSec: 3600 }, { startTime: '08:00:00' }],
    [undefined, undefined],
  ],
  ['events that differ only in name', [{ name: 'A' }, { name: 'B' }], ['duplicate', 'duplicate']],
  ['a date in the past', [{ date: '2027-01-09' }], ['past']],
  ['a later time today', [{ date: '2027-01-10', startTime: '13:00:00' }], [undefined]],
])('classifies %s', (_description, eventFields, expected) => {
  const events = eventFields.map(buildEvent);

  const warnings = findEventWarnings(events, DEFAULT_OPTIONS, NOW);

  expect(events.map((event) => warnings.get(event))).toEqual(expected);
});
