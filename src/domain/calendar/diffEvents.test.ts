import { buildEvent } from '../../../test/support/builders';
import { diffEvents } from './diffEvents';

const before = buildEvent();

it.each([{ startTime: '08:00:00' }, { name: 'Renamed' }, { output: 'OUT2' }, { weekdays: [6] }])(
  'reports %j as a change',
  (fields) => {
    const after = buildEvent(fields);

    expect(diffEvents([before], [after])).toEqual({
      added: [],
      changed: [{ before, after }],
      removed: [],
      unchangedCount: 0,
    });
  },
);

it('reports an unrelated event as an addition and a removal', () => {
  const after = buildEvent({ name: 'Other', startTime: '12:00:00' });

  expect(diffEvents([before], [after])).toMatchObject({
    added: [after],
    changed: [],
    removed: [before],
  });
});

it('reports the second copy of an event as added', () => {
  expect(diffEvents([before], [before, before])).toMatchObject({
    added: [before],
    unchangedCount: 1,
  });
});
