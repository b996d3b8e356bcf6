import fc from 'fast-check';
import { getNextConnectionState } from './connectionState';

const FAILURE_REASONS = ['permission', 'auth', 'notFound', 'noResponse', 'unsupported'];
const TRANSITIONS = [
  ['idle', 'started', 'joining'],
  ['failed', 'started', 'joining'],
  ['joining', 'joined', 'probing'],
  ['joining', 'failed', 'failed'],
  ['probing', 'identified', 'connected'],
  ['probing', 'failed', 'failed'],
  ['connected', 'linkLost', 'lost'],
  ['lost', 'identified', 'connected'],
  ['lost', 'failed', 'failed'],
  ...['idle', 'joining', 'probing', 'connected', 'lost', 'failed'].map((status) => [
    status,
    'disconnected',
    'idle',
  ]),
];

it.each(TRANSITIONS)('moves from %s on %s to %s', (status, type, expected) => {
  expect(getNextConnectionState({ status }, { type, reason: 'auth' }).status).toBe(expected);
});

it('reports any failure of the automatic retry as noResponse', () => {
  const state = getNextConnectionState({ status: 'lost' }, { type: 'failed', reason: 'auth' });

  expect(state).toEqual({ status: 'failed', reason: 'noResponse' });
});

it('makes only legal transitions for any sequence of events', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(...new Set(TRANSITIONS.map(([, type]) => type))),
    reason: fc.constantFrom(...FAILURE_REASONS),
  });
  const property = fc.property(fc.array(eventArbitrary, { minLength: 40 }), (events) => {
    let state = { status: 'idle' };
    for (const event of events) {
      const nextState = getNextConnectionState(state, event);
      if (nextState !== state) {
        expect(TRANSITIONS).toContainEqual([state.status, event.type, nextState.status]);
      }
      state = nextState;
    }
  });

  fc.assert(property, { seed: 1 });
});
