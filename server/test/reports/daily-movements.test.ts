import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dailyMovements } from '../../src/db/schema/movements.ts';
import { cacheDailyMovements } from '../../src/modules/reports/movement-cache.ts';
import { createVoucherScenario, getSuccessBody } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { readReport } from './support.ts';

const server = await startTestServer();

async function cacheMovementsAt(instant) {
  server.clock.setTime(instant);
  await cacheDailyMovements(server.context);
}

async function readCampaignTotals({ owner, campaign }) {
  const { issuedCount, redeemedCents, outstandingCents } = getSuccessBody(
    await owner.get(`/campaigns/${campaign.id}`),
  );
  return { issuedCount, redeemedCents, outstandingCents };
}

function countCachedRows({ owner }) {
  return server.database.$count(dailyMovements, eq(dailyMovements.businessId, owner.businessId));
}

test('a day is cached one hour after it ends in the time zone of the business', async () => {
  const scenario = await createVoucherScenario(server);

  await cacheMovementsAt('2027-03-11T00:59:59-03:00');
  expect(await countCachedRows(scenario)).toBe(0);

  await cacheMovementsAt('2027-03-11T01:00:00-03:00');
  expect(await countCachedRows(scenario)).toBe(1);
});

test('campaign totals add the debits of today to the cached days', async () => {
  const scenario = await createVoucherScenario(server);
  await scenario.redeem(1000);
  await cacheMovementsAt('2027-03-11T06:00:00Z');

  await scenario.redeem(500);

  expect(await readCampaignTotals(scenario)).toEqual({
    issuedCount: 1,
    redeemedCents: 1500,
    outstandingCents: 3500,
  });
});

test('a balance that was issued on a cached day leaves the outstanding amount at its expiry', async () => {
  const scenario = await createVoucherScenario(server, { rules: { expiresAt: '2027-03-11T15:00:00Z' } });
  await cacheMovementsAt('2027-03-11T06:00:00Z');

  server.clock.setTime('2027-03-11T15:00:01Z');

  expect((await readCampaignTotals(scenario)).outstandingCents).toBe(0);
});

test('parallel runs count a day once', async () => {
  const scenario = await createVoucherScenario(server);

  await Promise.all([cacheMovementsAt('2027-03-12T06:00:00Z'), cacheMovementsAt('2027-03-12T06:00:00Z')]);

  expect((await readCampaignTotals(scenario)).outstandingCents).toBe(5000);
});

test('emptying the cache changes no report', async () => {
  const scenario = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-11' } });
  await scenario.redeem(1000);
  await cacheMovementsAt('2027-03-13T06:00:00Z');
  const period = { from: '2027-03-11', to: '2027-03-13' };
  const expectedReport = await readReport(scenario.owner, period);

  await server.database.delete(dailyMovements);

  expect(await readReport(scenario.owner, period)).toEqual(expectedReport);
});
