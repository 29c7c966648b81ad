import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { identityColumns, INSTANT } from './columns.ts';

export const LOCALES = ['pt-BR', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const users = pgTable(
  'users',
  {
    ...identityColumns,
    /** Null only after erasure. */
    email: text().unique('users_email_key'),
    phone: text(),
    displayName: text(),
    locale: text({ enum: LOCALES }),
    emailNotificationsEnabled: boolean().notNull().default(true),
    /** Null for an address that was sent a voucher or an invitation and never signed in. */
    firstSignedInAt: timestamp(INSTANT),
    deletionRequestedAt: timestamp(INSTANT),
    erasedAt: timestamp(INSTANT),
  },
  (table) => [
    index('users_phone_index')
      .on(table.phone)
      .where(sql`${table.phone} is not null`),
    check('users_email_check', sql`(${table.email} is null) = (${table.erasedAt} is not null)`),
  ],
);

export type UserRow = typeof users.$inferSelect;
