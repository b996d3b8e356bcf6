import { DeviceError } from '../DeviceError';
import { parseIdentification } from './identification';

const REQUIRED_LINES = ['+ID: 1,"BC-8","2.4.1","BC8-1","Bells","extra"', '+SEQUENCE:7'];

it('applies the default to each limit that is absent', () => {
  const { identity } = parseIdentification([...REQUIRED_LINES, '+LIMIT:"slotCount",4']);

  expect(identity.limits).toEqual({
    maxProfileCount: 8,
    inputCount: 4,
    slotCount: 4,
    maxEventCount: 100,
    trackCount: 1,
    maxVolume: 30,
    maxRequestBytes: null,
  });
});

it.each(['+FUTURE:"unterminated', '+LIMIT:"future","text"'])('ignores the line %s', (line) => {
  expect(parseIdentification([...REQUIRED_LINES, line])).toEqual(
    parseIdentification(REQUIRED_LINES),
  );
});

it.each([
  ['another protocol version', ['+ID:2,"BC-8","2.4.1","BC8-1","Bells"', '+SEQUENCE:0']],
  ['a missing field', ['+ID:1,"BC-8"', '+SEQUENCE:0']],
  ['a mistyped limit', [...REQUIRED_LINES, '+LIMIT:"slotCount","4"']],
  ['no +ID line', []],
])('rejects %s', (_description, lines) => {
  expect(() => parseIdentification(lines)).toThrow(DeviceError);
});
