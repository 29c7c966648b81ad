import { z } from 'zod';
import { CAMPAIGN_STATUSES } from '../../db/schema/campaigns.ts';
import {
  amountCentsSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  pageQuerySchema,
} from '../../utils/schemas.ts';
import { voucherTemplateFields } from '../vouchers/schemas.ts';
import { rulesSchema } from '../vouchers/usage-rules.ts';

const campaignStatusSchema = z.enum(CAMPAIGN_STATUSES).meta({ id: 'CampaignStatus' });

export const campaignUpdateSchema = z
  .strictObject({
    name: nameSchema,
    defaultValueCents: amountCentsSchema,
    ...voucherTemplateFields,
    startsAt: localDateSchema,
    endsAt: localDateSchema.nullable(),
    status: campaignStatusSchema,
  })
  .partial()
  .meta({ id: 'CampaignUpdate' });

export const newCampaignSchema = campaignUpdateSchema
  .required({ name: true, category: true, color: true, defaultValueCents: true })
  .extend({ status: z.enum(['draft', 'active']).optional() })
  .meta({ id: 'NewCampaign' });

export const campaignQuerySchema = pageQuerySchema.extend({ status: campaignStatusSchema.optional() });

export const issuableCampaignSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    name: z.string(),
    category: z.string(),
    color: z.string(),
    defaultValueCents: z.int(),
    terms: z.string(),
    rules: rulesSchema,
    validityDays: z.int().nullable(),
    presentationAllowed: z.boolean(),
    startsAt: z.string(),
    endsAt: z.string().nullable(),
    status: campaignStatusSchema,
    isIssuing: z.boolean().describe('Active and within its dates today.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'IssuableCampaign' });

export const campaignSchema = issuableCampaignSchema
  .extend({ issuedCount: z.int(), redeemedCents: z.int(), outstandingCents: z.int() })
  .meta({ id: 'Campaign' });

export const campaignNameSchema = issuableCampaignSchema
  .pick({ id: true, name: true, category: true, color: true, status: true })
  .meta({ id: 'CampaignName' });

export type NewCampaign = z.output<typeof newCampaignSchema>;
export type CampaignUpdate = z.output<typeof campaignUpdateSchema>;
export type CampaignQuery = z.output<typeof campaignQuerySchema>;
export type IssuableCampaign = z.output<typeof issuableCampaignSchema>;
export type Campaign = z.output<typeof campaignSchema>;
