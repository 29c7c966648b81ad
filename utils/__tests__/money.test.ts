import { appendDigits, formatMoney, interpretMoneyEdit, MAX_AMOUNT_CENTS, removeLastDigit } from '../money';

const FIFTY = formatMoney(5000, 'en');

describe('formatMoney', () => {
  test.each([
    [123456, 'en', 'R$\u00A01,234.56'],
    [123456, 'pt-BR', 'R$\u00A01.234,56'],
    [5, 'pt-BR', 'R$\u00A00,05'],
    [-2000, 'en', '−R$\u00A020.00'],
  ])('formats %i cents in %s', (cents, locale, expectedText) => {
    expect(formatMoney(cents, locale)).toBe(expectedText);
  });
});

describe('a keypad', () => {
  test('fills digits from the right', () => {
    expect(['2', '0', '00'].reduce(appendDigits, 0)).toBe(2000);
  });

  test('ignores a digit that would pass the limit', () => {
    expect(appendDigits(MAX_AMOUNT_CENTS, '0')).toBe(MAX_AMOUNT_CENTS);
  });

  test('removes the last digit', () => {
    expect(removeLastDigit(2005)).toBe(200);
  });
});

describe('a keystroke in a money field', () => {
  test('is one cent digit in an empty field', () => {
    expect(interpretMoneyEdit('', '2')).toEqual({ cents: 2 });
  });

  test('shifts the digits left', () => {
    expect(interpretMoneyEdit(FIFTY, `${FIFTY}7`)).toEqual({ cents: 50007 });
  });

  test('shifts the digits right when it deletes', () => {
    expect(interpretMoneyEdit(FIFTY, FIFTY.slice(0, -1))).toEqual({ cents: 500 });
  });

  test('starts again from the right when it replaces the selected amount', () => {
    expect(interpretMoneyEdit(FIFTY, '2')).toEqual({ cents: 2 });
  });

  test('is refused past the limit', () => {
    const text = formatMoney(MAX_AMOUNT_CENTS, 'en');

    expect(interpretMoneyEdit(text, `${text}0`)).toEqual({ error: 'amount_too_large' });
  });
});

describe.each([
  ['into an empty field', (text) => interpretMoneyEdit('', text)],
  ['over the selected amount', (text) => interpretMoneyEdit(FIFTY, text)],
  ['after the amount', (text) => interpretMoneyEdit(FIFTY, FIFTY + text)],
])('a paste %s', (_position, pasteText) => {
  test.each([
    ['4,35', 435],
    ['4.35', 435],
    ['50', 5000],
    ['R$ 1.000,00', 100000],
    ['1,000.00', 100000],
  ])('of %s gives %i cents', (text, cents) => {
    expect(pasteText(text)).toEqual({ cents });
  });

  test.each([
    ['1.000', 'ambiguous_amount'],
    ['1,000', 'ambiguous_amount'],
    ['-500', 'invalid_amount'],
    ['fifty', 'invalid_amount'],
    ['100.000,01', 'amount_too_large'],
  ])('of %s is refused as %s', (text, error) => {
    expect(pasteText(text)).toEqual({ error });
  });
});
