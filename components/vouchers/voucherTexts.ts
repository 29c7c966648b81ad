import type { TFunction } from 'i18next';
import type { BusinessVoucher, Rules, Voucher } from '@/types/api';
import type { Formatters } from '@/utils/formatters';

const RELATIVE_EXPIRY_DAYS = 7;

export function describeExpiry(
  t: TFunction,
  { formatDate }: Formatters,
  { rules, status, daysUntilExpiry }: Voucher,
): string {
  if (rules.expiryDate === null || daysUntilExpiry === null) return t('vouchers.expiry.none');
  const date = formatDate(rules.expiryDate);
  if (status === 'expired') return t('vouchers.expiry.past', { date });
  if (status !== 'active' || daysUntilExpiry > RELATIVE_EXPIRY_DAYS)
    return t('vouchers.expiry.until', { date });
  if (daysUntilExpiry <= 0) return t('vouchers.expiry.today');
  return daysUntilExpiry === 1
    ? t('vouchers.expiry.tomorrow')
    : t('vouchers.expiry.inDays', { count: daysUntilExpiry });
}

/** One short phrase per rule that limits a debit. */
export function summarizeRules(
  t: TFunction,
  { formatMoney, formatWeekdays }: Formatters,
  rules: Rules,
): string[] {
  return [
    rules.minSpendCents !== null &&
      t('vouchers.ruleSummary.minSpend', { amount: formatMoney(rules.minSpendCents) }),
    rules.maxPerUseCents !== null &&
      t('vouchers.ruleSummary.maxPerUse', { amount: formatMoney(rules.maxPerUseCents) }),
    rules.weekdays !== null && formatWeekdays(rules.weekdays),
    rules.singleUse && t('vouchers.rules.singleUse'),
  ].filter((phrase) => phrase !== false);
}

export function formatMaskedCode({ codeLastFour }: Pick<BusinessVoucher, 'codeLastFour'>): string {
  return `••••${codeLastFour}`;
}
