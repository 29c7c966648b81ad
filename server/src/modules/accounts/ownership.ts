import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction, type Executor } from '../../db/database.ts';
import { businesses, memberships, PERMISSIONS } from '../../db/schema/businesses.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import { assertCanBecomeOwner, lockOpenBusiness } from '../businesses/service.ts';
import { recordCancellations } from '../ledger/cancel.ts';
import { countPendingPurchases } from '../purchases/queries.ts';
import type { Account } from '../users/schemas.ts';
import { getAccount } from '../users/service.ts';
import type { OwnershipOptions } from './schemas.ts';
import { sumActiveVouchers } from './voucher-totals.ts';

function isActiveRepresentative(businessId: string): SQL | undefined {
  return and(
    eq(memberships.businessId, businessId),
    eq(memberships.role, 'representative'),
    eq(memberships.status, 'active'),
  );
}

export async function getOwnershipOptions(
  { database, clock }: Context,
  { businessId }: Member,
): Promise<OwnershipOptions> {
  const transferCandidates = await database
    // Only an erased user has no address, and erasure revokes the membership.
    .select({
      membershipId: memberships.id,
      displayName: users.displayName,
      email: sql<string>`${users.email}`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isActiveRepresentative(businessId), isNull(users.deletionRequestedAt)))
    .orderBy(memberships.id);
  return {
    ...(await sumActiveVouchers(database, eq(vouchers.businessId, businessId), clock.getTime())),
    pendingPurchaseCount: await countPendingPurchases(database, businessId),
    transferCandidates,
  };
}

/** Checks the role again under the lock, since a parallel transfer can have ended it. */
async function lockOwnedBusiness(transaction: Executor, owner: Member): Promise<void> {
  await lockOpenBusiness(transaction, owner.businessId, 'no key update');
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(eq(memberships.id, owner.membershipId));
  if (membership?.role !== 'owner') throw new ApiError('permission_denied');
}

/** The former owner stays as a representative with every permission. Returns their account. */
export async function transferOwnership(
  { database }: Context,
  owner: Member,
  membershipId: string,
): Promise<Account> {
  return runInTransaction(database, async (transaction) => {
    await lockOwnedBusiness(transaction, owner);
    const [candidate] = await transaction
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(and(isActiveRepresentative(owner.businessId), eq(memberships.id, membershipId)))
      .for('no key update');
    await assertCanBecomeOwner(transaction, requireRecord(candidate).userId);

    // In this order, because a unique index allows one owner per business.
    await transaction
      .update(memberships)
      .set({ role: 'representative' })
      .where(eq(memberships.id, owner.membershipId));
    await transaction
      .update(memberships)
      .set({ role: 'owner', permissions: [...PERMISSIONS] })
      .where(eq(memberships.id, membershipId));
    return getAccount(transaction, owner.userId);
  });
}

/** Tens of thousands of vouchers take longer than a request's statement timeout. */
const CLOSING_STATEMENT_TIMEOUT_MS = 60_000;

/** Final. The name and the ledger stay, for the customers' history. Returns the former owner's account. */
export async function closeBusiness({ database, clock }: Context, owner: Member): Promise<Account> {
  const { businessId } = owner;

  return runInTransaction(
    database,
    async (transaction) => {
      await lockOwnedBusiness(transaction, owner);
      const pendingPurchaseCount = await countPendingPurchases(transaction, businessId);
      if (pendingPurchaseCount > 0) {
        throw new ApiError('invalid_state', {
          message: `Closing needs pendingPurchaseCount 0; it is ${pendingPurchaseCount}.`,
          reason: 'purchases_pending',
        });
      }

      const now = clock.getTime();
      await transaction
        .update(businesses)
        .set({ closedAt: now, taxId: null, pixKey: null, pixCity: null })
        .where(eq(businesses.id, businessId));
      await transaction
        .update(campaigns)
        .set({ status: 'closed' })
        .where(eq(campaigns.businessId, businessId));
      await recordCancellations(transaction, eq(vouchers.businessId, businessId), {
        reason: 'business_closed',
        actorUserId: owner.userId,
        now,
      });
      await transaction
        .update(memberships)
        .set({ status: 'revoked' })
        .where(eq(memberships.businessId, businessId));
      return getAccount(transaction, owner.userId);
    },
    { statementTimeoutMs: CLOSING_STATEMENT_TIMEOUT_MS },
  );
}
