import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction, type Executor } from '../../db/database.ts';
import { purchases } from '../../db/schema/purchases.ts';
import { ApiError } from '../../errors.ts';
import { replayOrRethrow, type Idempotency } from '../../utils/idempotency.ts';
import type { Member } from '../auth/sessions.ts';
import { lockOpenBusiness } from '../businesses/service.ts';
import { resolveCustomer } from '../customers/service.ts';
import { loadVoucherTemplate } from '../vouchers/template.ts';
import type { PaymentProvider } from './provider.ts';
import { getPurchase } from './queries.ts';
import type { NewPurchase, Purchase } from './schemas.ts';
import { advancePurchase } from './status.ts';

function requirePaymentProvider({ paymentProvider }: Context): PaymentProvider {
  if (paymentProvider) return paymentProvider;
  throw new ApiError('invalid_state', {
    message: 'method link needs a payment provider, and the server has none configured.',
    reason: 'payment_links_unavailable',
  });
}

function assertPermissions(member: Member, { autoIssue, isConfirmed }: NewPurchase): void {
  if (autoIssue && !member.permissions.includes('issue')) {
    throw new ApiError('permission_denied', { message: 'autoIssue needs the issue permission.' });
  }
  if (isConfirmed && member.role !== 'owner') {
    throw new ApiError('permission_denied', { message: 'isConfirmed needs the owner role.' });
  }
}

async function insertPurchase(
  transaction: Executor,
  member: Member,
  newPurchase: NewPurchase,
  idempotency: Idempotency,
  now: Date,
): Promise<string> {
  const { amountCents, method, tenderType, customerEmail, customerUserId, autoIssue } = newPurchase;
  await lockOpenBusiness(transaction, member.businessId, 'share');
  const template = autoIssue && (await loadVoucherTemplate(transaction, member.businessId, autoIssue, now));

  const customer =
    customerEmail || customerUserId ? await resolveCustomer(transaction, newPurchase, now) : undefined;
  const recipient = autoIssue?.recipientEmail
    ? await resolveCustomer(transaction, { customerEmail: autoIssue.recipientEmail }, now)
    : customer;
  if (autoIssue && !recipient) {
    throw new ApiError('invalid_request', {
      message: 'autoIssue needs customerEmail, customerUserId or autoIssue.recipientEmail.',
      field: 'autoIssue.recipientEmail',
    });
  }

  const purchase = await transaction
    .insert(purchases)
    .values({
      businessId: member.businessId,
      amountCents,
      method,
      tenderType,
      status: 'pending',
      createdBy: member.userId,
      createdAt: now,
      ...customer,
      ...idempotency,
      ...(autoIssue && {
        autoIssueCampaignId: autoIssue.campaignId,
        autoIssueValueCents: autoIssue.valueCents ?? amountCents,
        autoIssueUserId: recipient?.customerUserId,
      }),
    })
    .returning()
    .then(getOnlyRow);
  if (newPurchase.isConfirmed) {
    await advancePurchase(transaction, { purchase, template }, 'confirmed', {
      actorUserId: member.userId,
      now,
    });
  }
  return purchase.id;
}

function queryPurchasesByKey({ database }: Context, member: Member, idempotencyKey: string) {
  return database
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.businessId, member.businessId),
        eq(purchases.createdBy, member.userId),
        eq(purchases.idempotencyKey, idempotencyKey),
      ),
    );
}

/** Returns the purchase, after asking the provider for its link if it still needs one. */
export async function ensurePaymentLink(
  context: Context,
  businessId: string,
  purchaseId: string,
): Promise<Purchase> {
  const purchase = await getPurchase(context, businessId, purchaseId);
  if (purchase.method !== 'link' || purchase.status !== 'pending' || purchase.paymentUrl) return purchase;

  const link = await requirePaymentProvider(context)
    .createPaymentLink({ purchaseId, businessId, amountCents: purchase.amountCents, currency: 'BRL' })
    .catch((cause: unknown) => {
      throw new ApiError('service_unavailable', {
        message: `The payment provider returned no link for purchase ${purchaseId}. Retry with the same Idempotency-Key.`,
        reason: 'payment_provider_failed',
        cause,
      });
    });
  await context.database
    .update(purchases)
    .set({ providerPaymentId: link.paymentId, paymentUrl: link.url })
    .where(and(eq(purchases.id, purchaseId), isNull(purchases.paymentUrl)));
  return getPurchase(context, businessId, purchaseId);
}

/** The purchase commits before the provider is called, so that an early notification finds it. */
export async function createPurchase(
  context: Context,
  member: Member,
  newPurchase: NewPurchase,
  idempotency: Idempotency,
): Promise<Purchase> {
  assertPermissions(member, newPurchase);
  if (newPurchase.method === 'link') requirePaymentProvider(context);

  const purchaseId = await runInTransaction(context.database, (transaction) =>
    insertPurchase(transaction, member, newPurchase, idempotency, context.clock.getTime()),
  ).catch(async (error: unknown) => {
    const purchase = await replayOrRethrow(error, idempotency, (key) =>
      queryPurchasesByKey(context, member, key),
    );
    return purchase.id;
  });
  return ensurePaymentLink(context, member.businessId, purchaseId);
}
