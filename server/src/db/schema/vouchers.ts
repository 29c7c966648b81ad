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
import { campaigns } from './campaigns.ts';
import { identityColumns, INSTANT, ruleColumns } from './columns.ts';
import { purchases } from './purchases.ts';
import { users } from './users.ts';

export const VOUCHER_STATUSES = ['active', 'used', 'expired', 'cancelled'] as const;
export type VoucherStatus = (typeof VOUCHER_STATUSES)[number];

export const vouchers = pgTable(
  'vouchers',
  {
    ...identityColumns,
    businessId: uuid().notNull(),
    campaignId: uuid().notNull(),
    customerUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** True when the business typed the customer's address, and may therefore see it whole. */
    isCustomerEmailVisible: boolean().notNull(),
    code: text().notNull().unique('vouchers_code_key'),
    valueCents: integer().notNull(),
    balanceCents: integer().notNull(),
    /** Net of reversals. */
    redeemedCents: integer().notNull().default(0),
    category: text().notNull(),
    color: text().notNull(),
    terms: text().notNull(),
    ...ruleColumns,
    presentationAllowed: boolean().notNull(),
    /** `active` can be stale until the nightly job: readers also compare `expiresAt`. */
    status: text({ enum: VOUCHER_STATUSES }).notNull(),
    purchaseId: uuid(),
    issuedBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    unique('vouchers_business_id_key').on(table.businessId, table.id),
    foreignKey({
      name: 'vouchers_campaign_fk',
      columns: [table.businessId, table.campaignId],
      foreignColumns: [campaigns.businessId, campaigns.id],
    }),
    foreignKey({
      name: 'vouchers_purchase_fk',
      columns: [table.businessId, table.purchaseId],
      foreignColumns: [purchases.businessId, purchases.id],
    }),
    index('vouchers_customer_index').on(table.customerUserId, table.id),
    index('vouchers_campaign_index').on(table.campaignId, table.id),
    index('vouchers_status_index').on(table.businessId, table.status, table.id),
    index('vouchers_code_suffix_index').on(table.businessId, sql`right(${table.code}, 4)`),
    index('vouchers_active_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'active' and ${table.expiresAt} is not null`),
    index('vouchers_expiry_date_index')
      .on(table.businessId, table.expiryDate)
      .where(sql`${table.expiryDate} is not null`),
    index('vouchers_purchase_index')
      .on(table.purchaseId)
      .where(sql`${table.purchaseId} is not null`),
    uniqueIndex('vouchers_purchase_key')
      .on(table.purchaseId)
      .where(sql`${table.purchaseId} is not null and ${table.status} <> 'cancelled'`),
    check(
      'vouchers_amounts_check',
      sql`${table.valueCents} > 0 and ${table.redeemedCents} between 0 and ${table.valueCents}`,
    ),
    check(
      'vouchers_balance_check',
      sql`case
        when ${table.status} in ('active', 'expired')
          then ${table.balanceCents} > 0 and ${table.balanceCents} = ${table.valueCents} - ${table.redeemedCents}
        when ${table.status} in ('used', 'cancelled') then ${table.balanceCents} = 0
        else false
      end`,
    ),
    check('vouchers_expiry_check', sql`(${table.expiresAt} is null) = (${table.expiryDate} is null)`),
  ],
);

export const presentTokens = pgTable('present_tokens', {
  tokenHash: text().primaryKey(),
  businessId: uuid().notNull(),
  voucherId: uuid()
    .notNull()
    .references(() => vouchers.id),
  /** The last instant at which the token can be scanned. */
  expiresAt: timestamp(INSTANT).notNull(),
  scannedAt: timestamp(INSTANT),
  /** The last instant at which it can be debited; the first scan extends it. */
  redeemableUntil: timestamp(INSTANT).notNull(),
  usedAt: timestamp(INSTANT),
});

export type VoucherRow = typeof vouchers.$inferSelect;
