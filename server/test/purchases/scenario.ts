import { afterAll, beforeEach, vi } from 'vitest';
import { createHttpPaymentProvider } from '../../src/modules/purchases/provider.ts';
import { createCampaign, createOwner, createUser, getSuccessBody } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { getPaymentId, signNotification, startFakeProvider } from './fake-provider.ts';

export const CASH = { method: 'manual', tenderType: 'cash' };

/** A listening test server, connected over HTTP to the fake provider. `onLinkRequest` is a mock. */
export async function startServerWithProvider() {
  const onLinkRequest = vi.fn();
  const provider = await startFakeProvider({
    onLinkRequest,
    getNotifyUrl: () => `${server.app.listeningOrigin}/purchases/notify`,
  });
  const server = await startTestServer({ environment: provider.environment });
  await server.app.listen({ host: '127.0.0.1', port: 0 });

  beforeEach(() => {
    onLinkRequest.mockReset();
    server.context.paymentProvider = createHttpPaymentProvider(server.config);
  });
  afterAll(() => provider.app.close());
  return { ...server, onLinkRequest };
}

export function createNotificationBody(type, { id, amountCents }, data = {}) {
  return JSON.stringify({
    type: `payment.${type}`,
    data: { paymentId: getPaymentId(id), purchaseId: id, amountCents, ...data },
  });
}

/** Posts a correctly signed notification with a new event id. */
export function sendNotification(server, type, purchase, data) {
  const body = createNotificationBody(type, purchase, data);
  return server.anonymous.post('/purchases/notify', body, signNotification(body));
}

/** A business, a campaign, a customer, and the body of a link purchase of 10000 cents with auto-issue. */
export async function createSaleScenario(server) {
  const owner = await createOwner(server);
  const campaign = await createCampaign(owner);
  const customer = await createUser(server, { displayName: 'Marina Souza' });
  return {
    owner,
    campaign,
    customer,
    newPurchase: {
      amountCents: 10_000,
      method: 'link',
      customerEmail: customer.email,
      autoIssue: { campaignId: campaign.id },
    },
    listPurchases: async (query = '') => getSuccessBody(await owner.get(`/purchases${query}`)).items,
    /** The customer's ledger rows as `[type, amountCents]`, oldest first. */
    async readLedger() {
      const { items } = getSuccessBody(await customer.get('/activity'));
      return items.map(({ type, amountCents }) => [type, amountCents]).reverse();
    },
  };
}

/** The sale scenario with its purchase created. */
export async function createPurchaseScenario(server, fields = {}) {
  const sale = await createSaleScenario(server);
  const { owner, campaign, customer } = sale;
  const purchase = getSuccessBody(await owner.post('/purchases', { ...sale.newPurchase, ...fields }));
  const readPurchase = async () => getSuccessBody(await owner.get(`/purchases/${purchase.id}`));
  return {
    ...sale,
    purchase,
    readPurchase,
    notify: (type, data) => sendNotification(server, type, purchase, data),
    decide: (action, member = owner) => member.post(`/purchases/${purchase.id}/${action}`),
    linkVoucher: (voucherFields = {}, member = owner) =>
      member.post('/vouchers', {
        campaignId: campaign.id,
        customerEmail: customer.email,
        purchaseId: purchase.id,
        ...voucherFields,
      }),
    /** Debits the purchase's voucher, and returns the receipt. */
    async redeem(amountCents) {
      const { voucherId } = await readPurchase();
      const { token } = getSuccessBody(await customer.post('/present-token', { voucherId }));
      return getSuccessBody(await owner.post('/redeem', { token, amountCents }));
    },
  };
}
