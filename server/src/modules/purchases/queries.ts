import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { createPage, isAfterCursor, type Page, type PageQuery } from '../../db/pagination.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { purchases, type PurchaseRow } from '../../db/schema/purchases.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { requireRecord } from '../../errors.ts';
import { describeCustomer, type Person } from '../customers/privacy.ts';
import { selectEffectiveStatus } from '../vouchers/records.ts';
import { createPixPayload } from './pix.ts';
import type { Purchase, PurchaseQuery } from './schemas.ts';

/**
 * A voucher that its holder gave up by deleting their account is not owed again. One that was
 * cancelled before that, such as for a mistyped address, still is.
 */
const HAS_NO_FORFEITED_VOUCHER = sql`not exists (
  select from ${vouchers} join ${users} on ${users.id} = ${vouchers.customerUserId}
  where ${vouchers.purchaseId} = ${purchases.id} and ${users.erasedAt} is not null and not exists (
    select from ${transactions}
    where ${transactions.voucherId} = ${vouchers.id}
      and ${transactions.reason} in ('cancelled_by_business', 'purchase_failed')))`;

const IS_VOUCHER_PENDING = sql<boolean>`(${purchases.status} = 'confirmed'
  and ${purchases.autoIssueCampaignId} is not null and not ${purchases.hasVoucher} and ${HAS_NO_FORFEITED_VOUCHER})`;

export const IS_LINKABLE = sql<boolean>`((${purchases.status} = 'confirmed'
  or (${purchases.status} = 'pending' and ${purchases.method} = 'manual')) and not ${purchases.hasVoucher})`;

const customers = alias(users, 'customers');
const recipients = alias(users, 'recipients');

/** The id ends in random bits, which make a short reference that a bank statement can show. */
function getReference({ id }: PurchaseRow): string {
  return id.slice(-8).toUpperCase();
}

/** The recipient of a gift is always given as a typed address. */
export function isRecipientEmailVisible(purchase: PurchaseRow): boolean {
  return purchase.autoIssueUserId !== purchase.customerUserId || purchase.isCustomerEmailVisible;
}

function serializeAutoIssue(
  purchase: PurchaseRow,
  campaign: { id: string; name: string } | null,
  recipient: Person | null,
): Purchase['autoIssue'] {
  if (!campaign || !recipient || purchase.autoIssueValueCents === null) return null;
  return {
    campaignId: campaign.id,
    campaignName: campaign.name,
    valueCents: purchase.autoIssueValueCents,
    recipient: describeCustomer(recipient, isRecipientEmailVisible(purchase)),
  };
}

async function queryPurchases(
  { database, clock }: Context,
  businessId: string,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Purchase>> {
  // Limited first, or the planner hashes every voucher to compute the flags of one page.
  const pageIds = database
    .select({ id: purchases.id })
    .from(purchases)
    .where(and(eq(purchases.businessId, businessId), condition, isAfterCursor(purchases.id, cursor)))
    .orderBy(desc(purchases.id))
    .limit(limit + 1);

  const latestVoucher = database
    .select({
      id: vouchers.id,
      status: selectEffectiveStatus(clock.getTime()).as('voucher_status'),
      valueCents: vouchers.valueCents,
      spentCents: sql`sum(${vouchers.redeemedCents}) over ()`.mapWith(Number).as('spent_cents'),
    })
    .from(vouchers)
    .where(eq(vouchers.purchaseId, purchases.id))
    .orderBy(desc(vouchers.id))
    .limit(1)
    .as('latest_voucher');

  const rows = await database
    .select({
      purchase: purchases,
      business: { name: businesses.name, pixKey: businesses.pixKey, pixCity: businesses.pixCity },
      campaign: { id: campaigns.id, name: campaigns.name },
      customer: { id: customers.id, displayName: customers.displayName, email: customers.email },
      recipient: { id: recipients.id, displayName: recipients.displayName, email: recipients.email },
      voucherId: latestVoucher.id,
      voucherStatus: latestVoucher.status,
      voucherValueCents: latestVoucher.valueCents,
      spentCents: sql`coalesce(${latestVoucher.spentCents}, 0)`.mapWith(Number),
      isVoucherPending: IS_VOUCHER_PENDING,
      isLinkable: IS_LINKABLE,
    })
    .from(purchases)
    .innerJoin(businesses, eq(businesses.id, purchases.businessId))
    .leftJoin(campaigns, eq(campaigns.id, purchases.autoIssueCampaignId))
    .leftJoin(customers, eq(customers.id, purchases.customerUserId))
    .leftJoin(recipients, eq(recipients.id, purchases.autoIssueUserId))
    .leftJoinLateral(latestVoucher, sql`true`)
    .where(inArray(purchases.id, pageIds))
    .orderBy(desc(purchases.id));

  const items = rows.map(({ purchase, business, campaign, customer, recipient, ...voucherFields }) => {
    const reference = getReference(purchase);
    const isAwaitingPix = purchase.status === 'pending' && purchase.tenderType === 'pix';
    return {
      ...purchase,
      ...voucherFields,
      reference,
      customer: customer && describeCustomer(customer, purchase.isCustomerEmailVisible),
      autoIssue: serializeAutoIssue(purchase, campaign, recipient),
      pixPayload: isAwaitingPix ? createPixPayload(business, purchase.amountCents, reference) : null,
      createdAt: purchase.createdAt.toISOString(),
      failedAt: purchase.failedAt?.toISOString() ?? null,
      confirmedAt: purchase.confirmedAt?.toISOString() ?? null,
      refundedAt: purchase.refundedAt?.toISOString() ?? null,
    };
  });
  return createPage(items, limit);
}

export function listPurchases(
  context: Context,
  businessId: string,
  { status, voucher, ...pageQuery }: PurchaseQuery,
): Promise<Page<Purchase>> {
  const condition = and(
    status && eq(purchases.status, status),
    voucher && { pending: IS_VOUCHER_PENDING, linkable: IS_LINKABLE }[voucher],
  );
  return queryPurchases(context, businessId, condition, pageQuery);
}

/** Throws `not_found` for a purchase of another business. */
export async function getPurchase(
  context: Context,
  businessId: string,
  purchaseId: string,
): Promise<Purchase> {
  const page = await queryPurchases(context, businessId, eq(purchases.id, purchaseId), { limit: 1 });
  return requireRecord(page.items[0]);
}

export async function countPendingPurchases(executor: Executor, businessId: string): Promise<number> {
  return executor.$count(
    purchases,
    and(eq(purchases.businessId, businessId), eq(purchases.status, 'pending')),
  );
}
