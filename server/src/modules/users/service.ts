import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { Context } from '../../context.ts';
import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../errors.ts';
import { getErasureDueAt } from '../accounts/withdrawal-period.ts';
import type { Person } from '../customers/privacy.ts';
import type { Account, Membership, UserUpdate } from './schemas.ts';

export async function listMemberships(
  executor: Executor,
  ...conditions: (SQL | undefined)[]
): Promise<Membership[]> {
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

/** Returns undefined for an erased user. The row stays locked against erasure until `transaction` ends. */
export async function lockUnerasedUser(transaction: Executor, userId: string): Promise<Person | undefined> {
  const [user] = await transaction
    .select({ id: users.id, email: users.email, displayName: users.displayName })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.erasedAt)))
    .for('key share');
  return user;
}

const getUserUpsert = definePreparedQuery((executor) => {
  const input = executor.$with('input', {}).as(sql`
    select * from json_to_recordset(${sql.placeholder('newUsers')}::json) as input (id uuid, email text)`);
  const existingUsers = executor.$with('existing_users', {}).as(sql`
    select id, email, display_name from ${users}
    where email = any(array(select email from input))
    for key share`);
  const insertedUsers = executor.$with('inserted_users', {}).as(sql`
    insert into ${users} (id, email, created_at)
    select id, email, ${sql.placeholder('now')} from input
    where email not in (select email from existing_users)
    on conflict (email) do nothing
    returning id, email, display_name`);
  return executor
    .with(input, existingUsers, insertedUsers)
    .select({ id: sql<string>`id`, email: sql<string>`email`, displayName: sql<string | null>`display_name` })
    .from(sql`(table existing_users union all table inserted_users) as found_users`)
    .prepare('upsert_users');
});

/**
 * Returns a lookup from each of `emails` to its user, and creates the users that do not exist.
 * The rows stay locked against erasure until `transaction` ends.
 */
export async function findOrCreateUsers(
  transaction: Executor,
  emails: string[],
  now: Date,
): Promise<(email: string) => Person> {
  // One order for all callers, so that overlapping lists cannot deadlock.
  let pendingEmails = [...new Set(emails)].sort();
  const usersByEmail = new Map<string, Person>();
  // A user that a parallel request creates meanwhile is visible only to the next statement.
  while (pendingEmails.length > 0) {
    const newUsers = JSON.stringify(pendingEmails.map((email) => ({ id: createUuidV7(), email })));
    const rows = await getUserUpsert(transaction).execute({ newUsers, now });
    for (const row of rows) usersByEmail.set(row.email, row);
    pendingEmails = pendingEmails.filter((email) => !usersByEmail.has(email));
  }

  return (email) => {
    const user = usersByEmail.get(email);
    if (!user) throw new Error('email is not one of emails');
    return user;
  };
}
