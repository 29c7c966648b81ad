import { describe, expect, test } from 'vitest';
import {
  createCampaign,
  createEmail,
  createOwner,
  createUser,
  createVoucherScenario,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function createIssueScenario(campaignFields) {
  const owner = await createOwner(server);
  const campaign = await createCampaign(owner, campaignFields);
  const customerEmail = createEmail();
  const issueVoucher = (fields, headers) =>
    owner.post('/vouchers', { campaignId: campaign.id, customerEmail, ...fields }, headers);
  const countVouchers = async () => (await owner.get('/business/vouchers')).body.items.length;
  return { owner, campaign, customerEmail, issueVoucher, countVouchers };
}

test("an issued voucher shows in the customer's wallet and activity (acceptance check 2)", async () => {
  const { customer, campaign } = await createVoucherScenario(server, { valueCents: 5000 });

  expect((await customer.get('/vouchers')).body.items).toMatchObject([
    { color: campaign.color, balanceCents: 5000 },
  ]);
  expect((await customer.get('/activity')).body.items).toMatchObject([{ type: 'issue', amountCents: 5000 }]);
});

test('the code has 8 characters, none of them 0, O, 1, I or L', async () => {
  const { code } = await createVoucherScenario(server);

  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

test.each([-500, 0, 10.5, '100', null, 10_000_001])('valueCents %o is refused', async (valueCents) => {
  const { issueVoucher, countVouchers } = await createIssueScenario();

  const { body } = await issueVoucher({ valueCents });

  expect(body).toMatchObject({ code: 'invalid_request', details: { field: 'valueCents' } });
  expect(await countVouchers()).toBe(0);
});

describe('the template', () => {
  const TEMPLATE = {
    category: 'books',
    color: '#4338CA',
    terms: 'In store only.',
    presentationAllowed: false,
  };

  test('is copied from the campaign', async () => {
    const rules = { minSpendCents: 1000, weekdays: [1, 2], singleUse: true };
    const { issueVoucher } = await createIssueScenario({ ...TEMPLATE, rules, defaultValueCents: 700 });

    expect((await issueVoucher()).body).toMatchObject({ ...TEMPLATE, rules, valueCents: 700 });
  });

  test('can be overridden', async () => {
    const { issueVoucher } = await createIssueScenario();

    expect((await issueVoucher(TEMPLATE)).body).toMatchObject(TEMPLATE);
  });

  test("given rules replace the campaign's rules and validity whole", async () => {
    const { issueVoucher } = await createIssueScenario({ validityDays: 30, rules: { minSpendCents: 1000 } });

    const { body } = await issueVoucher({ rules: { maxPerUseCents: 500 } });

    expect(body.rules).toMatchObject({ maxPerUseCents: 500, minSpendCents: null, expiryDate: null });
  });

  test('does not follow later campaign edits', async () => {
    const { owner, campaign, readVoucher } = await createVoucherScenario(server);
    const expectedVoucher = await readVoucher();

    await owner.patch(`/campaigns/${campaign.id}`, { ...TEMPLATE, rules: { singleUse: true } });

    expect(await readVoucher()).toEqual(expectedVoucher);
  });
});

describe('expiry', () => {
  test("validityDays counts from the business's day of issue", async () => {
    const { issueVoucher } = await createIssueScenario({ validityDays: 30 });
    server.clock.setTime('2027-03-12T02:00:00Z');

    expect((await issueVoucher()).body.rules).toMatchObject({
      expiryDate: '2027-04-10',
      expiresAt: '2027-04-11T02:59:59.999Z',
    });
  });

  test('validityDays can be given with other rules', async () => {
    const { issueVoucher } = await createIssueScenario({ validityDays: 30 });

    const { body } = await issueVoucher({ validityDays: 7, rules: { maxPerUseCents: 500 } });

    expect(body).toMatchObject({ daysUntilExpiry: 7, rules: { maxPerUseCents: 500 } });
  });

  test('validityDays with rules.expiryDate is refused', async () => {
    const { issueVoucher } = await createIssueScenario();

    const { body } = await issueVoucher({ validityDays: 7, rules: { expiryDate: '2027-12-31' } });

    expect(body).toMatchObject({ code: 'invalid_request', details: { field: 'validityDays' } });
  });

  test('today is accepted', async () => {
    const { issueVoucher } = await createIssueScenario();

    expect((await issueVoucher({ rules: { expiryDate: '2027-03-10' } })).body.daysUntilExpiry).toBe(0);
  });

  test('a past day is refused', async () => {
    const { issueVoucher } = await createIssueScenario();

    expect((await issueVoucher({ rules: { expiryDate: '2027-03-09' } })).body.details.reason).toBe(
      'expired_at_issue',
    );
  });
});

describe('the campaign', () => {
  test.each([
    ['2027-03-12T02:59:59Z', 422],
    ['2027-03-12T03:00:00Z', 201],
    ['2027-03-14T02:59:59Z', 201],
    ['2027-03-14T03:00:00Z', 422],
  ])('of 12 to 13 March answers an issue at %s with %i', async (instant, expectedStatus) => {
    const { issueVoucher } = await createIssueScenario({ startsAt: '2027-03-12', endsAt: '2027-03-13' });
    server.clock.setTime(instant);

    expect((await issueVoucher()).status).toBe(expectedStatus);
  });

  test('does not issue as a draft', async () => {
    const { issueVoucher } = await createIssueScenario({ status: 'draft' });

    expect((await issueVoucher()).body.code).toBe('campaign_not_issuing');
  });

  test('of another business is not found', async () => {
    const { issueVoucher } = await createIssueScenario();
    const otherCampaign = await createCampaign(await createOwner(server));

    expect((await issueVoucher({ campaignId: otherCampaign.id })).status).toBe(404);
  });
});

describe('the customer', () => {
  test('is found by an address in any case', async () => {
    const { issueVoucher } = await createIssueScenario();
    const customer = await createUser(server);

    const { body } = await issueVoucher({ customerEmail: ` ${customer.email.toUpperCase()} ` });

    expect(body.customerUserId).toBe(customer.id);
  });

  test('without an account is shown by the typed address', async () => {
    const { issueVoucher, customerEmail } = await createIssueScenario();

    expect((await issueVoucher()).body.customer).toMatchObject({
      displayName: customerEmail,
      email: customerEmail,
    });
  });

  test('picked by id is shown by short name and masked address', async () => {
    const { issueVoucher } = await createIssueScenario();
    const { id } = await createUser(server, { displayName: 'Marina da Silva', email: 'marina@example.com' });

    const { body } = await issueVoucher({ customerEmail: undefined, customerUserId: id });

    expect(body.customer).toEqual({ id, displayName: 'Marina S.', email: 'ma•••@example.com' });
  });

  test('is required', async () => {
    const { issueVoucher } = await createIssueScenario();

    expect((await issueVoucher({ customerEmail: undefined })).body.code).toBe('invalid_request');
  });
});

describe('an idempotency key', () => {
  const HEADERS = { 'idempotency-key': 'key-1' };

  test('sent in parallel issues one voucher', async () => {
    const { issueVoucher, countVouchers } = await createIssueScenario();

    const responses = await Promise.all([1, 2, 3, 4].map(() => issueVoucher({}, HEADERS)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
    expect(await countVouchers()).toBe(1);
  });

  test('returns the first voucher after the campaign has closed', async () => {
    const { owner, campaign, issueVoucher } = await createIssueScenario();
    const { id } = (await issueVoucher({}, HEADERS)).body;
    await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });

    expect((await issueVoucher({}, HEADERS)).body.id).toBe(id);
  });

  test('is refused with another body', async () => {
    const { issueVoucher } = await createIssueScenario();
    await issueVoucher({}, HEADERS);

    expect((await issueVoucher({ valueCents: 1 }, HEADERS)).body.code).toBe('idempotency_key_reused');
  });

  test('stays free after a refusal', async () => {
    const { issueVoucher } = await createIssueScenario();
    await issueVoucher({ rules: { expiryDate: '2027-03-09' } }, HEADERS);

    expect((await issueVoucher({}, HEADERS)).status).toBe(201);
  });
});
