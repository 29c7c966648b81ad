import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction, type Executor } from '../../db/database.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { deleteUserSessions } from '../auth/sessions.ts';
import { recordCancellations } from '../ledger/cancel.ts';
import { lockLinkedPurchases } from '../ledger/purchase-links.ts';
import { WITHDRAWAL_PERIOD_MS } from './withdrawal-period.ts';

function isErasureDue(now: Date): SQL | undefined {
  const latestRequestedAt = new Date(now.getTime() - WITHDRAWAL_PERIOD_MS);
  return and(lte(users.deletionRequestedAt, latestRequestedAt), isNull(users.erasedAt));
}

/** One job per account, so that one failure delays no other erasure. */
export async function queueDueErasures({ database, clock }: Context): Promise<void> {
  const dueUsers = await database
    .select({ userId: users.id })
    .from(users)
    .where(isErasureDue(clock.getTime()));
  await enqueueJobs(database, 'erase_account', dueUsers);
}

/** Returns the ids of the businesses where the user has or had a membership. */
async function lockMemberBusinesses(transaction: Executor, userId: string): Promise<string[]> {
  const rows = await transaction
    .select({ id: businesses.id })
    .from(businesses)
    .innerJoin(memberships, eq(memberships.businessId, businesses.id))
    .where(eq(memberships.userId, userId))
    .orderBy(businesses.id)
    .for('no key update', { of: businesses });
  return rows.map(({ id }) => id);
}

/** A former owner's address or phone can still be the Pix key of a business that they transferred. */
async function clearPersonalPixKeys(
  transaction: Executor,
  businessIds: string[],
  user: UserRow,
): Promise<void> {
  const contacts = [user.email, user.phone].filter((contact) => contact !== null);
  await transaction
    .update(businesses)
    .set({ pixKey: null, pixCity: null })
    .where(and(inArray(businesses.id, businessIds), inArray(businesses.pixKey, contacts)));
}

/** Does nothing if the request was withdrawn or the account is already erased. */
export async function eraseAccount({ database, clock }: Context, userId: string): Promise<void> {
  const now = clock.getTime();

  await runInTransaction(database, async (transaction) => {
    const isHeldByUser = eq(vouchers.customerUserId, userId);
    const businessIds = await lockMemberBusinesses(transaction, userId);
    // Before the user, whom a refund locks through a foreign key while it holds the purchase.
    await lockLinkedPurchases(transaction, isHeldByUser);
    // FOR UPDATE waits for each open issue, invitation and sign-in of the user, so the statements
    // below see their rows. Later ones wait in turn, and then no longer find the user.
    const [user] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, userId), isErasureDue(now)))
      .for('update');
    if (!user) return;

    await recordCancellations(transaction, isHeldByUser, {
      reason: 'account_deleted',
      actorUserId: null,
      now,
    });
    await deleteUserSessions(transaction, userId);
    await transaction.update(memberships).set({ status: 'revoked' }).where(eq(memberships.userId, userId));
    await clearPersonalPixKeys(transaction, businessIds, user);
    await transaction
      .update(users)
      .set({ email: null, phone: null, displayName: null, locale: null, erasedAt: now })
      .where(eq(users.id, userId));
  });
}
