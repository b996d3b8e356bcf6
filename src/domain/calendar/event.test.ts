import { buildEvent } from '../../../test/support/builders';
import { areEventListsEqual, sortEvents } from './event';

it('sorts weekly events first, then by date, then by time', () => {
  const expected = [
    buildEvent({ startTime: '08:00:00' }),
    buildEvent({ startTime: '20:00:00' }),
    buildEvent({ date: '2027-03-20', startTime: '07:00:00' }),
    buildEvent({ date: '2027-03-20', startTime: '09:00:00' }),
    buildEvent({ date: '2027-04-01', startTime: '06:00:00' }),
  ];

  expect(sortEvents([...expected].reverse())).toEqual(expected);
});

it('compares event lists regardless of order and ids', () => {
  const [first, second] = [buildEvent({ name: 'A' }), buildEvent({ name: 'B' })];

  expect(areEventListsEqual([first, second], [{ ...second, id: '1' }, first])).toBe(true);
});

it('distinguishes lists that repeat different events', () => {
  const [first, second] = [buildEvent({ name: 'A' }), buildEvent({ name: 'B' })];

  expect(areEventListsEqual([first, first, second], [first, second, second])).toBe(false);
});
