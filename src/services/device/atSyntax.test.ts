import fc from 'fast-check';
import { formatAtLine, parseFields } from './atSyntax';

it('escapes backslashes, quotes and commas', () => {
  expect(formatAtLine('X', ['a\\b"c,d', -5])).toBe('AT+X="a\\\\b\\"c\\,d",-5');
});

it.each(['a\r\nAT+STOP', 'a\n', 1.5, NaN])('refuses to format the field %j', (field) => {
  expect(() => formatAtLine('X', [field])).toThrow(RangeError);
});

it.each([
  ['1,"a,b",-2', [1, 'a,b', -2]],
  ['"",""', ['', '']],
  ['"90",90', ['90', 90]],
  ['1,,1.5,word', [1, null, null, null]],
  ['', []],
])('parses %j', (text, expected) => {
  expect(parseFields(text)).toEqual(expected);
});

it('parses any formatted fields back', () => {
  const characterArbitrary = fc.oneof(
    fc.constantFrom('\\', '"', ',', ' ', '\u2028'),
    fc.string({ unit: 'binary', maxLength: 1 }).filter((character) => !/[\r\n]/.test(character)),
  );
  const fieldsArbitrary = fc.array(fc.oneof(fc.integer(), fc.string({ unit: characterArbitrary })));
  const property = fc.property(fieldsArbitrary, (fields) => {
    expect(parseFields(formatAtLine('X', fields).slice('AT+X='.length))).toEqual(fields);
  });

  fc.assert(property, { seed: 1 });
});
