import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../../utils/schemas.ts';
import { transactionSchema } from '../transactions/schemas.ts';
import { voucherSchema, voucherStatusSchema } from '../vouchers/schemas.ts';

export const walletQuerySchema = pageQuerySchema.extend({
  status: voucherStatusSchema.optional().describe('`used` includes cancelled vouchers.'),
});

export const activityQuerySchema = pageQuerySchema.extend({ voucherId: idSchema.optional() });

const customerVoucherSchema = voucherSchema
  .extend({ code: z.string().nullable().describe('Null while presentation is restricted.') })
  .meta({ id: 'CustomerVoucher' });

export const customerVoucherDetailSchema = customerVoucherSchema
  .extend({ transactions: z.array(transactionSchema).describe('The latest 20, newest first.') })
  .meta({ id: 'CustomerVoucherDetail' });

const walletSummarySchema = z
  .object({ availableCents: z.int(), activeCount: z.int(), usedCount: z.int(), expiredCount: z.int() })
  .meta({ id: 'WalletSummary' });

export const walletPageSchema = createPageSchema(customerVoucherSchema).extend({
  summary: walletSummarySchema,
});

export type WalletQuery = z.output<typeof walletQuerySchema>;
export type ActivityQuery = z.output<typeof activityQuerySchema>;
export type CustomerVoucher = z.output<typeof customerVoucherSchema>;
export type CustomerVoucherDetail = z.output<typeof customerVoucherDetailSchema>;
export type WalletPage = z.output<typeof walletPageSchema>;
