import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction, type Executor } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import type { Account } from '../users/schemas.ts';
import { getAccount } from '../users/service.ts';
import type { DeletionPreview } from './schemas.ts';
import { sumActiveVouchers } from './voucher-totals.ts';
import { getErasureDueAt } from './withdrawal-period.ts';

function listOwnedBusinesses({ memberships }: Account): DeletionPreview['ownedBusinesses'] {
  return memberships
    .filter(({ role }) => role === 'owner')
    .map(({ businessId, businessName }) => ({ id: businessId, name: businessName }));
}

export async function previewDeletion(
  { database, clock }: Context,
  userId: string,
): Promise<DeletionPreview> {
  const now = clock.getTime();
  const account = await getAccount(database, userId);
  return {
    ...(await sumActiveVouchers(database, eq(vouchers.customerUserId, userId), now)),
    erasureDueAt: account.user.erasureDueAt ?? getErasureDueAt(now).toISOString(),
    ownedBusinesses: listOwnedBusinesses(account),
  };
}

/** Reads the account after every parallel transaction that makes the user an owner has ended. */
async function lockAccount(transaction: Executor, userId: string): Promise<Account> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  return getAccount(transaction, userId);
}

/** A repeated request keeps the first one's date. */
export async function requestDeletion({ database, clock }: Context, userId: string): Promise<Account> {
  return runInTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account.user.deletionRequestedAt !== null) return account;
    if (listOwnedBusinesses(account).length > 0) {
      throw new ApiError('invalid_state', {
        message: 'Each business that the user owns must be transferred or closed first.',
        reason: 'business_owned',
      });
    }

    await transaction.update(users).set({ deletionRequestedAt: clock.getTime() }).where(eq(users.id, userId));
    await enqueueJobs(transaction, 'send_deletion_notice', [{ userId }]);
    return getAccount(transaction, userId);
  });
}

/** Possible until the erasure commits, which can be some hours after `erasureDueAt`. */
export async function withdrawDeletionRequest({ database }: Context, userId: string): Promise<Account> {
  await database
    .update(users)
    .set({ deletionRequestedAt: null })
    .where(and(eq(users.id, userId), isNull(users.erasedAt)));
  return getAccount(database, userId);
}
