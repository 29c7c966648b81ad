import { and, gt, lte, sql, type SQL } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { addLocalDays, getEndOfLocalDate } from '../../utils/local-date.ts';
import { describeCustomer, type Person } from '../customers/privacy.ts';
import type { Period } from '../reports/period.ts';
import { getCodeLastFour } from '../vouchers/codes.ts';
import type { Cell } from './csv.ts';
import type { Labels } from './labels.ts';

/** What an export covers, and the language and time zone in which it is written. */
export interface ExportScope extends Period {
  database: Database;
  businessId: string;
  timezone: string;
  now: Date;
  labels: Labels;
  /** `YYYY-MM-DD HH:mm:ss` in `timezone`, which Excel reads as a date in every language. */
  formatInstant(instant: Date): string;
}

export const members = alias(users, 'members');
export const MEMBER_NAME = sql<string | null>`coalesce(${members.displayName}, ${members.email})`;

export function isInstantInPeriod(column: AnyPgColumn, { from, to, timezone }: ExportScope): SQL | undefined {
  return and(
    gt(column, getEndOfLocalDate(addLocalDays(from, -1), timezone)),
    lte(column, getEndOfLocalDate(to, timezone)),
  );
}

/** The name and e-mail cells. */
export function formatCustomer(customer: Person | null, isEmailVisible: boolean): [Cell, Cell] {
  if (!customer) return [null, null];
  const { displayName, email } = describeCustomer(customer, isEmailVisible);
  return [displayName, email];
}

/** The prefix also stops Excel from reading `2E34` as a number. */
export function maskVoucherCode(code: string): string {
  return `••••${getCodeLastFour(code)}`;
}
