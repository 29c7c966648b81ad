import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './businesses.ts';
import { identityColumns, INSTANT, isOneOf } from './columns.ts';
import { users } from './users.ts';

export const PURCHASE_METHODS = ['link', 'manual'] as const;
/** In the only order in which a status may change. */
export const PURCHASE_STATUSES = ['pending', 'failed', 'confirmed', 'refunded'] as const;

export const purchases = pgTable(
  'purchases',
  {
    ...identityColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    customerUserId: uuid().references(() => users.id),
    amountCents: integer().notNull(),
    method: text({ enum: PURCHASE_METHODS }).notNull(),
    providerPaymentId: text(),
    status: text({ enum: PURCHASE_STATUSES }).notNull(),
    confirmedAt: timestamp(INSTANT),
  },
  (table) => [
    unique('purchases_business_id_key').on(table.businessId, table.id),
    check('purchases_amount_check', sql`${table.amountCents} > 0`),
    check('purchases_method_check', isOneOf(table.method, PURCHASE_METHODS)),
    check('purchases_status_check', isOneOf(table.status, PURCHASE_STATUSES)),
  ],
);
