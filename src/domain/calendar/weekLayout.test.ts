import { buildEvent } from '../../../test/support/builders';
import { DEFAULT_OPTIONS } from '../firmware';
import { buildWeekLayout } from './weekLayout';

function buildLayout(eventFields) {
  return buildWeekLayout(eventFields.map(buildEvent), DEFAULT_OPTIONS, new Date(2027, 0, 13));
}

it('extends a 5-second bell to a visible length', () => {
  const [{ startSec, endSec }] = buildLayout([{ durationSec: 5 }]).days[0].blocks;

  expect(endSec - startSec).toBe(600);
});

it('counts a dated event only in its own week', () => {
  const { days } = buildLayout([{ date: '2027-01-15' }, { date: '2027-01-22' }]);

  expect(days.map(({ eventCount }) => eventCount)).toEqual([0, 0, 0, 0, 1, 0, 0]);
});

it('continues an event from Sunday night on Monday', () => {
  const { days } = buildLayout([{ weekdays: [7], startTime: '23:00:00', durationSec: 7200 }]);

  expect(days[0].blocks).toMatchObject([{ startSec: 0, endSec: 3600 }]);
});

it('gives simultaneous outputs a column each', () => {
  const { days } = buildLayout([{}, { output: 'OUT2' }]);

  expect(days[0].blocks).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
  ]);
});

it('widens the hour range to every block', () => {
  expect(buildLayout([{ startTime: '05:59:00' }, { startTime: '23:59:00' }])).toMatchObject({
    startHour: 3,
    endHour: 24,
  });
});
