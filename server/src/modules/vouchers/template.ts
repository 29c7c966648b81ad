import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { campaigns, type CampaignRow } from '../../db/schema/campaigns.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import { addLocalDays, getEndOfLocalDate, getLocalDate } from '../../utils/local-date.ts';
import { isCampaignIssuing } from '../campaigns/rules.ts';
import type { VoucherTemplate } from '../ledger/issue.ts';
import type { NewVoucher } from './schemas.ts';
import { convertToRuleColumns, pickRuleColumns, type RuleColumns } from './usage-rules.ts';

type TemplateRequest = Pick<
  NewVoucher,
  'campaignId' | 'category' | 'color' | 'terms' | 'rules' | 'validityDays' | 'presentationAllowed'
>;

const getCampaignLockQuery = definePreparedQuery((executor) =>
  executor
    .select({
      campaign: campaigns,
      businessName: businesses.name,
      timezone: businesses.timezone,
      closedAt: businesses.closedAt,
    })
    .from(businesses)
    .innerJoin(campaigns, eq(campaigns.businessId, businesses.id))
    .where(
      and(eq(businesses.id, sql.placeholder('businessId')), eq(campaigns.id, sql.placeholder('campaignId'))),
    )
    .for('share')
    .prepare('lock_issuing_campaign'),
);

/** The request's `rules` replace the campaign's rules and validity whole. Its `validityDays` sets the expiry. */
function resolveRules(
  campaign: CampaignRow,
  request: TemplateRequest,
  today: string,
  timezone: string,
): RuleColumns {
  const rules = request.rules ? convertToRuleColumns(request.rules, timezone) : pickRuleColumns(campaign);
  const validityDays = request.validityDays ?? (request.rules ? null : campaign.validityDays);
  if (validityDays === null) return rules;
  const expiryDate = addLocalDays(today, validityDays);
  return { ...rules, expiryDate, expiresAt: getEndOfLocalDate(expiryDate, timezone) };
}

/**
 * Applies the request's overrides to its campaign, and throws if that cannot be issued at `now`.
 * The campaign and the business's time zone stay locked until `transaction` ends.
 */
export async function loadVoucherTemplate(
  transaction: Executor,
  businessId: string,
  request: TemplateRequest,
  now: Date,
): Promise<VoucherTemplate> {
  const [row] = await getCampaignLockQuery(transaction).execute({
    businessId,
    campaignId: request.campaignId,
  });
  const { campaign, businessName, timezone, closedAt } = requireRecord(row);

  const today = getLocalDate(now, timezone);
  if (closedAt || !isCampaignIssuing(campaign, today)) throw new ApiError('campaign_not_issuing');

  const rules = resolveRules(campaign, request, today, timezone);
  if (rules.expiresAt && rules.expiresAt < now) {
    throw new ApiError('voucher_expired', {
      message: `rules.expiryDate ${rules.expiryDate} has passed.`,
      field: 'rules.expiryDate',
      reason: 'expired_at_issue',
    });
  }

  return {
    businessId,
    businessName,
    timezone,
    campaignId: campaign.id,
    campaignName: campaign.name,
    defaultValueCents: campaign.defaultValueCents,
    category: request.category ?? campaign.category,
    color: request.color ?? campaign.color,
    terms: request.terms ?? campaign.terms,
    presentationAllowed: request.presentationAllowed ?? campaign.presentationAllowed,
    ...rules,
    createdAt: now,
    localDate: today,
  };
}
