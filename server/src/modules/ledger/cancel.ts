import { and, eq, inArray, isNull, gte, or, sql, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { Executor } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { transactions, type CancelReason } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import { lockLinkedPurchases, setPurchaseLinks } from './purchase-links.ts';

/** PostgreSQL takes 65,535 parameters in a statement. */
const INSERT_BATCH_SIZE = 2_000;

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
  // Few columns, because closing a business holds all of its vouchers in memory.
  const { id, businessId, campaignId, customerUserId, purchaseId, balanceCents } = vouchers;
  const lockedVouchers = await transaction
    .select({
      id,
      businessId,
      campaignId,
      customerUserId,
      purchaseId,
      balanceCents,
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

  const voucherIds = lockedVouchers.map((voucher) => voucher.id);
  await transaction
    .update(vouchers)
    .set({ status: 'cancelled', balanceCents: 0 })
    .where(sql`${vouchers.id} = any(${sql.param(voucherIds)}::uuid[])`);

  const purchaseIds = lockedVouchers.flatMap(({ purchaseId }) => purchaseId ?? []);
  await setPurchaseLinks(transaction, purchaseIds, false);

  const ledgerRows = lockedVouchers
    .filter((voucher) => voucher.balanceCents > 0)
    .map((voucher) => ({
      id: createUuidV7(),
      businessId: voucher.businessId,
      voucherId: voucher.id,
      campaignId: voucher.campaignId,
      customerUserId: voucher.customerUserId,
      type: 'cancel' as const,
      reason,
      amountCents: voucher.balanceCents,
      balanceAfterCents: 0,
      actorUserId,
      createdAt: now,
      localDate: getLocalDate(now, voucher.timezone),
    }));
  for (let offset = 0; offset < ledgerRows.length; offset += INSERT_BATCH_SIZE) {
    await transaction.insert(transactions).values(ledgerRows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
  if (reason !== 'account_deleted') {
    const payloads = ledgerRows.map(({ id }) => ({ transactionId: id }));
    await enqueueJobs(transaction, 'send_voucher_cancelled', payloads);
  }
}
