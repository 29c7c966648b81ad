import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { signNotification } from './fake-provider.ts';
import { CASH, createNotificationBody, createPurchaseScenario, startServerWithProvider } from './scenario.ts';

const server = await startServerWithProvider();
const OTHER_SECRET = `whsec_${btoa('another-secret-of-the-same-size0')}`;

test.each([
  ['is missing', () => ({ 'content-type': 'application/json' })],
  ['is made with another secret', (body) => signNotification(body, { secret: OTHER_SECRET })],
  ['covers another body', (body) => signNotification(body.replace('approved', 'failed'))],
  ['is stale', (body) => signNotification(body, { sentAt: subMinutes(new Date(), 6) })],
])('an approval is refused when its signature %s', async (_case, createHeaders) => {
  const { purchase, readPurchase } = await createPurchaseScenario(server);
  const body = createNotificationBody('approved', purchase);

  const response = await server.anonymous.post('/purchases/notify', body, createHeaders(body));

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_signature' } });
  expect((await readPurchase()).status).toBe('pending');
});

test('without a provider, every notification is refused', async () => {
  const { notify } = await createPurchaseScenario(server);
  server.context.paymentProvider = undefined;

  expect((await notify('approved')).status).toBe(401);
});

test.each(['not json', '{"type":"payment.approved"}'])('the signed body %s is invalid', async (body) => {
  const response = await server.anonymous.post('/purchases/notify', body, signNotification(body));

  expect(response.body.code).toBe('invalid_request');
});

test.each([
  ['an unknown purchase', {}, { purchaseId: randomUUID() }],
  ['another payment', {}, { paymentId: 'pay_other' }],
  ['a manual purchase', CASH, {}],
])('an approval of %s changes nothing', async (_case, purchaseFields, data) => {
  const { notify, readPurchase } = await createPurchaseScenario(server, purchaseFields);

  expect((await notify('approved', data)).status).toBe(404);
  expect((await readPurchase()).status).toBe('pending');
});

test('an approval of another amount does not confirm, and the purchase shows that amount', async () => {
  const { notify, readPurchase } = await createPurchaseScenario(server);

  const response = await notify('approved', { amountCents: 9999 });

  expect(response.status).toBe(204);
  expect(await readPurchase()).toMatchObject({
    status: 'pending',
    mismatchedAmountCents: 9999,
    voucherId: null,
  });
});

test('an approval of the right amount confirms after one of another amount', async () => {
  const { notify, readPurchase } = await createPurchaseScenario(server);
  await notify('approved', { amountCents: 9999 });

  await notify('approved');

  expect(await readPurchase()).toMatchObject({ status: 'confirmed', mismatchedAmountCents: null });
});

test('one approval sent in parallel, then with a new event id, issues one voucher', async () => {
  const { purchase, notify, readLedger } = await createPurchaseScenario(server);
  const body = createNotificationBody('approved', purchase);
  const headers = signNotification(body);

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => server.anonymous.post('/purchases/notify', body, headers)),
  );
  responses.push(await notify('approved'));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([204]));
  expect(await readLedger()).toEqual([['issue', 10_000]]);
});

test.each([
  ['failed', 'failed', 0],
  ['approved failed', 'confirmed', 1],
  ['failed approved', 'confirmed', 1],
  ['approved failed refunded', 'refunded', 0],
  ['approved refunded failed', 'refunded', 0],
  ['failed approved refunded', 'refunded', 0],
  ['failed refunded approved', 'refunded', 0],
  ['refunded approved failed', 'refunded', 0],
  ['refunded failed approved', 'refunded', 0],
  ['approved refunded approved', 'refunded', 0],
])('the order "%s" ends %s with %i active vouchers', async (order, expectedStatus, expectedCount) => {
  const { customer, notify, readPurchase } = await createPurchaseScenario(server);

  for (const type of order.split(' ')) expect((await notify(type)).status).toBe(204);

  expect((await readPurchase()).status).toBe(expectedStatus);
  expect((await customer.get('/vouchers?status=active')).body.items).toHaveLength(expectedCount);
});

test('an approval, a failure and a refund in parallel leave no active voucher', async () => {
  const scenarios = await Promise.all(Array.from({ length: 8 }, () => createPurchaseScenario(server)));

  await Promise.all(
    scenarios.flatMap(({ notify }) => ['approved', 'refunded', 'failed'].map((type) => notify(type))),
  );

  for (const { customer, readPurchase } of scenarios) {
    expect((await readPurchase()).status).toBe('refunded');
    expect((await customer.get('/vouchers?status=active')).body.items).toEqual([]);
  }
});

test('a refund after partial use cancels the balance and shows what was spent', async () => {
  const { notify, redeem, readPurchase, readLedger } = await createPurchaseScenario(server);
  await notify('approved');
  await redeem(3000);

  await notify('refunded');

  expect(await readPurchase()).toMatchObject({
    status: 'refunded',
    voucherStatus: 'cancelled',
    spentCents: 3000,
  });
  expect((await readLedger()).at(-1)).toEqual(['cancel', 7000]);
});

test('after full use and a refund, a reversal cannot revive the voucher', async () => {
  const { owner, notify, redeem, readPurchase } = await createPurchaseScenario(server);
  await notify('approved');
  const { transaction } = await redeem(10_000);
  await notify('refunded');

  const reversal = await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

  expect(reversal.body.code).toBe('voucher_cancelled');
  expect(await readPurchase()).toMatchObject({ voucherStatus: 'cancelled', spentCents: 10_000 });
});

test('after full use and a reversal, a refund cancels the restored balance', async () => {
  const { owner, notify, redeem, readPurchase, readLedger } = await createPurchaseScenario(server);
  await notify('approved');
  const { transaction } = await redeem(10_000);
  await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

  await notify('refunded');

  expect((await readPurchase()).spentCents).toBe(0);
  expect((await readLedger()).at(-1)).toEqual(['cancel', 10_000]);
});

test.each([
  [
    'asks the former owner of a closed business for a refund',
    true,
    ['Café Aurora recebeu um pagamento depois de encerrar'],
  ],
  ['sends the owner of an open business nothing', false, []],
])('the payment of a failed link %s', async (_case, isClosed, expectedSubjects) => {
  const { owner, decide, notify } = await createPurchaseScenario(server);
  await decide('fail');
  if (isClosed) await owner.post('/business/close');

  await notify('approved');
  await notify('approved');
  await server.runJobs();

  const ownerMessages = server.mailer.messages.filter(({ to }) => to === owner.email);
  expect(ownerMessages.map(({ subject }) => subject)).toEqual(expectedSubjects);
});
