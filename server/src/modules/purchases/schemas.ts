import { z } from 'zod';
import { PURCHASE_METHODS, PURCHASE_STATUSES, TENDER_TYPES } from '../../db/schema/purchases.ts';
import {
  amountCentsSchema,
  emailSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../../utils/schemas.ts';
import { customerSummarySchema } from '../customers/schemas.ts';
import { voucherStatusSchema } from '../vouchers/schemas.ts';

const purchaseStatusSchema = z.enum(PURCHASE_STATUSES).meta({ id: 'PurchaseStatus' });
const tenderTypeSchema = z.enum(TENDER_TYPES).meta({ id: 'TenderType' });

export const newPurchaseSchema = z
  .strictObject({
    amountCents: amountCentsSchema,
    method: z.enum(PURCHASE_METHODS),
    tenderType: tenderTypeSchema.optional().describe('Required when method is manual.'),
    isConfirmed: z.boolean().optional().describe('The owner records and confirms a manual purchase at once.'),
    customerEmail: emailSchema.optional(),
    customerUserId: idSchema.optional(),
    autoIssue: z
      .strictObject({
        campaignId: idSchema,
        valueCents: amountCentsSchema.optional().describe('Defaults to amountCents.'),
        recipientEmail: emailSchema.optional().describe('For a gift. Defaults to the customer.'),
      })
      .optional(),
  })
  .refine(({ method, tenderType }) => (method === 'manual') === (tenderType !== undefined), {
    path: ['tenderType'],
    error: 'must be given when method is manual, and only then',
  })
  .refine(({ method, isConfirmed }) => method === 'manual' || !isConfirmed, {
    path: ['isConfirmed'],
    error: 'must not be true when method is link',
  })
  .meta({ id: 'NewPurchase' });

export const purchaseQuerySchema = pageQuerySchema.extend({
  status: purchaseStatusSchema.optional(),
  voucher: z
    .enum(['pending', 'linkable'])
    .optional()
    .describe('Only the purchases with isVoucherPending, or with isLinkable.'),
});

export const purchaseSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    reference: z.string().describe('Eight characters; also the transaction id of the Pix BR Code.'),
    customerUserId: z.string().nullable(),
    customer: customerSummarySchema.nullable(),
    amountCents: z.int(),
    method: z.enum(PURCHASE_METHODS),
    tenderType: tenderTypeSchema.nullable(),
    status: purchaseStatusSchema,
    providerPaymentId: z.string().nullable(),
    paymentUrl: z.string().nullable().describe('Null until the provider has created the link.'),
    pixPayload: z.string().nullable().describe('The BR Code of a pending Pix payment at the counter.'),
    mismatchedAmountCents: z.int().nullable().describe('The amount of an approval that was not accepted.'),
    autoIssue: z
      .object({
        campaignId: z.string(),
        campaignName: z.string(),
        valueCents: z.int(),
        recipient: customerSummarySchema,
      })
      .nullable(),
    voucherId: z.string().nullable().describe('The latest linked voucher, which can be cancelled.'),
    voucherStatus: voucherStatusSchema.nullable(),
    voucherValueCents: z.int().nullable(),
    spentCents: z.int().describe('Redeemed from every voucher that was linked.'),
    isVoucherPending: z.boolean().describe('Paid, with an auto-issue that has no voucher.'),
    isLinkable: z.boolean().describe('POST /vouchers accepts it as purchaseId.'),
    createdAt: instantSchema,
    failedAt: instantSchema.nullable(),
    confirmedAt: instantSchema.nullable(),
    refundedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Purchase' });

export const paymentOptionsSchema = z
  .object({
    isLinkAvailable: z.boolean().describe('The server has a payment provider.'),
    isPixAvailable: z.boolean().describe('The business has a Pix key.'),
  })
  .meta({ id: 'PaymentOptions' });

export type NewPurchase = z.output<typeof newPurchaseSchema>;
export type PurchaseQuery = z.output<typeof purchaseQuerySchema>;
export type Purchase = z.output<typeof purchaseSchema>;
export type PaymentOptions = z.output<typeof paymentOptionsSchema>;
