import { getAvailableTabs, getInitialTab } from './tabs';

it.each([
  [['audio'], ['remote']],
  [
    ['status', 'wifi'],
    ['wifi', 'config'],
  ],
  [['timeSet', 'unknown'], []],
])('derives from the capabilities %j the tabs %j', (capabilities, expected) => {
  expect(getAvailableTabs(capabilities)).toEqual(expected);
});

it.each([
  ['calendar', 'calendar'],
  ['remote', 'profiles'],
  [null, 'profiles'],
])('with lastTab %s opens %s', (lastTab, expected) => {
  expect(getInitialTab(['profiles', 'calendar'], lastTab)).toBe(expected);
});
