import type { Account, Membership } from '@/types/api';

export const CUSTOMER_PROFILE_ID = 'customer';

export interface Session {
  account: Account | null;
  /** `CUSTOMER_PROFILE_ID` or a business id. Null until the user has picked one. */
  profileId: string | null;
  /** Set when the active business profile ended, until the user dismisses the notice. */
  revokedBusinessName: string | null;
}

export function createEmptySession(): Session {
  return { account: null, profileId: null, revokedBusinessName: null };
}

export function listActiveMemberships(account: Account | null): Membership[] {
  return account?.memberships.filter((membership) => membership.status === 'active') ?? [];
}

export function findActiveMembership({ account, profileId }: Session): Membership | undefined {
  return listActiveMemberships(account).find((membership) => membership.businessId === profileId);
}

/** Only a member of some business has a profile to pick. */
export function createSignedInSession(account: Account): Session {
  const profileId = listActiveMemberships(account).length > 0 ? null : CUSTOMER_PROFILE_ID;
  return { account, profileId, revokedBusinessName: null };
}

/** Moves to the customer profile when `account` no longer has the active membership. */
export function applyAccount(session: Session, account: Account): Session {
  const previousMembership = findActiveMembership(session);
  const nextSession = { ...session, account };
  if (!previousMembership || findActiveMembership(nextSession)) return nextSession;
  return { account, profileId: CUSTOMER_PROFILE_ID, revokedBusinessName: previousMembership.businessName };
}

export function listInvitations(account: Account | null): Membership[] {
  return account?.memberships.filter((membership) => membership.status === 'invited') ?? [];
}

/** `account` after one of its memberships has changed. Like the server's, it omits a revoked one. */
export function replaceMembership(account: Account, changedMembership: Membership): Account {
  const memberships = account.memberships
    .map((membership) => (membership.id === changedMembership.id ? changedMembership : membership))
    .filter((membership) => membership.status !== 'revoked');
  return { ...account, memberships };
}
