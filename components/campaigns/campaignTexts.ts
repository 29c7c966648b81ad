import type { TFunction } from 'i18next';
import type { IssuableCampaign } from '@/types/api';
import type { Formatters } from '@/utils/formatters';
import type { Template } from './template/templateValues';

/** How long a voucher issued from this template lasts. */
export function describeValidity(
  t: TFunction,
  { formatDate }: Formatters,
  { validityDays, rules }: Template,
): string {
  if (validityDays !== null) return t('campaigns.validFor', { count: validityDays });
  return rules.expiryDate === null
    ? t('vouchers.expiry.none')
    : t('vouchers.expiry.until', { date: formatDate(rules.expiryDate) });
}

/** "R$ 50.00 · Valid for 30 days". */
export function summarizeCampaign(t: TFunction, formatters: Formatters, campaign: IssuableCampaign): string {
  return `${formatters.formatMoney(campaign.defaultValueCents)} · ${describeValidity(t, formatters, campaign)}`;
}
