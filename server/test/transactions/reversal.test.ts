import { describe, expect, test } from 'vitest';
import {
  createOwner,
  createRepresentative,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

function reverseDebit(member, { id }, reason = 'incorrect_amount') {
  return member.post(`/business/transactions/${id}/reverse`, { reason });
}

/** A voucher of 5000 from which a cashier has debited `amountCents`. */
async function createDebitScenario({ amountCents = 2000, rules } = {}) {
  const scenario = await createVoucherScenario(server, { rules });
  const cashier = await createRepresentative(server, scenario.owner, ['validate']);
  const { transaction } = getSuccessBody(await scenario.redeem(amountCents, { member: cashier }));
  return { ...scenario, cashier, debit: transaction };
}

test('a reversal restores the balance and refers to the debit', async () => {
  const { cashier, debit } = await createDebitScenario();

  const { body } = await reverseDebit(cashier, debit);

  expect(body.voucher).toMatchObject({ balanceCents: 5000, redeemedCents: 0 });
  expect(body.transaction).toMatchObject({
    type: 'reversal',
    reason: 'incorrect_amount',
    amountCents: 2000,
    balanceAfterCents: 5000,
    reversesTransactionId: debit.id,
  });
});

test("the customer's activity shows the reversal and marks the debit", async () => {
  const { cashier, customer, debit } = await createDebitScenario();

  await reverseDebit(cashier, debit);

  expect((await customer.get('/activity')).body.items).toMatchObject([
    { type: 'reversal' },
    { type: 'redeem', isReversed: true },
    { type: 'issue' },
  ]);
});

test('a later debit stays in force', async () => {
  const { owner, debit, redeem } = await createDebitScenario();
  await redeem(500);

  expect((await reverseDebit(owner, debit)).body.voucher.balanceCents).toBe(4500);
});

test('a used voucher becomes active again', async () => {
  const { owner, debit } = await createDebitScenario({ amountCents: 5000 });

  expect((await reverseDebit(owner, debit)).body.voucher.status).toBe('active');
});

describe('a single-use voucher', () => {
  test('gets one reversal for the debit and one for the remainder', async () => {
    const { owner, debit, readVoucher } = await createDebitScenario({ rules: { singleUse: true } });

    await reverseDebit(owner, debit);

    expect((await readVoucher()).transactions.slice(0, 2)).toMatchObject([
      { reversedType: 'redeem', amountCents: 2000, balanceAfterCents: 5000 },
      { reversedType: 'cancel', amountCents: 3000, balanceAfterCents: 3000 },
    ]);
  });

  test.each([1000, 5000])('is restored whole after a second debit of %i', async (amountCents) => {
    const { owner, debit, redeem } = await createDebitScenario({ rules: { singleUse: true } });
    await reverseDebit(owner, debit);
    const { transaction } = (await redeem(amountCents)).body;

    expect((await reverseDebit(owner, transaction)).body.voucher.balanceCents).toBe(5000);
  });
});

describe('who may reverse', () => {
  test('a representative may for 15 minutes', async () => {
    const { cashier, debit } = await createDebitScenario();
    server.clock.advanceSeconds(15 * 60);

    expect((await reverseDebit(cashier, debit)).status).toBe(201);
  });

  test('a representative may not after 15 minutes', async () => {
    const { cashier, debit } = await createDebitScenario();
    server.clock.advanceSeconds(15 * 60 + 1);

    expect((await reverseDebit(cashier, debit)).body.details.reason).toBe('reversal_window_ended');
  });

  test("a representative may not reverse a colleague's debit", async () => {
    const { owner, debit } = await createDebitScenario();
    const colleague = await createRepresentative(server, owner, ['validate']);

    expect((await reverseDebit(colleague, debit)).body.code).toBe('permission_denied');
  });

  test("the owner may until the business's midnight", async () => {
    const { owner, debit } = await createDebitScenario();
    server.clock.setTime('2027-03-11T02:59:59Z');

    expect((await reverseDebit(owner, debit)).status).toBe(201);
  });

  test("the owner may not after the business's midnight", async () => {
    const { owner, debit } = await createDebitScenario();
    server.clock.setTime('2027-03-11T03:00:00Z');

    expect((await reverseDebit(owner, debit)).body.details.reason).toBe('reversal_day_ended');
  });

  test('another business does not find the debit', async () => {
    const { debit } = await createDebitScenario();

    expect((await reverseDebit(await createOwner(server), debit)).status).toBe(404);
  });

  test('canReverse gives each member their own answer', async () => {
    const { owner, cashier } = await createDebitScenario();
    server.clock.advanceSeconds(3600);

    expect((await owner.get('/business/transactions')).body.items[0].canReverse).toBe(true);
    expect((await cashier.get('/business/transactions')).body.items[0].canReverse).toBe(false);
  });
});

describe('a reversal is refused', () => {
  test('a second time', async () => {
    const { owner, debit } = await createDebitScenario();
    await reverseDebit(owner, debit);

    expect((await reverseDebit(owner, debit)).body.details.reason).toBe('already_reversed');
  });

  test('for a transaction that is not a debit', async () => {
    const { owner, readVoucher } = await createDebitScenario();
    const issue = (await readVoucher()).transactions.at(-1);

    expect((await reverseDebit(owner, issue)).body.code).toBe('invalid_state');
  });

  test('for a used voucher that was cancelled', async () => {
    const { owner, voucher, debit } = await createDebitScenario({ amountCents: 5000 });
    await owner.post(`/business/vouchers/${voucher.id}/cancel`);

    expect((await reverseDebit(owner, debit)).body.code).toBe('voucher_cancelled');
  });

  test('for a voucher that expired after the debit', async () => {
    const { owner, debit } = await createDebitScenario({ rules: { expiresAt: '2027-03-10T16:00:00Z' } });
    server.clock.setTime('2027-03-10T16:00:01Z');

    expect((await reverseDebit(owner, debit)).body.code).toBe('voucher_expired');
  });

  test('with a free-text reason', async () => {
    const { owner, debit } = await createDebitScenario();

    expect((await reverseDebit(owner, debit, 'typed 200')).body.code).toBe('invalid_request');
  });
});
