import { and, countDistinct, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction, type Executor } from '../../db/database.ts';
import { imports } from '../../db/schema/imports.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import { countDeferredMails } from '../../mail/delivery.ts';
import { replayOrRethrow, type Idempotency } from '../../utils/idempotency.ts';
import type { Member } from '../auth/sessions.ts';
import { recordIssues, type VoucherTemplate } from '../ledger/issue.ts';
import { findOrCreateUsers } from '../users/service.ts';
import { loadVoucherTemplate } from '../vouchers/template.ts';
import type { ListedRecipient, RecipientList } from './recipient-list.ts';
import type { ImportPreview, ImportResult } from './schemas.ts';

const PREVIEW_RECIPIENT_COUNT = 5;
/** Keeps each statement far below the statement timeout on a busy database. */
const ISSUE_BATCH_SIZE = 1_000;

interface ImportRequest {
  campaignId: string;
  recipients: ListedRecipient[];
  expectedTotalCents: number | undefined;
}

function sumValues(recipients: ListedRecipient[], { defaultValueCents }: VoucherTemplate): number {
  return recipients.reduce((totalCents, { valueCents }) => totalCents + (valueCents ?? defaultValueCents), 0);
}

/** Shows the member that a list was imported before. Counts only addresses that the business may see. */
async function countExistingRecipients(
  executor: Executor,
  campaignId: string,
  emails: string[],
): Promise<number> {
  const rows = await executor
    .select({ recipientCount: countDistinct(vouchers.customerUserId) })
    .from(vouchers)
    .innerJoin(users, eq(users.id, vouchers.customerUserId))
    .where(
      and(
        eq(vouchers.campaignId, campaignId),
        eq(vouchers.isCustomerEmailVisible, true),
        ne(vouchers.status, 'cancelled'),
        sql`${users.email} = any(${sql.param(emails)}::text[])`,
      ),
    );
  return getOnlyRow(rows).recipientCount;
}

export async function previewImport(
  context: Context,
  { businessId }: Member,
  campaignId: string,
  { recipients, problems, ignoredColumnNames }: RecipientList,
): Promise<ImportPreview> {
  const template = await loadVoucherTemplate(
    context.database,
    businessId,
    { campaignId },
    context.clock.getTime(),
  );
  const { defaultValueCents, expiryDate } = template;
  const emails = recipients.map(({ email }) => email);
  return {
    rowCount: recipients.length,
    totalCents: sumValues(recipients, template),
    deferredMailCount: await countDeferredMails(context, businessId, emails),
    errors: problems,
    firstRecipients: recipients
      .slice(0, PREVIEW_RECIPIENT_COUNT)
      .map((recipient) => ({ ...recipient, valueCents: recipient.valueCents ?? defaultValueCents })),
    defaultValueCents,
    defaultValueCount: recipients.filter(({ valueCents }) => valueCents === undefined).length,
    existingRecipientCount: await countExistingRecipients(context.database, campaignId, emails),
    ignoredColumnNames,
    expiryDate,
  };
}

function queryImportsByKey({ database }: Context, member: Member, idempotencyKey: string) {
  return database
    .select()
    .from(imports)
    .where(
      and(
        eq(imports.businessId, member.businessId),
        eq(imports.actorUserId, member.userId),
        eq(imports.idempotencyKey, idempotencyKey),
      ),
    );
}

/** Issues to every recipient or to none. */
export async function issueImport(
  context: Context,
  member: Member,
  { campaignId, recipients, expectedTotalCents }: ImportRequest,
  idempotency: Idempotency,
): Promise<ImportResult> {
  const { businessId, userId: actorUserId } = member;
  const now = context.clock.getTime();
  const emails = recipients.map(({ email }) => email);
  const deferredMailCount = await countDeferredMails(context, businessId, emails);

  return runInTransaction(context.database, async (transaction): Promise<ImportResult> => {
    const template = await loadVoucherTemplate(transaction, businessId, { campaignId }, now);
    const totals = {
      rowCount: recipients.length,
      totalCents: sumValues(recipients, template),
      deferredMailCount,
    };
    if (expectedTotalCents !== undefined && totals.totalCents !== expectedTotalCents) {
      throw new ApiError('invalid_state', {
        message: `totalCents ${totals.totalCents} differs from expectedTotalCents ${expectedTotalCents}.`,
        reason: 'total_changed',
      });
    }
    // Written first, so that a parallel retry waits on the unique key before it issues anything.
    await transaction
      .insert(imports)
      .values({ businessId, campaignId, actorUserId, createdAt: now, ...totals, ...idempotency });

    const getUser = await findOrCreateUsers(transaction, emails, now);
    for (let offset = 0; offset < recipients.length; offset += ISSUE_BATCH_SIZE) {
      const batch = recipients.slice(offset, offset + ISSUE_BATCH_SIZE).map(({ email, valueCents }) => ({
        customerUserId: getUser(email).id,
        isCustomerEmailVisible: true,
        valueCents,
      }));
      await recordIssues(transaction, template, actorUserId, batch);
    }
    return { ...totals, errors: [] };
  }).catch(async (error: unknown) => {
    const result = await replayOrRethrow(error, idempotency, (key) =>
      queryImportsByKey(context, member, key),
    );
    return { ...result, errors: [] };
  });
}
