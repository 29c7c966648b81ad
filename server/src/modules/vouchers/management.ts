import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { vouchers, type VoucherRow } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import { recordCancellations } from '../ledger/cancel.ts';
import { listLatestTransactionRecords, serializeBusinessTransaction } from '../transactions/records.ts';
import type { BusinessVoucherDetail, VoucherUpdate } from './management-schemas.ts';
import { getVoucherRecord, serializeBusinessVoucher } from './records.ts';

function hasCancelPermission(member: Member, voucher: VoucherRow): boolean {
  return member.role === 'owner' || voucher.purchaseId === null;
}

export async function getBusinessVoucher(
  { database, clock }: Context,
  member: Member,
  voucherId: string,
): Promise<BusinessVoucherDetail> {
  const records = await listLatestTransactionRecords(database, voucherId);
  const [latestRecord] = records;
  if (latestRecord?.voucher.businessId !== member.businessId) throw new ApiError('not_found');

  const now = clock.getTime();
  const voucher = serializeBusinessVoucher(latestRecord, now);
  const isFinal = voucher.status === 'cancelled' || voucher.status === 'expired';
  return {
    ...voucher,
    transactions: records.map((record) => serializeBusinessTransaction(record, member, now)),
    canCancel: !isFinal && hasCancelPermission(member, latestRecord.voucher),
  };
}

export async function updateVoucher(
  context: Context,
  member: Member,
  voucherId: string,
  update: VoucherUpdate,
): Promise<BusinessVoucherDetail> {
  await context.database
    .update(vouchers)
    .set(update)
    .where(and(eq(vouchers.businessId, member.businessId), eq(vouchers.id, voucherId)));
  return getBusinessVoucher(context, member, voucherId);
}

/** Cancelling a cancelled voucher succeeds and changes nothing, so a retry after a timeout is safe. */
export async function cancelVoucher(
  context: Context,
  member: Member,
  voucherId: string,
): Promise<BusinessVoucherDetail> {
  const { voucher } = await getVoucherRecord(context.database, member.businessId, voucherId);
  if (!hasCancelPermission(member, voucher)) {
    throw new ApiError('permission_denied', {
      message: 'Only the owner can cancel a voucher that has a purchaseId.',
      reason: 'voucher_has_purchase',
    });
  }

  await runInTransaction(context.database, (transaction) =>
    recordCancellations(transaction, eq(vouchers.id, voucherId), {
      reason: 'cancelled_by_business',
      actorUserId: member.userId,
      now: context.clock.getTime(),
    }),
  );
  const detail = await getBusinessVoucher(context, member, voucherId);
  // recordCancellations decides under the row lock, and skips an expired voucher.
  if (detail.status === 'expired') throw new ApiError('voucher_expired');
  return detail;
}
