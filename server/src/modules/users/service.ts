import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { Context } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../errors.ts';
import { getErasureDueAt } from '../accounts/withdrawal-period.ts';
import type { Account, Membership, UserUpdate } from './schemas.ts';

export async function listMemberships(executor: Executor, ...conditions: SQL[]): Promise<Membership[]> {
  const rows = await executor
    .select({ membership: memberships, businessName: businesses.name, timezone: businesses.timezone })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(and(...conditions))
    .orderBy(memberships.id);
  return rows.map(({ membership, ...business }) => ({ ...membership, ...business }));
}

export async function getAccount(executor: Executor, userId: string): Promise<Account> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  if (!user?.email) throw new ApiError('unauthenticated');

  const { deletionRequestedAt } = user;
  return {
    user: {
      ...user,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
      deletionRequestedAt: deletionRequestedAt && deletionRequestedAt.toISOString(),
      erasureDueAt: deletionRequestedAt && getErasureDueAt(deletionRequestedAt).toISOString(),
    },
    memberships: await listMemberships(
      executor,
      eq(memberships.userId, userId),
      ne(memberships.status, 'revoked'),
    ),
  };
}

export async function updateUser(
  { database }: Context,
  userId: string,
  update: UserUpdate,
): Promise<Account> {
  if (Object.keys(update).length > 0) {
    await database
      .update(users)
      .set(update)
      .where(and(eq(users.id, userId), isNull(users.erasedAt)));
  }
  return getAccount(database, userId);
}

/**
 * Returns a lookup from each of `emails` to its user id, and creates the users that do not exist.
 * The rows stay locked against erasure until `transaction` ends.
 */
export async function findOrCreateUsers(
  transaction: Executor,
  emails: string[],
  now: Date,
): Promise<(email: string) => string> {
  // One order for all callers, so that overlapping lists cannot deadlock.
  const sortedEmails = [...new Set(emails)].sort();
  const ids = sortedEmails.map(() => createUuidV7());
  await transaction.execute(sql`
    insert into ${users} (id, email, created_at)
    select id, email, ${now}::timestamptz
    from unnest(${sql.param(ids)}::uuid[], ${sql.param(sortedEmails)}::text[]) as input (id, email)
    on conflict (email) do nothing`);

  const rows = await transaction
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(sql`${users.email} = any(${sql.param(sortedEmails)}::text[])`)
    .for('key share');
  const idsByEmail = new Map(rows.map((row) => [row.email, row.id]));

  return (email) => {
    const id = idsByEmail.get(email);
    // Only when the account was erased between the two statements; a retry creates a new one.
    if (id === undefined) throw new ApiError('service_unavailable');
    return id;
  };
}
