import { and, eq, exists, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { purchases } from '../../db/schema/purchases.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { vouchers } from '../../db/schema/vouchers.ts';

export const AUDIT_CHECKS = {
  value: 'valueCents differs from the issue row',
  balance: 'balanceCents differs from issue - redeem - cancel + reversal',
  redeemed: 'redeemedCents differs from the debits that are not reversed',
  running_balance: "a row's balanceAfterCents differs from the sum of the rows up to it",
  references: 'a row names another campaign or customer than its voucher',
  reversal: 'a reversal differs from the row that it undoes',
};

export type Discrepancy = {
  voucherId: string;
  businessId: string;
  failedChecks: (keyof typeof AUDIT_CHECKS)[];
};

/** Compares every voucher with its ledger rows. One statement, so parallel debits cannot mislead it. */
export async function findLedgerDiscrepancies(executor: Executor): Promise<Discrepancy[]> {
  const { rows } = await executor.execute<Discrepancy>(sql`
    with entries as (
      select
        entry.*,
        signed_cents,
        sum(signed_cents) over (partition by entry.voucher_id order by entry.sequence_number) as running_cents,
        entry.type <> 'reversal' or (
          (original.voucher_id, original.type, original.amount_cents, original.local_date)
          is not distinct from (entry.voucher_id, entry.reversed_type, entry.amount_cents, entry.local_date)
        ) as is_reversal_consistent
      from ${transactions} as entry
      left join ${transactions} as original on original.id = entry.reverses_transaction_id
      cross join lateral (
        select entry.amount_cents * case when entry.type in ('issue', 'reversal') then 1 else -1 end
      ) as signed (signed_cents)
    ), results as (
      select voucher.id, voucher.business_id, array_remove(array[
        case when voucher.value_cents is distinct from sum(amount_cents) filter (where type = 'issue') then 'value' end,
        case when voucher.balance_cents <> coalesce(sum(signed_cents), 0) then 'balance' end,
        case when voucher.redeemed_cents <> coalesce(sum(validated_cents), 0) then 'redeemed' end,
        case when bool_or(balance_after_cents <> running_cents) then 'running_balance' end,
        case when bool_or(
          (entries.campaign_id, entries.customer_user_id) <> (voucher.campaign_id, voucher.customer_user_id)
        ) then 'references' end,
        case when not bool_and(is_reversal_consistent) then 'reversal' end
      ], null) as failed_checks
      from ${vouchers} as voucher
      left join entries on entries.voucher_id = voucher.id
      group by voucher.id
    )
    select id as "voucherId", business_id as "businessId", failed_checks as "failedChecks"
    from results where cardinality(failed_checks) > 0 order by id`);
  return rows;
}

/** The purchases whose `hasVoucher` differs from their vouchers. */
export function findWrongPurchaseLinks(
  executor: Executor,
): Promise<{ purchaseId: string; businessId: string }[]> {
  const linkedVouchers = executor
    .select({ id: vouchers.id })
    .from(vouchers)
    .where(and(eq(vouchers.purchaseId, purchases.id), ne(vouchers.status, 'cancelled')));
  return executor
    .select({ purchaseId: purchases.id, businessId: purchases.businessId })
    .from(purchases)
    .where(ne(purchases.hasVoucher, exists(linkedVouchers)))
    .orderBy(purchases.id);
}
