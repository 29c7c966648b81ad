import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addLocalDays } from '../../src/utils/local-date.ts';
import { createCampaign, createOwner, createUser, getSuccessBody } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { readExport, readReport } from './support.ts';

const server = await startTestServer();
const FIRST_DATE = '2027-03-10';

const amountCents = fc.integer({ min: 1, max: 6000 });
const operation = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('issue'),
      campaignIndex: fc.nat(1),
      valueCents: fc.integer({ min: 3000, max: 9000 }),
      validityDays: fc.option(fc.nat(3)),
      singleUse: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('redeem'),
      index: fc.nat(),
      amountCents,
      isReversed: fc.boolean(),
    }),
  },
  fc.record({ type: fc.constant('cancel'), index: fc.nat() }),
);
const history = fc.array(
  fc.record({ operations: fc.array(operation, { maxLength: 6 }), runsNightlyJob: fc.boolean() }),
  {
    minLength: 2,
    maxLength: 6,
  },
);
const periods = fc.array(fc.tuple(fc.integer({ min: -1, max: 6 }), fc.integer({ min: -1, max: 6 })), {
  minLength: 3,
  maxLength: 3,
});

function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Refused operations, such as a debit above the balance, are part of a history. */
async function applyOperation({ owner, customer, campaigns, vouchers }, today, operation) {
  if (operation.type === 'issue') {
    const { campaignIndex, valueCents, validityDays, singleUse } = operation;
    const rules = { singleUse, expiryDate: validityDays === null ? null : addLocalDays(today, validityDays) };
    const body = {
      campaignId: campaigns[campaignIndex].id,
      customerEmail: customer.email,
      valueCents,
      rules,
    };
    const { id } = getSuccessBody(await owner.post('/vouchers', body));
    vouchers.push(getSuccessBody(await customer.get(`/vouchers/${id}`)));
    return;
  }
  const voucher = vouchers[operation.index % vouchers.length];
  if (!voucher) return;
  if (operation.type === 'cancel') {
    await owner.post(`/business/vouchers/${voucher.id}/cancel`);
    return;
  }
  const { body } = await owner.post('/redeem', { code: voucher.code, amountCents: operation.amountCents });
  if (body.transaction && operation.isReversed) {
    await owner.post(`/business/transactions/${body.transaction.id}/reverse`, { reason: 'other' });
  }
}

/** Plays one day per entry of `days`. Returns the active vouchers that the wallet showed as each day ended. */
async function playHistory(days) {
  server.clock.setTime(`${FIRST_DATE}T15:00:00Z`);
  const owner = await createOwner(server);
  const campaigns = [await createCampaign(owner), await createCampaign(owner)];
  const scenario = { owner, campaigns, customer: await createUser(server), vouchers: [] };
  const wallets = [];

  for (const [dayIndex, { operations, runsNightlyJob }] of days.entries()) {
    const today = addLocalDays(FIRST_DATE, dayIndex);
    // 23:30 in São Paulo, when the date in UTC is already the next one.
    server.clock.setTime(`${today}T23:30:00-03:00`);
    for (const operation of operations) await applyOperation(scenario, today, operation);

    server.clock.setTime(`${addLocalDays(today, 1)}T00:00:00-03:00`);
    if (runsNightlyJob) await server.runTask('run_nightly_maintenance');
    wallets.push(getSuccessBody(await scenario.customer.get('/vouchers?status=active&limit=100')).items);
  }
  return { owner, wallets };
}

function expectStatement(statement, openingVouchers, closingVouchers) {
  const { openingBalanceCents, issuedCents, redeemedCents, reversedCents, cancelledCents, expiredCents } =
    statement;
  const expectedClosingCents = sumBy(closingVouchers, (voucher) => voucher.balanceCents);
  expect(openingBalanceCents).toBe(sumBy(openingVouchers, (voucher) => voucher.balanceCents));
  expect(statement.closingBalanceCents).toBe(expectedClosingCents);
  expect(
    openingBalanceCents + issuedCents - redeemedCents + reversedCents - cancelledCents - expiredCents,
  ).toBe(expectedClosingCents);
}

test('for any history and period, the report and its export agree with the balances that the wallet showed', async () => {
  const property = fc.asyncProperty(history, periods, async (days, dayIndexPairs) => {
    const { owner, wallets } = await playHistory(days);
    const getWallet = (dayIndex) => wallets[Math.min(dayIndex, wallets.length - 1)] ?? [];

    for (const dayIndexPair of dayIndexPairs) {
      const [fromIndex, toIndex] = dayIndexPair.toSorted((first, second) => first - second);
      const period = { from: addLocalDays(FIRST_DATE, fromIndex), to: addLocalDays(FIRST_DATE, toIndex) };
      const [openingWallet, closingWallet] = [getWallet(fromIndex - 1), getWallet(toIndex)];
      const { total, campaigns, intervals } = await readReport(owner, period);
      const exportedRows = await readExport(owner, 'transactions', period);

      expectStatement(total, openingWallet, closingWallet);
      for (const statement of campaigns) {
        const isInCampaign = (voucher) => voucher.campaignId === statement.campaignId;
        expectStatement(statement, openingWallet.filter(isInCampaign), closingWallet.filter(isInCampaign));
      }
      for (const field of Object.keys(total))
        expect(sumBy(campaigns, (campaign) => campaign[field])).toBe(total[field]);
      expect(sumBy(intervals, (interval) => interval.issuedCents)).toBe(total.issuedCents);
      expect(sumBy(exportedRows, (row) => Math.round(row['Amount (R$)'] * 100))).toBe(
        total.closingBalanceCents - total.openingBalanceCents,
      );
    }
  });
  await fc.assert(property, { numRuns: 25 });
}, 180_000);
