import type { Locale } from '../db/schema/users.ts';

export interface MailFormats {
  formatMoney(amountCents: number): string;
  formatLocalDate(localDate: string): string;
  formatInstant(instant: Date, timezone: string): string;
}

function createFormats(locale: Locale): MailFormats {
  const amountFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  // A local date parses as midnight in UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    formatMoney: (amountCents) => `R$\u00a0${amountFormat.format(amountCents / 100)}`,
    formatLocalDate: (localDate) => dateFormat.format(new Date(localDate)),
    formatInstant: (instant, timeZone) =>
      instant.toLocaleString(locale, { dateStyle: 'long', timeStyle: 'short', timeZone }),
  };
}

export const MAIL_FORMATS: Record<Locale, MailFormats> = {
  en: createFormats('en'),
  'pt-BR': createFormats('pt-BR'),
};
