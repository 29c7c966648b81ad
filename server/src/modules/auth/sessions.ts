import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { sessions } from '../../db/schema/auth.ts';
import { businesses, memberships, type Permission, type Role } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, hashToken } from '../../utils/crypto.ts';

export const SESSION_IDLE_DAYS = 90;

export interface Session {
  tokenHash: string;
  userId: string;
}

/** The caller's active membership of the business named by `X-Business-Id`. */
export interface Member {
  membershipId: string;
  userId: string;
  businessId: string;
  role: Role;
  permissions: Permission[];
  timezone: string;
  displayName: string | null;
  email: string | null;
}

const getSessionQuery = definePreparedQuery((executor) =>
  executor
    .select({
      lastUsedAt: sessions.lastUsedAt,
      user: { userId: users.id, displayName: users.displayName, email: users.email },
      membership: {
        membershipId: memberships.id,
        role: memberships.role,
        permissions: memberships.permissions,
      },
      business: { businessId: businesses.id, timezone: businesses.timezone },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, sessions.userId),
        eq(memberships.businessId, sql.placeholder('businessId')),
        eq(memberships.status, 'active'),
      ),
    )
    .leftJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** Reads the session and the membership of `businessId` in one query. */
export async function authenticateSession(
  { database, clock }: Context,
  token: string,
  businessId: string | null,
): Promise<{ session: Session; member: Member | null }> {
  const now = clock.getTime();
  const tokenHash = hashToken(token);
  const [row] = await getSessionQuery(database).execute({ tokenHash, businessId });
  if (!row) throw new ApiError('unauthenticated');

  const idleDays = (now.getTime() - row.lastUsedAt.getTime()) / millisecondsInDay;
  if (idleDays > SESSION_IDLE_DAYS) throw new ApiError('unauthenticated');
  // Once a day is precise enough, and keeps a write out of almost every request.
  if (idleDays >= 1)
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));

  const { user, membership, business } = row;
  return {
    session: { tokenHash, userId: user.userId },
    member: membership && business && { ...user, ...membership, ...business },
  };
}

/** Returns the session token, of which only the hash is stored. */
export async function createSession(executor: Executor, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await executor
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, createdAt: now, lastUsedAt: now });
  return token;
}

export async function deleteSession({ database }: Context, session: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function deleteUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}
