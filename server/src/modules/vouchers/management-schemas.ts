import { z } from 'zod';
import { idSchema, pageQuerySchema, textSchema } from '../../utils/schemas.ts';
import { businessTransactionSchema } from '../transactions/schemas.ts';
import { businessVoucherSchema, voucherStatusSchema } from './schemas.ts';

export const voucherQuerySchema = pageQuerySchema.extend({
  query: textSchema
    .max(254)
    .optional()
    .describe(
      "The start of words in the customer's name, a whole e-mail address or phone, or the code's last four characters.",
    ),
  campaignId: idSchema.optional(),
  status: voucherStatusSchema.optional(),
});

export const voucherUpdateSchema = z
  .strictObject({ presentationAllowed: z.boolean() })
  .meta({ id: 'VoucherUpdate' });

export const businessVoucherDetailSchema = businessVoucherSchema
  .extend({
    transactions: z.array(businessTransactionSchema).describe('The latest 20, newest first.'),
    canCancel: z.boolean().describe('Whether the calling member may cancel it now.'),
  })
  .meta({ id: 'BusinessVoucherDetail' });

export type VoucherQuery = z.output<typeof voucherQuerySchema>;
export type VoucherUpdate = z.output<typeof voucherUpdateSchema>;
export type BusinessVoucherDetail = z.output<typeof businessVoucherDetailSchema>;
