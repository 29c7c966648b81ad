import { z } from 'zod';
import { localDateSchema } from '../../utils/schemas.ts';
import { INTERVAL_UNITS } from './intervals.ts';

export const reportQuerySchema = z.strictObject({
  from: localDateSchema.optional().describe('Default: the first day of the month of `to`.'),
  to: localDateSchema.optional().describe('Inclusive. Default: today.'),
});

const statementSchema = z
  .object({
    openingBalanceCents: z.int(),
    issuedCents: z.int(),
    redeemedCents: z.int(),
    reversedCents: z.int(),
    cancelledCents: z.int(),
    unusedRemainderCents: z.int().describe('The part of cancelledCents that single-use vouchers left.'),
    expiredCents: z.int(),
    closingBalanceCents: z.int(),
    issuedCount: z.int(),
  })
  .describe('opening + issued - redeemed + reversed - cancelled - expired = closing')
  .meta({ id: 'Statement' });

const campaignStatementSchema = statementSchema
  .extend({ campaignId: z.string(), name: z.string(), category: z.string(), color: z.string() })
  .meta({ id: 'CampaignStatement' });

const reportIntervalSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    issuedCents: z.int(),
    validatedCents: z.int().describe('Debits less their reversals.'),
  })
  .meta({ id: 'ReportInterval' });

const upcomingExpirySchema = z
  .object({ lastDate: z.string(), balanceCents: z.int(), voucherCount: z.int() })
  .describe('Balances that expire from now through lastDate, whatever the period.')
  .meta({ id: 'UpcomingExpiry' });

export const reportSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    today: z.string(),
    total: statementSchema,
    campaigns: z
      .array(campaignStatementSchema)
      .describe('Those with a balance or a movement, largest closing balance first.'),
    intervalUnit: z.enum(INTERVAL_UNITS),
    intervals: z.array(reportIntervalSchema),
    upcomingExpiry: upcomingExpirySchema,
  })
  .meta({ id: 'Report' });

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type Statement = z.output<typeof statementSchema>;
export type CampaignStatement = z.output<typeof campaignStatementSchema>;
export type UpcomingExpiry = z.output<typeof upcomingExpirySchema>;
export type Report = z.output<typeof reportSchema>;
