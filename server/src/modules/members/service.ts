import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { memberships, type MembershipRow } from '../../db/schema/businesses.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import type { Membership } from '../users/schemas.ts';
import { listMemberships } from '../users/service.ts';
import { getTeamMember } from './queries.ts';
import type { TeamMember } from './schemas.ts';

// Each update states its precondition in WHERE, so that it holds against a parallel revocation or
// ownership transfer. The read that follows explains an update that matched no row.

type MembershipStatus = MembershipRow['status'];

interface StatusTransition {
  from: MembershipStatus;
  to: MembershipStatus;
  refusalReason: string;
}

const OWN_TRANSITIONS = {
  accept: { from: 'invited', to: 'active', refusalReason: 'invitation_not_pending' },
  decline: { from: 'invited', to: 'revoked', refusalReason: 'invitation_not_pending' },
  leave: { from: 'active', to: 'revoked', refusalReason: 'membership_not_active' },
} satisfies Record<string, StatusTransition>;

function assertRepresentative({ role }: Pick<MembershipRow, 'role'>): void {
  if (role === 'owner') {
    throw new ApiError('invalid_state', {
      message: 'A membership with role owner changes only by transferring or closing the business.',
      reason: 'owner_membership',
    });
  }
}

/** Sets a representative's permissions, or revokes their membership or invitation. */
export async function updateRepresentative(
  { database }: Context,
  owner: Member,
  membershipId: string,
  update: Pick<MembershipRow, 'permissions'> | { status: 'revoked' },
): Promise<TeamMember> {
  const { rowCount } = await database
    .update(memberships)
    .set(update)
    .where(
      and(
        eq(memberships.id, membershipId),
        eq(memberships.businessId, owner.businessId),
        eq(memberships.role, 'representative'),
        ne(memberships.status, 'revoked'),
      ),
    );
  const teamMember = await getTeamMember(database, owner.businessId, membershipId);
  assertRepresentative(teamMember);
  if (rowCount === 0 && 'permissions' in update) {
    throw new ApiError('invalid_state', {
      message: 'permissions cannot be set on a membership with status revoked.',
      reason: 'membership_not_active',
    });
  }
  return teamMember;
}

/** Repeating an action that succeeded returns the same result. */
export async function changeOwnMembership(
  { database }: Context,
  userId: string,
  membershipId: string,
  action: keyof typeof OWN_TRANSITIONS,
): Promise<Membership> {
  const { from, to, refusalReason } = OWN_TRANSITIONS[action];
  const isOwnMembership = and(eq(memberships.id, membershipId), eq(memberships.userId, userId));
  await database
    .update(memberships)
    .set({ status: to })
    .where(and(isOwnMembership, eq(memberships.role, 'representative'), eq(memberships.status, from)));

  const [row] = await listMemberships(database, isOwnMembership);
  const membership = requireRecord(row);
  assertRepresentative(membership);
  if (membership.status !== to) {
    throw new ApiError('invalid_state', {
      message: `${action} requires status ${from}; status is ${membership.status}.`,
      reason: refusalReason,
    });
  }
  return membership;
}
