import { expect, test } from '@playwright/test';
import { createFakeApi } from '../dev/fake-api/createFakeApi';
import { FAKE_SIGN_IN_CODE } from '../dev/fake-api/routes/auth';
import { FakeState } from '../dev/fake-api/state';
import { createEmail, readSignInCode } from './support/api';
import { API_URL } from './support/environment';

// The same tests run against the real server and the fake that the screen tests rely on.

const TARGETS = {
  'the real server': { fetch, readSignInCode },
  'the fake API': { fetch: createFakeApi(new FakeState()).fetch, readSignInCode: () => FAKE_SIGN_IN_CODE },
};

for (const [targetName, target] of Object.entries(TARGETS)) {
  /** Each method resolves to the body, a refusal's too. */
  function createClient(headers = {}) {
    async function sendRequest(method, path, body, idempotencyKey) {
      const request = new Request(API_URL + path, {
        method,
        body: body && JSON.stringify(body),
        headers: {
          ...headers,
          ...(body && { 'content-type': 'application/json' }),
          ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        },
      });
      const response = await target.fetch(request);
      return response.status === 204 ? undefined : response.json();
    }
    return {
      get: (path) => sendRequest('GET', path),
      post: (path, body, idempotencyKey) => sendRequest('POST', path, body, idempotencyKey),
      patch: (path, body) => sendRequest('PATCH', path, body),
      selectBusiness: (businessId) => ({
        businessId,
        ...createClient({ ...headers, 'x-business-id': businessId }),
      }),
    };
  }

  async function signIn() {
    const email = createEmail();
    await createClient().post('/auth/request-code', { email });
    const { token } = await createClient().post('/auth/verify', {
      email,
      code: await target.readSignInCode(email),
    });
    return { email, ...createClient({ authorization: `Bearer ${token}` }) };
  }

  async function createOwner() {
    const user = await signIn();
    return user.selectBusiness(
      (await user.post('/businesses', { name: 'Café Aurora', timezone: 'America/Sao_Paulo' })).id,
    );
  }

  async function createScenario(voucherFields = {}) {
    const [owner, customer] = [await createOwner(), await signIn()];
    await customer.patch('/me', { displayName: 'Marina da Silva' });
    const campaign = await owner.post('/campaigns', {
      name: 'Gift',
      category: 'gift',
      color: '#A21C6B',
      defaultValueCents: 5000,
      status: 'active',
    });
    const voucher = await owner.post('/vouchers', {
      campaignId: campaign.id,
      customerEmail: customer.email,
      ...voucherFields,
    });
    const { token } = await customer.post('/present-token', { voucherId: voucher.id });
    const listHistory = async () =>
      (await customer.get('/activity')).items.map((row) => [
        row.type,
        row.amountCents,
        row.balanceAfterCents,
      ]);
    return { owner, customer, campaign, voucher, token, listHistory };
  }

  test.describe(`contract: ${targetName}`, () => {
    test('a request without a session is unauthenticated', async () => {
      expect((await createClient().get('/vouchers')).code).toBe('unauthenticated');
    });

    test('an issued voucher is in the wallet and its summary', async () => {
      const { customer } = await createScenario();

      expect(await customer.get('/vouchers?status=active')).toMatchObject({
        items: [
          { businessName: 'Café Aurora', color: '#A21C6B', balanceCents: 5000, unavailableReason: null },
        ],
        nextCursor: null,
        summary: { availableCents: 5000, activeCount: 1, usedCount: 0, expiredCount: 0 },
      });
    });

    test('a preview shows the short name', async () => {
      const { owner, token } = await createScenario();

      expect((await owner.post('/redeem/preview', { token })).voucher.customer.displayName).toBe('Marina S.');
    });

    test('a debit counts on the dashboard and in the campaign', async () => {
      const { owner, token } = await createScenario();

      await owner.post('/redeem', { token, amountCents: 2000 });

      expect(await owner.get('/dashboard')).toMatchObject({
        today: { totalCents: 2000, redemptionCount: 1 },
        openCampaigns: [{ issuedCount: 1, redeemedCents: 2000, outstandingCents: 3000 }],
      });
    });

    test('a token survives a refused debit and ends with a successful one', async () => {
      const { owner, token } = await createScenario();
      const errorCodes = [];

      for (const amountCents of [6000, 1000, 1000])
        errorCodes.push((await owner.post('/redeem', { token, amountCents })).code);

      expect(errorCodes).toEqual(['amount_exceeds_balance', undefined, 'token_expired']);
    });

    test('an idempotency key repeats its receipt and can be looked up', async () => {
      const { owner, voucher, token } = await createScenario();
      const receipt = await owner.post('/redeem', { token, amountCents: 2000 }, voucher.id);

      expect(await owner.post('/redeem', { token, amountCents: 2000 }, voucher.id)).toEqual(receipt);
      expect(await owner.get(`/redeem/${voucher.id}`)).toEqual(receipt);
    });

    test('reversing a single-use debit also returns its remainder', async () => {
      const { owner, token, listHistory } = await createScenario({ rules: { singleUse: true } });
      const { transaction } = await owner.post('/redeem', { token, amountCents: 2000 });

      await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

      expect(await listHistory()).toEqual([
        ['reversal', 2000, 5000],
        ['reversal', 3000, 3000],
        ['cancel', 3000, 0],
        ['redeem', 2000, 3000],
        ['issue', 5000, 5000],
      ]);
    });

    test('a restricted voucher hides its code', async () => {
      const { owner, customer, voucher } = await createScenario();

      await owner.patch(`/business/vouchers/${voucher.id}`, { presentationAllowed: false });

      expect(await customer.get(`/vouchers/${voucher.id}`)).toMatchObject({
        code: null,
        unavailableReason: 'presentation_restricted',
      });
    });

    test('a cancelled voucher is listed as used up', async () => {
      const { owner, customer, voucher } = await createScenario();

      await owner.post(`/business/vouchers/${voucher.id}/cancel`);

      expect((await customer.get('/vouchers?status=used')).items).toMatchObject([
        { status: 'cancelled', balanceCents: 0 },
      ]);
    });

    test('another business cannot validate the voucher', async () => {
      const { token } = await createScenario();

      expect((await (await createOwner()).post('/redeem/preview', { token })).code).toBe('business_mismatch');
    });

    test('a representative is refused as inactive when invited or revoked, and as unpermitted in between', async () => {
      const [owner, user] = [await createOwner(), await signIn()];
      const { id } = await owner.post('/members', { email: user.email, permissions: ['validate'] });
      const readErrorCode = async () => (await user.selectBusiness(owner.businessId).get('/campaigns')).code;

      const errorCodes = [await readErrorCode()];
      await user.patch('/me', { displayName: 'Caio Ribeiro' });
      await user.post(`/invitations/${id}/accept`);
      errorCodes.push(await readErrorCode());
      await owner.post(`/members/${id}/revoke`);
      errorCodes.push(await readErrorCode());

      expect(errorCodes).toEqual(['membership_inactive', 'permission_denied', 'membership_inactive']);
    });

    test('confirming a counter payment issues its voucher', async () => {
      const { owner, customer, campaign } = await createScenario();
      const purchase = await owner.post('/purchases', {
        amountCents: 10_000,
        method: 'manual',
        tenderType: 'cash',
        customerEmail: customer.email,
        autoIssue: { campaignId: campaign.id },
      });

      const { voucherId } = await owner.post(`/purchases/${purchase.id}/confirm`);

      expect((await customer.get(`/vouchers/${voucherId}`)).balanceCents).toBe(10_000);
    });
  });
}
