import { and, eq, gt, ne } from 'drizzle-orm';
import { purchases, type PurchaseRow } from '../../db/schema/purchases.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import type { Person } from '../customers/privacy.ts';
import { BATCH_SIZE, readBatches, type CsvTable } from './csv.ts';
import { formatCustomer, isInstantInPeriod, MEMBER_NAME, members, type ExportScope } from './scope.ts';

interface ExportedPurchase {
  purchase: PurchaseRow;
  customer: Person | null;
  memberName: string | null;
  voucherId: string | null;
}

function queryPurchaseBatch(
  scope: ExportScope,
  lastRow: ExportedPurchase | undefined,
): Promise<ExportedPurchase[]> {
  return scope.database
    .select({
      purchase: purchases,
      customer: { id: users.id, displayName: users.displayName, email: users.email },
      memberName: MEMBER_NAME,
      voucherId: vouchers.id,
    })
    .from(purchases)
    .innerJoin(members, eq(members.id, purchases.createdBy))
    .leftJoin(users, eq(users.id, purchases.customerUserId))
    .leftJoin(vouchers, and(eq(vouchers.purchaseId, purchases.id), ne(vouchers.status, 'cancelled')))
    .where(
      and(
        eq(purchases.businessId, scope.businessId),
        isInstantInPeriod(purchases.createdAt, scope),
        lastRow && gt(purchases.id, lastRow.purchase.id),
      ),
    )
    .orderBy(purchases.id)
    .limit(BATCH_SIZE);
}

/** The purchases created in the period, in their current state. */
export function exportPurchases(scope: ExportScope): CsvTable {
  const { columns, purchaseStatuses, paymentMethods } = scope.labels;
  return {
    header: [
      columns.createdAt,
      columns.status,
      columns.amount,
      columns.method,
      columns.confirmedAt,
      columns.refundedAt,
      columns.member,
      columns.customer,
      columns.email,
      columns.voucherId,
      columns.purchaseId,
      columns.providerPaymentId,
    ],
    batches: readBatches<ExportedPurchase>(
      (lastRow) => queryPurchaseBatch(scope, lastRow),
      ({ purchase, customer, memberName, voucherId }) => [
        scope.formatInstant(purchase.createdAt),
        purchaseStatuses[purchase.status],
        purchase.amountCents,
        paymentMethods[purchase.tenderType ?? purchase.method],
        purchase.confirmedAt && scope.formatInstant(purchase.confirmedAt),
        purchase.refundedAt && scope.formatInstant(purchase.refundedAt),
        memberName,
        ...formatCustomer(customer, purchase.isCustomerEmailVisible),
        voucherId,
        purchase.id,
        purchase.providerPaymentId,
      ],
    ),
  };
}
