import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';
import type { Locale } from '@/types/api';
import { parseLocalDate } from './dates';
import { formatMoney } from './money';

export interface Formatters {
  locale: Locale;
  formatMoney(cents: number): string;
  /** "15 Jan 2027", from `YYYY-MM-DD`. */
  formatDate(localDate: string): string;
  /** "15 Jan 2027", in the phone's time zone. */
  formatInstantDate(instant: string): string;
  /** "Today, 09:41" or "2 Jan, 14:05", in the phone's time zone. */
  formatInstant(instant: string | number): string;
  /** "Today", "Yesterday" or "2 Jan", in the phone's time zone. */
  formatRecentDay(instant: string | number): string;
  /** "09:41", in the phone's time zone. */
  formatTime(instant: string | number): string;
  /** 0 is Sunday. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** "Mon–Fri" or "Mon, Wed". */
  formatWeekdays(weekdays: number[]): string;
}

const DATE_LOCALES = { en: enUS, 'pt-BR': ptBR };
/** date-fns 'EEEEEE' has three letters in Portuguese and two in English. */
const WEEKDAY_PATTERNS = {
  en: { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' },
  'pt-BR': { narrow: 'EEEEE', short: 'EEEEEE', long: 'EEEE' },
};

export function createFormatters(locale: Locale, t: TFunction): Formatters {
  const formatPattern = (date: Date | string | number, pattern: string): string =>
    format(date, pattern, { locale: DATE_LOCALES[locale] });

  function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
    // 1 January 2023 was a Sunday.
    const name = formatPattern(new Date(2023, 0, 1 + weekday), WEEKDAY_PATTERNS[locale][width]).replace(
      'sab',
      'sáb',
    );
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

  function formatRecentDay(instant: string | number): string {
    const now = new Date();
    const dayCount = differenceInCalendarDays(now, instant);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    return formatPattern(
      instant,
      new Date(instant).getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy',
    );
  }

  return {
    locale,
    formatMoney: (cents) => formatMoney(cents, locale),
    formatDate: (localDate) => formatPattern(parseLocalDate(localDate), 'd MMM yyyy'),
    formatInstantDate: (instant) => formatPattern(instant, 'd MMM yyyy'),
    formatInstant: (instant) => `${formatRecentDay(instant)}, ${formatPattern(instant, 'HH:mm')}`,
    formatRecentDay,
    formatTime: (instant) => formatPattern(instant, 'HH:mm'),
    formatWeekday,
    formatWeekdays(weekdays) {
      const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'));
      const isRange =
        weekdays.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
      return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
    },
  };
}
