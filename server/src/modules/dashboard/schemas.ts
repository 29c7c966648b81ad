import { z } from 'zod';
import { campaignSchema } from '../campaigns/schemas.ts';
import { purchaseSchema } from '../purchases/schemas.ts';

const dailyTotalSchema = z
  .object({ localDate: z.string(), totalCents: z.int(), redemptionCount: z.int() })
  .meta({ id: 'DailyTotal' });

export const dashboardSchema = z
  .object({
    today: dailyTotalSchema,
    dailyTotals: z.array(dailyTotalSchema).describe('Seven days, oldest first.'),
    openCampaigns: z
      .array(campaignSchema)
      .describe('The newest five. Empty without the campaigns permission.'),
    pendingPurchases: z
      .array(purchaseSchema)
      .describe(
        'The newest five with isVoucherPending, then the newest five pending. Empty without the purchases permission.',
      ),
    pendingPurchaseCount: z.int().describe('All purchases with status pending.'),
    hasCampaigns: z.boolean(),
    hasVouchers: z.boolean(),
  })
  .meta({ id: 'Dashboard' });

export type DailyTotal = z.output<typeof dailyTotalSchema>;
export type Dashboard = z.output<typeof dashboardSchema>;
