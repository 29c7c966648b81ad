import { bigint, foreignKey, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { campaigns } from './campaigns.ts';
import { identityColumns } from './columns.ts';
import { users } from './users.ts';

/** One row per completed bulk issue, from which a retry is answered. The file is not stored. */
export const imports = pgTable(
  'imports',
  {
    ...identityColumns,
    businessId: uuid().notNull(),
    campaignId: uuid().notNull(),
    actorUserId: uuid()
      .notNull()
      .references(() => users.id),
    rowCount: integer().notNull(),
    totalCents: bigint({ mode: 'number' }).notNull(),
    deferredMailCount: integer().notNull(),
    idempotencyKey: text(),
    requestHash: text(),
  },
  (table) => [
    foreignKey({
      name: 'imports_campaign_fk',
      columns: [table.businessId, table.campaignId],
      foreignColumns: [campaigns.businessId, campaigns.id],
    }),
    unique('imports_idempotency_key').on(table.businessId, table.actorUserId, table.idempotencyKey),
  ],
);
