import type { TFunction } from 'i18next';
import type { Formatters } from '@/utils/formatters';

/** How long a voucher issued from these settings lasts. */
export function describeValidity(
  t: TFunction,
  { formatDate }: Formatters,
  { validityDays, rules }: { validityDays: number | null; rules: { expiryDate: string | null } },
): string {
  if (validityDays !== null) return t('campaigns.validFor', { count: validityDays });
  return rules.expiryDate === null
    ? t('vouchers.expiry.none')
    : t('vouchers.expiry.until', { date: formatDate(rules.expiryDate) });
}
