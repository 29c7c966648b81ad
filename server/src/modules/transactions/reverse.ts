import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction } from '../../db/database.ts';
import { transactions, type ReversalReason } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import { recordReversal } from '../ledger/reverse.ts';
import { selectTransactionRecords, serializeReceipt } from './records.ts';
import { findReversalRefusal } from './reversal-rules.ts';
import type { Receipt } from './schemas.ts';

export async function reverseRedemption(
  { database, clock }: Context,
  member: Member,
  transactionId: string,
  reason: ReversalReason,
): Promise<Receipt> {
  const isRequestedRow = and(
    eq(transactions.businessId, member.businessId),
    eq(transactions.id, transactionId),
  );

  return runInTransaction(database, async (transaction) => {
    // Locked in a statement of its own, so that the next one sees a parallel reversal.
    await transaction
      .select({ id: vouchers.id })
      .from(vouchers)
      .innerJoin(transactions, eq(transactions.voucherId, vouchers.id))
      .where(isRequestedRow)
      .for('no key update', { of: vouchers });
    const [row] = await selectTransactionRecords(transaction).where(isRequestedRow);
    const record = requireRecord(row);

    const now = clock.getTime();
    const refusal = findReversalRefusal(record, member, now);
    if (refusal) {
      const { code, ...options } = refusal;
      throw new ApiError(code, options);
    }

    const reversal = { reason, actorUserId: member.userId, now };
    const reversalId = await recordReversal(transaction, record.voucher, record.transaction, reversal);
    const reversalRecords = await selectTransactionRecords(transaction).where(
      eq(transactions.id, reversalId),
    );
    return serializeReceipt(getOnlyRow(reversalRecords), member, now);
  });
}
