import { describe, expect, test } from 'vitest';
import {
  createCampaign,
  createEmail,
  createOwner,
  createRepresentative,
  createVoucherScenario,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { readReport } from './support.ts';

const server = await startTestServer();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };

describe('statement', () => {
  test('covers the current month by default', async () => {
    const report = await readReport(await createOwner(server));

    expect(report).toMatchObject({
      from: '2027-03-01',
      to: '2027-03-10',
      today: '2027-03-10',
      campaigns: [],
    });
  });

  test('shows each kind of movement', async () => {
    const { owner, voucher, redeem } = await createVoucherScenario(server);
    await redeem(1000);
    const { transaction } = (await redeem(700)).body;
    await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });
    await owner.post(`/business/vouchers/${voucher.id}/cancel`);

    expect((await readReport(owner)).total).toEqual({
      openingBalanceCents: 0,
      issuedCents: 5000,
      issuedCount: 1,
      redeemedCents: 1700,
      reversedCents: 700,
      cancelledCents: 4000,
      unusedRemainderCents: 0,
      expiredCents: 0,
      closingBalanceCents: 0,
    });
  });

  test('tells a single-use remainder from a cancellation', async () => {
    const { owner, redeem } = await createVoucherScenario(server, { rules: { singleUse: true } });
    await redeem(3000);

    expect((await readReport(owner)).total).toMatchObject({
      cancelledCents: 2000,
      unusedRemainderCents: 2000,
    });
  });

  test("assigns a debit to its day in the business's time zone", async () => {
    const { owner, redeem } = await createVoucherScenario(server);
    server.clock.setTime('2027-04-01T02:59:59Z');
    await redeem(1000);

    expect((await readReport(owner, MARCH)).total.redeemedCents).toBe(1000);
    expect((await readReport(owner, APRIL)).total).toMatchObject({
      openingBalanceCents: 4000,
      redeemedCents: 0,
    });
  });

  test('lists campaigns by closing balance, without those that have none and no movement', async () => {
    const { owner } = await createVoucherScenario(server);
    await createCampaign(owner, { name: 'Never issued' });
    const campaign = await createCampaign(owner, { name: 'Gift card', defaultValueCents: 9000 });
    await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: createEmail() });

    expect((await readReport(owner)).campaigns).toMatchObject([
      { name: 'Gift card', closingBalanceCents: 9000 },
      { name: 'Birthday treat', closingBalanceCents: 5000 },
    ]);
  });
});

describe('expiry', () => {
  const rules = { expiryDate: '2027-03-31' };

  test('a balance is owed through its last valid day', async () => {
    const { owner } = await createVoucherScenario(server, { rules });
    server.clock.setTime('2027-04-01T02:59:59Z');

    expect((await readReport(owner, MARCH)).total).toMatchObject({
      expiredCents: 0,
      closingBalanceCents: 5000,
    });
  });

  test('a balance expires in the period of its last valid day', async () => {
    const { owner } = await createVoucherScenario(server, { rules });
    server.clock.setTime('2027-04-01T03:00:00Z');

    expect((await readReport(owner, MARCH)).total).toMatchObject({
      expiredCents: 5000,
      closingBalanceCents: 0,
    });
  });

  test.each([
    ['2027-03-10', 5000],
    ['2027-04-09', 5000],
    ['2027-04-10', 0],
  ])('a voucher valid through %s adds %i cents to the next 30 days', async (expiryDate, expectedCents) => {
    const { owner } = await createVoucherScenario(server, { rules: { expiryDate } });

    expect((await readReport(owner)).upcomingExpiry).toMatchObject({
      lastDate: '2027-04-09',
      balanceCents: expectedCents,
    });
  });
});

describe('chart', () => {
  test('a reversed debit is not validated', async () => {
    const { owner, redeem } = await createVoucherScenario(server);
    await redeem(1000);
    const { transaction } = (await redeem(700)).body;
    await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

    expect((await readReport(owner)).intervals.at(-1)).toEqual({
      from: '2027-03-10',
      to: '2027-03-10',
      issuedCents: 5000,
      validatedCents: 1000,
    });
  });

  test.each([
    ['2027-03-01', '2027-03-31', 'day', 31, '2027-03-01'],
    ['2027-01-01', '2027-03-31', 'week', 14, '2027-01-02'],
    ['2026-03-15', '2027-03-10', 'month', 13, '2026-03-31'],
    ['2000-01-01', '2999-12-31', 'year', 1000, '2000-12-31'],
  ])('%s to %s is split by %s', async (from, to, expectedUnit, expectedCount, expectedFirstEnd) => {
    const { intervalUnit, intervals } = await readReport(await createOwner(server), { from, to });

    expect(intervalUnit).toBe(expectedUnit);
    expect(intervals).toHaveLength(expectedCount);
    expect([intervals[0].from, intervals[0].to, intervals.at(-1).to]).toEqual([from, expectedFirstEnd, to]);
  });
});

describe('refusals', () => {
  test('a period that ends before it starts is refused', async () => {
    const owner = await createOwner(server);

    const response = await owner.get('/business/report?from=2027-03-02&to=2027-03-01');

    expect(response.body).toMatchObject({
      code: 'invalid_request',
      details: { reason: 'ends_before_start' },
    });
  });

  test('a representative with every permission is refused', async () => {
    const permissions = ['issue', 'validate', 'purchases', 'campaigns'];
    const member = await createRepresentative(server, await createOwner(server), permissions);

    expect((await member.get('/business/report')).body.code).toBe('permission_denied');
  });
});
