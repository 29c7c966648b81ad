import { isPresetCategory, type PresetCategory } from '@/components/vouchers/categories';
import { MAX_VALIDITY_DAYS } from '@/constants/limits';
import { VOUCHER_COLORS } from '@/constants/tokens';
import type { Campaign, Rules } from '@/types/api';
import { WEEKDAYS } from '@/utils/dates';
import { parseHexColor } from '@/utils/hexColor';

/** The settings that a campaign gives its vouchers, and that one issue can override. */
export interface Template extends Pick<
  Campaign,
  'category' | 'color' | 'terms' | 'presentationAllowed' | 'validityDays'
> {
  rules: Omit<Rules, 'expiresAt'>;
}

/** A `Template` as the form holds it. */
export interface TemplateValues extends Omit<Template['rules'], 'weekdays'> {
  category: PresetCategory | 'custom';
  customCategory: string;
  colorText: string;
  terms: string;
  presentationAllowed: boolean;
  weekdays: number[];
  expiryType: 'never' | 'days' | 'date';
  validityDaysText: string;
}

const SUGGESTED_VALIDITY_DAYS = 90;

export const DEFAULT_TEMPLATE: Template = {
  category: 'gift',
  color: VOUCHER_COLORS.teal,
  terms: '',
  presentationAllowed: true,
  validityDays: null,
  rules: { minSpendCents: null, maxPerUseCents: null, weekdays: null, expiryDate: null, singleUse: false },
};

export function parseValidityDays(text: string): number | null {
  const dayCount = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return dayCount >= 1 && dayCount <= MAX_VALIDITY_DAYS ? dayCount : null;
}

function getExpiryType({ validityDays, rules }: Template): TemplateValues['expiryType'] {
  if (validityDays !== null) return 'days';
  return rules.expiryDate === null ? 'never' : 'date';
}

export function convertToTemplateValues(template: Template): TemplateValues {
  const { category, rules } = template;
  return {
    category: isPresetCategory(category) ? category : 'custom',
    customCategory: isPresetCategory(category) ? '' : category,
    colorText: template.color,
    terms: template.terms,
    presentationAllowed: template.presentationAllowed,
    minSpendCents: rules.minSpendCents,
    maxPerUseCents: rules.maxPerUseCents,
    weekdays: rules.weekdays ?? WEEKDAYS,
    singleUse: rules.singleUse,
    expiryType: getExpiryType(template),
    validityDaysText: String(template.validityDays ?? SUGGESTED_VALIDITY_DAYS),
    expiryDate: rules.expiryDate,
  };
}

/** Also takes values that do not validate yet, for the preview: an incomplete color is charcoal. */
export function convertToTemplate(values: TemplateValues): Template {
  const { category, weekdays, expiryType } = values;
  return {
    category: category === 'custom' ? values.customCategory.trim() : category,
    color: parseHexColor(values.colorText) ?? VOUCHER_COLORS.charcoal,
    terms: values.terms.trim(),
    presentationAllowed: values.presentationAllowed,
    validityDays: expiryType === 'days' ? parseValidityDays(values.validityDaysText) : null,
    rules: {
      minSpendCents: values.minSpendCents,
      maxPerUseCents: values.maxPerUseCents,
      weekdays: weekdays.length === WEEKDAYS.length ? null : weekdays,
      singleUse: values.singleUse,
      expiryDate: expiryType === 'date' ? values.expiryDate : null,
    },
  };
}
