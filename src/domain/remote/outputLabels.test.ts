import { DEFAULT_OPTIONS } from '../firmware';
import { isDuplicateLabel, setOutputLabel } from './outputLabels';

const GYM = { output: 'OUT2', label: 'Gym' };
const LABELS = [{ output: 'OUT1', label: 'Corridor' }, GYM];

it('replaces the label of one output', () => {
  expect(setOutputLabel(LABELS, 'OUT1', 'Hall')).toEqual([GYM, { output: 'OUT1', label: 'Hall' }]);
});

it.each(['', 'OUT1'])('removes the entry for the label "%s"', (label) => {
  expect(setOutputLabel(LABELS, 'OUT1', label)).toEqual([GYM]);
});

it.each([
  ['gym', true],
  ['OUT2', true],
  ['Corridor', false],
  ['', false],
])('classifies "%s" for OUT1 as a duplicate: %s', (label, expected) => {
  const device = { options: DEFAULT_OPTIONS, outputLabels: LABELS };
  expect(isDuplicateLabel(device, 'OUT1', label)).toBe(expected);
});
