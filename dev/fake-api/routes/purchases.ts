import { filterByBusiness } from '@/dev/fake-api/routing';
import type { Membership, NewPurchaseInput, Purchase } from '@/types/api';
import { appendTransaction, findOrCreateUser, issueVoucher } from '../records';
import { createPage, defineRoute, requireRecord, type FakeRequest } from '../routing';
import { serializeCustomer } from '../serializers';
import type { FakeState, StoredPurchase } from '../state';

const DECISIONS = { confirm: 'confirmed', fail: 'failed', refund: 'refunded' } as const;

function serializePurchase(state: FakeState, purchase: StoredPurchase): Purchase {
  const voucher = state.vouchers.findLast(({ purchaseId }) => purchaseId === purchase.id);
  const hasNoVoucher = !voucher || voucher.status === 'cancelled';
  const { status, method, autoIssue } = purchase;
  return {
    ...purchase,
    voucherId: voucher?.id ?? null,
    voucherStatus: voucher?.status ?? null,
    voucherValueCents: voucher?.valueCents ?? null,
    spentCents: voucher?.redeemedCents ?? 0,
    isVoucherPending: hasNoVoucher && status === 'confirmed' && autoIssue !== null,
    isLinkable: hasNoVoucher && (status === 'confirmed' || (status === 'pending' && method === 'manual')),
  };
}

/** Oldest first. */
export function listPurchases(state: FakeState, member: Membership): Purchase[] {
  return filterByBusiness(state.purchases, member).map((purchase) => serializePurchase(state, purchase));
}

export function advancePurchase(
  state: FakeState,
  member: Membership,
  purchase: StoredPurchase,
  status: 'confirmed' | 'failed' | 'refunded',
): void {
  purchase.status = status;
  purchase[`${status}At`] = new Date().toISOString();
  const voucher = state.vouchers.find((row) => row.purchaseId === purchase.id && row.status !== 'cancelled');
  if (status === 'confirmed' && purchase.autoIssue && !voucher) {
    const { campaignId, valueCents, recipient } = purchase.autoIssue;
    issueVoucher(state, member, {
      campaignId,
      valueCents,
      customerUserId: recipient.id,
      purchaseId: purchase.id,
    });
  }
  if (status !== 'confirmed' && voucher) {
    const { balanceCents: amountCents } = voucher;
    const cancellation = {
      type: 'cancel',
      reason: `purchase_${status}`,
      actorUserId: member.userId,
    } as const;
    if (amountCents > 0) appendTransaction(state, voucher, { ...cancellation, amountCents });
    voucher.status = 'cancelled';
  }
}

export function createPurchase(
  state: FakeState,
  member: Membership,
  request: NewPurchaseInput,
): StoredPurchase {
  const { amountCents, method, customerEmail, autoIssue } = request;
  const id = state.generateId();
  const customerUserId = customerEmail
    ? findOrCreateUser(state, customerEmail).id
    : (request.customerUserId ?? null);
  const recipientId = autoIssue?.recipientEmail
    ? findOrCreateUser(state, autoIssue.recipientEmail).id
    : customerUserId;
  const campaign = state.campaigns.find((row) => row.id === autoIssue?.campaignId);
  const purchase: StoredPurchase = {
    id,
    businessId: member.businessId,
    reference: id.slice(-8),
    customerUserId,
    customer: customerUserId === null ? null : serializeCustomer(state, customerUserId),
    amountCents,
    method,
    tenderType: request.tenderType ?? null,
    status: 'pending',
    providerPaymentId: null,
    paymentUrl: method === 'link' ? `https://pay.example.com/${id}` : null,
    pixPayload: null,
    mismatchedAmountCents: null,
    autoIssue:
      campaign && recipientId
        ? {
            campaignId: campaign.id,
            campaignName: campaign.name,
            valueCents: autoIssue?.valueCents ?? amountCents,
            recipient: serializeCustomer(state, recipientId),
          }
        : null,
    createdAt: new Date().toISOString(),
    failedAt: null,
    confirmedAt: null,
    refundedAt: null,
  };
  state.purchases.push(purchase);
  if (request.isConfirmed) advancePurchase(state, member, purchase, 'confirmed');
  return purchase;
}

function findPurchase({ state, pathParameter, requireMember }: FakeRequest): StoredPurchase {
  return requireRecord(
    filterByBusiness(state.purchases, requireMember('purchases')).find(({ id }) => id === pathParameter),
  );
}

export const purchaseRoutes = [
  // Nothing here can take a payment.
  defineRoute('get', '/purchases/options', () => ({ isLinkAvailable: false, isPixAvailable: false })),

  defineRoute('get', '/purchases', ({ state, query, requireMember }) => {
    const purchases = listPurchases(state, requireMember('purchases'))
      .filter(({ status }) => status === (query.get('status') ?? status))
      .filter(({ isVoucherPending }) => query.get('voucher') !== 'pending' || isVoucherPending)
      .filter(({ isLinkable }) => query.get('voucher') !== 'linkable' || isLinkable);
    return createPage(purchases, query);
  }),

  defineRoute('post', '/purchases', ({ state, body, requireMember }) =>
    serializePurchase(state, createPurchase(state, requireMember('purchases'), body)),
  ),

  defineRoute('get', '/purchases/{id}', (request) => serializePurchase(request.state, findPurchase(request))),

  ...(['confirm', 'fail', 'refund'] as const).map((decision) =>
    defineRoute('post', `/purchases/{id}/${decision}`, (request) => {
      const purchase = findPurchase(request);
      advancePurchase(request.state, request.requireMember('owner'), purchase, DECISIONS[decision]);
      return serializePurchase(request.state, purchase);
    }),
  ),
];
