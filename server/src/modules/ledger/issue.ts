import { sql } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { vouchers, type VoucherRow } from '../../db/schema/vouchers.ts';
import { buildEnqueueExpression } from '../../jobs/queue.ts';
import type { Idempotency } from '../../utils/idempotency.ts';
import { generateVoucherCode } from '../vouchers/codes.ts';
import type { RuleColumns } from '../vouchers/usage-rules.ts';
import { setPurchaseLinks } from './purchase-links.ts';

/** What all vouchers of one issue have in common. */
export interface VoucherTemplate
  extends
    RuleColumns,
    Pick<
      VoucherRow,
      'businessId' | 'campaignId' | 'category' | 'color' | 'terms' | 'presentationAllowed' | 'createdAt'
    > {
  businessName: string;
  timezone: string;
  campaignName: string;
  defaultValueCents: number;
  localDate: string;
}

export interface Recipient extends Partial<Idempotency> {
  customerUserId: string;
  isCustomerEmailVisible: boolean;
  /** Defaults to the template's. */
  valueCents?: number | undefined;
  purchaseId?: string | undefined;
}

const { placeholder } = sql;

const getIssueStatement = definePreparedQuery((executor) => {
  const input = executor.$with('input', {}).as(sql`
    select * from json_to_recordset(${placeholder('recipients')}::json) as input (
      "voucherId" uuid, "transactionId" uuid, "customerUserId" uuid, "isCustomerEmailVisible" boolean,
      code text, "valueCents" integer, "purchaseId" uuid, "idempotencyKey" text, "requestHash" text
    )`);

  const voucher = executor.$with('voucher', {}).as(sql`
    insert into ${vouchers} (
      id, customer_user_id, is_customer_email_visible, code, value_cents, balance_cents, purchase_id,
      business_id, campaign_id, category, color, terms, presentation_allowed,
      min_spend_cents, max_per_use_cents, weekdays, expiry_date, expires_at, single_use,
      status, issued_by, created_at
    )
    select
      "voucherId", "customerUserId", "isCustomerEmailVisible", code, "valueCents", "valueCents", "purchaseId",
      ${placeholder('businessId')}, ${placeholder('campaignId')}, ${placeholder('category')}, ${placeholder('color')},
      ${placeholder('terms')}, ${placeholder('presentationAllowed')},
      ${placeholder('minSpendCents')}, ${placeholder('maxPerUseCents')}, ${placeholder('weekdays')},
      ${placeholder('expiryDate')}, ${placeholder('expiresAt')}, ${placeholder('singleUse')},
      'active', ${placeholder('actorUserId')}, ${placeholder('createdAt')}
    from input
    on conflict (code) do nothing
    returning id, business_id, campaign_id, customer_user_id, value_cents, issued_by, created_at`);

  const ledgerRows = executor.$with('ledger_rows', {
    voucherId: sql<string>`voucher_id`.as('voucher_id'),
  }).as(sql`
    insert into ${transactions} (
      id, business_id, voucher_id, campaign_id, customer_user_id, type, amount_cents, balance_after_cents,
      actor_user_id, created_at, local_date, idempotency_key, request_hash
    )
    select
      "transactionId", business_id, id, campaign_id, customer_user_id, 'issue', value_cents, value_cents,
      issued_by, created_at, ${placeholder('localDate')}, "idempotencyKey", "requestHash"
    from voucher join input on "voucherId" = id
    returning voucher_id`);

  return executor
    .with(input, voucher, ledgerRows)
    .select({
      voucherId: ledgerRows.voucherId,
      mailJobCount: buildEnqueueExpression('send_voucher_received', { voucherId: sql`id` }, voucher),
    })
    .from(ledgerRows)
    .prepare('record_issues');
});

function createVoucherRow(template: VoucherTemplate, actorUserId: string, recipient: Recipient): VoucherRow {
  const valueCents = recipient.valueCents ?? template.defaultValueCents;
  return {
    id: createUuidV7(),
    code: generateVoucherCode(),
    customerUserId: recipient.customerUserId,
    isCustomerEmailVisible: recipient.isCustomerEmailVisible,
    purchaseId: recipient.purchaseId ?? null,
    valueCents,
    balanceCents: valueCents,
    redeemedCents: 0,
    status: 'active',
    issuedBy: actorUserId,
    ...template,
  };
}

/** Creates one voucher, its `issue` row and its e-mail job per recipient, and returns the vouchers. */
export async function recordIssues(
  transaction: Executor,
  template: VoucherTemplate,
  actorUserId: string,
  recipients: Recipient[],
): Promise<VoucherRow[]> {
  const issues = recipients.map((recipient) => ({
    recipient,
    voucher: createVoucherRow(template, actorUserId, recipient),
  }));

  let pendingIssues = issues;
  while (pendingIssues.length > 0) {
    const inputRows = pendingIssues.map(({ recipient, voucher }) => ({
      voucherId: voucher.id,
      transactionId: createUuidV7(),
      code: voucher.code,
      ...recipient,
      valueCents: voucher.valueCents,
    }));
    const rows = await getIssueStatement(transaction).execute({
      actorUserId,
      recipients: JSON.stringify(inputRows),
      ...template,
    });
    // The statement skips a voucher whose random code is taken.
    const insertedIds = new Set(rows.map((row) => row.voucherId));
    pendingIssues = pendingIssues.filter(({ voucher }) => !insertedIds.has(voucher.id));
    for (const { voucher } of pendingIssues) voucher.code = generateVoucherCode();
  }

  const purchaseIds = recipients.flatMap(({ purchaseId }) => purchaseId ?? []);
  await setPurchaseLinks(transaction, purchaseIds, true);
  return issues.map(({ voucher }) => voucher);
}
