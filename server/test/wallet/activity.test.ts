import { expect, test } from 'vitest';
import { createCampaign, createOwner, createUser, createVoucherScenario } from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function createActivityInTwoBusinesses() {
  const scenario = await createVoucherScenario(server);
  const otherOwner = await createOwner(server, { name: 'Livraria Ipê' });
  const campaign = await createCampaign(otherOwner, { defaultValueCents: 900 });
  await otherOwner.post('/vouchers', { campaignId: campaign.id, customerEmail: scenario.customer.email });
  await scenario.redeem(2000);
  return scenario;
}

test('credits and debits of all businesses are listed, newest first', async () => {
  const { customer } = await createActivityInTwoBusinesses();

  expect((await customer.get('/activity')).body.items).toMatchObject([
    { type: 'redeem', businessName: 'Café Aurora', amountCents: 2000, createdAt: START_TIME },
    { type: 'issue', businessName: 'Livraria Ipê', amountCents: 900 },
    { type: 'issue', businessName: 'Café Aurora', amountCents: 5000 },
  ]);
});

test('voucherId limits the list to one voucher', async () => {
  const { customer, voucher } = await createActivityInTwoBusinesses();

  const { items } = (await customer.get(`/activity?voucherId=${voucher.id}`)).body;

  expect(items.map(({ amountCents }) => amountCents)).toEqual([2000, 5000]);
});

test('the cursor continues the list', async () => {
  const { customer } = await createActivityInTwoBusinesses();
  const { nextCursor } = (await customer.get('/activity?limit=2')).body;

  const lastPage = (await customer.get(`/activity?limit=2&cursor=${nextCursor}`)).body;

  expect(lastPage).toMatchObject({ items: [{ amountCents: 5000 }], nextCursor: null });
});

test("another customer's voucherId lists nothing", async () => {
  const { voucher } = await createVoucherScenario(server);
  const otherCustomer = await createUser(server);

  expect((await otherCustomer.get(`/activity?voucherId=${voucher.id}`)).body.items).toEqual([]);
});

test('the cashier is not named', async () => {
  const { customer, owner } = await createActivityInTwoBusinesses();

  const responseText = JSON.stringify((await customer.get('/activity')).body);

  for (const value of [owner.id, owner.email, 'Helena']) expect(responseText).not.toContain(value);
});
