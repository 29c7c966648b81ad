import { sql, type SQL } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { identityColumns, INSTANT } from './columns.ts';

export const LOCALES = ['pt-BR', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/**
 * The form in which names are compared: lower case, without accents, apostrophes and periods, and
 * with a space before each word. "Ana-Lúcia D'Ávila" becomes " ana lucia davila".
 */
export function normalizeSearchText(text: SQL): SQL {
  return sql`' ' || lower(regexp_replace(normalize(replace(${text}, '-', ' '), nfd), '[\\u0300-\\u036f\\u2019''.]', '', 'g'))`;
}

export const users = pgTable(
  'users',
  {
    ...identityColumns,
    /** Null only after erasure. */
    email: text().unique('users_email_key'),
    phone: text(),
    displayName: text(),
    searchName: text().generatedAlwaysAs(normalizeSearchText(sql`display_name`)),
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
    index('users_search_name_index')
      .using('gin', table.searchName.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
    check('users_email_check', sql`(${table.email} is null) = (${table.erasedAt} is not null)`),
  ],
);

export type UserRow = typeof users.$inferSelect;
