import { and, count, eq, gte, inArray, lt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { addLocalDays } from '../../utils/local-date.ts';
import type { UpcomingExpiry } from './schemas.ts';

const UPCOMING_EXPIRY_DAY_COUNT = 30;

export const NO_MOVEMENT = {
  issuedCents: 0,
  issuedCount: 0,
  redeemedCents: 0,
  reversedCents: 0,
  cancelledCents: 0,
  unusedRemainderCents: 0,
  expiredCents: 0,
  validatedCents: 0,
};
export type Movement = typeof NO_MOVEMENT;

/** The movement of one campaign in one interval. */
export interface MovementRow extends Partial<Movement> {
  campaignId: string;
  /** Index into `startDates`; -1 for everything before the first. */
  intervalIndex: number;
}

interface MovementQuery {
  businessId: string;
  startDates: string[];
  to: string;
  now: Date;
}

/**
 * Matches vouchers whose balance has expired, whether or not the nightly job has marked them.
 * Expiry writes no ledger row: the frozen balance counts as expired on the voucher's `expiryDate`.
 */
export function hasExpiredBalance(now: Date): SQL | undefined {
  return and(inArray(vouchers.status, ['active', 'expired']), lt(vouchers.expiresAt, now));
}

function sumCents(column: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number);
}

function selectIntervalIndex(dateColumn: SQLWrapper, startDates: string[]): SQL.Aliased<number> {
  return sql<number>`width_bucket(${dateColumn}, ${sql.param(startDates)}::date[]) - 1`.as('interval_index');
}

export async function queryMovements(
  executor: Executor,
  { businessId, startDates, to, now }: MovementQuery,
): Promise<MovementRow[]> {
  const { amountCents, type, reason } = transactions;
  const ledgerRows = executor
    .select({
      campaignId: transactions.campaignId,
      intervalIndex: selectIntervalIndex(transactions.localDate, startDates),
      issuedCents: sumCents(amountCents, eq(type, 'issue')),
      issuedCount: sql`count(*) filter (where ${eq(type, 'issue')})`.mapWith(Number),
      redeemedCents: sumCents(amountCents, eq(type, 'redeem')),
      reversedCents: sumCents(amountCents, eq(type, 'reversal')),
      cancelledCents: sumCents(amountCents, eq(type, 'cancel')),
      unusedRemainderCents: sumCents(amountCents, eq(reason, 'single_use')),
      validatedCents: sumCents(transactions.validatedCents),
    })
    .from(transactions)
    .where(and(eq(transactions.businessId, businessId), lte(transactions.localDate, to)))
    .groupBy((row) => [row.campaignId, row.intervalIndex]);

  const expiryRows = executor
    .select({
      campaignId: vouchers.campaignId,
      intervalIndex: selectIntervalIndex(vouchers.expiryDate, startDates),
      expiredCents: sumCents(vouchers.balanceCents),
    })
    .from(vouchers)
    .where(and(eq(vouchers.businessId, businessId), hasExpiredBalance(now), lte(vouchers.expiryDate, to)))
    .groupBy((row) => [row.campaignId, row.intervalIndex]);

  // The two need no common snapshot, because an expired voucher takes no further transaction.
  return (await Promise.all([ledgerRows, expiryRows])).flat();
}

export async function queryUpcomingExpiry(
  executor: Executor,
  businessId: string,
  today: string,
  now: Date,
): Promise<UpcomingExpiry> {
  const lastDate = addLocalDays(today, UPCOMING_EXPIRY_DAY_COUNT);
  const rows = await executor
    .select({ balanceCents: sumCents(vouchers.balanceCents), voucherCount: count() })
    .from(vouchers)
    .where(
      and(
        eq(vouchers.businessId, businessId),
        eq(vouchers.status, 'active'),
        gte(vouchers.expiresAt, now),
        lte(vouchers.expiryDate, lastDate),
      ),
    );
  return { lastDate, ...getOnlyRow(rows) };
}
