import { describe, expect, test } from 'vitest';
import {
  createOwner,
  createRepresentative,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

/** An issue of 5000 and the cashier's debit of 100 on 10 March; debits of 200 (cashier) and 300 (owner) on 11 March. */
async function createTwoDayScenario() {
  const scenario = await createVoucherScenario(server);
  const cashier = await createRepresentative(server, scenario.owner, ['validate']);
  await scenario.redeem(100, { member: cashier });
  server.clock.setTime('2027-03-11T15:00:00Z');
  await scenario.redeem(200, { member: cashier });
  await scenario.redeem(300);
  return { ...scenario, cashier };
}

async function listAmounts(member, parameters = {}) {
  const page = getSuccessBody(await member.get(`/business/transactions?${new URLSearchParams(parameters)}`));
  return page.items.map((transaction) => transaction.amountCents);
}

describe('the owner', () => {
  test.each([
    [{}, [300, 200, 100, 5000]],
    [{ from: '2027-03-11' }, [300, 200]],
    [{ from: '2027-03-10', to: '2027-03-10' }, [100, 5000]],
    [{ type: 'issue' }, [5000]],
  ])('filters by %o', async (parameters, expectedAmounts) => {
    const { owner } = await createTwoDayScenario();

    expect(await listAmounts(owner, parameters)).toEqual(expectedAmounts);
  });

  test('filters by member', async () => {
    const { owner, cashier } = await createTwoDayScenario();

    expect(await listAmounts(owner, { actorUserId: cashier.id })).toEqual([200, 100]);
  });

  test.each(['business', 'voucher'])("pages through the %s's transactions across days", async (scope) => {
    const { owner, voucher } = await createTwoDayScenario();
    const parameters = scope === 'voucher' ? { voucherId: voucher.id } : {};
    const firstPage = (await owner.get('/business/transactions?limit=1')).body;

    expect(await listAmounts(owner, { ...parameters, cursor: firstPage.nextCursor })).toEqual([
      200, 100, 5000,
    ]);
  });

  test('is told when the range ends before it starts', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.get('/business/transactions?from=2027-03-11&to=2027-03-10');

    expect(body).toMatchObject({ code: 'invalid_request', details: { field: 'to' } });
  });

  test("sees nothing of another business's voucher", async () => {
    const { voucher } = await createTwoDayScenario();

    expect(await listAmounts(await createOwner(server), { voucherId: voucher.id })).toEqual([]);
  });
});

describe('a representative with validate', () => {
  test('sees only their own debits of today', async () => {
    const { cashier } = await createTwoDayScenario();

    expect(await listAmounts(cashier)).toEqual([200]);
  });

  test('sees no more through a filter', async () => {
    const { cashier, voucher } = await createTwoDayScenario();

    expect(await listAmounts(cashier, { voucherId: voucher.id, from: '2027-03-01' })).toEqual([200]);
  });
});

describe('a representative with issue', () => {
  test("sees a voucher's whole history", async () => {
    const { owner, voucher } = await createTwoDayScenario();
    const issuer = await createRepresentative(server, owner, ['issue']);

    expect(await listAmounts(issuer, { voucherId: voucher.id })).toEqual([300, 200, 100, 5000]);
  });

  test("cannot list the business's transactions", async () => {
    const issuer = await createRepresentative(server, await createOwner(server), ['issue']);

    expect((await issuer.get('/business/transactions')).body.code).toBe('permission_denied');
  });
});

describe('the day summary', () => {
  const NONE = { count: 0, totalCents: 0 };
  const readMembers = async (member, query = '') =>
    getSuccessBody(await member.get(`/business/transactions/summary${query}`)).members;

  test('totals each member, largest redemption total first', async () => {
    const { owner, voucher } = await createTwoDayScenario();
    await owner.post(`/business/vouchers/${voucher.id}/cancel`);

    expect(await readMembers(owner)).toMatchObject([
      {
        actorName: 'Helena Martins',
        redemptions: { count: 1, totalCents: 300 },
        cancellations: { count: 1, totalCents: 4400 },
      },
      { actorName: 'Caio Ribeiro', redemptions: { count: 1, totalCents: 200 }, cancellations: NONE },
    ]);
  });

  test('reads a past day', async () => {
    const { owner } = await createTwoDayScenario();

    expect(await readMembers(owner, '?date=2027-03-10')).toMatchObject([
      { redemptions: { count: 1, totalCents: 100 }, issues: NONE },
      { redemptions: NONE, issues: { count: 1, totalCents: 5000 } },
    ]);
  });

  test("a debit that the owner reversed leaves the cashier's total", async () => {
    const { owner, cashier, redeem } = await createTwoDayScenario();
    const { transaction } = (await redeem(900, { member: cashier })).body;
    await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

    expect(await readMembers(owner)).toMatchObject([
      { actorUserId: owner.id, reversals: { count: 1, totalCents: 900 } },
      { actorUserId: cashier.id, redemptions: { count: 1, totalCents: 200 }, reversals: NONE },
    ]);
  });

  test('a single-use remainder is neither a cancellation nor a reversal', async () => {
    const { owner, redeem } = await createVoucherScenario(server, { rules: { singleUse: true } });
    const { transaction } = (await redeem(2000)).body;
    await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

    expect(await readMembers(owner)).toMatchObject([
      { cancellations: NONE, reversals: { count: 1, totalCents: 2000 } },
    ]);
  });

  test('a representative sees only their own totals', async () => {
    const { cashier } = await createTwoDayScenario();

    expect(await readMembers(cashier)).toMatchObject([{ actorUserId: cashier.id }]);
  });

  test('a representative cannot read a past day', async () => {
    const { cashier } = await createTwoDayScenario();

    expect((await cashier.get('/business/transactions/summary?date=2027-03-10')).status).toBe(403);
  });
});
