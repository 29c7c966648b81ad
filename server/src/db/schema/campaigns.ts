import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './businesses.ts';
import { identityColumns, isOneOf, ruleColumns } from './columns.ts';

export const CAMPAIGN_STATUSES = ['draft', 'active', 'closed'] as const;
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];

export const campaigns = pgTable(
  'campaigns',
  {
    ...identityColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    category: text().notNull(),
    color: text().notNull(),
    defaultValueCents: integer().notNull(),
    terms: text().notNull(),
    ...ruleColumns,
    validityDays: integer(),
    presentationAllowed: boolean().notNull(),
    startsAt: date().notNull(),
    endsAt: date(),
    status: text({ enum: CAMPAIGN_STATUSES }).notNull(),
    idempotencyKey: text(),
    requestHash: text(),
  },
  (table) => [
    unique('campaigns_business_id_key').on(table.businessId, table.id),
    unique('campaigns_idempotency_key').on(table.businessId, table.idempotencyKey),
    check('campaigns_status_check', isOneOf(table.status, CAMPAIGN_STATUSES)),
    check('campaigns_value_check', sql`${table.defaultValueCents} > 0`),
    check('campaigns_dates_check', sql`${table.endsAt} >= ${table.startsAt}`),
    check('campaigns_validity_check', sql`${table.validityDays} is null or ${table.expiresAt} is null`),
  ],
);

export type CampaignRow = typeof campaigns.$inferSelect;
