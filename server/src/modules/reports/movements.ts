import { and, eq, inArray, lt, max, sql, type SQL } from 'drizzle-orm';
import { selectSum } from '../../db/aggregates.ts';
import { getOnlyRow, type Executor } from '../../db/database.ts';
import { dailyMovements } from '../../db/schema/movements.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';

const NO_MOVEMENT = {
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
const MOVEMENT_FIELDS = Object.keys(NO_MOVEMENT) as (keyof Movement)[];

/** The movement of one campaign in one interval. */
export interface MovementRow extends Movement {
  campaignId: string;
  /** Index into `startDates`; -1 for everything before the first. */
  intervalIndex: number;
}

/** A business's history through the day `to`. */
interface History {
  businessId: string;
  to: string;
  now: Date;
}

export function sumMovements(rows: Movement[]): Movement {
  const total = { ...NO_MOVEMENT };
  for (const row of rows) {
    for (const field of MOVEMENT_FIELDS) total[field] += row[field];
  }
  return total;
}

export function computeBalanceChange(movement: Movement): number {
  const { issuedCents, redeemedCents, reversedCents, cancelledCents, expiredCents } = movement;
  return issuedCents - redeemedCents + reversedCents - cancelledCents - expiredCents;
}

/**
 * Matches vouchers whose balance has expired, whether or not the nightly job has marked them.
 * Expiry writes no ledger row: the frozen balance counts as expired on the voucher's `expiryDate`.
 */
export function hasExpiredBalance(now: Date): SQL | undefined {
  return and(inArray(vouchers.status, ['active', 'expired']), lt(vouchers.expiresAt, now));
}

export async function getLastCachedDate(executor: Executor, businessId: string): Promise<string> {
  const rows = await executor
    .select({ localDate: max(dailyMovements.localDate) })
    .from(dailyMovements)
    .where(eq(dailyMovements.businessId, businessId));
  return getOnlyRow(rows).localDate ?? '-infinity';
}

/** Computes the rows of `dailyMovements`, with its columns in its order, for the days after `afterDate`. */
export function selectMovementsAfter({ businessId, to, now }: History, afterDate: string): SQL {
  return sql`
    select
      ${businessId}::uuid, local_date, campaign_id,
      coalesce(sum(amount_cents) filter (where type = 'issue'), 0),
      count(*) filter (where type = 'issue'),
      coalesce(sum(amount_cents) filter (where type = 'redeem'), 0),
      coalesce(sum(amount_cents) filter (where type = 'reversal'), 0),
      coalesce(sum(amount_cents) filter (where type = 'cancel'), 0),
      coalesce(sum(amount_cents) filter (where reason = 'single_use'), 0),
      coalesce(sum(amount_cents) filter (where type = 'expiry'), 0),
      sum(validated_cents)
    from (
      select local_date, campaign_id, type, reason, amount_cents, validated_cents
      from ${transactions}
      where business_id = ${businessId} and local_date > ${afterDate} and local_date <= ${to}
      union all
      select expiry_date, campaign_id, 'expiry', null, balance_cents, 0
      from ${vouchers}
      where business_id = ${businessId} and expiry_date > ${afterDate} and expiry_date <= ${to}
        and ${hasExpiredBalance(now)}
    ) as entries
    group by local_date, campaign_id`;
}

/** Totals the history by campaign, in the intervals that begin at `startDates`, for all campaigns by default. */
export async function queryMovements(
  executor: Executor,
  history: History,
  { startDates = [], campaignIds }: { startDates?: string[]; campaignIds?: string[] },
): Promise<MovementRow[]> {
  const lastCachedDate = await getLastCachedDate(executor, history.businessId);
  const movements = sql`(
    select * from ${dailyMovements}
    where business_id = ${history.businessId} and local_date <= least(${lastCachedDate}::date, ${history.to})
    union all ${selectMovementsAfter(history, lastCachedDate)}
  ) as ${dailyMovements}`;

  const totals = MOVEMENT_FIELDS.map((field) => [field, selectSum(dailyMovements[field])]);
  return executor
    .select({
      campaignId: sql<string>`campaign_id`,
      intervalIndex: sql<number>`width_bucket(local_date, ${sql.param(startDates)}::date[]) - 1`.as(
        'interval_index',
      ),
      ...(Object.fromEntries(totals) as Record<keyof Movement, SQL<number>>),
    })
    .from(movements)
    .where(campaignIds && inArray(dailyMovements.campaignId, campaignIds))
    .groupBy((row) => [row.campaignId, row.intervalIndex]);
}
