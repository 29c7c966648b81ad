import { z } from 'zod';
import { REVERSAL_REASONS, TRANSACTION_REASONS, TRANSACTION_TYPES } from '../../db/schema/transactions.ts';
import { idSchema, instantSchema, localDateSchema, pageQuerySchema } from '../../utils/schemas.ts';
import { customerSummarySchema } from '../customers/schemas.ts';
import { businessVoucherSchema } from '../vouchers/schemas.ts';

export const transactionSchema = z
  .object({
    id: z.string(),
    voucherId: z.string(),
    businessId: z.string(),
    businessName: z.string(),
    campaignName: z.string(),
    category: z.string(),
    color: z.string(),
    type: z.enum(TRANSACTION_TYPES),
    reason: z.enum(TRANSACTION_REASONS).nullable(),
    amountCents: z.int(),
    balanceAfterCents: z.int(),
    billCents: z.int().nullable(),
    reversesTransactionId: z.string().nullable(),
    reversedType: z.enum(['redeem', 'cancel']).nullable(),
    isReversed: z.boolean(),
    createdAt: instantSchema,
    localDate: z.string(),
  })
  .meta({ id: 'Transaction' });

export const businessTransactionSchema = transactionSchema
  .extend({
    actorUserId: z.string().nullable(),
    actorName: z.string().nullable(),
    customer: customerSummarySchema,
    codeLastFour: z.string(),
    canReverse: z.boolean().describe('Whether the calling member may reverse it now.'),
  })
  .meta({ id: 'BusinessTransaction' });

export const receiptSchema = z
  .object({ transaction: businessTransactionSchema, voucher: businessVoucherSchema })
  .meta({ id: 'Receipt' });

export const reversalRequestSchema = z.strictObject({
  reason: z.enum(REVERSAL_REASONS).meta({ id: 'ReversalReason' }),
});

export const transactionQuerySchema = pageQuerySchema
  .extend({
    from: localDateSchema.optional().describe('The first localDate.'),
    to: localDateSchema.optional().describe('The last localDate.'),
    voucherId: idSchema.optional(),
    actorUserId: idSchema.optional(),
    type: z.enum(TRANSACTION_TYPES).optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'must not be before from' });

export const daySummaryQuerySchema = z.strictObject({
  date: localDateSchema.optional().describe('Defaults to today.'),
});

const subtotalSchema = z.object({ count: z.int(), totalCents: z.int() }).meta({ id: 'Subtotal' });

const memberSummarySchema = z
  .object({
    actorUserId: z.string().nullable().describe('Null for transactions that no member caused.'),
    actorName: z.string().nullable(),
    redemptions: subtotalSchema.describe("The member's debits that nobody reversed."),
    reversals: subtotalSchema.describe('The debits that the member reversed.'),
    issues: subtotalSchema,
    cancellations: subtotalSchema.describe('Without single-use remainders.'),
  })
  .meta({ id: 'MemberSummary' });

export const daySummarySchema = z
  .object({
    localDate: z.string(),
    isToday: z.boolean(),
    members: z.array(memberSummarySchema).describe('Largest redemption total first.'),
  })
  .meta({ id: 'DaySummary' });

export type TransactionQuery = z.output<typeof transactionQuerySchema>;
export type DaySummary = z.output<typeof daySummarySchema>;
export type Transaction = z.output<typeof transactionSchema>;
export type BusinessTransaction = z.output<typeof businessTransactionSchema>;
export type Receipt = z.output<typeof receiptSchema>;
