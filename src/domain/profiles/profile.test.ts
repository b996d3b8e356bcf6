import { buildProfile } from '../../../test/support/builders';
import { DEFAULT_OPTIONS } from '../firmware';
import { findFreeIndex, findInvalidProfileFields } from './profile';

const GATE = buildProfile({ durationSec: 90 });

it.each([
  [{}, []],
  [{ name: 'Dzwonek ż' }, ['name']],
  [{ inputNo: 0 }, ['inputNo']],
  [{ inputNo: 5 }, ['inputNo']],
  [{ durationSec: 0 }, ['durationSec']],
  [{ action: 'toggle', durationSec: 0 }, []],
])('lists the invalid fields of a profile with %j', (changes, expected) => {
  const device = { options: DEFAULT_OPTIONS, limits: { inputCount: 4 } };
  expect(findInvalidProfileFields({ ...GATE, ...changes }, device)).toEqual(expected);
});

it.each([
  [[], 1],
  [[1, 3], 2],
  [[1, 2, 3], undefined],
])('finds the lowest free index with %j in use', (indexes, expected) => {
  const profiles = indexes.map((index) => ({ ...GATE, index }));
  expect(findFreeIndex(profiles, 3)).toBe(expected);
});
