import { addFormulaGuard, removeFormulaGuard } from './formulaGuard';

describe.each([
  ['=A1', "'=A1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@A', "'@A"],
  ["'=A1", "''=A1"],
  ["'tis", "'tis"],
  ['A=1', 'A=1'],
])('%s', (text, guardedText) => {
  it(`is guarded as ${guardedText}`, () => {
    expect(addFormulaGuard(text)).toBe(guardedText);
  });

  it(`is restored from ${guardedText}`, () => {
    expect(removeFormulaGuard(guardedText)).toBe(text);
  });
});
