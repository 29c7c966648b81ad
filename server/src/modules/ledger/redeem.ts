import { sql } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { isConstraintViolation } from '../../db/errors.ts';
import { IDEMPOTENCY_CONSTRAINT, transactions } from '../../db/schema/transactions.ts';
import { presentTokens, vouchers } from '../../db/schema/vouchers.ts';
import { buildEnqueueExpression } from '../../jobs/queue.ts';
import type { Idempotency } from '../../utils/idempotency.ts';

export interface RedemptionEntry extends Idempotency {
  voucherId: string;
  /** Null for a typed voucher code. */
  tokenHash: string | null;
  amountCents: number;
  billCents: number | null;
  actorUserId: string;
  now: Date;
  localDate: string;
}

const { placeholder } = sql;
const tokenHash = sql`${placeholder('tokenHash')}::text`;
const redeemId = sql`${placeholder('redeemId')}::uuid`;
const amountCents = sql`${placeholder('amountCents')}::integer`;
const now = sql`${placeholder('now')}::timestamptz`;

/**
 * One statement, so it needs no transaction. It locks the token and then the voucher; no other
 * writer may lock them in the opposite order. The conditions repeat the rules that a parallel
 * request can change, and PostgreSQL evaluates them again after each lock wait.
 */
export const getRedemptionStatement = definePreparedQuery((executor) => {
  const lockedToken = executor.$with('locked_token', {}).as(sql`
    select from ${presentTokens}
    where token_hash = ${tokenHash} and used_at is null and redeemable_until >= ${now}
    for update`);

  const debitedVoucher = executor.$with('debited_voucher', {}).as(sql`
    update ${vouchers} set
      redeemed_cents = redeemed_cents + ${amountCents},
      balance_cents = case when single_use then 0 else balance_cents - ${amountCents} end,
      status = case when single_use or balance_cents = ${amountCents} then 'used' else 'active' end
    where id = ${placeholder('voucherId')}
      and status = 'active'
      and presentation_allowed
      and (expires_at is null or expires_at >= ${now})
      and balance_cents >= ${amountCents}
      and (${tokenHash} is null or exists (select from locked_token))
    returning id, business_id, campaign_id, customer_user_id, single_use,
      value_cents - redeemed_cents as remainder_cents`);

  const usedToken = executor.$with('used_token', {}).as(sql`
    update ${presentTokens} set used_at = ${now}
    where token_hash = ${tokenHash} and exists (select from debited_voucher)`);

  const ledgerRows = executor.$with('ledger_rows', {
    type: sql<string>`type`.as('type'),
    balanceAfterCents: sql<number>`balance_after_cents`.as('balance_after_cents'),
  }).as(sql`
    insert into ${transactions} (
      business_id, voucher_id, campaign_id, customer_user_id, actor_user_id, created_at, local_date,
      id, type, reason, amount_cents, balance_after_cents, bill_cents, idempotency_key, request_hash
    )
    select
      business_id, debited_voucher.id, campaign_id, customer_user_id,
      ${placeholder('actorUserId')}, ${now}, ${placeholder('localDate')}, entry.*
    from debited_voucher, lateral (
      select
        ${redeemId}, 'redeem', null, ${amountCents}, remainder_cents,
        ${placeholder('billCents')}::integer, ${placeholder('idempotencyKey')}::text, ${placeholder('requestHash')}::text
      union all
      select ${placeholder('remainderId')}::uuid, 'cancel', 'single_use', remainder_cents, 0, null, null, null
      where single_use and remainder_cents > 0
    ) as entry
    returning type, balance_after_cents`);

  const enqueueReceipt = buildEnqueueExpression(
    'send_debit_receipt',
    { transactionId: redeemId },
    debitedVoucher,
  );

  return executor
    .with(lockedToken, debitedVoucher, usedToken, ledgerRows)
    .select({
      balanceAfterCents: ledgerRows.balanceAfterCents,
      // A typed code can be used without its customer, who therefore gets a receipt.
      receiptJobCount: sql`case when ${tokenHash} is null then ${enqueueReceipt} end`,
    })
    .from(ledgerRows)
    .where(sql`${ledgerRows.type} = 'redeem'`)
    .prepare('record_redemption');
});

/** Returns the `redeem` row, or null when a parallel request got there first and nothing was written. */
export async function recordRedemption(
  database: Database,
  entry: RedemptionEntry,
): Promise<{ id: string; balanceAfterCents: number } | null> {
  const id = createUuidV7();
  try {
    const [row] = await getRedemptionStatement(database).execute({
      redeemId: id,
      remainderId: createUuidV7(),
      ...entry,
    });
    return row ? { id, balanceAfterCents: row.balanceAfterCents } : null;
  } catch (error) {
    if (isConstraintViolation(error, IDEMPOTENCY_CONSTRAINT)) return null;
    throw error;
  }
}
