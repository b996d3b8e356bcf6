import { buildEvent } from '../../../test/support/builders';
import { findNextEvent, listEventsOnDate } from './occurrences';

const SUNDAY_NOON = new Date(2027, 0, 10, 12);

it.each([
  [[{}], '2027-01-11T07:45:00'],
  [[{ weekdays: [7] }], '2027-01-17T07:45:00'],
  [[{}, { date: '2027-01-10', startTime: '18:00:00' }], '2027-01-10T18:00:00'],
  [[{ date: '2027-09-01' }], '2027-09-01T07:45:00'],
  [[{ date: '2026-09-01' }], undefined],
])('finds that the next of %j starts at %s', (eventFields, expected) => {
  expect(findNextEvent(eventFields.map(buildEvent), SUNDAY_NOON)?.startsAt).toBe(expected);
});

it('lists the weekly and dated events of a day by time', () => {
  const weeklyEvent = buildEvent({ weekdays: [7], startTime: '10:00:00' });
  const datedEvent = buildEvent({ date: '2027-01-10' });

  expect(listEventsOnDate([buildEvent(), weeklyEvent, datedEvent], SUNDAY_NOON)).toEqual([
    datedEvent,
    weeklyEvent,
  ]);
});
