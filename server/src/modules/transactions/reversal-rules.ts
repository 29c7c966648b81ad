import { differenceInMilliseconds, minutesToMilliseconds } from 'date-fns';
import type { TransactionRow } from '../../db/schema/transactions.ts';
import type { VoucherRow } from '../../db/schema/vouchers.ts';
import type { ErrorCode } from '../../errors.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';

const REPRESENTATIVE_WINDOW_MINUTES = 15;

interface ReversalCandidate {
  transaction: Pick<TransactionRow, 'type' | 'actorUserId' | 'createdAt' | 'localDate'>;
  voucher: Pick<VoucherRow, 'status' | 'expiresAt'>;
  isReversed: boolean;
}

interface ReversalRefusal {
  code: ErrorCode;
  reason?: string;
  message?: string;
}

export function findReversalRefusal(
  { transaction, voucher, isReversed }: ReversalCandidate,
  member: Member,
  now: Date,
): ReversalRefusal | null {
  const isOwner = member.role === 'owner';
  if (!isOwner && (transaction.actorUserId !== member.userId || !member.permissions.includes('validate'))) {
    return { code: 'permission_denied', message: 'A representative can reverse only their own debits.' };
  }
  if (transaction.type !== 'redeem') {
    return {
      code: 'invalid_state',
      message: `A transaction of type ${transaction.type} cannot be reversed.`,
    };
  }
  if (isReversed) {
    return { code: 'invalid_state', reason: 'already_reversed', message: 'The debit is already reversed.' };
  }
  if (transaction.localDate !== getLocalDate(now, member.timezone)) {
    return {
      code: 'invalid_state',
      reason: 'reversal_day_ended',
      message: `The debit's localDate ${transaction.localDate} has ended.`,
    };
  }
  if (
    !isOwner &&
    differenceInMilliseconds(now, transaction.createdAt) >
      minutesToMilliseconds(REPRESENTATIVE_WINDOW_MINUTES)
  ) {
    return {
      code: 'permission_denied',
      reason: 'reversal_window_ended',
      message: `Only the owner can reverse a debit after ${REPRESENTATIVE_WINDOW_MINUTES} minutes.`,
    };
  }
  if (voucher.status === 'cancelled') return { code: 'voucher_cancelled' };
  // The status can come first when another instance's clock is ahead.
  const isExpired = voucher.status === 'expired' || (voucher.expiresAt !== null && now > voucher.expiresAt);
  if (isExpired) return { code: 'voucher_expired' };
  return null;
}
