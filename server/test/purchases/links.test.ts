import { expect, test } from 'vitest';
import { createHttpPaymentProvider } from '../../src/modules/purchases/provider.ts';
import { createRepresentative } from '../support/scenarios.ts';
import {
  createPurchaseScenario,
  createSaleScenario,
  sendNotification,
  startServerWithProvider,
} from './scenario.ts';

const server = await startServerWithProvider();
const IDEMPOTENCY_HEADERS = { 'idempotency-key': 'sale-1' };

async function submitCheckout({ paymentUrl }, type) {
  const response = await fetch(paymentUrl, { method: 'POST', body: new URLSearchParams({ type }) });
  return response.text();
}

test('approving on the checkout page confirms the purchase and issues its voucher', async () => {
  const { purchase, customer, readPurchase } = await createPurchaseScenario(server);

  const page = await submitCheckout(purchase, 'payment.approved');

  const wallet = (await customer.get('/vouchers')).body.items;
  expect(page).toContain('Payment approved');
  expect(wallet).toMatchObject([{ balanceCents: 10_000, status: 'active' }]);
  expect(await readPurchase()).toMatchObject({ status: 'confirmed', voucherId: wallet[0].id });
});

test('a new link purchase is pending and has no voucher', async () => {
  const { purchase } = await createPurchaseScenario(server);

  expect(purchase).toMatchObject({ status: 'pending', voucherId: null, isVoucherPending: false });
});

test('the provider receives ids and the amount, and no personal data', async () => {
  const { purchase, owner } = await createPurchaseScenario(server);

  expect(server.onLinkRequest.mock.calls).toEqual([
    [{ purchaseId: purchase.id, businessId: owner.businessId, amountCents: 10_000, currency: 'BRL' }],
  ]);
});

test('an approval that arrives before the create call returns confirms the purchase', async () => {
  server.onLinkRequest.mockImplementation(({ purchaseId, amountCents }) =>
    sendNotification(server, 'approved', { id: purchaseId, amountCents }),
  );

  const { purchase, readLedger } = await createPurchaseScenario(server);

  expect(purchase).toMatchObject({ status: 'confirmed', paymentUrl: expect.stringContaining('/checkout/') });
  expect(await readLedger()).toEqual([['issue', 10_000]]);
});

test('a provider error answers 503 with its reason', async () => {
  const { owner, newPurchase } = await createSaleScenario(server);
  server.onLinkRequest.mockRejectedValue(new Error('Provider outage'));

  const response = await owner.post('/purchases', newPurchase);

  expect(response).toMatchObject({ status: 503, body: { details: { reason: 'payment_provider_failed' } } });
});

test('a provider timeout answers 503 with its reason', async () => {
  const { owner, newPurchase } = await createSaleScenario(server);
  server.context.paymentProvider = createHttpPaymentProvider(server.config, 50);
  server.onLinkRequest.mockReturnValue(new Promise(() => {}));

  const response = await owner.post('/purchases', newPurchase);

  expect(response).toMatchObject({ status: 503, body: { details: { reason: 'payment_provider_failed' } } });
});

test('a retry after a provider error completes the same purchase', async () => {
  const { owner, newPurchase, listPurchases } = await createSaleScenario(server);
  server.onLinkRequest.mockRejectedValueOnce(new Error('Provider outage'));
  await owner.post('/purchases', newPurchase, IDEMPOTENCY_HEADERS);

  const { body } = await owner.post('/purchases', newPurchase, IDEMPOTENCY_HEADERS);

  expect(await listPurchases()).toMatchObject([{ id: body.id, paymentUrl: expect.any(String) }]);
});

test('a purchase left without a link can request it later', async () => {
  const { owner, newPurchase, listPurchases } = await createSaleScenario(server);
  server.onLinkRequest.mockRejectedValueOnce(new Error('Provider outage'));
  await owner.post('/purchases', newPurchase);
  const [purchase] = await listPurchases();

  const { body } = await owner.post(`/purchases/${purchase.id}/payment-link`);

  expect([purchase.paymentUrl, body.paymentUrl]).toEqual([null, expect.stringContaining(purchase.id)]);
});

test('parallel requests with one Idempotency-Key create one purchase', async () => {
  const { owner, newPurchase, listPurchases } = await createSaleScenario(server);

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => owner.post('/purchases', newPurchase, IDEMPOTENCY_HEADERS)),
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(await listPurchases()).toHaveLength(1);
});

test('an Idempotency-Key with another body is refused', async () => {
  const { owner, newPurchase } = await createSaleScenario(server);
  await owner.post('/purchases', newPurchase, IDEMPOTENCY_HEADERS);

  const { body } = await owner.post('/purchases', { ...newPurchase, amountCents: 1 }, IDEMPOTENCY_HEADERS);

  expect(body.code).toBe('idempotency_key_reused');
});

test('no member, the owner included, can confirm a link purchase', async () => {
  const { owner, decide, readPurchase } = await createPurchaseScenario(server);
  const representative = await createRepresentative(server, owner, [
    'issue',
    'validate',
    'purchases',
    'campaigns',
  ]);

  expect((await decide('confirm')).body.details.reason).toBe('provider_notification_required');
  expect((await decide('confirm', representative)).status).toBe(403);
  expect((await readPurchase()).status).toBe('pending');
});

test('the owner cannot create a link purchase as confirmed', async () => {
  const { owner, newPurchase } = await createSaleScenario(server);

  const { body } = await owner.post('/purchases', { ...newPurchase, isConfirmed: true });

  expect(body).toMatchObject({ code: 'invalid_request', details: { field: 'isConfirmed' } });
});

test('the owner cannot refund a link purchase', async () => {
  const { notify, decide } = await createPurchaseScenario(server);
  await notify('approved');

  expect((await decide('refund')).body.details.reason).toBe('provider_notification_required');
});

test('a link that is paid after the owner marked it failed still issues its voucher', async () => {
  const { notify, decide, readLedger } = await createPurchaseScenario(server);
  expect((await decide('fail')).body.status).toBe('failed');

  await notify('approved');

  expect(await readLedger()).toEqual([['issue', 10_000]]);
});

test('the options say whether links are available', async () => {
  const { owner } = await createSaleScenario(server);
  expect((await owner.get('/purchases/options')).body.isLinkAvailable).toBe(true);

  server.context.paymentProvider = undefined;

  expect((await owner.get('/purchases/options')).body.isLinkAvailable).toBe(false);
});

test('without a provider, a link purchase is refused and nothing is stored', async () => {
  const { owner, newPurchase, listPurchases } = await createSaleScenario(server);
  server.context.paymentProvider = undefined;

  const { body } = await owner.post('/purchases', newPurchase);

  expect(body.details.reason).toBe('payment_links_unavailable');
  expect(await listPurchases()).toEqual([]);
});
