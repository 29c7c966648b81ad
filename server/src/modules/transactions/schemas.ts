import { z } from 'zod';
import { REVERSAL_REASONS, TRANSACTION_REASONS, TRANSACTION_TYPES } from '../../db/schema/transactions.ts';
import { instantSchema } from '../../utils/schemas.ts';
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

export type Transaction = z.output<typeof transactionSchema>;
export type BusinessTransaction = z.output<typeof businessTransactionSchema>;
export type Receipt = z.output<typeof receiptSchema>;
