import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A local date is a `YYYY-MM-DD` calendar day. It never passes through UTC, so no time zone shifts it.

/** Midnight of `localDate` on this phone. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

/** The calendar day of `date` on this phone. */
export function convertToLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
