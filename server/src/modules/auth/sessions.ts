import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { defineBatchedQuery } from '../../db/batching.ts';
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

interface SessionKey {
  tokenHash: string;
  businessId: string | null;
}

const getSessionsQuery = definePreparedQuery((executor) => {
  // The subqueries hide the arrays' lengths, for each of which PostgreSQL would plan again.
  const tokenHashes = sql`array(select unnest(${sql.placeholder('tokenHashes')}::text[]))`;
  const businessIds = sql`array(select unnest(${sql.placeholder('businessIds')}::uuid[]))`;
  return executor
    .select({
      tokenHash: sessions.tokenHash,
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
        sql`${memberships.businessId} = any(${businessIds})`,
        eq(memberships.status, 'active'),
      ),
    )
    .leftJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(sql`${sessions.tokenHash} = any(${tokenHashes})`)
    .prepare('select_sessions');
});

const selectSessionBatch = defineBatchedQuery((database, keys: SessionKey[]) =>
  getSessionsQuery(database).execute({
    tokenHashes: keys.map((key) => key.tokenHash),
    businessIds: keys.map((key) => key.businessId),
  }),
);

/** Reads the session and the membership of `businessId`, in a query shared by simultaneous requests. */
export async function authenticateSession(
  { database, clock }: Context,
  token: string,
  businessId: string | null,
): Promise<{ session: Session; member: Member | null }> {
  const now = clock.getTime();
  const tokenHash = hashToken(token);
  const batchRows = await selectSessionBatch(database, { tokenHash, businessId });
  const rows = batchRows.filter((row) => row.tokenHash === tokenHash);
  if (!rows[0]) throw new ApiError('unauthenticated');
  const { user, lastUsedAt } = rows[0];

  const idleDays = (now.getTime() - lastUsedAt.getTime()) / millisecondsInDay;
  if (idleDays > SESSION_IDLE_DAYS) throw new ApiError('unauthenticated');
  // Once a day is precise enough, and keeps a write out of almost every request.
  if (idleDays >= 1)
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));

  const { membership, business } = rows.find((row) => row.business?.businessId === businessId) ?? {};
  return {
    session: { tokenHash, userId: user.userId },
    member: membership && business ? Object.assign({}, user, membership, business) : null,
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
