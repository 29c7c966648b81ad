import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses } from './businesses.ts';
import { campaigns } from './campaigns.ts';
import { identityColumns, INSTANT, isOneOf } from './columns.ts';
import { users } from './users.ts';

export const PURCHASE_METHODS = ['link', 'manual'] as const;
export const TENDER_TYPES = ['cash', 'pix', 'card'] as const;
/** In the only order in which a status may change. */
export const PURCHASE_STATUSES = ['pending', 'failed', 'confirmed', 'refunded'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

export const purchases = pgTable(
  'purchases',
  {
    ...identityColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    customerUserId: uuid().references(() => users.id),
    /** True when the business typed the customer's address, and may therefore see it whole. */
    isCustomerEmailVisible: boolean().notNull().default(false),
    amountCents: integer().notNull(),
    method: text({ enum: PURCHASE_METHODS }).notNull(),
    tenderType: text({ enum: TENDER_TYPES }),
    providerPaymentId: text(),
    paymentUrl: text(),
    /** The amount of an approval that did not confirm the purchase, because it differs from `amountCents`. */
    mismatchedAmountCents: integer(),
    status: text({ enum: PURCHASE_STATUSES }).notNull(),
    failedAt: timestamp(INSTANT),
    confirmedAt: timestamp(INSTANT),
    refundedAt: timestamp(INSTANT),
    autoIssueCampaignId: uuid(),
    autoIssueValueCents: integer(),
    /** The customer, or the recipient of a gift. */
    autoIssueUserId: uuid().references(() => users.id),
    /** True while a voucher that is not cancelled links to it. `modules/ledger` maintains it. */
    hasVoucher: boolean().notNull().default(false),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    idempotencyKey: text(),
    requestHash: text(),
  },
  (table) => [
    unique('purchases_business_id_key').on(table.businessId, table.id),
    foreignKey({
      name: 'purchases_campaign_fk',
      columns: [table.businessId, table.autoIssueCampaignId],
      foreignColumns: [campaigns.businessId, campaigns.id],
    }),
    index('purchases_status_index').on(table.businessId, table.status, table.id),
    index('purchases_unlinked_index')
      .on(table.businessId, table.id)
      .where(sql`not ${table.hasVoucher} and ${table.status} in ('pending', 'confirmed')`),
    index('purchases_voucher_pending_index')
      .on(table.businessId, table.id)
      .where(
        sql`not ${table.hasVoucher} and ${table.status} = 'confirmed' and ${table.autoIssueCampaignId} is not null`,
      ),
    index('purchases_customer_index').on(table.customerUserId),
    uniqueIndex('purchases_idempotency_key')
      .on(table.businessId, table.createdBy, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    check('purchases_amount_check', sql`${table.amountCents} > 0`),
    check('purchases_method_check', isOneOf(table.method, PURCHASE_METHODS)),
    check('purchases_tender_type_check', isOneOf(table.tenderType, TENDER_TYPES)),
    check('purchases_status_check', isOneOf(table.status, PURCHASE_STATUSES)),
    check(
      'purchases_auto_issue_check',
      sql`num_nonnulls(${table.autoIssueCampaignId}, ${table.autoIssueValueCents}, ${table.autoIssueUserId}) in (0, 3)`,
    ),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;
