import { and, desc, eq, gte, inArray, isNull, like, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { createPage, isAfterCursor, type Page } from '../../db/pagination.ts';
import { normalizeSearchText, users } from '../../db/schema/users.ts';
import { vouchers, type VoucherStatus } from '../../db/schema/vouchers.ts';
import type { Member } from '../auth/sessions.ts';
import type { VoucherQuery } from './management-schemas.ts';
import { selectVoucherRecords, serializeBusinessVoucher } from './records.ts';
import type { BusinessVoucher } from './schemas.ts';
import { parseSearchTerms, type SearchTerm } from './search-terms.ts';

/** How many of the newest vouchers a name search reads before it turns to the index of names. */
export const NAME_SCAN_ROW_COUNT = 1_500;

/** The vouchers that pass the filters, and the index that lists them in order. */
interface Scope {
  database: Executor;
  condition: SQL | undefined;
  leadingIndexColumn: typeof vouchers.businessId | typeof vouchers.campaignId;
  rowLimit: number;
}

interface Match {
  id: string;
}

/** `selectEffectiveStatus` as alternatives, each of which an index can serve; their OR cannot. */
function listStatusConditions(status: VoucherStatus | undefined, now: Date): (SQL | undefined)[] {
  const isStoredActive = eq(vouchers.status, 'active');
  switch (status) {
    case undefined:
      return [undefined];
    case 'active':
      return [and(isStoredActive, or(isNull(vouchers.expiresAt), gte(vouchers.expiresAt, now)))];
    case 'expired': {
      // Few vouchers await the nightly job, so they are collected first, from the expiry index.
      const overdueIds = sql`array(select ${vouchers.id} from ${vouchers} where ${and(isStoredActive, lt(vouchers.expiresAt, now))})`;
      return [eq(vouchers.status, 'expired'), sql`${vouchers.id} = any(${overdueIds})`];
    }
    default:
      return [eq(vouchers.status, status)];
  }
}

function createScopes(database: Executor, member: Member, query: VoucherQuery, now: Date): Scope[] {
  const { campaignId, status, cursor, limit } = query;
  // With `=`, PostgreSQL drops the leading column from ORDER BY and may then walk the primary key
  // through every business's vouchers. `= any` keeps it, so only the composite indexes qualify.
  const isInScope =
    campaignId === undefined
      ? sql`${vouchers.businessId} = any(array[${member.businessId}::uuid])`
      : and(
          eq(vouchers.businessId, member.businessId),
          sql`${vouchers.campaignId} = any(array[${campaignId}::uuid])`,
        );
  return listStatusConditions(status, now).map((statusCondition) => ({
    database,
    condition: and(isInScope, statusCondition, isAfterCursor(vouchers.id, cursor)),
    leadingIndexColumn: campaignId === undefined ? vouchers.businessId : vouchers.campaignId,
    rowLimit: limit + 1,
  }));
}

function selectNewest(scope: Scope, condition?: SQL) {
  return scope.database
    .select({
      id: vouchers.id,
      customerUserId: vouchers.customerUserId,
      leadingKey: scope.leadingIndexColumn,
    })
    .from(vouchers)
    .where(and(scope.condition, condition))
    .orderBy(desc(scope.leadingIndexColumn), desc(vouchers.id));
}

/** Starts from an index on `users`, so its cost grows with the users that meet `userCondition`. */
function findByCustomer(scope: Scope, userCondition: SQL | undefined): Promise<Match[]> {
  const userIds = sql`array(select ${users.id} from ${users} where ${userCondition})`;
  return selectNewest(scope, sql`${vouchers.customerUserId} = any(${userIds})`).limit(scope.rowLimit);
}

/** Each word of `name` starts a word of the user's name, in any order. */
function createNameCondition(name: string): SQL | undefined {
  const wordConditions = name.split(/\s+/).map((word) => {
    const escapedWord = word.replace(/[\\%_]/g, '\\$&');
    return like(users.searchName, sql`('%' || ${normalizeSearchText(sql`${escapedWord}::text`)} || '%')`);
  });
  return and(...wordConditions);
}

/**
 * A common name fills the page from the newest vouchers, and a rare one has few users. The planner
 * cannot tell the two apart, and its wrong guess reads every voucher of the business.
 */
async function findByName(scope: Scope, name: string): Promise<Match[]> {
  const hasName = createNameCondition(name);
  const newest = selectNewest(scope).limit(NAME_SCAN_ROW_COUNT).as('newest');
  const matches = await scope.database
    .select({ id: newest.id })
    .from(newest)
    .where(sql`(select ${hasName} from ${users} where ${users.id} = ${newest.customerUserId})`)
    .orderBy(desc(newest.leadingKey), desc(newest.id))
    .limit(scope.rowLimit);
  if (matches.length === scope.rowLimit) return matches;

  const [olderVoucher] = await selectNewest(scope).offset(NAME_SCAN_ROW_COUNT).limit(1);
  return olderVoucher ? findByCustomer(scope, hasName) : matches;
}

function findMatches(scope: Scope, { kind, value }: SearchTerm): Promise<Match[]> {
  switch (kind) {
    case 'any':
      return selectNewest(scope).limit(scope.rowLimit);
    case 'codeSuffix':
      return selectNewest(scope, sql`right(${vouchers.code}, 4) = ${value}`).limit(scope.rowLimit);
    case 'email':
      return findByCustomer(scope, eq(users.email, value));
    case 'phone':
      return findByCustomer(scope, eq(users.phone, value));
    case 'name':
      return findByName(scope, value);
  }
}

export async function searchVouchers(
  { database, clock }: Context,
  member: Member,
  query: VoucherQuery,
): Promise<Page<BusinessVoucher>> {
  const now = clock.getTime();
  const terms = parseSearchTerms(query.query ?? '');
  const matchLists = await Promise.all(
    createScopes(database, member, query, now).flatMap((scope) =>
      terms.map((term) => findMatches(scope, term)),
    ),
  );

  const voucherIds = matchLists.flat().map((match) => match.id);
  const records = await selectVoucherRecords(database)
    .where(inArray(vouchers.id, voucherIds))
    .orderBy(desc(vouchers.id))
    .limit(query.limit + 1);
  return createPage(
    records.map((record) => serializeBusinessVoucher(record, now)),
    query.limit,
  );
}
