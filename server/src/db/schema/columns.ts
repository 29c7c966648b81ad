import { sql, type SQL } from 'drizzle-orm';
import { boolean, date, integer, smallint, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { v7 as createUuidV7 } from 'uuid';

export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** UUIDv7 sorts by creation time, so `id` is also the cursor of every list. */
export const identityColumns = {
  id: uuid()
    .primaryKey()
    .$defaultFn(() => createUuidV7()),
  createdAt: timestamp(INSTANT).notNull(),
};

/** The usage rules of a campaign, which each voucher copies at issue. */
export const ruleColumns = {
  minSpendCents: integer(),
  maxPerUseCents: integer(),
  weekdays: smallint().array(),
  /** The last valid day, in the business's time zone. */
  expiryDate: date(),
  /** The last valid millisecond. */
  expiresAt: timestamp(INSTANT),
  singleUse: boolean().notNull(),
};

/** A CHECK condition. `values` are inlined, because DDL takes no parameters. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
