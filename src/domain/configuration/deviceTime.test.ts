import { getDeviceLocalMs, getTimeDifferenceSec, isZoneDifference } from './deviceTime';

const readAt = new Date(2027, 0, 10, 23, 59, 50, 400);

it('extrapolates the time across midnight', () => {
  const reading = { deviceTime: '2027-01-10T23:59:50', readAt };
  const now = new Date(readAt.getTime() + 15_000);
  expect(getDeviceLocalMs(reading, now)).toBe(Date.parse('2027-01-11T00:00:05Z'));
});

it.each([
  ['2027-01-11T00:01:20', 90],
  ['2027-01-10T22:59:50', -3600],
  [null, null],
])('computes for the device time %p a difference of %p seconds', (deviceTime, expected) => {
  expect(getTimeDifferenceSec({ deviceTime, readAt })).toBe(expected);
});

it.each([
  [-3602, true],
  [20_700, true],
  [3, false],
  [300, false],
  [172_800, false],
])('classifies %d seconds as a zone difference: %p', (differenceSec, expected) => {
  expect(isZoneDifference(differenceSec, 5)).toBe(expected);
});
