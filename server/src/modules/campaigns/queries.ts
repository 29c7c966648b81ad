import { and, desc, eq, gte, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { createPage, isAfterCursor, type Page, type PageQuery } from '../../db/pagination.ts';
import { campaigns, type CampaignRow } from '../../db/schema/campaigns.ts';
import { requireRecord } from '../../errors.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { computeBalanceChange, queryMovements, sumMovements } from '../reports/movements.ts';
import { serializeRules } from '../vouchers/usage-rules.ts';
import { isCampaignIssuing } from './rules.ts';
import type { Campaign, CampaignQuery, IssuableCampaign } from './schemas.ts';

function serializeCampaign(row: CampaignRow, today: string): IssuableCampaign {
  return {
    ...row,
    rules: serializeRules(row),
    isIssuing: isCampaignIssuing(row, today),
    createdAt: row.createdAt.toISOString(),
  };
}

async function queryCampaigns(
  { database, clock }: Context,
  member: Member,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<IssuableCampaign>> {
  const rows = await database
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.businessId, member.businessId), condition, isAfterCursor(campaigns.id, cursor)))
    .orderBy(desc(campaigns.id))
    .limit(limit + 1);
  const today = getLocalDate(clock.getTime(), member.timezone);
  return createPage(
    rows.map((row) => serializeCampaign(row, today)),
    limit,
  );
}

async function addTotals(
  { database, clock }: Context,
  { businessId, timezone }: Member,
  items: IssuableCampaign[],
): Promise<Campaign[]> {
  const now = clock.getTime();
  const history = { businessId, to: getLocalDate(now, timezone), now };
  const rows = await queryMovements(database, history, { campaignIds: items.map((item) => item.id) });
  return items.map((item) => {
    const total = sumMovements(rows.filter((row) => row.campaignId === item.id));
    return {
      ...item,
      issuedCount: total.issuedCount,
      redeemedCents: total.validatedCents,
      outstandingCents: computeBalanceChange(total),
    };
  });
}

export async function listCampaigns(
  context: Context,
  member: Member,
  query: CampaignQuery,
): Promise<Page<Campaign>> {
  const page = await queryCampaigns(
    context,
    member,
    query.status && eq(campaigns.status, query.status),
    query,
  );
  return { ...page, items: await addTotals(context, member, page.items) };
}

export async function getCampaign(context: Context, member: Member, campaignId: string): Promise<Campaign> {
  const page = await queryCampaigns(context, member, eq(campaigns.id, campaignId), { limit: 1 });
  const [campaign] = await addTotals(context, member, page.items);
  return requireRecord(campaign);
}

/** The campaigns from which an issue without overrides succeeds today. */
export function listIssuableCampaigns(
  context: Context,
  member: Member,
  query: PageQuery,
): Promise<Page<IssuableCampaign>> {
  const now = context.clock.getTime();
  const today = getLocalDate(now, member.timezone);
  const isIssuable = and(
    eq(campaigns.status, 'active'),
    lte(campaigns.startsAt, today),
    or(isNull(campaigns.endsAt), gte(campaigns.endsAt, today)),
    or(isNull(campaigns.expiresAt), gte(campaigns.expiresAt, now)),
  );
  return queryCampaigns(context, member, isIssuable, query);
}

export function listNonDraftCampaigns(
  context: Context,
  member: Member,
  query: PageQuery,
): Promise<Page<IssuableCampaign>> {
  return queryCampaigns(context, member, ne(campaigns.status, 'draft'), query);
}
