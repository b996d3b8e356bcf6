import * as v from 'valibot';
import { timeZoneSettingsSchema } from '../configuration/settings';
import {
  createZoneSettings,
  findTimeZone,
  matchesTimeZone,
  setDstEnabled,
  TIME_ZONES,
} from './zones';

it('holds only zones that the protocol accepts', () => {
  const invalidZones = TIME_ZONES.filter(
    (zone) => !v.is(timeZoneSettingsSchema, createZoneSettings(zone)),
  );
  expect(invalidZones).toEqual([]);
});

it.each([
  ['Asia/Kathmandu', { standardOffsetMin: 345, dstRule: null }],
  ['Australia/Lord_Howe', { standardOffsetMin: 630, dstRule: { offsetMin: 30 } }],
  ['Asia/Jerusalem', { dstRule: { start: { weekday: 4, minuteOfDay: 26 * 60 } } }],
  ['Europe/Dublin', { standardOffsetMin: 0, dstRule: { offsetMin: 60, start: { month: 3 } } }],
])('holds the rule of %s', (tz, expected) => {
  expect(findTimeZone(tz)).toMatchObject(expected);
});

it.each([
  ['Asia/Calcutta', 'Asia/Kolkata', 'Kalkuta'],
  ['Asia/Katmandu', 'Asia/Kathmandu', 'Katmandu'],
  ['Europe/Kiev', 'Europe/Kyiv', 'Kijów'],
])('resolves the former name %s', (formerName, tz, pl) => {
  expect(findTimeZone(formerName)).toMatchObject({ tz, cityNames: { pl } });
});

it.each([
  ['Warszawa', 'Europe/Warsaw'],
  ['Warsaw', 'Europe/Warsaw'],
  ['kijow', 'Europe/Kyiv'],
  ['new york', 'America/New_York'],
  ['+05:45', 'Asia/Kathmandu'],
])('matches the query %s to %s', (query, expectedTz) => {
  const zones = TIME_ZONES.filter((zone) => matchesTimeZone(query, zone));
  expect(zones.map(({ tz }) => tz)).toEqual([expectedTz]);
});

describe('setDstEnabled', () => {
  const warsaw = createZoneSettings(findTimeZone('Europe/Warsaw'));
  const withoutRule = { ...warsaw, dstEnabled: false, dstRule: null };

  it('takes a missing rule from the table', () => {
    expect(setDstEnabled(withoutRule, true)).toEqual(warsaw);
  });

  it('prefers the stored rule to the table', () => {
    const dstRule = { ...warsaw.dstRule, offsetMin: 30 };
    expect(setDstEnabled({ ...withoutRule, dstRule }, true)).toEqual({ ...warsaw, dstRule });
  });

  it('keeps the rule when daylight saving is turned off', () => {
    expect(setDstEnabled(warsaw, false)).toEqual({ ...warsaw, dstEnabled: false });
  });

  it.each(['Etc/UTC', ''])('returns null for the zone %j, which has no rule', (tz) => {
    expect(setDstEnabled({ ...withoutRule, tz }, true)).toBeNull();
  });
});
