import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { vouchers } from '../../src/db/schema/vouchers.ts';
import {
  createCampaign,
  createEmail,
  createOwner,
  createRepresentative,
  createUser,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
const KEY_HEADER = { 'idempotency-key': 'import-1' };

function createList(rowCount) {
  return Array.from({ length: rowCount }, createEmail).join('\n');
}

async function createImportScenario(campaignFields = {}) {
  const owner = await createOwner(server);
  const campaign = await createCampaign(owner, { defaultValueCents: 2500, ...campaignFields });
  const sendFile = (file, { query = '', headers = {}, member = owner } = {}) =>
    member.post(`/campaigns/${campaign.id}/imports?${query}`, file, {
      'content-type': 'text/csv',
      ...headers,
    });
  return {
    owner,
    campaign,
    sendFile,
    previewFile: (file) => sendFile(file, { query: 'dryRun=true' }),
    countVouchers: () => server.database.$count(vouchers, eq(vouchers.campaignId, campaign.id)),
  };
}

describe('preview', () => {
  test('gives the count and total, with the default for an empty value, and issues nothing', async () => {
    const { previewFile, countVouchers } = await createImportScenario();

    const response = await previewFile('email;valor\ndavi@example.com;40,50\niara@example.com;');

    expect(response.body).toMatchObject({ rowCount: 2, totalCents: 6550, defaultValueCount: 1, errors: [] });
    expect(await countVouchers()).toBe(0);
  });

  test('counts the e-mails that wait past the daily limit', async () => {
    const { previewFile } = await createImportScenario();
    const signedInCustomer = await createUser(server);

    const response = await previewFile(`${signedInCustomer.email}\n${createList(503)}`);

    expect(response.body.deferredMailCount).toBe(3);
  });

  test('counts the addresses that already have a voucher of the campaign', async () => {
    const { previewFile, sendFile } = await createImportScenario();
    const issuedList = createList(2);
    await sendFile(issuedList);

    const response = await previewFile(`${issuedList}\n${createList(1)}`);

    expect(response.body.existingRecipientCount).toBe(2);
  });

  test('reports an empty body as a file without recipients', async () => {
    const { previewFile } = await createImportScenario();

    expect((await previewFile('')).body.errors).toMatchObject([{ code: 'no_recipients' }]);
  });
});

describe('issue', () => {
  test("puts a voucher with the campaign's rules and an issue entry in the customer's wallet", async () => {
    const { sendFile } = await createImportScenario({ validityDays: 10, rules: { singleUse: true } });
    const customer = await createUser(server);

    const response = await sendFile(`email,value\n${customer.email},12.34`);

    expect(response).toMatchObject({ status: 201, body: { rowCount: 1, totalCents: 1234, errors: [] } });
    expect((await customer.get('/vouchers')).body.items).toMatchObject([
      { balanceCents: 1234, rules: { expiryDate: '2027-03-20', singleUse: true } },
    ]);
    expect((await customer.get('/activity')).body.items).toMatchObject([
      { type: 'issue', amountCents: 1234 },
    ]);
  });

  test('issues nothing when one row has a problem', async () => {
    const { sendFile, countVouchers } = await createImportScenario();

    const response = await sendFile(`${createList(2)}\nelisa at example.com`);

    expect(response.body).toMatchObject({
      code: 'invalid_request',
      errors: [{ rowNumber: 3, code: 'invalid_email' }],
    });
    expect(await countVouchers()).toBe(0);
  });

  test('issues nothing when the database fails in a later batch', async () => {
    const { sendFile, countVouchers } = await createImportScenario();
    await server.database.execute(
      sql`alter table vouchers add constraint injected_fault check (value_cents <> 777)`,
    );

    const response = await sendFile(`${createList(1200)}\n${createEmail()} 7,77`);

    expect(response.status).toBe(500);
    expect(await countVouchers()).toBe(0);
  });

  test('issues 10,000 rows whose total exceeds 32 bits', async () => {
    const { sendFile, countVouchers } = await createImportScenario({ defaultValueCents: 10_000_000 });

    const response = await sendFile(createList(10_000));

    expect(response.body).toMatchObject({ rowCount: 10_000, totalCents: 100_000_000_000 });
    expect(await countVouchers()).toBe(10_000);
  });

  test("refuses a total other than the preview's", async () => {
    const { owner, campaign, previewFile, sendFile } = await createImportScenario();
    const file = createList(2);
    const { totalCents } = (await previewFile(file)).body;
    await owner.patch(`/campaigns/${campaign.id}`, { defaultValueCents: 9000 });

    const response = await sendFile(file, { query: `expectedTotalCents=${totalCents}` });

    expect(response.body).toMatchObject({ code: 'invalid_state', details: { reason: 'total_changed' } });
  });
});

describe('retry', () => {
  test('parallel requests with one key issue once and get one result', async () => {
    const { sendFile, countVouchers } = await createImportScenario();
    const file = createList(20);

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => sendFile(file, { headers: KEY_HEADER })),
    );

    for (const response of responses) expect(response).toMatchObject({ status: 201, body: { rowCount: 20 } });
    expect(await countVouchers()).toBe(20);
  });

  test('returns the first result after the campaign has closed', async () => {
    const { owner, campaign, sendFile } = await createImportScenario();
    const file = createList(2);
    const firstResponse = await sendFile(file, { headers: KEY_HEADER });
    await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });

    expect((await sendFile(file, { headers: KEY_HEADER })).body).toEqual(firstResponse.body);
  });

  test('refuses the key with another list', async () => {
    const { sendFile } = await createImportScenario();
    await sendFile(createList(1), { headers: KEY_HEADER });

    expect((await sendFile(createList(1), { headers: KEY_HEADER })).body.code).toBe('idempotency_key_reused');
  });

  test('a refused file leaves the key free', async () => {
    const { sendFile } = await createImportScenario();
    await sendFile('elisa', { headers: KEY_HEADER });

    expect((await sendFile(createList(1), { headers: KEY_HEADER })).status).toBe(201);
  });
});

describe('refusals', () => {
  test.each(['dryRun=true', ''])('a draft campaign is refused with the query %j', async (query) => {
    const { sendFile } = await createImportScenario({ status: 'draft' });

    expect((await sendFile(createList(1), { query })).body.code).toBe('campaign_not_issuing');
  });

  test('a member without the issue permission is refused', async () => {
    const { owner, sendFile } = await createImportScenario();
    const member = await createRepresentative(server, owner, ['campaigns']);

    expect((await sendFile(createList(1), { member })).body.code).toBe('permission_denied');
  });

  test("another business's campaign is not found", async () => {
    const { sendFile } = await createImportScenario();

    expect((await sendFile(createList(1), { member: await createOwner(server) })).status).toBe(404);
  });

  test('a file over 2 MB is refused', async () => {
    const { sendFile } = await createImportScenario();

    expect((await sendFile('a'.repeat(2 * 1024 * 1024 + 1))).body.details.reason).toBe('body_too_large');
  });

  test('a JSON body is refused', async () => {
    const { owner, campaign } = await createImportScenario();

    expect((await owner.post(`/campaigns/${campaign.id}/imports`, { rows: [] })).body.code).toBe(
      'invalid_request',
    );
  });
});
