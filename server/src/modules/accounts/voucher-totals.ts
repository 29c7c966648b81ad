import { and, count, eq, type SQL } from 'drizzle-orm';
import { selectSum } from '../../db/aggregates.ts';
import { getOnlyRow, type Executor } from '../../db/database.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { selectEffectiveStatus } from '../vouchers/records.ts';
import type { VoucherTotals } from './schemas.ts';

/** Totals the vouchers that match `condition` and are active at `now`. */
export function sumActiveVouchers(executor: Executor, condition: SQL, now: Date): Promise<VoucherTotals> {
  return executor
    .select({
      voucherCount: count(),
      balanceCents: selectSum(vouchers.balanceCents),
    })
    .from(vouchers)
    .where(and(condition, eq(selectEffectiveStatus(now), 'active')))
    .then(getOnlyRow);
}
