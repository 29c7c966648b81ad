import { TZDate } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// A local date is a `YYYY-MM-DD` string. Arithmetic on it runs in UTC, which has no offset changes.

interface Conversion {
  format: Intl.DateTimeFormat;
  epochMinute: number;
  localDate: string;
}

/** By time zone. Formatting is slow, and a date changes only on a whole minute. */
const latestConversions = new Map<string, Conversion>();

export function getLocalDate(instant: Date, timezone: string): string {
  const epochMinute = Math.floor(instant.getTime() / millisecondsInMinute);
  const latest = latestConversions.get(timezone);
  if (latest?.epochMinute === epochMinute) return latest.localDate;

  // Swedish dates are ISO 8601.
  const format = latest?.format ?? new Intl.DateTimeFormat('sv', { timeZone: timezone });
  const localDate = format.format(instant);
  latestConversions.set(timezone, { format, epochMinute, localDate });
  return localDate;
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
