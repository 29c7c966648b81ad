import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { users } from '../../db/schema/users.ts';
import { presentTokens, vouchers } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import { hashToken } from '../../utils/crypto.ts';
import { getLocalDate, getWeekday } from '../../utils/local-date.ts';
import type { Member } from '../auth/sessions.ts';
import { enforceRateLimits, type RateLimit } from '../rate-limits/service.ts';
import { VOUCHER_RECORD_FIELDS, type VoucherRecord } from '../vouchers/records.ts';
import type { Attempt, TokenState } from './rules.ts';
import type { Credential } from './schemas.ts';

const WRONG_VOUCHER_CODES: RateLimit = { name: 'wrong_voucher_codes', maxAttempts: 10, windowSeconds: 600 };

const { placeholder } = sql;

/** Starts from the cashier's business, so it returns one row even when nothing matches. */
const getLookupQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...VOUCHER_RECORD_FIELDS,
      token: {
        expiresAt: presentTokens.expiresAt,
        redeemableUntil: presentTokens.redeemableUntil,
        usedAt: presentTokens.usedAt,
      },
      previousDebit: { id: transactions.id, requestHash: transactions.requestHash },
    })
    .from(businesses)
    .leftJoin(presentTokens, eq(presentTokens.tokenHash, placeholder('tokenHash')))
    .leftJoin(
      vouchers,
      sql`${vouchers.id} = coalesce(${presentTokens.voucherId}, (select id from ${vouchers} where code = ${placeholder('code')}))`,
    )
    .leftJoin(campaigns, eq(campaigns.id, vouchers.campaignId))
    .leftJoin(users, eq(users.id, vouchers.customerUserId))
    .leftJoin(
      transactions,
      and(
        eq(transactions.businessId, businesses.id),
        eq(transactions.actorUserId, placeholder('actorUserId')),
        sql`${transactions.type} = 'redeem'`,
        eq(transactions.idempotencyKey, placeholder('idempotencyKey')),
      ),
    )
    .where(eq(businesses.id, placeholder('businessId')))
    .prepare('select_redemption_target'),
);

export interface Lookup {
  /** Null when a voucher code was typed. */
  tokenHash: string | null;
  token: TokenState | null;
  record: VoucherRecord | null;
  /** The debit that the member already made with the idempotency key. */
  previousDebit: { id: string; requestHash: string | null } | null;
}

/** Reads the token, its voucher and any debit with `idempotencyKey` from one snapshot. */
export async function lookUpCredential(
  { database }: Context,
  member: Member,
  credential: Credential,
  idempotencyKey: string | null,
): Promise<Lookup> {
  const tokenHash = credential.token === undefined ? null : hashToken(credential.token);
  const { token, previousDebit, voucher, campaignName, customer, ...business } = await getLookupQuery(
    database,
  )
    .execute({
      tokenHash,
      code: credential.code ?? null,
      idempotencyKey,
      businessId: member.businessId,
      actorUserId: member.userId,
    })
    .then(getOnlyRow);
  const record =
    voucher && customer && campaignName !== null ? { voucher, campaignName, customer, ...business } : null;
  return { tokenHash, token, record, previousDebit };
}

/** Throws when `lookup` found no voucher, or when the member has typed too many wrong codes. */
export async function resolveAttempt(
  context: Context,
  member: Member,
  { tokenHash, token, record }: Lookup,
): Promise<{ record: VoucherRecord; attempt: Attempt; localDate: string }> {
  const isTypedCode = tokenHash === null;
  if (isTypedCode) {
    const isWrongCode = record?.voucher.businessId !== member.businessId;
    await enforceRateLimits(context, [{ limit: WRONG_VOUCHER_CODES, subject: member.userId }], {
      isCounted: isWrongCode,
    });
  }
  if (!record) throw new ApiError(isTypedCode ? 'voucher_code_not_found' : 'token_expired');

  const now = context.clock.getTime();
  const localDate = getLocalDate(now, member.timezone);
  const attempt = {
    voucher: record.voucher,
    token,
    businessId: member.businessId,
    now,
    localWeekday: getWeekday(localDate),
  };
  return { record, attempt, localDate };
}
