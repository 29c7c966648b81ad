import { expect, test } from 'vitest';
import { createOwner, createUser, createVoucherScenario } from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/server.ts';

const server = await startTestServer();

test("the export holds the user's profile, sessions, vouchers, transactions and purchases", async () => {
  const { owner, customer, voucher, redeem } = await createVoucherScenario(server);
  await redeem(2000);
  await owner.post('/purchases', {
    customerUserId: customer.id,
    amountCents: 1000,
    method: 'manual',
    tenderType: 'cash',
  });

  const { body } = await customer.get('/me/export');

  expect(body).toMatchObject({
    user: { email: customer.email, displayName: 'Marina Souza' },
    sessions: [{ createdAt: START_TIME }],
    vouchers: [{ id: voucher.id, balanceCents: 3000 }],
    transactions: [{ type: 'issue' }, { type: 'redeem', amountCents: 2000 }],
    purchases: [{ businessName: 'Café Aurora', amountCents: 1000 }],
  });
});

test('the export holds no voucher code', async () => {
  const { customer, code } = await createVoucherScenario(server);

  const { body } = await customer.get('/me/export');

  expect(body.vouchers).toHaveLength(1);
  expect(JSON.stringify(body)).not.toContain(code);
});

test("an owner's export holds nothing of their customers", async () => {
  const { owner } = await createVoucherScenario(server);

  expect((await owner.get('/me/export')).body).toMatchObject({
    vouchers: [],
    transactions: [],
    purchases: [],
  });
});

test('the export includes ended memberships', async () => {
  const owner = await createOwner(server);
  await owner.post('/business/close');

  expect((await owner.get('/me/export')).body.memberships).toMatchObject([
    { businessName: 'Café Aurora', status: 'revoked' },
  ]);
});

test('the 11th export in an hour is refused', async () => {
  const user = await createUser(server);

  const responses = await Promise.all(Array.from({ length: 11 }, () => user.get('/me/export')));

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
