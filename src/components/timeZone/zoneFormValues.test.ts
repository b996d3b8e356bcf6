import * as v from 'valibot';
import { createZoneSettings, findTimeZone, TIME_ZONES } from '../../domain/timeZone/zones';
import { createZoneFormValues, zoneFormSchema } from './zoneFormValues';

const values = createZoneFormValues(createZoneSettings(findTimeZone('Europe/Warsaw')));

it('accepts the numbers of every zone unchanged', () => {
  const settings = TIME_ZONES.map((zone) => ({ ...createZoneSettings(zone), tz: '' }));
  expect(settings.map((zone) => v.parse(zoneFormSchema, createZoneFormValues(zone)))).toEqual(
    settings,
  );
});

it('ignores an invalid rule while daylight saving is off', () => {
  const input = { ...values, dstEnabled: false, dstRule: { ...values.dstRule, offsetMin: '' } };
  expect(v.parse(zoneFormSchema, input).dstRule).toBeNull();
});

it.each([
  ['an offset of zero', { offsetMin: '0' }],
  ['an end on the day of the start', { end: values.dstRule.start }],
  ['a start at hour 168', { start: { ...values.dstRule.start, minuteOfDay: '168' } }],
])('rejects a rule with %s', (_name, changes) => {
  expect(v.is(zoneFormSchema, { ...values, dstRule: { ...values.dstRule, ...changes } })).toBe(
    false,
  );
});
