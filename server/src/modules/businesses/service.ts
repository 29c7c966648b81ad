import { eq, exists } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction, type Executor } from '../../db/database.ts';
import { businesses, memberships, PERMISSIONS, type BusinessRow } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import type { Business, NewBusiness } from './schemas.ts';

export async function getBusiness(executor: Executor, businessId: string): Promise<Business> {
  const { business, isTimezoneFixed } = await executor
    .select({
      business: businesses,
      isTimezoneFixed: exists(
        executor.select({ id: vouchers.id }).from(vouchers).where(eq(vouchers.businessId, businessId)),
      ).mapWith(Boolean),
    })
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .then(getOnlyRow);
  return { ...business, isTimezoneFixed, createdAt: business.createdAt.toISOString() };
}

/** Until `transaction` ends, no other transaction can close the business or change its time zone. */
export async function lockOpenBusiness(
  transaction: Executor,
  businessId: string,
  lockStrength: 'share' | 'no key update',
): Promise<BusinessRow> {
  const business = await transaction
    .select()
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .for(lockStrength)
    .then(getOnlyRow);
  if (business.closedAt) throw new ApiError('membership_inactive');
  return business;
}

/** Locks the user, so that a deletion request cannot commit before `transaction` does. */
export async function assertCanBecomeOwner(transaction: Executor, userId: string): Promise<void> {
  const user = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('share')
    .then(getOnlyRow);
  if (user.deletionRequestedAt) {
    throw new ApiError('invalid_state', {
      message: 'A user with deletionRequestedAt set cannot become an owner.',
      reason: 'deletion_pending',
    });
  }
}

export async function createBusiness(
  { database, clock }: Context,
  userId: string,
  newBusiness: NewBusiness,
): Promise<Business> {
  const createdAt = clock.getTime();
  return runInTransaction(database, async (transaction) => {
    await assertCanBecomeOwner(transaction, userId);
    const business = await transaction
      .insert(businesses)
      .values({ ...newBusiness, createdAt })
      .returning()
      .then(getOnlyRow);
    await transaction.insert(memberships).values({
      businessId: business.id,
      userId,
      role: 'owner',
      permissions: [...PERMISSIONS],
      status: 'active',
      createdAt,
    });
    return getBusiness(transaction, business.id);
  });
}
