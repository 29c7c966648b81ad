import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';

const CATEGORY_ICONS = {
  food: 'cafe',
  shopping: 'bag-handle',
  beauty: 'sparkles',
  health: 'heart',
  fitness: 'barbell',
  books: 'book',
  entertainment: 'film',
  services: 'construct',
  gift: 'gift',
} satisfies Record<string, IconName>;

export type PresetCategory = keyof typeof CATEGORY_ICONS;
export const PRESET_CATEGORIES = Object.keys(CATEGORY_ICONS) as PresetCategory[];

/** A category is free text; only the presets have a translation and an icon of their own. */
export function isPresetCategory(category: string): category is PresetCategory {
  return (PRESET_CATEGORIES as string[]).includes(category);
}

export function getCategoryIcon(category: string): IconName {
  return isPresetCategory(category) ? CATEGORY_ICONS[category] : 'pricetag';
}

export function getCategoryLabel(t: TFunction, category: string): string {
  return isPresetCategory(category) ? t(`vouchers.categories.${category}`) : category;
}
