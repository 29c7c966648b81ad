import { parseMoney } from '@/server/src/utils/money';
import type { Locale } from '@/types/api';

export const MAX_AMOUNT_CENTS = 10_000_000;

const FRACTION_DIGITS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const NUMBER_FORMATS: Record<Locale, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en', FRACTION_DIGITS),
  'pt-BR': new Intl.NumberFormat('pt-BR', FRACTION_DIGITS),
};

/** "R$ 1.234,56" or "R$ 1,234.56", with a no-break space. */
export function formatMoney(cents: number, locale: Locale): string {
  return `${cents < 0 ? '−' : ''}R$\u00A0${NUMBER_FORMATS[locale].format(Math.abs(cents) / 100)}`;
}

/** Digits fill from the right. One that would pass the limit is ignored. */
export function appendDigits(cents: number, digits: string): number {
  const nextCents = Number(`${cents}${digits}`);
  return nextCents > MAX_AMOUNT_CENTS ? cents : nextCents;
}

export function removeLastDigit(cents: number): number {
  return Math.floor(cents / 10);
}

type MoneyEdit = { cents: number } | { error: 'ambiguous_amount' | 'invalid_amount' | 'amount_too_large' };

function limitAmount(edit: MoneyEdit): MoneyEdit {
  return 'cents' in edit && edit.cents > MAX_AMOUNT_CENTS ? { error: 'amount_too_large' } : edit;
}

function isOneCharacterShorter(shorterText: string, longerText: string): boolean {
  return [...longerText].some(
    (_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}

/** True when one key can have turned `previousText` into `nextText`. */
export function isKeystroke(previousText: string, nextText: string): boolean {
  return (
    // One key replaces the whole text when that is selected.
    nextText.length <= 1 ||
    isOneCharacterShorter(previousText, nextText) ||
    isOneCharacterShorter(nextText, previousText)
  );
}

/** Interprets a money field's change: one key shifts the digits, and anything else is a paste. */
export function interpretMoneyEdit(previousText: string, nextText: string): MoneyEdit {
  if (isKeystroke(previousText, nextText)) return limitAmount({ cents: Number(nextText.replace(/\D/g, '')) });
  // A paste lands after the text unless that was selected.
  return limitAmount(
    parseMoney(nextText.startsWith(previousText) ? nextText.slice(previousText.length) : nextText),
  );
}
