import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from './columns.ts';
import { users } from './users.ts';

export const signInCodes = pgTable('sign_in_codes', {
  /** An HMAC, so that requesting a code stores no address. */
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** An HMAC of the limit's name and its subject. */
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  windowEndsAt: timestamp(INSTANT).notNull(),
});
