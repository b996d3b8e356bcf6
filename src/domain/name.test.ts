import { fixInvalidNames, getNameError, suggestValidName } from './name';

it.each([
  ['Gate', null],
  ['Sixteen chars ok', null],
  ['A&B=1,+%20"\\', null],
  ['', 'empty'],
  ['  ', 'empty'],
  ['Dzwonek ż', 'nonAscii'],
  ['Tab\there', 'nonAscii'],
  [' Gate', 'untrimmed'],
  ['Seventeen chars!!', 'tooLong'],
])('classifies the name %j as %s', (name, expected) => {
  expect(getNameError(name)).toBe(expected);
});

it.each([
  ['Dzwonek ż', 'Dzwonek z'],
  ['Łódź', 'Lodz'],
  ['„Apel” – it’s', '"Apel" - it\'s'],
  ['Bell 🔔 one', 'Bell one'],
  ['Przerwa obiadowa długa', 'Przerwa obiadowa'],
  ['鐘', null],
])('suggests for %j the name %j', (name, expected) => {
  expect(suggestValidName(name)).toBe(expected);
});

it('uses the fallback for a name with no ASCII form', () => {
  expect(fixInvalidNames([{ name: '鐘' }], 'Event')).toEqual([{ name: 'Event' }]);
});
