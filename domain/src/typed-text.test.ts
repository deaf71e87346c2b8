import { parseWholeNumber, plainCode, plainForm } from './typed-text';

describe('an address', () => {
  test('full-width letters become plain ones', () => {
    expect(plainForm('ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ')).toBe('sam@example.com');
  });

  test('direction marks and spaces from a paste are dropped', () => {
    expect(plainForm('\u200f \u202asam@example.com\u202c\u00a0')).toBe('sam@example.com');
  });
});

describe('a code', () => {
  test.each([
    ['small letters', 'abc234'],
    ['spaces', ' ABC 234\n'],
    ['a hyphen', 'ABC-234'],
    ['the dash that a keyboard makes of a hyphen', 'ABC – 234'],
    ['full-width characters', 'ａｂｃ－２３４'],
    ['Arabic-Indic digits', 'ABC٢٣٤'],
    ['Devanagari digits', 'ABC२३४'],
  ])('it can be typed with %s', (_how, typed) => {
    expect(plainCode(typed)).toBe('ABC234');
  });
});

describe('a whole number', () => {
  test.each([
    [' 90 ', 90],
    ['٩٠', 90],
    ['۹۰', 90],
    ['९०', 90],
    ['９０', 90],
    ['1,000', 1000],
    ['1.000', 1000],
    ['1\u202f000', 1000],
    ['١٬٠٠٠', 1000],
    ['1,00,000', 100_000],
  ])('%j is %i', (typed, number) => {
    expect(parseWholeNumber(typed)).toBe(number);
  });

  test.each(['', ' ', '1.5', '1,50', '0.500', '-3', '1e3', '0x10', '12 points'])('%j is not one', (typed) => {
    expect(parseWholeNumber(typed)).toBeNaN();
  });
});
