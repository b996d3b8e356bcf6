import { splitIntoBatches } from './splitIntoBatches';

it.each([
  [['ab', 'cd', 'ef'], 8, [['ab', 'cd'], ['ef']]],
  [['ab', 'żd'], 8, [['ab'], ['żd']]],
  [['ab', 'cd'], null, [['ab'], ['cd']]],
])('splits %j at %s bytes with terminators into %j', (lines, maxRequestBytes, expected) => {
  expect(splitIntoBatches(lines, maxRequestBytes)).toEqual(expected);
});
