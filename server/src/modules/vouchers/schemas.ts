import { z } from 'zod';
import { VOUCHER_STATUSES } from '../../db/schema/vouchers.ts';
import {
  amountCentsSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  textSchema,
} from '../../utils/schemas.ts';
import { customerSummarySchema } from '../customers/schemas.ts';
import { PRESENTATION_ERRORS } from '../redemptions/rules.ts';
import { newRulesSchema, rulesSchema } from './usage-rules.ts';

export const voucherStatusSchema = z.enum(VOUCHER_STATUSES).meta({ id: 'VoucherStatus' });

/** The fields that a campaign sets and an issue can override. */
export const voucherTemplateFields = {
  category: nameSchema,
  color: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-Fa-f]{6}$/, 'must be #RRGGBB'),
  terms: textSchema.max(4000),
  rules: newRulesSchema,
  validityDays: z.int().min(1).max(3650).nullable().describe('Days from the issue to the last valid day.'),
  presentationAllowed: z.boolean(),
};

export const newVoucherSchema = z
  .strictObject({
    customerEmail: emailSchema,
    customerUserId: idSchema,
    valueCents: amountCentsSchema,
    purchaseId: idSchema,
    ...voucherTemplateFields,
  })
  .partial()
  .extend({ campaignId: idSchema })
  .refine(({ validityDays, rules }) => !validityDays || !(rules?.expiryDate ?? rules?.expiresAt), {
    path: ['validityDays'],
    message: 'must be null when rules has an expiry',
  })
  .meta({ id: 'NewVoucher' });

export const voucherSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    businessName: z.string(),
    campaignId: z.string(),
    campaignName: z.string(),
    customerUserId: z.string(),
    valueCents: z.int(),
    balanceCents: z.int(),
    redeemedCents: z.int(),
    category: z.string(),
    color: z.string(),
    terms: z.string(),
    rules: rulesSchema,
    presentationAllowed: z.boolean(),
    status: voucherStatusSchema,
    unavailableReason: z.enum(PRESENTATION_ERRORS).nullable().describe('Why it cannot be presented now.'),
    isValidToday: z.boolean().describe('False on a weekday outside rules.weekdays.'),
    daysUntilExpiry: z.int().nullable().describe('0 on the last valid day.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Voucher' });

export const businessVoucherSchema = voucherSchema
  .extend({
    codeLastFour: z.string(),
    customer: customerSummarySchema,
    purchaseId: z.string().nullable(),
    issuedBy: z.string(),
  })
  .meta({ id: 'BusinessVoucher' });

export type NewVoucher = z.output<typeof newVoucherSchema>;
export type Voucher = z.output<typeof voucherSchema>;
export type BusinessVoucher = z.output<typeof businessVoucherSchema>;
