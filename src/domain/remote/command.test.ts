import { DOUBLE_TAP_INTERVAL_MS, hasSameTarget, isDoubleTap } from './command';

const ON = { kind: 'on', output: 'OUT1' };
const OFF = { kind: 'off', output: 'OUT1' };

it.each([
  [ON, OFF, true],
  [ON, { kind: 'off', output: 'OUT2' }, false],
  [{ kind: 'play', track: 2 }, { kind: 'stop' }, true],
  [{ kind: 'on', output: 'playback' }, { kind: 'stop' }, false],
])('compares the targets of %j and %j', (first, second, expected) => {
  expect(hasSameTarget(first, second)).toBe(expected);
});

it.each([
  [ON, DOUBLE_TAP_INTERVAL_MS - 1, true],
  [ON, DOUBLE_TAP_INTERVAL_MS, false],
  [ON, -1, false],
  [OFF, 1, false],
])('classifies %j at %i ms after On as a double tap: %s', (command, tappedAtMs, expected) => {
  expect(isDoubleTap({ command: ON, tappedAtMs: 0 }, { command, tappedAtMs })).toBe(expected);
});
