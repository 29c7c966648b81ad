import { expect, test } from 'vitest';
import { countOutcomes, holdLock, runInParallel } from '../support/concurrency.ts';
import { createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

test('200 parallel debits never overspend', async () => {
  const { owner, createToken, readVoucher } = await createVoucherScenario(server, { valueCents: 5050 });
  const tokens = await runInParallel(200, createToken);

  const responses = await Promise.all(
    tokens.map((token) => owner.post('/redeem', { token, amountCents: 100 })),
  );

  expect(countOutcomes(responses)).toEqual({ success: 50, amount_exceeds_balance: 150 });
  expect((await readVoucher()).balanceCents).toBe(50);
});

test('parallel debits within the balance all succeed, each with its own resulting balance', async () => {
  const { owner, code } = await createVoucherScenario(server);

  const responses = await runInParallel(50, () => owner.post('/redeem', { code, amountCents: 100 }));

  const balancesCents = responses.map(({ body }) => body.transaction.balanceAfterCents).sort((a, b) => a - b);
  expect(balancesCents).toEqual(Array.from({ length: 50 }, (_, index) => index * 100));
});

test('one token sent 50 times debits once', async () => {
  const { owner, createToken, readVoucher } = await createVoucherScenario(server);
  const token = await createToken();

  const responses = await runInParallel(50, () => owner.post('/redeem', { token, amountCents: 100 }));

  expect(countOutcomes(responses)).toEqual({ success: 1, token_expired: 49 });
  expect((await readVoucher()).balanceCents).toBe(4900);
});

test.each(['token', 'code'])(
  'one idempotency key sent 50 times by %s debits once and returns one receipt',
  async (kind) => {
    const { owner, code, createToken, readVoucher } = await createVoucherScenario(server);
    const body = { [kind]: kind === 'code' ? code : await createToken(), amountCents: 100 };

    const responses = await runInParallel(50, () =>
      owner.post('/redeem', body, { 'idempotency-key': 'key-1' }),
    );

    expect(countOutcomes(responses)).toEqual({ success: 50 });
    expect(new Set(responses.map((response) => JSON.stringify(response.body))).size).toBe(1);
    expect((await readVoucher()).balanceCents).toBe(4900);
  },
);

test('a single-use voucher takes one of 20 parallel debits', async () => {
  const { owner, code } = await createVoucherScenario(server, { rules: { singleUse: true } });

  const responses = await runInParallel(20, () => owner.post('/redeem', { code, amountCents: 100 }));

  expect(countOutcomes(responses)).toEqual({ success: 1, voucher_used: 19 });
});

test('20 parallel reversals of one debit restore it once', async () => {
  const { owner, redeem, readVoucher } = await createVoucherScenario(server, { rules: { singleUse: true } });
  const { transaction } = (await redeem(2000)).body;

  const responses = await runInParallel(20, () =>
    owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' }),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
  expect((await readVoucher()).balanceCents).toBe(5000);
});

test.each([
  ['presentation_restricted', 'presentation_allowed = false'],
  ['voucher_cancelled', `status = 'cancelled', balance_cents = 0`],
  ['amount_exceeds_balance', 'balance_cents = 50, redeemed_cents = 4950'],
])('a change between the read and the write gives %s', async (expectedCode, assignments) => {
  const { owner, voucher, createToken, readVoucher } = await createVoucherScenario(server);
  const token = await createToken();
  const lock = await holdLock(server, `update vouchers set ${assignments} where id = $1`, [voucher.id]);
  const debit = owner.post('/redeem', { token, amountCents: 100 });
  await lock.waitForBlockedQueries();

  await lock.release();

  expect((await debit).body.code).toBe(expectedCode);
  expect((await readVoucher()).transactions).toHaveLength(1);
});
