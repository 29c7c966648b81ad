import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A local date is a `YYYY-MM-DD` calendar day. It never passes through UTC, so no time zone shifts it.

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** On a narrower screen the seven circles do not fit beside their label. */

/** Midnight of `localDate` on this phone. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

/** The calendar day of `date` on this phone. */
export function convertToLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
