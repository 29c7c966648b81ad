import { z } from 'zod';
import { PURCHASE_METHODS, PURCHASE_STATUSES, TENDER_TYPES } from '../../db/schema/purchases.ts';
import { idSchema, instantSchema } from '../../utils/schemas.ts';
import { transactionSchema } from '../transactions/schemas.ts';
import { membershipSchema, userSchema } from '../users/schemas.ts';
import { voucherSchema } from '../vouchers/schemas.ts';

const voucherTotalsSchema = z.object({
  voucherCount: z.int().describe('The active vouchers that would be cancelled.'),
  balanceCents: z.int().describe('Their total balance.'),
});

export const deletionPreviewSchema = voucherTotalsSchema
  .extend({
    erasureDueAt: instantSchema.describe('Of the pending request, or of one made now.'),
    ownedBusinesses: z
      .array(z.object({ id: z.string(), name: z.string() }))
      .describe('Each must be transferred or closed before the request.'),
  })
  .meta({ id: 'DeletionPreview' });

const transferCandidateSchema = z
  .object({ membershipId: z.string(), displayName: z.string().nullable(), email: z.string() })
  .meta({ id: 'TransferCandidate' });

export const ownershipOptionsSchema = voucherTotalsSchema
  .extend({
    pendingPurchaseCount: z.int().describe('Closing needs 0.'),
    transferCandidates: z
      .array(transferCandidateSchema)
      .describe('The active representatives whose deletion is not pending.'),
  })
  .meta({ id: 'OwnershipOptions' });

export const transferRequestSchema = z.strictObject({ membershipId: idSchema });

export const dataExportSchema = z
  .object({
    exportedAt: instantSchema,
    user: userSchema,
    memberships: z.array(membershipSchema),
    sessions: z.array(z.object({ createdAt: instantSchema, lastUsedAt: instantSchema })),
    vouchers: z.array(voucherSchema),
    transactions: z.array(transactionSchema),
    purchases: z.array(
      z.object({
        id: z.string(),
        businessName: z.string(),
        amountCents: z.int(),
        method: z.enum(PURCHASE_METHODS),
        tenderType: z.enum(TENDER_TYPES).nullable(),
        status: z.enum(PURCHASE_STATUSES),
        createdAt: instantSchema,
        confirmedAt: instantSchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'DataExport' });

export type VoucherTotals = z.output<typeof voucherTotalsSchema>;
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;
export type OwnershipOptions = z.output<typeof ownershipOptionsSchema>;
export type DataExport = z.output<typeof dataExportSchema>;
