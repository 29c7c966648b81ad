import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database.ts';
import { recordIssues } from '../../src/modules/ledger/issue.ts';
import { NAME_SCAN_ROW_COUNT } from '../../src/modules/vouchers/search.ts';
import { loadVoucherTemplate } from '../../src/modules/vouchers/template.ts';
import {
  createCampaign,
  createOwner,
  createUser,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function searchVoucherIds(member, parameters) {
  const response = await member.get(`/business/vouchers?${new URLSearchParams(parameters)}`);
  return getSuccessBody(response).items.map((voucher) => voucher.id);
}

/** A scenario with a second voucher, whose customer has `userFields`. */
async function createSearchScenario(userFields = {}, voucherFields = {}) {
  const scenario = await createVoucherScenario(server);
  const user = await createUser(server, userFields);
  const body = { campaignId: scenario.campaign.id, customerUserId: user.id, ...voucherFields };
  const { id } = getSuccessBody(await scenario.owner.post('/vouchers', body));
  return { ...scenario, user, expectedId: id };
}

describe('by name', () => {
  test.each([
    ['João Conceição', 'joao'],
    ['João Conceição', 'CONCEIÇÃO'],
    ['Joao Conceicao', 'João'],
    ['João Conceição', 'João'.normalize('NFD')],
    ['João da Conceição', '  conc   jo '],
    ['João Conceição', 'João C.'],
    ['Ana-Lúcia D’Ávila', 'lucia'],
    ['Ana-Lúcia D’Ávila', "d'avila"],
    ['Fernanda Lima', 'Fernanda'],
  ])('%s is found by "%s"', async (displayName, query) => {
    const { owner, expectedId } = await createSearchScenario({ displayName });

    expect(await searchVoucherIds(owner, { query })).toEqual([expectedId]);
  });

  test.each(['%', '_', '\\', "' or 1=1 --", 'ceicao', 'joao silva'])('"%s" matches nobody', async (query) => {
    const { owner } = await createSearchScenario({ displayName: 'João Conceição' });

    expect(await searchVoucherIds(owner, { query })).toEqual([]);
  });

  test('a changed name replaces the old one', async () => {
    const { owner, user, expectedId } = await createSearchScenario({ displayName: 'João Conceição' });

    await user.patch('/me', { displayName: 'Téo Braga' });

    expect(await searchVoucherIds(owner, { query: 'teo' })).toEqual([expectedId]);
    expect(await searchVoucherIds(owner, { query: 'conceicao' })).toEqual([]);
  });
});

describe('by e-mail address or phone', () => {
  test('a whole address matches in any case', async () => {
    const { owner, user, expectedId } = await createSearchScenario();

    expect(await searchVoucherIds(owner, { query: ` ${user.email.toUpperCase()} ` })).toEqual([expectedId]);
  });

  test('a part of an address matches nobody', async () => {
    const { owner, user } = await createSearchScenario();

    expect(await searchVoucherIds(owner, { query: user.email.slice(0, -1) })).toEqual([]);
  });

  test.each(['(31) 98888-0000', '5531988880000', '031988880000'])('%s finds the phone', async (query) => {
    const { owner, expectedId } = await createSearchScenario({ phone: '+5531988880000' });

    expect(await searchVoucherIds(owner, { query })).toEqual([expectedId]);
  });

  test('a mobile number without the ninth digit is refused with that reason', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.get('/business/vouchers?query=(31) 8888-0000');

    expect(body.details).toEqual({ field: 'query', reason: 'phone_missing_ninth_digit' });
  });
});

describe('by code', () => {
  test('the last four characters match in any case', async () => {
    const { owner, voucher } = await createSearchScenario();

    expect(await searchVoucherIds(owner, { query: voucher.codeLastFour.toLowerCase() })).toEqual([
      voucher.id,
    ]);
  });

  test('the first four characters of a whole code are not compared', async () => {
    const { owner, voucher } = await createSearchScenario();

    expect(await searchVoucherIds(owner, { query: `0000-${voucher.codeLastFour}` })).toEqual([voucher.id]);
  });

  test('the list never holds the whole code', async () => {
    const { owner, code } = await createVoucherScenario(server);

    const page = getSuccessBody(await owner.get('/business/vouchers'));

    expect(JSON.stringify(page)).not.toContain(code);
  });
});

describe('filters', () => {
  test('campaignId selects one campaign', async () => {
    const { owner, customer } = await createVoucherScenario(server);
    const { id: campaignId } = await createCampaign(owner);
    const { body } = await owner.post('/vouchers', { campaignId, customerUserId: customer.id });

    expect(await searchVoucherIds(owner, { campaignId })).toEqual([body.id]);
  });

  test('status separates used from cancelled vouchers', async () => {
    const { owner, voucher, redeem, expectedId } = await createSearchScenario();
    await redeem(5000);
    await owner.post(`/business/vouchers/${expectedId}/cancel`);

    expect(await searchVoucherIds(owner, { status: 'used' })).toEqual([voucher.id]);
    expect(await searchVoucherIds(owner, { status: 'cancelled' })).toEqual([expectedId]);
  });

  test.each(['before', 'after'])('status applies expiry %s the nightly job', async (phase) => {
    const { owner, voucher, expectedId } = await createSearchScenario(
      {},
      { rules: { expiryDate: '2027-03-10' } },
    );
    server.clock.setTime('2027-03-11T03:00:00Z');
    if (phase === 'after') await server.runTask('run_nightly_maintenance');

    expect(await searchVoucherIds(owner, { status: 'expired' })).toEqual([expectedId]);
    expect(await searchVoucherIds(owner, { status: 'active' })).toEqual([voucher.id]);
  });

  test('a query and a status must both match', async () => {
    const { owner } = await createVoucherScenario(server);

    expect(await searchVoucherIds(owner, { query: 'mari', status: 'expired' })).toEqual([]);
  });
});

test('pages run newest first without a gap', async () => {
  const { owner, voucher, expectedId } = await createSearchScenario({ displayName: 'Mariana Lopes' });

  const firstPage = (await owner.get('/business/vouchers?query=mari&limit=1')).body;
  const secondPage = (await owner.get(`/business/vouchers?query=mari&limit=1&cursor=${firstPage.nextCursor}`))
    .body;

  expect(firstPage.items).toMatchObject([{ id: expectedId }]);
  expect(secondPage).toMatchObject({ items: [{ id: voucher.id }], nextCursor: null });
});

test("another business's vouchers are never found", async () => {
  const { customer, campaign, voucher } = await createVoucherScenario(server);
  const otherOwner = await createOwner(server);

  for (const query of ['', 'marina', customer.email, voucher.codeLastFour]) {
    expect(await searchVoucherIds(otherOwner, { query, campaignId: campaign.id })).toEqual([]);
  }
});

// Last, because a later runTask would also send this test's queued e-mails.
test('a name search finds a voucher older than the scanned ones', async () => {
  const { owner, campaign, customer, expectedId } = await createSearchScenario({ displayName: 'Téo Braga' });
  const recipients = Array(NAME_SCAN_ROW_COUNT).fill({
    customerUserId: customer.id,
    isCustomerEmailVisible: true,
  });
  await runInTransaction(server.database, async (transaction) => {
    const template = await loadVoucherTemplate(
      transaction,
      owner.businessId,
      { campaignId: campaign.id },
      server.clock.getTime(),
    );
    await recordIssues(transaction, template, owner.id, recipients);
  });

  expect(await searchVoucherIds(owner, { query: 'braga' })).toEqual([expectedId]);
});
