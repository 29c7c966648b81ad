import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { purchases, type PurchaseRow, type PurchaseStatus } from '../../db/schema/purchases.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import type { Member } from '../auth/sessions.ts';
import type { PaymentNotification } from './provider.ts';
import { getPurchase } from './queries.ts';
import type { Purchase } from './schemas.ts';
import { advancePurchase, isStatusBefore, lockPurchase, type NextStatus } from './status.ts';

/** The statuses from which the owner can reach each status. Repeating a decision is harmless. */
const OWNER_TRANSITIONS: Record<NextStatus, PurchaseStatus[]> = {
  failed: ['pending', 'failed'],
  confirmed: ['pending', 'failed', 'confirmed'],
  refunded: ['confirmed', 'refunded'],
};

const NOTIFIED_STATUSES: Record<PaymentNotification['type'], NextStatus> = {
  'payment.approved': 'confirmed',
  'payment.failed': 'failed',
  'payment.refunded': 'refunded',
};

function assertOwnerTransition(purchase: PurchaseRow, status: NextStatus): void {
  if (purchase.method === 'link' && status !== 'failed') {
    throw new ApiError('invalid_state', {
      message: `Only a provider notification sets the status of a link purchase to ${status}.`,
      reason: 'provider_notification_required',
    });
  }
  if (!OWNER_TRANSITIONS[status].includes(purchase.status)) {
    throw new ApiError('invalid_state', {
      message: `status cannot change from ${purchase.status} to ${status}.`,
      reason: 'purchase_status_changed',
    });
  }
}

export async function applyOwnerDecision(
  context: Context,
  owner: Member,
  purchaseId: string,
  status: NextStatus,
): Promise<Purchase> {
  const now = context.clock.getTime();
  await runInTransaction(context.database, async (transaction) => {
    const isOwnPurchase = and(eq(purchases.businessId, owner.businessId), eq(purchases.id, purchaseId));
    const lockedPurchase = await lockPurchase(transaction, isOwnPurchase, now);
    assertOwnerTransition(lockedPurchase.purchase, status);
    await advancePurchase(transaction, lockedPurchase, status, { actorUserId: owner.userId, now });
  });
  return getPurchase(context, owner.businessId, purchaseId);
}

/** `notification` must come from `PaymentProvider.parseNotification`, which verifies it. */
export async function applyNotification(
  { database, clock }: Context,
  { type, data }: PaymentNotification,
): Promise<void> {
  const now = clock.getTime();
  const status = NOTIFIED_STATUSES[type];

  await runInTransaction(database, async (transaction) => {
    const lockedPurchase = await lockPurchase(transaction, eq(purchases.id, data.purchaseId), now);
    const { purchase } = lockedPurchase;
    // The stored id is null when the notification arrives before createPaymentLink returns.
    const expectedPaymentId = purchase.providerPaymentId ?? data.paymentId;
    if (purchase.method !== 'link' || data.paymentId !== expectedPaymentId) {
      throw new ApiError('not_found', { message: 'No link purchase has this purchaseId and paymentId.' });
    }
    if (!isStatusBefore(purchase.status, status)) return;

    const isApproval = status === 'confirmed';
    const isMismatch = isApproval && data.amountCents !== purchase.amountCents;
    await transaction
      .update(purchases)
      .set({
        providerPaymentId: data.paymentId,
        ...(isApproval && { mismatchedAmountCents: isMismatch ? data.amountCents : null }),
      })
      .where(eq(purchases.id, purchase.id));
    if (isMismatch) return;

    await advancePurchase(transaction, lockedPurchase, status, { actorUserId: null, now });
    // A business closes only with no purchase pending, so only a failed one can be paid after that.
    if (isApproval && purchase.status === 'failed') {
      await enqueueJobs(transaction, 'report_payment_after_closing', [{ purchaseId: purchase.id }]);
    }
  });
}
