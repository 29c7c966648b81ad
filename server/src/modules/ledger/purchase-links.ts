import { and, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { purchases } from '../../db/schema/purchases.ts';
import { vouchers } from '../../db/schema/vouchers.ts';

/** Locks the purchases of the vouchers that match `condition`. A purchase is locked before its voucher. */
export async function lockLinkedPurchases(transaction: Executor, condition: SQL): Promise<void> {
  const purchaseIds = transaction
    .select({ id: vouchers.purchaseId })
    .from(vouchers)
    .where(and(condition, ne(vouchers.status, 'cancelled')));
  await transaction
    .select({ id: purchases.id })
    .from(purchases)
    .where(inArray(purchases.id, purchaseIds))
    .orderBy(purchases.id)
    .for('no key update');
}

/** `transaction` must hold the locks on the purchases. */
export async function setPurchaseLinks(
  transaction: Executor,
  purchaseIds: string[],
  hasVoucher: boolean,
): Promise<void> {
  if (purchaseIds.length === 0) return;
  await transaction
    .update(purchases)
    .set({ hasVoucher })
    .where(sql`${purchases.id} = any(${sql.param(purchaseIds)}::uuid[])`);
}
