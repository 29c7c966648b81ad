import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { selectIntervalUnit, splitPeriod } from './intervals.ts';
import { computeBalanceChange, queryMovements, sumMovements, type MovementRow } from './movements.ts';
import { createPeriod } from './period.ts';
import type { CampaignStatement, Report, ReportQuery, Statement } from './schemas.ts';
import { queryUpcomingExpiry } from './upcoming-expiry.ts';

function createStatement(rows: MovementRow[]): Statement {
  const openingBalanceCents = computeBalanceChange(sumMovements(rows.filter((row) => row.intervalIndex < 0)));
  const movement = sumMovements(rows.filter((row) => row.intervalIndex >= 0));
  return {
    openingBalanceCents,
    ...movement,
    closingBalanceCents: openingBalanceCents + computeBalanceChange(movement),
  };
}

async function createCampaignStatements(
  { database }: Context,
  businessId: string,
  rows: MovementRow[],
): Promise<CampaignStatement[]> {
  const { id, name, category, color } = campaigns;
  const campaignRows = await database
    .select({ campaignId: id, name, category, color })
    .from(campaigns)
    .where(eq(campaigns.businessId, businessId))
    .orderBy(id);
  return campaignRows
    .map((campaign) => ({
      ...campaign,
      ...createStatement(rows.filter((row) => row.campaignId === campaign.campaignId)),
    }))
    .filter((statement) => statement.openingBalanceCents > 0 || statement.issuedCents > 0)
    .sort((first, second) => second.closingBalanceCents - first.closingBalanceCents);
}

export async function getReport(context: Context, member: Member, query: ReportQuery): Promise<Report> {
  const { businessId } = member;
  const now = context.clock.getTime();
  const today = getLocalDate(now, member.timezone);
  const to = query.to ?? today;
  const period = createPeriod(query.from ?? `${to.slice(0, 7)}-01`, to);

  const intervalUnit = selectIntervalUnit(period);
  const intervals = splitPeriod(period, intervalUnit);
  const startDates = intervals.map((interval) => interval.from);
  const [rows, upcomingExpiry] = await Promise.all([
    queryMovements(context.database, { businessId, to, now }, { startDates }),
    queryUpcomingExpiry(context.database, businessId, today, now),
  ]);

  return {
    ...period,
    today,
    total: createStatement(rows),
    campaigns: await createCampaignStatements(context, businessId, rows),
    intervalUnit,
    intervals: intervals.map((interval, index) => ({
      ...interval,
      ...sumMovements(rows.filter((row) => row.intervalIndex === index)),
    })),
    upcomingExpiry,
  };
}
