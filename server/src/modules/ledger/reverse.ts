import { and, desc, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { Executor } from '../../db/database.ts';
import { transactions, type ReversalReason, type TransactionRow } from '../../db/schema/transactions.ts';
import { vouchers, type VoucherRow } from '../../db/schema/vouchers.ts';

interface Reversal {
  reason: ReversalReason;
  actorUserId: string;
  now: Date;
}

/** The `single_use` row that `redeem` caused, if it left a remainder. */
async function findRemainderRows(
  transaction: Executor,
  voucher: VoucherRow,
  redeem: TransactionRow,
): Promise<TransactionRow[]> {
  if (!voucher.singleUse || redeem.balanceAfterCents === 0) return [];
  // A single-use voucher has one debit in force at a time, so its latest remainder is that debit's.
  return transaction
    .select()
    .from(transactions)
    .where(and(eq(transactions.voucherId, voucher.id), eq(transactions.reason, 'single_use')))
    .orderBy(desc(transactions.sequenceNumber))
    .limit(1);
}

/**
 * Undoes `redeem` and its single-use remainder, and returns the id of the redeem's reversal.
 * `transaction` must hold the lock on `voucher`.
 */
export async function recordReversal(
  transaction: Executor,
  voucher: VoucherRow,
  redeem: TransactionRow,
  { reason, actorUserId, now }: Reversal,
): Promise<string> {
  let balanceCents = voucher.balanceCents;
  let reversalId = '';
  for (const undoneRow of [...(await findRemainderRows(transaction, voucher, redeem)), redeem]) {
    balanceCents += undoneRow.amountCents;
    reversalId = createUuidV7();
    await transaction.insert(transactions).values({
      id: reversalId,
      businessId: voucher.businessId,
      voucherId: voucher.id,
      campaignId: voucher.campaignId,
      customerUserId: voucher.customerUserId,
      type: 'reversal',
      reason,
      amountCents: undoneRow.amountCents,
      balanceAfterCents: balanceCents,
      reversesTransactionId: undoneRow.id,
      reversedType: undoneRow === redeem ? 'redeem' : 'cancel',
      actorUserId,
      createdAt: now,
      localDate: redeem.localDate,
    });
  }

  await transaction
    .update(vouchers)
    .set({ status: 'active', balanceCents, redeemedCents: voucher.redeemedCents - redeem.amountCents })
    .where(eq(vouchers.id, voucher.id));
  return reversalId;
}
