import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { selectSum } from '../../db/aggregates.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../errors.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { IS_REVERSED } from './records.ts';
import type { DaySummary } from './schemas.ts';

function selectSubtotal(condition: SQL | undefined): { count: SQL<number>; totalCents: SQL<number> } {
  return {
    count: sql`count(*) filter (where ${condition})`.mapWith(Number),
    totalCents: selectSum(transactions.amountCents, condition),
  };
}

/** The members' `redemptions` add up to the dashboard's total for the day. */
export async function getDaySummary(
  { database, clock }: Context,
  member: Member,
  requestedDate: string | undefined,
): Promise<DaySummary> {
  const today = getLocalDate(clock.getTime(), member.timezone);
  const localDate = requestedDate ?? today;
  const isOwner = member.role === 'owner';
  if (!isOwner && localDate !== today) {
    throw new ApiError('permission_denied', {
      message: `Only the owner can read a date other than ${today}.`,
    });
  }

  const { type, reason, reversedType, actorUserId } = transactions;
  const redemptions = selectSubtotal(and(eq(type, 'redeem'), not(IS_REVERSED)));
  const members = await database
    .select({
      actorUserId,
      actorName: sql<string | null>`coalesce(${users.displayName}, ${users.email})`,
      redemptions,
      reversals: selectSubtotal(eq(reversedType, 'redeem')),
      issues: selectSubtotal(eq(type, 'issue')),
      cancellations: selectSubtotal(sql`${type} = 'cancel' and ${reason} <> 'single_use'`),
    })
    .from(transactions)
    .leftJoin(users, eq(users.id, actorUserId))
    .where(
      and(
        eq(transactions.businessId, member.businessId),
        eq(transactions.localDate, localDate),
        isOwner ? undefined : eq(actorUserId, member.userId),
      ),
    )
    .groupBy(actorUserId, users.id)
    .orderBy(desc(redemptions.totalCents), actorUserId);
  return { localDate, isToday: localDate === today, members };
}
