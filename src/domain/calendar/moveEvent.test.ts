import { buildEvent } from '../../../test/support/builders';
import { moveEvent } from './moveEvent';

it.each([
  [{ startTime: '08:00:30' }, 5, { startTime: '08:05:30' }],
  [{ weekdays: [5, 7], startTime: '23:50:00' }, 15, { weekdays: [1, 6], startTime: '00:05:00' }],
  [{ weekdays: [1, 3], startTime: '00:05:00' }, -10, { weekdays: [2, 7], startTime: '23:55:00' }],
  [{ date: '2027-12-31', startTime: '23:59:00' }, 1, { date: '2028-01-01', startTime: '00:00:00' }],
])('moves %j by %i minutes to %j', (fields, offsetMin, expected) => {
  expect(moveEvent(buildEvent(fields), offsetMin)).toEqual(buildEvent(expected));
});
