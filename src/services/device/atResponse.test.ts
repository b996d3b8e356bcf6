import { attempt } from 'es-toolkit/util/attempt';
import fc from 'fast-check';
import { parseResponse } from './atResponse';
import { parseIdentification } from './commands/identification';
import { DeviceError } from './DeviceError';

it.each([
  '+X:1\r\nOK\r\n',
  '+X:1\nOK\n',
  '\r\n+X:1\r\n\r\nOK\r\n',
  'AT+X?\r\nready\r\n+X:1\r\nOK\r\n',
])('extracts the record of %j', (body) => {
  expect(parseResponse(body, 1)).toEqual(['+X:1']);
});

it.each(['OK\r\nERROR\r\n', 'OK\r\n+CME ERROR: 4\r\n'])('reports which line %j rejects', (body) => {
  const [error] = attempt(() => parseResponse(body, 3));

  expect(error).toMatchObject({ kind: 'rejected', acknowledgedLineCount: 1 });
});

it.each([
  '',
  'OK\r\n',
  'OK\r\nO',
  'OK\r\nOK\r\nOK\r\n',
  'ERROR\r\nOK\r\n',
  'OK\r\nOK\r\nERROR\r\n',
  '<html>OK</html>',
])('treats %j as invalid for two lines', (body) => {
  const [error] = attempt(() => parseResponse(body, 2));

  expect(error.kind).toBe('invalidResponse');
});

it('gives an identity or a DeviceError for any body', () => {
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom(
        '+ID:1,"a","b","c","d"',
        '+SEQUENCE:1',
        '+CAPS:',
        '+LIMIT:"slotCount",',
        'ERROR',
        '',
      ),
      fc.oneof(fc.constant(''), fc.string()),
    )
    .map((parts) => parts.join(''));
  const property = fc.property(fc.array(lineArbitrary), (lines) => {
    const [error] = attempt(() => parseIdentification(parseResponse(`${lines.join('\n')}\nOK`, 1)));
    return error === null || error instanceof DeviceError;
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
