import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { identityColumns, isOneOf } from './columns.ts';
import { users } from './users.ts';
import { vouchers } from './vouchers.ts';

export const TRANSACTION_TYPES = ['issue', 'redeem', 'cancel', 'reversal'] as const;
export const CANCEL_REASONS = [
  'single_use',
  'cancelled_by_business',
  'purchase_failed',
  'purchase_refunded',
  'business_closed',
  'account_deleted',
] as const;
export const REVERSAL_REASONS = ['incorrect_amount', 'sale_cancelled', 'other'] as const;
export const TRANSACTION_REASONS = [...CANCEL_REASONS, ...REVERSAL_REASONS] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];
export type ReversalReason = (typeof REVERSAL_REASONS)[number];

export const IDEMPOTENCY_CONSTRAINT = 'transactions_idempotency_key';

/** The ledger. A trigger makes it append-only, and only `modules/ledger` inserts into it. */
export const transactions = pgTable(
  'transactions',
  {
    ...identityColumns,
    /** Assigned under the voucher's row lock, so it is the exact order of one voucher's rows. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    businessId: uuid().notNull(),
    voucherId: uuid().notNull(),
    /** Copied from the voucher, like `customerUserId`, so that lists and reports need no join. */
    campaignId: uuid().notNull(),
    customerUserId: uuid().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    reason: text({ enum: TRANSACTION_REASONS }),
    amountCents: integer().notNull(),
    balanceAfterCents: integer().notNull(),
    billCents: integer(),
    reversesTransactionId: uuid().references((): AnyPgColumn => transactions.id),
    reversedType: text({ enum: ['redeem', 'cancel'] }),
    /** The row's share of the validated total: positive for a redeem, negative for its reversal. */
    validatedCents: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`case when type = 'redeem' then amount_cents when reversed_type = 'redeem' then -amount_cents else 0 end`,
      ),
    /** Null when no member caused the row: a provider's refund, or an erasure. */
    actorUserId: uuid().references(() => users.id),
    localDate: date().notNull(),
    idempotencyKey: text(),
    requestHash: text(),
  },
  (table) => [
    foreignKey({
      name: 'transactions_voucher_fk',
      columns: [table.businessId, table.voucherId],
      foreignColumns: [vouchers.businessId, vouchers.id],
    }),
    index('transactions_voucher_index').on(table.voucherId, table.sequenceNumber),
    index('transactions_customer_index').on(table.customerUserId, table.id),
    index('transactions_business_day_index').on(table.businessId, table.localDate, table.id),
    index('transactions_validated_index')
      .on(table.businessId, table.localDate, table.validatedCents)
      .where(sql`${table.validatedCents} <> 0`),
    uniqueIndex(IDEMPOTENCY_CONSTRAINT)
      .on(table.businessId, table.actorUserId, table.type, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    uniqueIndex('transactions_reversal_key')
      .on(table.reversesTransactionId)
      .where(sql`${table.reversesTransactionId} is not null`),
    uniqueIndex('transactions_issue_key')
      .on(table.voucherId)
      .where(sql`${table.type} = 'issue'`),
    check('transactions_type_check', isOneOf(table.type, TRANSACTION_TYPES)),
    check('transactions_reason_check', isOneOf(table.reason, TRANSACTION_REASONS)),
    check('transactions_amounts_check', sql`${table.amountCents} > 0 and ${table.balanceAfterCents} >= 0`),
    check(
      'transactions_reversal_check',
      sql`num_nonnulls(${table.reversesTransactionId}, ${table.reversedType}) = case when ${table.type} = 'reversal' then 2 else 0 end`,
    ),
  ],
);

export type TransactionRow = typeof transactions.$inferSelect;
