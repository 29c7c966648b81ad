import { and, between, count, eq, gte } from 'drizzle-orm';
import { selectSum } from '../../db/aggregates.ts';
import { getOnlyRow, type Executor } from '../../db/database.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { addLocalDays } from '../../utils/local-date.ts';
import type { UpcomingExpiry } from './schemas.ts';

const UPCOMING_EXPIRY_DAY_COUNT = 30;

export async function queryUpcomingExpiry(
  executor: Executor,
  businessId: string,
  today: string,
  now: Date,
): Promise<UpcomingExpiry> {
  const lastDate = addLocalDays(today, UPCOMING_EXPIRY_DAY_COUNT);
  const rows = await executor
    .select({ balanceCents: selectSum(vouchers.balanceCents), voucherCount: count() })
    .from(vouchers)
    .where(
      and(
        eq(vouchers.businessId, businessId),
        eq(vouchers.status, 'active'),
        gte(vouchers.expiresAt, now),
        between(vouchers.expiryDate, today, lastDate),
      ),
    );
  return { lastDate, ...getOnlyRow(rows) };
}
