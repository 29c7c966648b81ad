import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, timestamp, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { identityColumns, INSTANT, isOneOf } from './columns.ts';
import { users } from './users.ts';

export const ROLES = ['owner', 'representative'] as const;
export const PERMISSIONS = ['issue', 'validate', 'purchases', 'campaigns'] as const;
export const MEMBERSHIP_STATUSES = ['invited', 'active', 'revoked'] as const;
export type Role = (typeof ROLES)[number];
export type Permission = (typeof PERMISSIONS)[number];

export const businesses = pgTable('businesses', {
  ...identityColumns,
  name: text().notNull(),
  taxId: text(),
  timezone: text().notNull(),
  currency: text({ enum: ['BRL'] })
    .notNull()
    .default('BRL'),
  pixKey: text(),
  pixCity: text(),
  closedAt: timestamp(INSTANT),
});

export const memberships = pgTable(
  'memberships',
  {
    ...identityColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    /** An owner's row lists every permission. */
    permissions: text({ enum: PERMISSIONS }).array().notNull(),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
  },
  (table) => [
    unique('memberships_business_user_key').on(table.businessId, table.userId),
    uniqueIndex('memberships_owner_key')
      .on(table.businessId)
      .where(sql`${table.role} = 'owner'`),
    index('memberships_user_index').on(table.userId),
    check('memberships_role_check', isOneOf(table.role, ROLES)),
    check('memberships_status_check', isOneOf(table.status, MEMBERSHIP_STATUSES)),
    check(
      'memberships_owner_permissions_check',
      sql`${table.role} <> 'owner' or ${table.permissions} @> '{${sql.raw(PERMISSIONS.join(','))}}'`,
    ),
  ],
);

export type BusinessRow = typeof businesses.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
