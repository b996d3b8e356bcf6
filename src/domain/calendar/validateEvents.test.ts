import { buildEvent, buildEvents } from '../../../test/support/builders';
import { DEFAULT_OPTIONS } from '../firmware';
import { validateEvents } from './validateEvents';

const DEVICE = { limits: { maxEventCount: 100 }, options: DEFAULT_OPTIONS };

it.each([
  [100, true],
  [101, false],
])('reports %i events as valid: %s', (eventCount, expected) => {
  expect(validateEvents(buildEvents(eventCount), DEVICE).isValid).toBe(expected);
});

it.each([
  { name: 'Dzwonek ż' },
  { action: 'chime' },
  { output: 'OUT9' },
  { durationSec: 0 },
  { durationSec: 86_400 },
])('names the invalid field of an event with %j', (fields) => {
  const event = buildEvent(fields);

  expect(validateEvents([event], DEVICE).invalidEvents).toEqual([
    { event, fields: Object.keys(fields) },
  ]);
});

it('accepts a duration of 0 for an instant action', () => {
  expect(validateEvents([buildEvent({ action: 'on', durationSec: 0 })], DEVICE).isValid).toBe(true);
});
