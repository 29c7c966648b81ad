import { expect, test } from 'vitest';
import {
  createCampaign,
  createOwner,
  createRepresentative,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function readDashboard(member) {
  return getSuccessBody(await member.get('/dashboard'));
}

test('a new business has zero totals and neither campaigns nor vouchers', async () => {
  await (await createVoucherScenario(server)).redeem(100);

  expect(await readDashboard(await createOwner(server))).toMatchObject({
    today: { localDate: '2027-03-10', totalCents: 0, redemptionCount: 0 },
    hasCampaigns: false,
    hasVouchers: false,
  });
});

test("each member's debit raises today's total (acceptance check 3)", async () => {
  const { owner, redeem } = await createVoucherScenario(server);
  await redeem(500);
  await redeem(2000, { member: await createRepresentative(server, owner, ['validate']) });

  expect((await readDashboard(owner)).today).toMatchObject({ totalCents: 2500, redemptionCount: 2 });
});

test('a single-use remainder is not validated', async () => {
  const { owner, redeem } = await createVoucherScenario(server, { rules: { singleUse: true } });
  await redeem(2000);

  expect((await readDashboard(owner)).today).toMatchObject({ totalCents: 2000, redemptionCount: 1 });
});

test('a reversed debit counts in neither the total nor the count', async () => {
  const { owner, redeem } = await createVoucherScenario(server, { rules: { singleUse: true } });
  const { transaction } = (await redeem(2000)).body;
  await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

  expect((await readDashboard(owner)).today).toMatchObject({ totalCents: 0, redemptionCount: 0 });
});

test("the day changes at the business's midnight", async () => {
  const { owner, redeem } = await createVoucherScenario(server);
  server.clock.setTime('2027-03-11T02:59:59Z');
  await redeem(100);
  server.clock.setTime('2027-03-11T03:00:00Z');
  await redeem(200);

  expect((await readDashboard(owner)).dailyTotals.slice(-2)).toMatchObject([
    { localDate: '2027-03-10', totalCents: 100 },
    { localDate: '2027-03-11', totalCents: 200 },
  ]);
});

test('the chart has the last seven days, oldest first, with zero for a day without debits', async () => {
  const { owner, redeem } = await createVoucherScenario(server);
  for (const [day, amountCents] of [
    [10, 100],
    [11, 200],
    [17, 300],
  ]) {
    server.clock.setTime(`2027-03-${day}T15:00:00Z`);
    await redeem(amountCents);
  }

  const { dailyTotals } = await readDashboard(owner);

  expect(dailyTotals.map((total) => total.totalCents)).toEqual([200, 0, 0, 0, 0, 0, 300]);
});

test('open campaigns are the active ones', async () => {
  const { owner, campaign } = await createVoucherScenario(server);
  await createCampaign(owner, { status: 'draft' });

  expect((await readDashboard(owner)).openCampaigns).toMatchObject([{ id: campaign.id, issuedCount: 1 }]);
});

test('a member without permissions sees the totals and no campaigns', async () => {
  const { owner, redeem } = await createVoucherScenario(server);
  await redeem(100);

  const dashboard = await readDashboard(await createRepresentative(server, owner, []));

  expect(dashboard).toMatchObject({ today: { totalCents: 100 }, openCampaigns: [] });
});
