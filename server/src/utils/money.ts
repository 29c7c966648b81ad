// The app's money input imports this file too, so it must not import anything.

export type ParsedMoney = { cents: number } | { error: 'ambiguous_amount' | 'invalid_amount' };

const CURRENCY_AFFIX = /^(?:R\$|BRL)|(?:R\$|BRL)$/i;

/** One separator before three digits: `1.000` is a thousand in Portuguese and one in English. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part, with its group separators, and the fraction. */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1234,56 or 1234.56
  /^()[.,](\d{1,2})$/, // ,56 or .56
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,56
];

/**
 * Converts an amount in reais, in Brazilian or English notation, to integer cents.
 * Zero is a valid result: the caller checks the range.
 */
export function parseMoney(text: string): ParsedMoney {
  const amountText = text.trim().replace(CURRENCY_AFFIX, '').trim();
  if (AMBIGUOUS_AMOUNT.test(amountText)) return { error: 'ambiguous_amount' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return { error: 'invalid_amount' };

  const [, integerPart = '', fraction = ''] = match;
  const cents = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { cents } : { error: 'invalid_amount' };
}
