import { describe, expect, test } from 'vitest';
import {
  createCampaign,
  createOwner,
  createRepresentative,
  createVoucherScenario,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

/** On 12 March, a business with one campaign of each kind. */
async function createOwnerWithCampaigns() {
  const owner = await createOwner(server);
  await createCampaign(owner, { name: 'issuing' });
  await createCampaign(owner, { name: 'draft', status: 'draft' });
  await createCampaign(owner, { name: 'future', startsAt: '2027-03-13' });
  await createCampaign(owner, { name: 'ended', endsAt: '2027-03-11' });
  await createCampaign(owner, { name: 'expired', rules: { expiryDate: '2027-03-11' } });
  const { id } = await createCampaign(owner, { name: 'closed' });
  await owner.patch(`/campaigns/${id}`, { status: 'closed' });
  server.clock.setTime('2027-03-12T15:00:00Z');
  return owner;
}

async function listNames(member, path) {
  return (await member.get(path)).body.items.map((campaign) => campaign.name);
}

test('the list filters by status', async () => {
  expect(await listNames(await createOwnerWithCampaigns(), '/campaigns?status=draft')).toEqual(['draft']);
});

test('only campaigns that can issue today are issuable', async () => {
  expect(await listNames(await createOwnerWithCampaigns(), '/campaigns/issuable')).toEqual(['issuing']);
});

test('the names for the voucher filter omit drafts', async () => {
  const names = await listNames(await createOwnerWithCampaigns(), '/campaigns/names');

  expect(names).toEqual(['closed', 'expired', 'ended', 'future', 'issuing']);
});

test.each(['/campaigns/issuable', '/campaigns/names'])('%s holds no totals', async (path) => {
  const { owner } = await createVoucherScenario(server);
  const issuer = await createRepresentative(server, owner, ['issue']);

  expect((await issuer.get(path)).body.items[0]).not.toHaveProperty('outstandingCents');
});

describe('totals', () => {
  const readCampaign = async (owner) => (await owner.get('/campaigns')).body.items[0];

  test('add up the vouchers', async () => {
    const { owner, campaign, customer, redeem } = await createVoucherScenario(server);
    await owner.post('/vouchers', { campaignId: campaign.id, customerUserId: customer.id, valueCents: 700 });
    await redeem(2000);

    expect(await readCampaign(owner)).toMatchObject({
      issuedCount: 2,
      redeemedCents: 2000,
      outstandingCents: 3700,
    });
  });

  test('exclude a reversed debit', async () => {
    const { owner, redeem } = await createVoucherScenario(server);
    const { transaction } = (await redeem(2000)).body;
    await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

    expect(await readCampaign(owner)).toMatchObject({ redeemedCents: 0, outstandingCents: 5000 });
  });

  test('exclude a single-use remainder', async () => {
    const { owner, redeem } = await createVoucherScenario(server, { rules: { singleUse: true } });
    await redeem(2000);

    expect(await readCampaign(owner)).toMatchObject({ redeemedCents: 2000, outstandingCents: 0 });
  });

  test('exclude a cancelled balance', async () => {
    const { owner, voucher } = await createVoucherScenario(server);
    await owner.post(`/business/vouchers/${voucher.id}/cancel`);

    expect(await readCampaign(owner)).toMatchObject({ issuedCount: 1, outstandingCents: 0 });
  });

  test('exclude an expired balance before the nightly job', async () => {
    const { owner } = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-10' } });
    server.clock.setTime('2027-03-11T03:00:00Z');

    expect((await readCampaign(owner)).outstandingCents).toBe(0);
  });
});
