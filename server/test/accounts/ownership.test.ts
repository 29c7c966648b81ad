import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { businesses } from '../../src/db/schema/businesses.ts';
import {
  createOwner,
  createRepresentative,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

function transferBusiness(owner, { membershipId }) {
  return owner.post('/business/transfer', { membershipId });
}

function createPendingPurchase(owner) {
  return owner.post('/purchases', { amountCents: 1000, method: 'manual', tenderType: 'cash' });
}

describe('ownership options', () => {
  test('state the vouchers and the pending purchases', async () => {
    const { owner, redeem } = await createVoucherScenario(server);
    await redeem(2000);
    await createPendingPurchase(owner);

    const { body } = await owner.get('/business/ownership-options');

    expect(body).toMatchObject({ voucherCount: 1, balanceCents: 3000, pendingPurchaseCount: 1 });
  });

  test('offer only active representatives whose deletion is not pending', async () => {
    const owner = await createOwner(server);
    const { membershipId, email } = await createRepresentative(server, owner, []);
    await createRepresentative(server, owner, [], 'invited');
    await createRepresentative(server, owner, [], 'revoked');
    await (await createRepresentative(server, owner, [])).post('/me/deletion-request');

    const { body } = await owner.get('/business/ownership-options');

    expect(body.transferCandidates).toEqual([{ membershipId, email, displayName: 'Caio Ribeiro' }]);
  });
});

describe('transfer', () => {
  test('swaps the roles', async () => {
    const owner = await createOwner(server);
    const representative = await createRepresentative(server, owner, []);

    const { body } = await transferBusiness(owner, representative);

    const permissions = ['issue', 'validate', 'purchases', 'campaigns'];
    expect(body.memberships).toMatchObject([{ role: 'representative', permissions }]);
    expect((await representative.get('/me')).body.memberships).toMatchObject([
      { role: 'owner', permissions },
    ]);
  });

  test.each(['invited', 'revoked'])('refuses a member who is %s', async (status) => {
    const owner = await createOwner(server);

    const response = await transferBusiness(owner, await createRepresentative(server, owner, [], status));

    expect(response.status).toBe(404);
  });

  test("refuses another business's member", async () => {
    const otherRepresentative = await createRepresentative(server, await createOwner(server), []);

    expect((await transferBusiness(await createOwner(server), otherRepresentative)).status).toBe(404);
  });

  test('refuses a member whose deletion is pending', async () => {
    const owner = await createOwner(server);
    const representative = await createRepresentative(server, owner, []);
    await representative.post('/me/deletion-request');

    expect((await transferBusiness(owner, representative)).body.details.reason).toBe('deletion_pending');
  });

  test('succeeds once among parallel transfers', async () => {
    const owner = await createOwner(server);
    const representatives = await Promise.all([1, 2, 3].map(() => createRepresentative(server, owner, [])));

    const responses = await Promise.all(representatives.map((member) => transferBusiness(owner, member)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
  });

  test("never succeeds together with the member's parallel deletion request", async () => {
    for (let round = 0; round < 20; round += 1) {
      const owner = await createOwner(server);
      const representative = await createRepresentative(server, owner, []);

      const responses = await Promise.all([
        transferBusiness(owner, representative),
        representative.post('/me/deletion-request'),
      ]);

      expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
    }
  });
});

describe('closing', () => {
  test('cancels the vouchers, which stay in the wallet with their history', async () => {
    const { owner, redeem, readVoucher } = await createVoucherScenario(server);
    await redeem(2000);

    await owner.post('/business/close');

    const voucher = await readVoucher();
    expect(voucher).toMatchObject({ status: 'cancelled', businessName: 'Café Aurora' });
    expect(voucher.transactions[0]).toMatchObject({ reason: 'business_closed', amountCents: 3000 });
  });

  test("leaves another business's vouchers alone", async () => {
    const { readVoucher } = await createVoucherScenario(server);

    getSuccessBody(await (await createOwner(server)).post('/business/close'));

    expect((await readVoucher()).status).toBe('active');
  });

  test('ends every membership', async () => {
    const owner = await createOwner(server);
    const representative = await createRepresentative(server, owner, ['validate']);

    const { body } = await owner.post('/business/close');

    expect(body.memberships).toEqual([]);
    expect((await representative.get('/dashboard')).body.code).toBe('membership_inactive');
  });

  test('clears the tax id and the Pix key', async () => {
    const owner = await createOwner(server, { taxId: '280.012.389-38' });
    const isBusiness = eq(businesses.id, owner.businessId);
    await server.database
      .update(businesses)
      .set({ pixKey: owner.email, pixCity: 'Recife' })
      .where(isBusiness);

    await owner.post('/business/close');

    expect(await server.database.select().from(businesses).where(isBusiness)).toMatchObject([
      { taxId: null, pixKey: null, pixCity: null },
    ]);
  });

  test('lets the former owner request deletion', async () => {
    const owner = await createOwner(server);

    await owner.post('/business/close');

    expect((await owner.post('/me/deletion-request')).status).toBe(201);
  });

  test('is refused while a purchase is pending, and changes nothing', async () => {
    const { owner, readVoucher } = await createVoucherScenario(server);
    await createPendingPurchase(owner);

    const { body } = await owner.post('/business/close');

    expect(body.details.reason).toBe('purchases_pending');
    expect((await readVoucher()).status).toBe('active');
  });

  test('never succeeds together with a parallel new purchase', async () => {
    for (let round = 0; round < 20; round += 1) {
      const owner = await createOwner(server);

      const responses = await Promise.all([owner.post('/business/close'), createPendingPurchase(owner)]);

      expect(responses.filter(({ status }) => status < 300)).toHaveLength(1);
    }
  });

  test('e-mails each customer who loses a balance', async () => {
    const { owner, customer, redeem } = await createVoucherScenario(server);
    await redeem(2000);
    await customer.patch('/me', { locale: 'en' });

    await owner.post('/business/close');
    await server.runJobs();

    expect(server.mailer.messages).toContainEqual(
      expect.objectContaining({
        to: customer.email,
        subject: expect.stringContaining('cancelled'),
        text: expect.stringContaining('30.00'),
      }),
    );
  });

  test('leaves no active voucher among parallel issues', async () => {
    const { owner, campaign, customer } = await createVoucherScenario(server);
    const issueVouchers = () =>
      Array.from({ length: 10 }, () =>
        owner.post('/vouchers', { campaignId: campaign.id, customerUserId: customer.id }),
      );

    await Promise.all([...issueVouchers(), owner.post('/business/close'), ...issueVouchers()]);

    expect((await customer.get('/vouchers')).body.summary.activeCount).toBe(0);
  });
});

test.each([
  ['GET', '/business/ownership-options'],
  ['POST', '/business/transfer'],
  ['POST', '/business/close'],
])('a representative with every permission cannot %s %s', async (method, url) => {
  const permissions = ['issue', 'validate', 'purchases', 'campaigns'];
  const representative = await createRepresentative(server, await createOwner(server), permissions);

  expect((await representative.sendRequest(method, url)).body.code).toBe('permission_denied');
});
