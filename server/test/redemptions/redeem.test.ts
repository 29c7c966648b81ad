import { describe, expect, test } from 'vitest';
import { getOutcome } from '../support/concurrency.ts';
import {
  createOwner,
  createRepresentative,
  createVoucherScenario,
  expectError,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { updateVoucherRow } from '../support/vouchers.ts';

const server = await startTestServer();

test("a representative's debit lowers the balance and raises the dashboard's total", async () => {
  const { owner, redeem, readVoucher } = await createVoucherScenario(server);
  const representative = await createRepresentative(server, owner, ['validate']);

  const response = await redeem(2000, { member: representative });

  expect(response).toMatchObject({
    status: 201,
    body: {
      transaction: {
        type: 'redeem',
        amountCents: 2000,
        balanceAfterCents: 3000,
        actorUserId: representative.id,
      },
      voucher: { balanceCents: 3000, status: 'active' },
    },
  });
  expect((await readVoucher()).balanceCents).toBe(3000);
  expect((await owner.get('/dashboard')).body.today).toMatchObject({ totalCents: 2000, redemptionCount: 1 });
});

test('a debit of the whole balance makes the voucher used', async () => {
  const { redeem, readVoucher } = await createVoucherScenario(server);

  await redeem(5000);

  expect(await readVoucher()).toMatchObject({ balanceCents: 0, status: 'used' });
});

test('a debit above the balance changes nothing', async () => {
  const { redeem, readVoucher } = await createVoucherScenario(server, { valueCents: 3000 });
  const expectedVoucher = await readVoucher();

  const response = await redeem(4000);

  expect(response.body).toEqual({ code: 'amount_exceeds_balance', message: 'Amount exceeds balance' });
  expect(await readVoucher()).toEqual(expectedVoucher);
});

test.each([-500, 0, 10.5, '100', null, 10_000_001])('the amount %j writes nothing', async (amountCents) => {
  const { redeem, readVoucher } = await createVoucherScenario(server);

  const response = await redeem(amountCents);

  expect(response.body).toMatchObject({ code: 'invalid_request', details: { field: 'amountCents' } });
  expect((await readVoucher()).transactions).toHaveLength(1);
});

test.each([{}, { token: 'token', code: 'K7MP3XQ9' }])(
  'the credentials %j are refused',
  async (credentials) => {
    const owner = await createOwner(server);

    expectError(await owner.post('/redeem', { ...credentials, amountCents: 100 }), 400, 'invalid_request');
  },
);

test('a preview shows the voucher and debits nothing', async () => {
  const { owner, code, readVoucher } = await createVoucherScenario(server, {
    rules: { minSpendCents: 8000 },
  });

  const { voucher } = (await owner.post('/redeem/preview', { code })).body;

  expect(voucher).toMatchObject({
    balanceCents: 5000,
    rules: { minSpendCents: 8000 },
    customer: { displayName: 'Marina S.' },
  });
  expect((await readVoucher()).transactions).toHaveLength(1);
});

describe.each([
  ['/redeem/preview', {}],
  ['/redeem', { amountCents: 100 }],
])('%s', (url, debit) => {
  test('needs the validate permission', async () => {
    const { owner, code } = await createVoucherScenario(server);
    const representative = await createRepresentative(server, owner, ['issue', 'purchases', 'campaigns']);

    expectError(await representative.post(url, { code, ...debit }), 403, 'permission_denied');
  });

  test("refuses another business's voucher and reveals nothing of it", async () => {
    const { createToken } = await createVoucherScenario(server);
    const otherOwner = await createOwner(server);

    const response = await otherOwner.post(url, { token: await createToken(), ...debit });

    expect(response.body).toEqual({ code: 'business_mismatch', message: 'Voucher from another business.' });
  });

  test('refuses a Monday-to-Friday voucher on a Sunday', async () => {
    const { owner, createToken } = await createVoucherScenario(server, {
      rules: { weekdays: [1, 2, 3, 4, 5] },
    });
    server.clock.setTime('2027-03-14T15:00:00Z');

    const response = await owner.post(url, { token: await createToken(), ...debit });

    expect(response.body).toEqual({ code: 'weekday_not_allowed', message: 'Not valid today' });
  });

  test('refuses token and code once presentation is restricted', async () => {
    const { owner, voucher, code, createToken } = await createVoucherScenario(server);
    const token = await createToken();
    await updateVoucherRow(server, voucher, { presentationAllowed: false });

    expectError(await owner.post(url, { token, ...debit }), 422, 'presentation_restricted');
    expectError(await owner.post(url, { code, ...debit }), 422, 'presentation_restricted');
  });

  test("shows only the code's last four characters", async () => {
    const { owner, code, createToken } = await createVoucherScenario(server);

    const { body } = await owner.post(url, { token: await createToken(), ...debit });

    expect(body.voucher.codeLastFour).toBe(code.slice(-4));
    expect(JSON.stringify(body)).not.toContain(code);
  });
});

test.each([
  [{ maxPerUseCents: 2000 }, 2000, undefined, 'success'],
  [{ maxPerUseCents: 2000 }, 2001, undefined, 'amount_exceeds_max_per_use'],
  [{ minSpendCents: 3000 }, 1000, undefined, 'bill_required'],
  [{ minSpendCents: 3000 }, 1000, 2999, 'bill_below_min_spend'],
  [{ minSpendCents: 3000 }, 1000, 3000, 'success'],
  [{}, 1000, 1000, 'success'],
  [{}, 1001, 1000, 'amount_exceeds_bill'],
])(
  'with the rules %j, %i cents on a bill of %s is %s',
  async (rules, amountCents, billCents, expectedOutcome) => {
    const { redeem } = await createVoucherScenario(server, { rules });

    expect(getOutcome(await redeem(amountCents, { billCents }))).toBe(expectedOutcome);
  },
);

describe('a single-use voucher', () => {
  test('records its remainder, which does not count as validated', async () => {
    const { owner, redeem, readVoucher } = await createVoucherScenario(server, {
      rules: { singleUse: true },
    });

    const receipt = (await redeem(2000)).body;

    expect(receipt.voucher).toMatchObject({ status: 'used', balanceCents: 0, redeemedCents: 2000 });
    expect((await readVoucher()).transactions).toMatchObject([
      { type: 'cancel', reason: 'single_use', amountCents: 3000, balanceAfterCents: 0 },
      { type: 'redeem', amountCents: 2000, balanceAfterCents: 3000 },
      { type: 'issue', amountCents: 5000, balanceAfterCents: 5000 },
    ]);
    expect((await owner.get('/dashboard')).body.today.totalCents).toBe(2000);
  });

  test('records no remainder when it is spent whole', async () => {
    const { redeem, readVoucher } = await createVoucherScenario(server, { rules: { singleUse: true } });

    await redeem(5000);

    expect((await readVoucher()).transactions.map(({ type }) => type)).toEqual(['redeem', 'issue']);
  });
});
