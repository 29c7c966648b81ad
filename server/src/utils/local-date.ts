import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';

// A local date is a `YYYY-MM-DD` string. Arithmetic on it runs in UTC, which has no offset changes.

const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function getLocalDate(instant: Date, timezone: string): string {
  // Constructing a format is far slower than using one. Swedish dates are ISO 8601.
  const format = dateFormats.get(timezone) ?? new Intl.DateTimeFormat('sv', { timeZone: timezone });
  dateFormats.set(timezone, format);
  return format.format(instant);
}

/** 0 is Sunday. */
export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay();
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** The last millisecond of `localDate` in `timezone`. */
export function getEndOfLocalDate(localDate: string, timezone: string): Date {
  const day = new Date(localDate);
  const startOfNextDay = new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate() + 1, timezone);
  return new Date(startOfNextDay.getTime() - 1);
}
