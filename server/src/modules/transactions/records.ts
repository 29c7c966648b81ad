import { desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { transactions, type TransactionRow } from '../../db/schema/transactions.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import type { Member } from '../auth/sessions.ts';
import { describeCustomer, type Person } from '../customers/privacy.ts';
import { getCodeLastFour } from '../vouchers/codes.ts';
import { serializeBusinessVoucher, VOUCHER_RECORD_FIELDS, type VoucherRecord } from '../vouchers/records.ts';
import { findReversalRefusal } from './reversal-rules.ts';
import type { BusinessTransaction, Receipt, Transaction } from './schemas.ts';

/** How many transactions a voucher's detail includes. */
const LATEST_TRANSACTION_COUNT = 20;

/** A ledger row with the related values that responses show. */
export interface TransactionRecord extends VoucherRecord {
  transaction: Pick<TransactionRow, Extract<keyof TransactionRow, keyof BusinessTransaction>>;
  actor: Pick<Person, 'displayName' | 'email'> | null;
  isReversed: boolean;
}

const actors = alias(users, 'actors');

/** A scalar subquery: given EXISTS or a join, the planner can choose to read every reversal. */
export const IS_REVERSED = sql<boolean>`((
  select true from ${transactions} as reversals where reversals.reverses_transaction_id = ${transactions.id}
) is not null)`;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the builder's type.
export function selectTransactionRecords(executor: Executor) {
  return executor
    .select({
      ...VOUCHER_RECORD_FIELDS,
      transaction: transactions,
      actor: { id: actors.id, displayName: actors.displayName, email: actors.email },
      isReversed: IS_REVERSED,
    })
    .from(transactions)
    .innerJoin(vouchers, eq(vouchers.id, transactions.voucherId))
    .innerJoin(businesses, eq(businesses.id, vouchers.businessId))
    .innerJoin(campaigns, eq(campaigns.id, vouchers.campaignId))
    .innerJoin(users, eq(users.id, vouchers.customerUserId))
    .leftJoin(actors, eq(actors.id, transactions.actorUserId));
}

/**
 * Newest first. Every voucher has its `issue` row and each record holds the voucher, so this one
 * snapshot gives a balance and a history that agree.
 */
export function listLatestTransactionRecords(
  executor: Executor,
  voucherId: string,
): Promise<TransactionRecord[]> {
  return selectTransactionRecords(executor)
    .where(eq(transactions.voucherId, voucherId))
    .orderBy(desc(transactions.sequenceNumber))
    .limit(LATEST_TRANSACTION_COUNT);
}

export function serializeTransaction(record: TransactionRecord): Transaction {
  const { transaction, voucher, businessName, campaignName, isReversed } = record;
  return {
    id: transaction.id,
    voucherId: voucher.id,
    businessId: voucher.businessId,
    businessName,
    campaignName,
    category: voucher.category,
    color: voucher.color,
    type: transaction.type,
    reason: transaction.reason,
    amountCents: transaction.amountCents,
    balanceAfterCents: transaction.balanceAfterCents,
    billCents: transaction.billCents,
    reversesTransactionId: transaction.reversesTransactionId,
    reversedType: transaction.reversedType,
    isReversed,
    createdAt: transaction.createdAt.toISOString(),
    localDate: transaction.localDate,
  };
}

export function serializeBusinessTransaction(
  record: TransactionRecord,
  member: Member,
  now: Date,
): BusinessTransaction {
  const { transaction, voucher, customer, actor } = record;
  return {
    actorUserId: transaction.actorUserId,
    actorName: actor?.displayName ?? actor?.email ?? null,
    customer: describeCustomer(customer, voucher.isCustomerEmailVisible),
    codeLastFour: getCodeLastFour(voucher.code),
    canReverse: findReversalRefusal(record, member, now) === null,
    ...serializeTransaction(record),
  };
}

export function serializeReceipt(record: TransactionRecord, member: Member, now: Date): Receipt {
  return {
    transaction: serializeBusinessTransaction(record, member, now),
    voucher: serializeBusinessVoucher(record, now),
  };
}
