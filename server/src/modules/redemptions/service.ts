import type { Context } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { assertSameRequest, type Idempotency } from '../../utils/idempotency.ts';
import type { Member } from '../auth/sessions.ts';
import { recordRedemption } from '../ledger/redeem.ts';
import type { Receipt } from '../transactions/schemas.ts';
import { serializeBusinessVoucher } from '../vouchers/records.ts';
import type { BusinessVoucher } from '../vouchers/schemas.ts';
import { lookUpCredential, resolveAttempt } from './lookup.ts';
import { markTokenScanned } from './present-tokens.ts';
import { getDebitReceipt, serializeDebitReceipt } from './receipts.ts';
import { findDebitError, findPreviewError } from './rules.ts';
import type { Credential, RedemptionRequest } from './schemas.ts';

/** A second pass explains a lost race. A third is needed only if that change was undone meanwhile. */
const MAX_PASS_COUNT = 3;
/**
 * The app abandons a request after 10 s and then asks whether it debited. A write takes at most 2 s
 * for a connection and 4 s for its statement, so one that starts in time has ended by then.
 */
const WRITE_START_DEADLINE_MS = 3_000;

export async function previewRedemption(
  context: Context,
  member: Member,
  credential: Credential,
): Promise<BusinessVoucher> {
  const lookup = await lookUpCredential(context, member, credential, null);
  const { record, attempt } = await resolveAttempt(context, member, lookup);
  const errorCode = findPreviewError(attempt);
  if (errorCode) throw new ApiError(errorCode);

  if (lookup.tokenHash !== null) await markTokenScanned(context.database, lookup.tokenHash, attempt.now);
  return serializeBusinessVoucher(record, attempt.now);
}

/** Returns null when the voucher, token or key changed between the read and the write. */
async function attemptRedemption(
  context: Context,
  member: Member,
  request: RedemptionRequest,
  idempotency: Idempotency,
  receivedAt: Date,
): Promise<Receipt | null> {
  const lookup = await lookUpCredential(context, member, request, idempotency.idempotencyKey);
  if (lookup.previousDebit && idempotency.idempotencyKey !== null) {
    assertSameRequest(lookup.previousDebit, idempotency);
    return getDebitReceipt(context, member, idempotency.idempotencyKey);
  }

  const { record, attempt, localDate } = await resolveAttempt(context, member, lookup);
  const errorCode = findDebitError(attempt, request);
  if (errorCode) throw new ApiError(errorCode);

  const { now } = attempt;
  if (now.getTime() - receivedAt.getTime() > WRITE_START_DEADLINE_MS) {
    throw new ApiError('service_unavailable', {
      message: `The debit could not start within ${WRITE_START_DEADLINE_MS} ms. Nothing was debited.`,
    });
  }

  const debit = {
    voucherId: record.voucher.id,
    amountCents: request.amountCents,
    billCents: request.billCents ?? null,
    actorUserId: member.userId,
    localDate,
  };
  const ledgerRow = await recordRedemption(context.database, {
    tokenHash: lookup.tokenHash,
    now,
    ...debit,
    ...idempotency,
  });
  if (!ledgerRow) return null;

  const transaction = {
    businessId: member.businessId,
    type: 'redeem' as const,
    reason: null,
    reversesTransactionId: null,
    reversedType: null,
    createdAt: now,
    ...debit,
    ...ledgerRow,
  };
  return serializeDebitReceipt({ transaction, actor: member, isReversed: false, ...record }, member, now);
}

export async function redeemVoucher(
  context: Context,
  member: Member,
  request: RedemptionRequest,
  idempotency: Idempotency,
  receivedAt: Date = context.clock.getTime(),
): Promise<Receipt> {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const receipt = await attemptRedemption(context, member, request, idempotency, receivedAt);
    if (receipt) return receipt;
  }
  throw new ApiError('service_unavailable', {
    message: 'The voucher kept changing during the debit. Nothing was debited.',
  });
}
