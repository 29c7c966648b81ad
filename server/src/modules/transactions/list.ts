import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.ts';
import { createPage, type Page } from '../../db/pagination.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { ApiError } from '../../errors.ts';
import { getLocalDate } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { selectTransactionRecords, serializeBusinessTransaction } from './records.ts';
import type { BusinessTransaction, TransactionQuery } from './schemas.ts';

/** The rows that `member` may read; `undefined` when that is every row that `query` selects. */
function createVisibilityCondition(member: Member, query: TransactionQuery, now: Date): SQL | undefined {
  if (member.role === 'owner') return undefined;
  if (query.voucherId !== undefined && member.permissions.includes('issue')) return undefined;
  if (!member.permissions.includes('validate')) {
    throw new ApiError('permission_denied', {
      message: 'voucherId is required without the validate permission.',
    });
  }
  return and(
    eq(transactions.type, 'redeem'),
    eq(transactions.actorUserId, member.userId),
    eq(transactions.localDate, getLocalDate(now, member.timezone)),
  );
}

function createFilterCondition({
  from,
  to,
  voucherId,
  actorUserId,
  type,
}: TransactionQuery): SQL | undefined {
  return and(
    from === undefined ? undefined : gte(transactions.localDate, from),
    to === undefined ? undefined : lte(transactions.localDate, to),
    voucherId === undefined ? undefined : eq(transactions.voucherId, voucherId),
    actorUserId === undefined ? undefined : eq(transactions.actorUserId, actorUserId),
    type === undefined ? undefined : eq(transactions.type, type),
  );
}

/** The condition for the page after `cursor`, in a list ordered by descending `sortColumn` and id. */
function isAfterCursorRow(sortColumn: AnyPgColumn, cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const cursorValue = sql`(select ${sortColumn} from ${transactions} where ${transactions.id} = ${cursor})`;
  return sql`(${sortColumn}, ${transactions.id}) < (${cursorValue}, ${cursor})`;
}

export async function listTransactions(
  { database, clock }: Context,
  member: Member,
  query: TransactionQuery,
): Promise<Page<BusinessTransaction>> {
  const now = clock.getTime();
  const sortColumn = query.voucherId === undefined ? transactions.localDate : transactions.sequenceNumber;
  const records = await selectTransactionRecords(database)
    .where(
      and(
        eq(transactions.businessId, member.businessId),
        createVisibilityCondition(member, query, now),
        createFilterCondition(query),
        isAfterCursorRow(sortColumn, query.cursor),
      ),
    )
    .orderBy(desc(sortColumn), desc(transactions.id))
    .limit(query.limit + 1);
  return createPage(
    records.map((record) => serializeBusinessTransaction(record, member, now)),
    query.limit,
  );
}
