import { z } from 'zod';
import { campaignSchema } from '../campaigns/schemas.ts';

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
    hasCampaigns: z.boolean(),
    hasVouchers: z.boolean(),
  })
  .meta({ id: 'Dashboard' });

export type DailyTotal = z.output<typeof dailyTotalSchema>;
export type Dashboard = z.output<typeof dashboardSchema>;
