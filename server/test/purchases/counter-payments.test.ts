import { expect, test } from 'vitest';
import { createOwner, createRepresentative } from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/server.ts';
import { CASH, createPurchaseScenario, createSaleScenario } from './scenario.ts';

const server = await startTestServer();
const CASH_SALE = { ...CASH, amountCents: 2500 };

test('a representative records a counter payment, which stays pending', async () => {
  const representative = await createRepresentative(server, await createOwner(server), ['purchases']);

  const response = await representative.post('/purchases', CASH_SALE);

  expect(response).toMatchObject({ status: 201, body: { ...CASH_SALE, status: 'pending', customer: null } });
});

test('a representative cannot record a payment as confirmed', async () => {
  const representative = await createRepresentative(server, await createOwner(server), ['purchases']);

  expect((await representative.post('/purchases', { ...CASH_SALE, isConfirmed: true })).status).toBe(403);
});

test.each(['confirm', 'fail', 'refund'])('a representative cannot %s a purchase', async (action) => {
  const { owner, decide } = await createPurchaseScenario(server, CASH);

  expect((await decide(action, await createRepresentative(server, owner, ['purchases']))).status).toBe(403);
});

test("another business's owner cannot read or confirm a purchase", async () => {
  const { purchase, decide, readPurchase } = await createPurchaseScenario(server, CASH);
  const otherOwner = await createOwner(server);

  expect((await otherOwner.get(`/purchases/${purchase.id}`)).status).toBe(404);
  expect((await decide('confirm', otherOwner)).status).toBe(404);
  expect((await readPurchase()).status).toBe('pending');
});

test('the owner records and confirms in one step', async () => {
  const { purchase } = await createPurchaseScenario(server, { ...CASH, isConfirmed: true });

  expect(purchase).toMatchObject({ status: 'confirmed', confirmedAt: START_TIME, voucherValueCents: 10_000 });
});

test('parallel confirmations issue one voucher', async () => {
  const { decide, readLedger } = await createPurchaseScenario(server, CASH);

  const responses = await Promise.all([decide('confirm'), decide('confirm'), decide('confirm')]);

  expect(responses.map(({ body }) => body.status)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  expect(await readLedger()).toEqual([['issue', 10_000]]);
});

test('failing a purchase cancels its linked voucher', async () => {
  const { customer, decide, linkVoucher } = await createPurchaseScenario(server, CASH);
  await linkVoucher();

  await decide('fail');

  const [latestTransaction] = (await customer.get('/activity')).body.items;
  expect(latestTransaction).toMatchObject({ type: 'cancel', reason: 'purchase_failed', amountCents: 5000 });
});

test('refunding a purchase cancels its voucher and shows what was spent', async () => {
  const { decide, redeem } = await createPurchaseScenario(server, { ...CASH, isConfirmed: true });
  await redeem(3000);

  const { body } = await decide('refund');

  expect(body).toMatchObject({ status: 'refunded', voucherStatus: 'cancelled', spentCents: 3000 });
});

test.each([
  ['refund', []],
  ['fail', ['confirm']],
  ['confirm', ['confirm', 'refund']],
])('%s is refused after %j', async (action, earlierActions) => {
  const { decide } = await createPurchaseScenario(server, CASH);
  for (const earlierAction of earlierActions) await decide(earlierAction);

  expect((await decide(action)).body.code).toBe('invalid_state');
});

test.each([
  ['amountCents', { amountCents: 0 }],
  ['amountCents', { amountCents: 10.5 }],
  ['amountCents', { amountCents: '100' }],
  ['tenderType', { tenderType: undefined }],
  ['customerEmail', { customerEmail: 'marina' }],
])('an invalid %s is named: %j', async (field, fields) => {
  const owner = await createOwner(server);

  const { body } = await owner.post('/purchases', { ...CASH_SALE, ...fields });

  expect(body).toMatchObject({ code: 'invalid_request', details: { field } });
});

test('the address of a customer given by id is masked', async () => {
  const { owner, customer, newPurchase } = await createSaleScenario(server);

  const { body } = await owner.post('/purchases', {
    ...newPurchase,
    ...CASH,
    customerEmail: undefined,
    customerUserId: customer.id,
  });

  expect(body.customer.displayName).toBe('Marina S.');
  expect(JSON.stringify(body)).not.toContain(customer.email);
});

test('the list filters by status and pages from the newest', async () => {
  const owner = await createOwner(server);
  for (const amountCents of [100, 200, 300, 400]) {
    await owner.post('/purchases', { ...CASH, amountCents, isConfirmed: amountCents === 300 });
  }

  const firstPage = (await owner.get('/purchases?status=pending&limit=2')).body;
  const secondPage = (await owner.get(`/purchases?status=pending&cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...secondPage.items].map((item) => item.amountCents)).toEqual([400, 200, 100]);
});

test('the dashboard lists pending purchases only with the purchases permission', async () => {
  const { owner, purchase } = await createPurchaseScenario(server, CASH);
  const cashier = await createRepresentative(server, owner, ['validate']);

  expect((await owner.get('/dashboard')).body).toMatchObject({
    pendingPurchases: [{ id: purchase.id }],
    pendingPurchaseCount: 1,
  });
  expect((await cashier.get('/dashboard')).body).toMatchObject({
    pendingPurchases: [],
    pendingPurchaseCount: 0,
  });
});
