import { and, eq, inArray, isNull, gte, or, sql, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { Executor } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { transactions, type CancelReason } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import { lockLinkedPurchases, setPurchaseLinks } from './purchase-links.ts';

interface Cancellation {
  reason: Exclude<CancelReason, 'single_use'>;
  actorUserId: string | null;
  now: Date;
}

/**
 * Cancels the vouchers that match `condition`. A used voucher is cancelled too, so that no reversal
 * can revive it. Expired and cancelled ones are final and are skipped. A customer who loses a
 * balance gets an e-mail, unless they asked for the erasure.
 */
export async function recordCancellations(
  transaction: Executor,
  condition: SQL,
  { reason, actorUserId, now }: Cancellation,
): Promise<void> {
  await lockLinkedPurchases(transaction, condition);
  const isUnexpired = or(isNull(vouchers.expiresAt), gte(vouchers.expiresAt, now));
  const lockedVouchers = await transaction
    .select({
      id: vouchers.id,
      balanceCents: vouchers.balanceCents,
      purchaseId: vouchers.purchaseId,
      timezone: businesses.timezone,
    })
    .from(vouchers)
    .innerJoin(businesses, eq(businesses.id, vouchers.businessId))
    .where(
      and(
        condition,
        inArray(vouchers.status, ['active', 'used']),
        or(eq(vouchers.status, 'used'), isUnexpired),
      ),
    )
    .orderBy(vouchers.id)
    .for('no key update', { of: vouchers });

  const entries = lockedVouchers
    .filter((voucher) => voucher.balanceCents > 0)
    .map(({ id, timezone }) => ({
      transactionId: createUuidV7(),
      voucherId: id,
      localDate: getLocalDate(now, timezone),
    }));
  await transaction.execute(sql`
    insert into ${transactions} (
      id, business_id, voucher_id, campaign_id, customer_user_id, type, reason,
      amount_cents, balance_after_cents, actor_user_id, created_at, local_date
    )
    select
      "transactionId", business_id, id, campaign_id, customer_user_id, 'cancel', ${reason},
      balance_cents, 0, ${actorUserId}, ${now}, "localDate"
    from json_to_recordset(${JSON.stringify(entries)}::json)
      as entries ("transactionId" uuid, "voucherId" uuid, "localDate" date)
    join ${vouchers} on id = "voucherId"`);

  const voucherIds = lockedVouchers.map((voucher) => voucher.id);
  await transaction
    .update(vouchers)
    .set({ status: 'cancelled', balanceCents: 0 })
    .where(sql`${vouchers.id} = any(${sql.param(voucherIds)}::uuid[])`);

  const purchaseIds = lockedVouchers.flatMap(({ purchaseId }) => purchaseId ?? []);
  await setPurchaseLinks(transaction, purchaseIds, false);

  if (reason !== 'account_deleted') {
    const payloads = entries.map(({ transactionId }) => ({ transactionId }));
    await enqueueJobs(transaction, 'send_voucher_cancelled', payloads);
  }
}
