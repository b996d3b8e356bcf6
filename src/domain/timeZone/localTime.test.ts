import { findNextDstChange, getZoneLocalMs } from './localTime';
import { createZoneSettings, findTimeZone } from './zones';

const getSettings = (tz) => createZoneSettings(findTimeZone(tz));

it.each([
  ['Europe/Warsaw', '2027-01-10T12:00Z', '2027-03-28T01:00Z'],
  ['Europe/Warsaw', '2027-07-01T12:00Z', '2027-10-31T01:00Z'],
  ['Europe/Warsaw', '2027-10-31T01:00Z', '2028-03-26T01:00Z'],
  ['Asia/Jerusalem', '2027-01-10T12:00Z', '2027-03-26T00:00Z'],
  ['America/Nuuk', '2027-01-10T12:00Z', '2027-03-28T01:00Z'],
])('finds the change of %s after %s at %s', (tz, now, expected) => {
  expect(findNextDstChange(getSettings(tz), new Date(now)).unixMs).toBe(Date.parse(expected));
});

it('finds no change while daylight saving is off', () => {
  const settings = { ...getSettings('Europe/Warsaw'), dstEnabled: false };
  expect(findNextDstChange(settings, new Date('2027-01-10'))).toBeUndefined();
});

it.each([
  ['Australia/Sydney', '2027-04-25', 600],
  ['Australia/Sydney', '2027-01-10', 660],
  ['Europe/Warsaw', '2027-10-25', 120],
  ['Europe/Dublin', '2027-07-01', 60],
  ['Australia/Lord_Howe', '2027-01-10', 660],
])('gives %s on %s an offset of %d minutes', (tz, date, offsetMin) => {
  const now = new Date(date);
  expect(getZoneLocalMs(getSettings(tz), now) - now.getTime()).toBe(offsetMin * 60_000);
});
