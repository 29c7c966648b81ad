import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { memberships } from '../../db/schema/businesses.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import type { Member } from '../auth/sessions.ts';
import { lockOpenBusiness } from '../businesses/service.ts';
import { enforceRateLimits, type RateLimit } from '../rate-limits/service.ts';
import { findOrCreateUsers } from '../users/service.ts';
import { findTeamMemberByEmail, getTeamMember } from './queries.ts';
import type { NewInvitation, TeamMember } from './schemas.ts';

const INVITATIONS_PER_OWNER: RateLimit = { name: 'invitations', maxAttempts: 50, windowSeconds: 86_400 };
const INVITATIONS_PER_ADDRESS: RateLimit = {
  name: 'invitations_per_address',
  maxAttempts: 3,
  windowSeconds: 86_400,
};

/** Counted per user, since anyone can create more businesses. */
function enforceInvitationLimits(context: Context, owner: Member, email: string): Promise<void> {
  return enforceRateLimits(context, [
    { limit: INVITATIONS_PER_OWNER, subject: owner.userId },
    { limit: INVITATIONS_PER_ADDRESS, subject: `${owner.userId} ${email}` },
  ]);
}

function createDuplicateError(status: 'invited' | 'active'): ApiError {
  return new ApiError('invalid_state', {
    message: `email already has a membership with status ${status}.`,
    field: 'email',
    reason: status === 'active' ? 'already_member' : 'already_invited',
  });
}

/** Inviting a revoked member reuses their membership, with the new permissions. */
export async function inviteMember(
  context: Context,
  owner: Member,
  { email, permissions }: NewInvitation,
): Promise<TeamMember> {
  const { businessId } = owner;
  const now = context.clock.getTime();

  // Checked before the limits, so that a duplicate does not count against them.
  const existingMember = await findTeamMemberByEmail(context.database, businessId, email);
  if (existingMember && existingMember.status !== 'revoked')
    throw createDuplicateError(existingMember.status);
  await enforceInvitationLimits(context, owner, email);

  return runInTransaction(context.database, async (transaction) => {
    await lockOpenBusiness(transaction, businessId, 'share');
    const getUser = await findOrCreateUsers(transaction, [email], now);
    const invitation = { role: 'representative', status: 'invited', permissions } as const;
    const [membership] = await transaction
      .insert(memberships)
      .values({ ...invitation, businessId, userId: getUser(email).id, createdAt: now })
      .onConflictDoUpdate({
        target: [memberships.businessId, memberships.userId],
        set: invitation,
        setWhere: eq(memberships.status, 'revoked'),
      })
      .returning({ id: memberships.id });
    if (!membership) throw createDuplicateError('invited');

    await enqueueJobs(transaction, 'send_invitation_mail', [{ membershipId: membership.id }]);
    return getTeamMember(transaction, businessId, membership.id);
  });
}

export async function resendInvitation(
  context: Context,
  owner: Member,
  membershipId: string,
): Promise<TeamMember> {
  const teamMember = await getTeamMember(context.database, owner.businessId, membershipId);
  if (teamMember.status !== 'invited') {
    throw new ApiError('invalid_state', {
      message: `Only a pending invitation can be resent; status is ${teamMember.status}.`,
      reason: 'invitation_not_pending',
    });
  }
  await enforceInvitationLimits(context, owner, teamMember.email);
  await enqueueJobs(context.database, 'send_invitation_mail', [{ membershipId }]);
  return teamMember;
}
