import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { vouchers } from './vouchers.ts';

/** The vouchers whose one expiry reminder has been queued. */
export const expiryReminders = pgTable('expiry_reminders', {
  voucherId: uuid()
    .primaryKey()
    .references(() => vouchers.id),
  businessId: uuid().notNull(),
});
