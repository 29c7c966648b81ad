import { and, between, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { addLocalDays, getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { listCampaigns } from '../campaigns/queries.ts';
import type { Campaign } from '../campaigns/schemas.ts';
import { countPendingPurchases, listPurchases } from '../purchases/queries.ts';
import type { DailyTotal, Dashboard } from './schemas.ts';

const CHART_DAY_COUNT = 7;
const OPEN_CAMPAIGN_COUNT = 5;
const PENDING_PURCHASE_COUNT = 5;

/** Only days with a debit have a row. A reversed debit counts in neither the total nor the count. */
function queryDailyTotals(
  { database }: Context,
  member: Member,
  fromDate: string,
  toDate: string,
): Promise<DailyTotal[]> {
  const { businessId, localDate, validatedCents } = transactions;
  return database
    .select({
      localDate,
      totalCents: sql`sum(${validatedCents})`.mapWith(Number),
      redemptionCount: sql`sum(case when ${validatedCents} > 0 then 1 else -1 end)`.mapWith(Number),
    })
    .from(transactions)
    .where(
      and(
        eq(businessId, member.businessId),
        between(localDate, fromDate, toDate),
        sql`${validatedCents} <> 0`,
      ),
    )
    .groupBy(localDate);
}

async function listOpenCampaigns(context: Context, member: Member): Promise<Campaign[]> {
  if (!member.permissions.includes('campaigns')) return [];
  return (await listCampaigns(context, member, { status: 'active', limit: OPEN_CAMPAIGN_COUNT })).items;
}

async function getPurchaseSection(
  context: Context,
  { businessId, permissions }: Member,
): Promise<Pick<Dashboard, 'pendingPurchases' | 'pendingPurchaseCount'>> {
  if (!permissions.includes('purchases')) return { pendingPurchases: [], pendingPurchaseCount: 0 };
  const [awaitingVoucher, awaitingPayment, pendingPurchaseCount] = await Promise.all([
    listPurchases(context, businessId, { voucher: 'pending', limit: PENDING_PURCHASE_COUNT }),
    listPurchases(context, businessId, { status: 'pending', limit: PENDING_PURCHASE_COUNT }),
    countPendingPurchases(context.database, businessId),
  ]);
  return { pendingPurchases: [...awaitingVoucher.items, ...awaitingPayment.items], pendingPurchaseCount };
}

async function hasAnyRow(
  { database }: Context,
  member: Member,
  table: typeof campaigns | typeof vouchers,
): Promise<boolean> {
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(eq(table.businessId, member.businessId))
    .limit(1);
  return rows.length > 0;
}

export async function getDashboard(context: Context, member: Member): Promise<Dashboard> {
  const today = getLocalDate(context.clock.getTime(), member.timezone);
  const firstDate = addLocalDays(today, 1 - CHART_DAY_COUNT);
  const [totals, openCampaigns, purchaseSection, hasCampaigns, hasVouchers] = await Promise.all([
    queryDailyTotals(context, member, firstDate, today),
    listOpenCampaigns(context, member),
    getPurchaseSection(context, member),
    hasAnyRow(context, member, campaigns),
    hasAnyRow(context, member, vouchers),
  ]);

  const getTotal = (localDate: string): DailyTotal =>
    totals.find((total) => total.localDate === localDate) ?? { localDate, totalCents: 0, redemptionCount: 0 };
  return {
    today: getTotal(today),
    dailyTotals: Array.from({ length: CHART_DAY_COUNT }, (_, dayIndex) =>
      getTotal(addLocalDays(firstDate, dayIndex)),
    ),
    openCampaigns,
    ...purchaseSection,
    hasCampaigns,
    hasVouchers,
  };
}
