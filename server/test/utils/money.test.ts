import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseMoney } from '../../src/utils/money.ts';

describe('parseMoney', () => {
  test.each([
    ['4,35', 435],
    ['4.35', 435],
    ['4,5', 450],
    ['50', 5000],
    ['50,', 5000],
    [',50', 50],
    ['0', 0],
    ['R$ 1.000,00', 100_000],
    ['r$50', 5000],
    [' 50,00 BRL ', 5000],
    ['1,000.00', 100_000],
    ['1 234,56', 123_456],
    ['1.000.000', 100_000_000],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseMoney(text)).toEqual({ cents: expectedCents });
  });

  test.each(['1.000', '1,000', 'R$ 25.500'])('reports %j as ambiguous', (text) => {
    expect(parseMoney(text)).toEqual({ error: 'ambiguous_amount' });
  });

  test.each([
    '',
    ',',
    'R$',
    'fifty',
    '-5',
    '(5,00)',
    '1e3',
    '0,125',
    '1234.567',
    '1.23,45',
    '1.000.00',
    '5 0',
    'US$ 5',
    '9'.repeat(20),
  ])('reports %j as invalid', (text) => {
    expect(parseMoney(text)).toEqual({ error: 'invalid_amount' });
  });

  test.each(['pt-BR', 'en'])('reads back every amount formatted for %s', (locale) => {
    const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' });
    fc.assert(
      fc.property(fc.nat(1_000_000_000), (cents) => {
        expect(parseMoney(formatter.format(cents / 100))).toEqual({ cents });
      }),
    );
  });

  test('returns an error or non-negative integer cents for any text', () => {
    const unit = fc.constantFrom(...'0123456789.,- R$e');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const result = parseMoney(text);
        return 'error' in result || (Number.isSafeInteger(result.cents) && result.cents >= 0);
      }),
    );
  });
});
