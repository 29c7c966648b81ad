import { expect, test } from 'vitest';
import { countOutcomes, holdLock, runInParallel } from '../support/concurrency.ts';
import { createRepresentative, createVoucherScenario, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { cancelVoucherRow } from '../support/vouchers.ts';

const server = await startTestServer();
const KEY_HEADER = { 'idempotency-key': 'key-1' };

/** A voucher with a debit of 2000 cents under `key-1`. */
async function createDebitScenario(voucherFields) {
  const scenario = await createVoucherScenario(server, voucherFields);
  const body = { token: await scenario.createToken(), amountCents: 2000 };
  const { body: receipt } = await scenario.owner.post('/redeem', body, KEY_HEADER);
  return { ...scenario, body, receipt };
}

test.each([{}, { singleUse: true }])(
  'with the rules %j a repeat returns the first receipt',
  async (rules) => {
    const { owner, body, receipt } = await createDebitScenario({ rules });
    server.clock.advanceSeconds(600);

    const response = await owner.post('/redeem', body, KEY_HEADER);

    expect(response.status).toBe(201);
    expect(response.body).toEqual(receipt);
  },
);

test('a repeat shows the balance that its debit left, whatever happened since', async () => {
  const { owner, voucher, body, receipt, redeem } = await createDebitScenario();
  await redeem(500);
  await cancelVoucherRow(server, voucher);

  const response = await owner.post('/redeem', body, KEY_HEADER);

  expect(response.body).toMatchObject({
    transaction: { id: receipt.transaction.id },
    voucher: { balanceCents: 3000 },
  });
});

test('a repeat of a reversed debit does not debit again', async () => {
  const { owner, body, receipt, readVoucher } = await createDebitScenario();
  await owner.post(`/business/transactions/${receipt.transaction.id}/reverse`, { reason: 'other' });

  const response = await owner.post('/redeem', body, KEY_HEADER);

  expect(response.body.transaction.isReversed).toBe(true);
  expect((await readVoucher()).balanceCents).toBe(5000);
});

test("the order of the body's keys does not matter", async () => {
  const { owner, body, receipt } = await createDebitScenario();

  const response = await owner.post('/redeem', { amountCents: 2000, token: body.token }, KEY_HEADER);

  expect(response.body).toEqual(receipt);
});

test('the same key with another body is a 409', async () => {
  const { owner, body } = await createDebitScenario();

  expectError(
    await owner.post('/redeem', { ...body, amountCents: 1 }, KEY_HEADER),
    409,
    'idempotency_key_reused',
  );
});

test('one key with 20 different bodies in parallel debits once', async () => {
  const { owner, code, readVoucher } = await createVoucherScenario(server);

  const responses = await runInParallel(20, (index) =>
    owner.post('/redeem', { code, amountCents: index + 1 }, KEY_HEADER),
  );

  expect(countOutcomes(responses)).toEqual({ success: 1, idempotency_key_reused: 19 });
  expect((await readVoucher()).transactions).toHaveLength(2);
});

test('a refused debit leaves the key free', async () => {
  const { owner, code } = await createVoucherScenario(server);
  await owner.post('/redeem', { code, amountCents: 5001 }, KEY_HEADER);

  expect((await owner.post('/redeem', { code, amountCents: 100 }, KEY_HEADER)).status).toBe(201);
});

test('a key is scoped to the member', async () => {
  const { owner, code } = await createDebitScenario();
  const representative = await createRepresentative(server, owner, ['validate']);

  const response = await representative.post('/redeem', { code, amountCents: 100 }, KEY_HEADER);

  expect(response.body.voucher.balanceCents).toBe(2900);
});

test('a key is scoped to the route', async () => {
  const { owner, campaign, customer } = await createDebitScenario();

  const response = await owner.post(
    '/vouchers',
    { campaignId: campaign.id, customerUserId: customer.id },
    KEY_HEADER,
  );

  expect(response.status).toBe(201);
});

test('looking the key up returns the receipt', async () => {
  const { owner, receipt } = await createDebitScenario();

  expect((await owner.get('/redeem/key-1')).body).toEqual(receipt);
});

test("looking up another member's key is a 404", async () => {
  const { owner } = await createDebitScenario();
  const representative = await createRepresentative(server, owner, ['validate']);

  expectError(await representative.get('/redeem/key-1'), 404, 'not_found');
});

test('a stalled debit cannot commit after the app was told that nothing was debited', async () => {
  const { owner, code, readVoucher } = await createVoucherScenario(server);
  const lock = await holdLock(server, 'lock table present_tokens');
  const stalledDebit = owner.post('/redeem', { code, amountCents: 100 }, KEY_HEADER);
  await lock.waitForBlockedQueries();
  server.clock.advanceSeconds(10);
  expectError(await owner.get('/redeem/key-1'), 404, 'not_found');

  await lock.release();

  expectError(await stalledDebit, 503, 'service_unavailable');
  expect((await readVoucher()).balanceCents).toBe(5000);
});
