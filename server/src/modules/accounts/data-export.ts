import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction, type Executor } from '../../db/database.ts';
import { sessions } from '../../db/schema/auth.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { purchases } from '../../db/schema/purchases.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { enforceRateLimits, type RateLimit } from '../rate-limits/service.ts';
import { selectTransactionRecords, serializeTransaction } from '../transactions/records.ts';
import { getAccount, listMemberships } from '../users/service.ts';
import { selectVoucherRecords, serializeVoucher } from '../vouchers/records.ts';
import type { DataExport } from './schemas.ts';

const DATA_EXPORTS: RateLimit = { name: 'data_exports', maxAttempts: 10, windowSeconds: 3600 };

async function listSessions(executor: Executor, userId: string): Promise<DataExport['sessions']> {
  const rows = await executor
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.createdAt);
  return rows.map(({ createdAt, lastUsedAt }) => ({
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}

async function listPurchases(executor: Executor, userId: string): Promise<DataExport['purchases']> {
  const rows = await executor
    .select({ purchase: purchases, businessName: businesses.name })
    .from(purchases)
    .innerJoin(businesses, eq(businesses.id, purchases.businessId))
    .where(eq(purchases.customerUserId, userId))
    .orderBy(purchases.id);
  return rows.map(({ purchase, businessName }) => ({
    ...purchase,
    businessName,
    createdAt: purchase.createdAt.toISOString(),
    confirmedAt: purchase.confirmedAt?.toISOString() ?? null,
  }));
}

/** Holds no voucher code and no token, so the file cannot spend anything. Lists are oldest first. */
export async function exportUserData(context: Context, userId: string): Promise<DataExport> {
  await enforceRateLimits(context, [{ limit: DATA_EXPORTS, subject: userId }]);
  const now = context.clock.getTime();

  return runInTransaction(context.database, async (transaction) => {
    // One snapshot, so that the balances agree with the transactions.
    await transaction.execute(sql`set transaction isolation level repeatable read, read only`);
    const { user } = await getAccount(transaction, userId);
    const voucherRecords = await selectVoucherRecords(transaction)
      .where(eq(vouchers.customerUserId, userId))
      .orderBy(vouchers.id);
    const transactionRecords = await selectTransactionRecords(transaction)
      .where(eq(transactions.customerUserId, userId))
      .orderBy(transactions.sequenceNumber);

    return {
      exportedAt: now.toISOString(),
      user,
      memberships: await listMemberships(transaction, eq(memberships.userId, userId)),
      sessions: await listSessions(transaction, userId),
      vouchers: voucherRecords.map((record) => serializeVoucher(record, now)),
      transactions: transactionRecords.map(serializeTransaction),
      purchases: await listPurchases(transaction, userId),
    };
  });
}
