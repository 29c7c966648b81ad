import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction, type Executor } from '../../db/database.ts';
import { campaigns, type CampaignRow } from '../../db/schema/campaigns.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import { NO_IDEMPOTENCY, replayOrRethrow } from '../../utils/idempotency.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { lockOpenBusiness } from '../businesses/service.ts';
import { convertToRuleColumns } from '../vouchers/usage-rules.ts';
import { getCampaign } from './queries.ts';
import { assertConsistentDates, assertStatusTransition } from './rules.ts';
import type { Campaign, CampaignUpdate, NewCampaign } from './schemas.ts';

async function lockCampaign(transaction: Executor, member: Member, campaignId: string): Promise<CampaignRow> {
  const [campaign] = await transaction
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.businessId, member.businessId), eq(campaigns.id, campaignId)))
    .for('no key update');
  return requireRecord(campaign);
}

function queryCampaignsByKey({ database }: Context, member: Member, idempotencyKey: string) {
  return database
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.businessId, member.businessId), eq(campaigns.idempotencyKey, idempotencyKey)));
}

export async function createCampaign(
  context: Context,
  member: Member,
  { rules = {}, ...fields }: NewCampaign,
  idempotency = NO_IDEMPOTENCY,
): Promise<Campaign> {
  const now = context.clock.getTime();
  const campaignId = await runInTransaction(context.database, async (transaction) => {
    const { timezone } = await lockOpenBusiness(transaction, member.businessId, 'share');
    const values = {
      terms: '',
      presentationAllowed: true,
      validityDays: null,
      startsAt: getLocalDate(now, timezone),
      endsAt: null,
      status: 'draft' as const,
      ...fields,
      ...convertToRuleColumns(rules, timezone),
      ...idempotency,
      businessId: member.businessId,
      createdAt: now,
    };
    assertConsistentDates(values);
    return getOnlyRow(await transaction.insert(campaigns).values(values).returning({ id: campaigns.id })).id;
  }).catch(async (error: unknown) => {
    const campaign = await replayOrRethrow(error, idempotency, (key) =>
      queryCampaignsByKey(context, member, key),
    );
    return campaign.id;
  });
  return getCampaign(context, member, campaignId);
}

/** `rules` replaces the campaign's rules whole. Vouchers already issued do not change. */
export async function updateCampaign(
  context: Context,
  member: Member,
  campaignId: string,
  { rules, ...fields }: CampaignUpdate,
): Promise<Campaign> {
  await runInTransaction(context.database, async (transaction) => {
    const { timezone } = await lockOpenBusiness(transaction, member.businessId, 'share');
    const campaign = await lockCampaign(transaction, member, campaignId);
    const values = { ...campaign, ...fields, ...(rules && convertToRuleColumns(rules, timezone)) };
    assertStatusTransition(campaign.status, values.status);
    assertConsistentDates(values);
    await transaction.update(campaigns).set(values).where(eq(campaigns.id, campaignId));
  });
  return getCampaign(context, member, campaignId);
}

export async function deleteDraftCampaign(
  { database }: Context,
  member: Member,
  campaignId: string,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const { status } = await lockCampaign(transaction, member, campaignId);
    if (status !== 'draft') {
      throw new ApiError('invalid_state', { message: `Only a draft can be deleted; status is ${status}.` });
    }
    await transaction.delete(campaigns).where(eq(campaigns.id, campaignId));
  });
}
