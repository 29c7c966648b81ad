import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction } from '../../db/database.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { replayOrRethrow, type Idempotency } from '../../utils/idempotency.ts';
import type { Member } from '../auth/sessions.ts';
import { resolveCustomer } from '../customers/service.ts';
import { recordIssues } from '../ledger/issue.ts';
import { lockLinkablePurchase } from '../purchases/status.ts';
import { getVoucherRecord, serializeBusinessVoucher } from './records.ts';
import type { BusinessVoucher, NewVoucher } from './schemas.ts';
import { loadVoucherTemplate } from './template.ts';

function queryIssuesByKey({ database }: Context, member: Member, idempotencyKey: string) {
  return database
    .select()
    .from(transactions)
    .where(
      and(
        eq(transactions.businessId, member.businessId),
        eq(transactions.actorUserId, member.userId),
        eq(transactions.type, 'issue'),
        eq(transactions.idempotencyKey, idempotencyKey),
      ),
    );
}

export async function issueVoucher(
  context: Context,
  member: Member,
  newVoucher: NewVoucher,
  idempotency: Idempotency,
): Promise<BusinessVoucher> {
  const now = context.clock.getTime();
  const { valueCents, purchaseId } = newVoucher;

  const record = await runInTransaction(context.database, async (transaction) => {
    const template = await loadVoucherTemplate(transaction, member.businessId, newVoucher, now);
    if (purchaseId) await lockLinkablePurchase(transaction, member.businessId, purchaseId);
    const { person, ...customer } = await resolveCustomer(transaction, newVoucher, now);
    const recipient = { valueCents, purchaseId, ...customer, ...idempotency };
    const voucher = getOnlyRow(await recordIssues(transaction, template, member.userId, [recipient]));
    const { businessName, timezone, campaignName } = template;
    return { voucher, businessName, timezone, campaignName, customer: person };
  }).catch(async (error: unknown) => {
    const issue = await replayOrRethrow(error, idempotency, (key) => queryIssuesByKey(context, member, key));
    return getVoucherRecord(context.database, member.businessId, issue.voucherId);
  });
  return serializeBusinessVoucher(record, now);
}
