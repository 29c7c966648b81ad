import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createPage, isAfterCursor, type Page } from '../../db/pagination.ts';
import { memberships } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { requireRecord } from '../../errors.ts';
import type { MemberQuery, TeamMember } from './schemas.ts';

/** Newest first, without erased users. */
async function queryTeamMembers(
  executor: Executor,
  businessId: string,
  condition: SQL | undefined,
  limit = 1,
): Promise<TeamMember[]> {
  const rows = await executor
    .select({ membership: memberships, email: sql<string>`${users.email}`, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.businessId, businessId), isNull(users.erasedAt), condition))
    .orderBy(desc(memberships.id))
    .limit(limit);
  return rows.map(({ membership, email, displayName }) => ({
    ...membership,
    email,
    // Otherwise an invitation would reveal the full name of any address.
    displayName: membership.status === 'active' ? displayName : null,
  }));
}

export async function listTeamMembers(
  executor: Executor,
  businessId: string,
  { status, cursor, limit }: MemberQuery,
): Promise<Page<TeamMember>> {
  const condition = and(status && eq(memberships.status, status), isAfterCursor(memberships.id, cursor));
  return createPage(await queryTeamMembers(executor, businessId, condition, limit + 1), limit);
}

export async function getTeamMember(
  executor: Executor,
  businessId: string,
  membershipId: string,
): Promise<TeamMember> {
  const [teamMember] = await queryTeamMembers(executor, businessId, eq(memberships.id, membershipId));
  return requireRecord(teamMember);
}

export async function findTeamMemberByEmail(
  executor: Executor,
  businessId: string,
  email: string,
): Promise<TeamMember | undefined> {
  const [teamMember] = await queryTeamMembers(executor, businessId, eq(users.email, email));
  return teamMember;
}
