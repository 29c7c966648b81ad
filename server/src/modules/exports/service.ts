import type { Readable } from 'node:stream';
import type { Context } from '../../context.ts';
import type { Locale } from '../../db/schema/users.ts';
import { DEFAULT_LOCALE } from '../../mail/layout.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { createPeriod, type Period } from '../reports/period.ts';
import { getAccount } from '../users/service.ts';
import { createCsvStream } from './csv.ts';
import { LABELS } from './labels.ts';
import { exportPurchases } from './purchases.ts';
import { exportTransactions } from './transactions.ts';
import { exportVouchers } from './vouchers.ts';

const EXPORTS = { transactions: exportTransactions, vouchers: exportVouchers, purchases: exportPurchases };
type ExportName = keyof typeof EXPORTS;
export const EXPORT_NAMES = Object.keys(EXPORTS) as ExportName[];

const EARLIEST_DATE = '2000-01-01';

export async function createExportStream(
  { database, clock }: Context,
  { businessId, userId, timezone }: Member,
  name: ExportName,
  query: Partial<Period> & { locale?: Locale | undefined },
): Promise<Readable> {
  const now = clock.getTime();
  const period = createPeriod(query.from ?? EARLIEST_DATE, query.to ?? getLocalDate(now, timezone));
  const locale = query.locale ?? (await getAccount(database, userId)).user.locale ?? DEFAULT_LOCALE;
  // Swedish dates and times are ISO 8601.
  const instantFormat = new Intl.DateTimeFormat('sv', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });

  const table = EXPORTS[name]({
    ...period,
    database,
    businessId,
    timezone,
    now,
    labels: LABELS[locale],
    formatInstant: instantFormat.format,
  });
  return createCsvStream(table, locale);
}
