import { and, desc, eq, gte, isNull, like, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { createPage, isAfterCursor, type Page } from '../../db/pagination.ts';
import { normalizeSearchText, users } from '../../db/schema/users.ts';
import { vouchers, type VoucherStatus } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import { phoneSchema } from '../users/phone.ts';
import type { VoucherQuery } from './management-schemas.ts';
import { selectVoucherRecords, serializeBusinessVoucher } from './records.ts';
import type { BusinessVoucher } from './schemas.ts';

/** Conditions of which a voucher must meet one. `undefined` is met by every voucher. */
type Alternatives = (SQL | undefined)[];

function matchCustomer(condition: SQL | undefined): SQL {
  return sql`${vouchers.customerUserId} in (select ${users.id} from ${users} where ${condition})`;
}

/** Each word of `query` starts a word of the customer's name, in any order. */
function matchName(query: string): SQL {
  const wordConditions = query.split(/\s+/).map((word) => {
    const escapedWord = word.replace(/[\\%_]/g, '\\$&');
    return like(users.searchName, sql`('%' || ${normalizeSearchText(sql`${escapedWord}::text`)} || '%')`);
  });
  return matchCustomer(and(...wordConditions));
}

/**
 * Of a whole code, too, only the last four characters are compared: otherwise a search would confirm
 * guesses of the first four. Eight characters without a digit are taken for a name.
 */
function findCodeSuffix(query: string): string | null {
  const characters = query.replace(/[\s\p{Dash}•]/gu, '').toUpperCase();
  const isCode = /^[0-9A-Z]{4}$/.test(characters) || /^(?=.*\d)[0-9A-Z]{8}$/.test(characters);
  return isCode ? characters.slice(-4) : null;
}

function findPhone(query: string): string | null {
  const { data, error } = phoneSchema.safeParse(query);
  const [issue] = error?.issues ?? [];
  if (issue?.code === 'custom' && issue.params?.reason === 'phone_missing_ninth_digit') {
    throw new ApiError('invalid_request', {
      message: `query: ${issue.message}`,
      field: 'query',
      reason: 'phone_missing_ninth_digit',
    });
  }
  return data ?? null;
}

function createQueryAlternatives(query: string | undefined): Alternatives {
  if (!query) return [undefined];
  if (query.includes('@')) return [matchCustomer(eq(users.email, query.toLowerCase()))];

  const codeSuffix = findCodeSuffix(query);
  if (codeSuffix) return [matchName(query), sql`right(${vouchers.code}, 4) = ${codeSuffix}`];

  const phone = findPhone(query);
  return [phone ? matchCustomer(eq(users.phone, phone)) : matchName(query)];
}

/** `selectEffectiveStatus` as conditions that an index can serve. */
function createStatusAlternatives(status: VoucherStatus | undefined, now: Date): Alternatives {
  const isStoredActive = eq(vouchers.status, 'active');
  switch (status) {
    case undefined:
      return [undefined];
    case 'active':
      return [and(isStoredActive, or(isNull(vouchers.expiresAt), gte(vouchers.expiresAt, now)))];
    case 'expired':
      return [eq(vouchers.status, 'expired'), and(isStoredActive, lt(vouchers.expiresAt, now))];
    default:
      return [eq(vouchers.status, status)];
  }
}

export async function searchVouchers(
  { database, clock }: Context,
  member: Member,
  { query, campaignId, status, cursor, limit }: VoucherQuery,
): Promise<Page<BusinessVoucher>> {
  const now = clock.getTime();
  const isInScope = and(
    eq(vouchers.businessId, member.businessId),
    campaignId === undefined ? undefined : eq(vouchers.campaignId, campaignId),
    isAfterCursor(vouchers.id, cursor),
  );

  // One subquery per alternative uses that alternative's index; an OR would scan the whole business.
  const idQueries = createQueryAlternatives(query).flatMap((queryCondition) =>
    createStatusAlternatives(status, now).map((statusCondition) =>
      database
        .select({ id: vouchers.id })
        .from(vouchers)
        .where(and(isInScope, queryCondition, statusCondition))
        .orderBy(desc(vouchers.id))
        .limit(limit + 1),
    ),
  );
  const records = await selectVoucherRecords(database)
    .where(sql`${vouchers.id} = any(array(${sql.join(idQueries, sql` union all `)}))`)
    .orderBy(desc(vouchers.id))
    .limit(limit + 1);

  return createPage(
    records.map((record) => serializeBusinessVoucher(record, now)),
    limit,
  );
}
