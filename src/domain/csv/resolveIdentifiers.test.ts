import { formats as english } from '../../locales/en/formats';
import { formats as polish } from '../../locales/pl/formats';
import { DEFAULT_OPTIONS } from '../firmware';
import { resolveAction, resolveOutput } from './resolveIdentifiers';

it.each([
  ...Object.entries(english.actions),
  ...Object.entries(polish.actions),
  ['ring', 'ring.'],
  ['ring', 'Ｒｉｎｇ'],
  ['Chime', 'Chime'],
])('resolves the action %s from %s', (expectedAction, text) => {
  expect(resolveAction(text, undefined)).toBe(expectedAction);
});

it.each([
  ['out 2', 'OUT2'],
  ['swiatlo', 'OUT3'],
  ['OUT1', 'OUT1'],
  ['Hall', 'Hall'],
  ['AUX', 'AUX'],
])('resolves the output %s to %s', (text, expectedOutput) => {
  const outputLabels = [
    { output: 'OUT2', label: 'OUT1' },
    { output: 'OUT3', label: 'Światło' },
    { output: 'OUT4', label: 'Hall' },
    { output: 'OUT5', label: 'Hall' },
  ];

  expect(resolveOutput(text, { options: DEFAULT_OPTIONS, outputLabels })).toBe(expectedOutput);
});
