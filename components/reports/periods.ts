import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { convertToLocalDate, parseLocalDate } from '@/utils/dates';
import type { Formatters } from '@/utils/formatters';

/** Local dates of the business, both inclusive. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_CHOICES = ['thisMonth', 'lastMonth', 'last90Days', 'thisYear', 'custom'] as const;
export type PeriodChoice = (typeof PERIOD_CHOICES)[number];

const PRESET_RANGES = {
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  last90Days: (today) => [subDays(today, 89), today],
  thisYear: (today) => [startOfYear(today), today],
} satisfies Partial<Record<PeriodChoice, (today: Date) => [Date, Date]>>;

export function getPresetPeriod(preset: keyof typeof PRESET_RANGES, today: string): Period {
  const [firstDay, lastDay] = PRESET_RANGES[preset](parseLocalDate(today));
  return { from: convertToLocalDate(firstDay), to: convertToLocalDate(lastDay) };
}

export function formatPeriod({ formatDate }: Formatters, { from, to }: Period): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}
