import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { transactions } from '../../db/schema/transactions.ts';
import type { VoucherRow } from '../../db/schema/vouchers.ts';
import { requireRecord } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import {
  selectTransactionRecords,
  serializeReceipt,
  type TransactionRecord,
} from '../transactions/records.ts';
import type { Receipt } from '../transactions/schemas.ts';

/** The voucher as a debit left it, whatever has happened to it since. */
function getVoucherAfterDebit(voucher: VoucherRow, balanceAfterCents: number): VoucherRow {
  const balanceCents = voucher.singleUse ? 0 : balanceAfterCents;
  return {
    ...voucher,
    balanceCents,
    redeemedCents: voucher.valueCents - balanceAfterCents,
    status: balanceCents === 0 ? 'used' : 'active',
  };
}

export function serializeDebitReceipt(record: TransactionRecord, member: Member, now: Date): Receipt {
  const voucher = getVoucherAfterDebit(record.voucher, record.transaction.balanceAfterCents);
  return serializeReceipt({ ...record, voucher }, member, now);
}

export async function getDebitReceipt(
  { database, clock }: Context,
  member: Member,
  idempotencyKey: string,
): Promise<Receipt> {
  const [record] = await selectTransactionRecords(database).where(
    and(
      eq(transactions.businessId, member.businessId),
      eq(transactions.actorUserId, member.userId),
      eq(transactions.type, 'redeem'),
      eq(transactions.idempotencyKey, idempotencyKey),
    ),
  );
  return serializeDebitReceipt(requireRecord(record), member, clock.getTime());
}
