import { and, eq, gt, ne, or, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.ts';
import {
  PURCHASE_STATUSES,
  purchases,
  type PurchaseRow,
  type PurchaseStatus,
} from '../../db/schema/purchases.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import { recordCancellations } from '../ledger/cancel.ts';
import { recordIssues, type VoucherTemplate } from '../ledger/issue.ts';
import { lockUnerasedUser } from '../users/service.ts';
import { loadVoucherTemplate } from '../vouchers/template.ts';
import { IS_LINKABLE, isRecipientEmailVisible } from './queries.ts';

export type NextStatus = Exclude<PurchaseStatus, 'pending'>;

export interface LockedPurchase {
  purchase: PurchaseRow;
  /** Absent when the purchase has no auto-issue, or its campaign can no longer issue. */
  template: VoucherTemplate | undefined;
}

const STATUS_TIME_COLUMNS = { failed: 'failedAt', confirmed: 'confirmedAt', refunded: 'refundedAt' } as const;

export function isStatusBefore(status: PurchaseStatus, otherStatus: PurchaseStatus): boolean {
  return PURCHASE_STATUSES.indexOf(status) < PURCHASE_STATUSES.indexOf(otherStatus);
}

async function findAutoIssueTemplate(
  transaction: Executor,
  { businessId, autoIssueCampaignId: campaignId }: PurchaseRow,
  now: Date,
): Promise<VoucherTemplate | undefined> {
  if (campaignId === null) return undefined;
  return loadVoucherTemplate(transaction, businessId, { campaignId }, now).catch((error: unknown) => {
    if (error instanceof ApiError) return undefined;
    throw error;
  });
}

/** Locks the purchase after its business and campaign, which is the order that an issue uses. */
export async function lockPurchase(
  transaction: Executor,
  isRequestedRow: SQL | undefined,
  now: Date,
): Promise<LockedPurchase> {
  const [unlockedPurchase] = await transaction.select().from(purchases).where(isRequestedRow);
  const template = await findAutoIssueTemplate(transaction, requireRecord(unlockedPurchase), now);
  const rows = await transaction.select().from(purchases).where(isRequestedRow).for('no key update');
  return { purchase: getOnlyRow(rows), template };
}

/** Throws unless a voucher can be linked. The purchase stays locked until `transaction` ends. */
export async function lockLinkablePurchase(
  transaction: Executor,
  businessId: string,
  purchaseId: string,
): Promise<void> {
  const isRequestedRow = and(eq(purchases.businessId, businessId), eq(purchases.id, purchaseId));
  // Locked in a statement of its own, so that the next one sees a voucher linked in parallel.
  const [purchase] = await transaction.select().from(purchases).where(isRequestedRow).for('no key update');
  const { method, status } = requireRecord(purchase);
  if ((await transaction.$count(purchases, and(isRequestedRow, IS_LINKABLE))) === 0) {
    throw new ApiError('invalid_state', {
      message: `purchaseId must have no voucher and be confirmed, or manual and pending; it is ${method} and ${status}.`,
      field: 'purchaseId',
      reason: 'purchase_not_linkable',
    });
  }
}

async function issuePurchasedVoucher(
  transaction: Executor,
  { purchase, template }: LockedPurchase,
): Promise<void> {
  const { id: purchaseId, autoIssueUserId, autoIssueValueCents } = purchase;
  if (!template || autoIssueUserId === null || autoIssueValueCents === null) return;

  // A cancelled voucher that was partly spent also counts: a new one would give that part again.
  const isDelivered = or(ne(vouchers.status, 'cancelled'), gt(vouchers.redeemedCents, 0));
  if ((await transaction.$count(vouchers, and(eq(vouchers.purchaseId, purchaseId), isDelivered))) > 0) return;

  const recipient = await lockUnerasedUser(transaction, autoIssueUserId);
  if (!recipient) return;

  await recordIssues(transaction, template, purchase.createdBy, [
    {
      customerUserId: recipient.id,
      isCustomerEmailVisible: isRecipientEmailVisible(purchase),
      valueCents: autoIssueValueCents,
      purchaseId,
    },
  ]);
}

/**
 * Moves the purchase forward to `status`, and issues or cancels its voucher. It does nothing when
 * the purchase has reached `status` or a later one, so any order of calls has the same result.
 */
export async function advancePurchase(
  transaction: Executor,
  lockedPurchase: LockedPurchase,
  status: NextStatus,
  { actorUserId, now }: { actorUserId: string | null; now: Date },
): Promise<void> {
  const { purchase } = lockedPurchase;
  if (!isStatusBefore(purchase.status, status)) return;

  await transaction
    .update(purchases)
    .set({ status, [STATUS_TIME_COLUMNS[status]]: now })
    .where(eq(purchases.id, purchase.id));
  if (status === 'confirmed') {
    await issuePurchasedVoucher(transaction, lockedPurchase);
  } else {
    await recordCancellations(transaction, eq(vouchers.purchaseId, purchase.id), {
      reason: `purchase_${status}`,
      actorUserId,
      now,
    });
  }
}
