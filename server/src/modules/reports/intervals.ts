import { tz } from '@date-fns/tz';
import {
  eachDayOfInterval,
  eachMonthOfInterval,
  eachWeekOfInterval,
  eachYearOfInterval,
  format,
  type ContextOptions,
  type Interval,
} from 'date-fns';
import { addLocalDays, countDaysBetween } from '../../utils/local-date.ts';
import type { Period } from './period.ts';

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
type IntervalUnit = (typeof INTERVAL_UNITS)[number];

type DateGenerator = (range: Interval, options: ContextOptions<Date>) => Date[];

const START_DATE_GENERATORS: Record<IntervalUnit, DateGenerator> = {
  day: eachDayOfInterval,
  week: eachWeekOfInterval,
  month: eachMonthOfInterval,
  year: eachYearOfInterval,
};

/** The smallest unit whose bars fit a phone's chart. */
export function selectIntervalUnit({ from, to }: Period): IntervalUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= 31) return 'day';
  if (dayCount <= 124) return 'week';
  return dayCount <= 731 ? 'month' : 'year';
}

/** Splits `period` at calendar boundaries. The first and last intervals can be partial. */
export function splitPeriod({ from, to }: Period, unit: IntervalUnit): Period[] {
  const range = { start: new Date(from), end: new Date(to) };
  const laterStartDates = START_DATE_GENERATORS[unit](range, { in: tz('UTC') })
    .slice(1)
    .map((date) => format(date, 'yyyy-MM-dd'));
  return [from, ...laterStartDates].map((startDate, index) => {
    const nextStartDate = laterStartDates[index];
    return { from: startDate, to: nextStartDate ? addLocalDays(nextStartDate, -1) : to };
  });
}
