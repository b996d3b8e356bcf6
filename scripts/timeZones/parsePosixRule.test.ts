import { parsePosixRule } from './parsePosixRule';

it.each([
  ['UTC0', 0],
  ['EST5', -300],
  ['<+0545>-5:45', 345],
])('reads %s as a fixed offset of %d minutes', (text, standardOffsetMin) => {
  expect(parsePosixRule(text)).toEqual({ standardOffsetMin, dstRule: null });
});

it('defaults to a change of one hour at 02:00', () => {
  expect(parsePosixRule('EST5EDT,M3.2.0,M11.1.0').dstRule).toEqual({
    offsetMin: 60,
    start: { month: 3, weekOfMonth: 2, weekday: 7, minuteOfDay: 120 },
    end: { month: 11, weekOfMonth: 1, weekday: 7, minuteOfDay: 120 },
  });
});

it('converts negative daylight saving to the equivalent positive rule', () => {
  expect(parsePosixRule('IST-1GMT0,M10.5.0,M3.5.0/1')).toEqual(
    parsePosixRule('GMT0BST,M3.5.0/1,M10.5.0'),
  );
});

it('rejects a Julian day, which the protocol cannot express', () => {
  expect(() => parsePosixRule('<+0330>-3:30<+0430>,J79/24,J263/24')).toThrow('J79/24');
});
