import { bigint, date, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

const TOTAL = { mode: 'number' } as const;

/**
 * The totals of each campaign on each day that has ended, which never change. A cache of the ledger:
 * readers compute the days after a business's latest row, so the table can be emptied at any time.
 */
export const dailyMovements = pgTable(
  'daily_movements',
  {
    businessId: uuid().notNull(),
    localDate: date().notNull(),
    campaignId: uuid().notNull(),
    issuedCents: bigint(TOTAL).notNull(),
    issuedCount: bigint(TOTAL).notNull(),
    redeemedCents: bigint(TOTAL).notNull(),
    reversedCents: bigint(TOTAL).notNull(),
    cancelledCents: bigint(TOTAL).notNull(),
    unusedRemainderCents: bigint(TOTAL).notNull(),
    expiredCents: bigint(TOTAL).notNull(),
    validatedCents: bigint(TOTAL).notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.localDate, table.campaignId] })],
);
