import { describe, expect, test } from 'vitest';
import { runInSequence } from '../support/concurrency.ts';
import { createUser, createVoucherScenario, expectError, getSuccessBody } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { cancelVoucherRow } from '../support/vouchers.ts';

const server = await startTestServer();

async function issueAnotherVoucher({ owner, campaign, customer }, fields = {}) {
  const body = { campaignId: campaign.id, customerEmail: customer.email, ...fields };
  return getSuccessBody(await owner.post('/vouchers', body));
}

test('a new customer has an empty wallet', async () => {
  const customer = await createUser(server);

  expect((await customer.get('/vouchers')).body).toEqual({
    items: [],
    nextCursor: null,
    summary: { availableCents: 0, activeCount: 0, usedCount: 0, expiredCount: 0 },
  });
});

test("an issued voucher is listed in the campaign's color with its balance", async () => {
  const { customer } = await createVoucherScenario(server);

  expect((await customer.get('/vouchers')).body.items).toMatchObject([
    {
      businessName: 'Café Aurora',
      color: '#0F766E',
      balanceCents: 5000,
      status: 'active',
      unavailableReason: null,
    },
  ]);
});

describe('a wallet with a voucher in each state', () => {
  async function createMixedWallet() {
    const scenario = await createVoucherScenario(server);
    await scenario.redeem(5000);
    await cancelVoucherRow(server, await issueAnotherVoucher(scenario));
    await issueAnotherVoucher(scenario, { valueCents: 700, rules: { expiryDate: '2027-03-10' } });
    await issueAnotherVoucher(scenario, { valueCents: 1200 });
    server.clock.setTime('2027-03-11T03:00:00Z');
    return scenario.customer;
  }

  test.each([
    ['', ['active', 'expired', 'cancelled', 'used']],
    ['?status=active', ['active']],
    ['?status=used', ['cancelled', 'used']],
    ['?status=expired', ['expired']],
  ])('the query %j lists %j, newest first', async (query, expectedStatuses) => {
    const customer = await createMixedWallet();

    const { items } = (await customer.get(`/vouchers${query}`)).body;

    expect(items.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  test('the summary covers every filter and totals active vouchers only', async () => {
    const customer = await createMixedWallet();

    const { summary } = (await customer.get('/vouchers?status=used&limit=1')).body;

    expect(summary).toEqual({ availableCents: 1200, activeCount: 1, usedCount: 2, expiredCount: 1 });
  });

  test('the nightly job changes nothing that the customer sees', async () => {
    const customer = await createMixedWallet();
    const { body: expectedWallet } = await customer.get('/vouchers');

    await server.runTask('run_nightly_maintenance');

    expect((await customer.get('/vouchers')).body).toEqual(expectedWallet);
  });
});

test('an issue between two pages repeats and skips nothing', async () => {
  const scenario = await createVoucherScenario(server, { valueCents: 100 });
  for (const valueCents of [200, 300, 400]) await issueAnotherVoucher(scenario, { valueCents });

  const firstPage = (await scenario.customer.get('/vouchers?limit=2')).body;
  await issueAnotherVoucher(scenario, { valueCents: 500 });
  const lastPage = (await scenario.customer.get(`/vouchers?limit=2&cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...lastPage.items].map(({ valueCents }) => valueCents)).toEqual([
    400, 300, 200, 100,
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

test('a page holds at most 100 vouchers', async () => {
  const customer = await createUser(server);

  expect((await customer.get('/vouchers?limit=101')).body.details).toEqual({ field: 'limit' });
});

test("another customer's voucher is a 404, also for the owner who issued it", async () => {
  const { owner, voucher } = await createVoucherScenario(server);

  expectError(await owner.get(`/vouchers/${voucher.id}`), 404, 'not_found');
});

test('the detail has the latest 20 transactions, newest first', async () => {
  const { redeem, readVoucher } = await createVoucherScenario(server);
  await runInSequence(21, () => redeem(100));

  const { balanceCents, transactions } = await readVoucher();

  expect(transactions).toHaveLength(20);
  expect([balanceCents, transactions[0].balanceAfterCents]).toEqual([2900, 2900]);
});

test('the code has 8 characters and none that people confuse', async () => {
  const { code } = await createVoucherScenario(server);

  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

test('a restricted voucher has a reason and no code', async () => {
  const { customer, readVoucher } = await createVoucherScenario(server, { presentationAllowed: false });
  const expectedFields = { code: null, unavailableReason: 'presentation_restricted' };

  expect(await readVoucher()).toMatchObject(expectedFields);
  expect((await customer.get('/vouchers')).body.items).toMatchObject([expectedFields]);
});

test.each([
  ['2027-03-30T15:00:00Z', { status: 'active', daysUntilExpiry: 1 }],
  ['2027-04-01T02:59:59Z', { status: 'active', daysUntilExpiry: 0 }],
  ['2027-04-01T03:00:00Z', { status: 'expired', unavailableReason: 'voucher_expired', balanceCents: 5000 }],
])('at %s a voucher that expires on 31 March is %j', async (instant, expectedFields) => {
  const { readVoucher } = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-31' } });
  server.clock.setTime(instant);

  expect(await readVoucher()).toMatchObject({ ...expectedFields, rules: { expiryDate: '2027-03-31' } });
});

test('on a weekday outside its rules a voucher is not valid today but can be presented', async () => {
  const { readVoucher } = await createVoucherScenario(server, { rules: { weekdays: [0, 6] } });

  expect(await readVoucher()).toMatchObject({ isValidToday: false, unavailableReason: null });
});
