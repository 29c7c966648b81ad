import { describe, expect, test } from 'vitest';
import {
  createCampaign,
  createOwner,
  createRepresentative,
  createVoucherScenario,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

const REQUIRED_FIELDS = { name: 'Winter', category: 'food', color: '#0f766e', defaultValueCents: 5000 };

async function createCampaignScenario(fields) {
  const owner = await createOwner(server);
  const campaign = await createCampaign(owner, fields);
  return { owner, campaign, path: `/campaigns/${campaign.id}` };
}

test("a new campaign is a draft that starts on the business's today", async () => {
  const owner = await createOwner(server);
  server.clock.setTime('2027-03-11T02:00:00Z');

  const { body } = await owner.post('/campaigns', REQUIRED_FIELDS);

  expect(body).toMatchObject({ status: 'draft', startsAt: '2027-03-10', color: '#0F766E', isIssuing: false });
});

test.each([
  ['name', { name: '   ' }],
  ['name', { name: 'a'.repeat(81) }],
  ['terms', { terms: 'a'.repeat(4001) }],
  ['color', { color: 'teal' }],
  ['defaultValueCents', { defaultValueCents: 0 }],
  ['status', { status: 'closed' }],
  ['startsAt', { startsAt: '2027-02-30' }],
  ['endsAt', { startsAt: '2027-04-02', endsAt: '2027-04-01' }],
  ['rules.weekdays', { rules: { weekdays: [] } }],
  ['rules.expiryDate', { rules: { expiryDate: '2027-03-09' } }],
  ['validityDays', { validityDays: 30, rules: { expiryDate: '2027-12-31' } }],
])('an invalid %s is named in the refusal (case %#)', async (field, fields) => {
  const owner = await createOwner(server);

  const { body } = await owner.post('/campaigns', { ...REQUIRED_FIELDS, ...fields });

  expect(body).toMatchObject({ code: 'invalid_request', details: { field } });
});

test('a representative without campaigns gets 403 (acceptance check 12)', async () => {
  const representative = await createRepresentative(server, await createOwner(server), ['issue', 'validate']);

  expect((await representative.get('/campaigns')).status).toBe(403);
  expect((await representative.post('/campaigns', REQUIRED_FIELDS)).status).toBe(403);
});

describe('editing', () => {
  test('keeps the fields that the request omits', async () => {
    const { owner, campaign, path } = await createCampaignScenario({
      terms: 'Terms',
      rules: { weekdays: [1] },
    });

    expect((await owner.patch(path, { name: 'Summer' })).body).toEqual({ ...campaign, name: 'Summer' });
  });

  test('saving the returned rules does not shift the expiry day', async () => {
    const { owner, campaign, path } = await createCampaignScenario({ rules: { expiryDate: '2027-03-31' } });

    const { body } = await owner.patch(path, { rules: campaign.rules });

    expect(body.rules).toMatchObject({ expiryDate: '2027-03-31', expiresAt: '2027-04-01T02:59:59.999Z' });
  });

  test('checks new dates against the stored ones', async () => {
    const { owner, path } = await createCampaignScenario({ endsAt: '2027-03-20' });

    expect((await owner.patch(path, { startsAt: '2027-03-21' })).body.details.reason).toBe(
      'ends_before_start',
    );
  });

  test('another business can neither read, edit nor delete it', async () => {
    const { path } = await createCampaignScenario({ status: 'draft' });
    const otherOwner = await createOwner(server);

    const responses = [
      await otherOwner.get(path),
      await otherOwner.patch(path, {}),
      await otherOwner.delete(path),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

describe('states', () => {
  test.each([
    [['active'], 200],
    [['active', 'closed'], 200],
    [['closed'], 409],
    [['active', 'draft'], 409],
    [['active', 'closed', 'active'], 409],
  ])('from draft, the last step of %j answers %i', async (statuses, expectedStatus) => {
    const { owner, path } = await createCampaignScenario({ status: 'draft' });

    const responses = [];
    for (const status of statuses) responses.push(await owner.patch(path, { status }));

    expect(responses.at(-1).status).toBe(expectedStatus);
  });

  test('a draft can be deleted', async () => {
    const { owner, path } = await createCampaignScenario({ status: 'draft' });

    await owner.delete(path);

    expect((await owner.get(path)).status).toBe(404);
  });

  test('an active campaign cannot be deleted', async () => {
    const { owner, path } = await createCampaignScenario();

    expect((await owner.delete(path)).body.code).toBe('invalid_state');
  });

  test('closing blocks new issues and leaves vouchers working', async () => {
    const { owner, campaign, customer, redeem } = await createVoucherScenario(server);

    await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });

    const { body } = await owner.post('/vouchers', { campaignId: campaign.id, customerUserId: customer.id });
    expect(body.code).toBe('campaign_not_issuing');
    expect((await redeem(100)).status).toBe(201);
  });
});

describe('an idempotency key', () => {
  const HEADERS = { 'idempotency-key': 'key-1' };

  test('sent in parallel creates one campaign', async () => {
    const owner = await createOwner(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.post('/campaigns', REQUIRED_FIELDS, HEADERS)),
    );

    const { items } = (await owner.get('/campaigns')).body;
    expect(items).toHaveLength(1);
    expect(responses.map(({ body }) => body)).toEqual([items[0], items[0], items[0]]);
  });

  test('with another body is refused', async () => {
    const owner = await createOwner(server);
    await owner.post('/campaigns', REQUIRED_FIELDS, HEADERS);

    const { body } = await owner.post('/campaigns', { ...REQUIRED_FIELDS, name: 'Summer' }, HEADERS);

    expect(body.code).toBe('idempotency_key_reused');
  });

  test('is independent in each business', async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    await owner.post('/campaigns', REQUIRED_FIELDS, HEADERS);

    const { body } = await otherOwner.post('/campaigns', REQUIRED_FIELDS, HEADERS);

    expect(body.businessId).toBe(otherOwner.businessId);
  });

  test('is not part of the response', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.post('/campaigns', REQUIRED_FIELDS, HEADERS);

    expect(body).not.toHaveProperty('idempotencyKey');
  });
});
