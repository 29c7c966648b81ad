import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { campaigns } from '../../src/db/schema/campaigns.ts';
import { BATCH_SIZE } from '../../src/modules/exports/csv.ts';
import { createExportStream, EXPORT_NAMES } from '../../src/modules/exports/service.ts';
import { readExport } from '../reports/support.ts';
import {
  createCampaign,
  createEmail,
  createOwner,
  createRepresentative,
  createUser,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

describe('transactions', () => {
  test('a row has the local time, signed amount, member, campaign and customer', async () => {
    const { owner, customer, voucher, code, redeem } = await createVoucherScenario(server);
    const member = await createRepresentative(server, owner, ['validate']);
    server.clock.setTime('2027-03-12T01:05:09Z');
    const { transaction } = (await redeem(1205, { member, billCents: 3000 })).body;

    expect((await readExport(owner, 'transactions'))[1]).toEqual({
      Date: '2027-03-11',
      Time: '22:05:09',
      Type: 'Redemption',
      Reason: '',
      'Amount (R$)': '-12.05',
      'Balance after (R$)': '37.95',
      'Bill (R$)': '30.00',
      Member: 'Caio Ribeiro',
      Campaign: 'Birthday treat',
      Customer: 'Marina S.',
      'E-mail': customer.email,
      Code: `••••${code.slice(-4)}`,
      'Voucher ID': voucher.id,
      'Purchase ID': '',
      'Transaction ID': transaction.id,
    });
  });

  test('a single-use remainder is not called a cancellation', async () => {
    const { owner, redeem } = await createVoucherScenario(server, { rules: { singleUse: true } });
    await redeem(3000);

    expect((await readExport(owner, 'transactions')).at(-1)).toMatchObject({
      Type: 'Unused remainder',
      'Amount (R$)': '-20.00',
    });
  });

  test('an expired balance is a row on its last valid day', async () => {
    const { owner } = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-20' } });
    server.clock.setTime('2027-03-25T12:00:00Z');

    expect(await readExport(owner, 'transactions', { from: '2027-03-11' })).toMatchObject([
      { Date: '2027-03-20', Type: 'Expiry', 'Amount (R$)': '-50.00' },
    ]);
  });
});

describe('vouchers', () => {
  test('a row has the current state, before the nightly job has run', async () => {
    const { owner, redeem } = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-20' } });
    await redeem(1000);
    server.clock.setTime('2027-03-25T12:00:00Z');

    expect(await readExport(owner, 'vouchers')).toMatchObject([
      {
        'Issued at': '2027-03-10 12:00:00',
        Status: 'Expired',
        'Redeemed (R$)': '10.00',
        'Balance (R$)': '40.00',
      },
    ]);
  });

  test.each([
    ['2027-03-11T02:59:59.999Z', 0],
    ['2027-03-11T03:00:00.000Z', 1],
    ['2027-03-12T02:59:59.999Z', 1],
    ['2027-03-12T03:00:00.000Z', 0],
  ])('a voucher issued at %s gives %i rows for 11 March', async (issueTime, expectedRowCount) => {
    server.clock.setTime(issueTime);
    const { owner } = await createVoucherScenario(server);

    expect(await readExport(owner, 'vouchers', { from: '2027-03-11', to: '2027-03-11' })).toHaveLength(
      expectedRowCount,
    );
  });
});

describe('purchases', () => {
  test('a confirmed purchase has its tender type, customer and voucher', async () => {
    const owner = await createOwner(server);
    const customerEmail = createEmail();
    const autoIssue = { campaignId: (await createCampaign(owner)).id };
    const body = {
      amountCents: 8000,
      method: 'manual',
      tenderType: 'pix',
      isConfirmed: true,
      customerEmail,
      autoIssue,
    };
    const purchase = getSuccessBody(await owner.post('/purchases', body));

    expect(await readExport(owner, 'purchases')).toMatchObject([
      {
        Status: 'Confirmed',
        'Amount (R$)': '80.00',
        Method: 'Pix',
        'E-mail': customerEmail,
        'Voucher ID': purchase.voucherId,
        'Purchase ID': purchase.id,
      },
    ]);
  });

  test('a purchase without a customer is included', async () => {
    const owner = await createOwner(server);
    await owner.post('/purchases', { amountCents: 100, method: 'manual', tenderType: 'cash' });

    expect(await readExport(owner, 'purchases')).toMatchObject([{ Status: 'Pending', Customer: '' }]);
  });

  test('an address that the business did not type is masked', async () => {
    const owner = await createOwner(server);
    const customerUserId = (await createUser(server)).id;
    await owner.post('/purchases', {
      amountCents: 100,
      method: 'manual',
      tenderType: 'cash',
      customerUserId,
    });

    expect(await readExport(owner, 'purchases')).toMatchObject([{ 'E-mail': 'us•••@example.com' }]);
  });
});

describe.each(['transactions', 'vouchers'])('%s privacy and safety', (name) => {
  test('no row holds a whole voucher code', async () => {
    const { owner, code } = await createVoucherScenario(server);

    expect(getSuccessBody(await owner.get(`/business/exports/${name}.csv`))).not.toContain(code);
  });

  test('an address that the business did not type is masked', async () => {
    const owner = await createOwner(server);
    const customer = await createUser(server);
    await owner.post('/vouchers', {
      campaignId: (await createCampaign(owner)).id,
      customerUserId: customer.id,
    });

    expect(await readExport(owner, name)).toMatchObject([
      { Customer: 'us•••@example.com', 'E-mail': 'us•••@example.com' },
    ]);
  });

  test.each(['=1+1', '+55 31', '-2+3', '@SUM(A1)'])(
    'the campaign name %s stays text',
    async (campaignName) => {
      const { owner, campaign } = await createVoucherScenario(server);
      await server.database
        .update(campaigns)
        .set({ name: campaignName })
        .where(eq(campaigns.id, campaign.id));

      expect(await readExport(owner, name)).toMatchObject([{ Campaign: `'${campaignName}` }]);
    },
  );
});

describe('language', () => {
  test('is Portuguese by default, with a byte order mark, semicolons and decimal commas', async () => {
    const { owner } = await createVoucherScenario(server, { valueCents: 123_456 });

    const { body, headers } = await owner.get('/business/exports/transactions.csv');

    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(body).toMatch(/^\uFEFFData;Hora;Tipo;.*\r\n2027-03-10;12:00:00;Emissão;;1234,56;.*\r\n$/);
  });

  test("follows the user's locale", async () => {
    const owner = await createOwner(server);
    await owner.patch('/me', { locale: 'en' });

    expect((await owner.get('/business/exports/transactions.csv')).body).toMatch(/^\uFEFFDate,Time,Type,/);
  });
});

describe('streaming', async () => {
  const rowCount = BATCH_SIZE * 2 + 1;
  const owner = await createOwner(server);
  const campaign = await createCampaign(owner);
  const addresses = Array.from({ length: rowCount }, createEmail).join('\n');
  await owner.post(`/campaigns/${campaign.id}/imports`, addresses, { 'content-type': 'text/csv' });

  test.each(['transactions', 'vouchers'])('%s has each row once across batches', async (name) => {
    const voucherIds = (await readExport(owner, name)).map((row) => row['Voucher ID']);

    expect(voucherIds).toHaveLength(rowCount);
    expect(new Set(voucherIds).size).toBe(rowCount);
  });

  test('a client that stops reading holds no connection and causes no further query', async () => {
    const pool = server.database.$client;
    const querySpy = vi.spyOn(pool, 'query');
    const member = { businessId: owner.businessId, timezone: 'America/Sao_Paulo' };
    const stream = await createExportStream(server.context, member, 'transactions', { locale: 'en' });

    await once(stream, 'readable');

    expect(querySpy).toHaveBeenCalledTimes(1);
    expect(pool.idleCount).toBe(pool.totalCount);
    stream.destroy();
    querySpy.mockRestore();
  });
});

describe.each(EXPORT_NAMES)('%s access', (name) => {
  test("another business's records are absent", async () => {
    const { owner } = await createVoucherScenario(server);
    getSuccessBody(
      await owner.post('/purchases', { amountCents: 100, method: 'manual', tenderType: 'cash' }),
    );

    expect(await readExport(await createOwner(server), name)).toEqual([]);
  });

  test('a representative with every permission is refused', async () => {
    const permissions = ['issue', 'validate', 'purchases', 'campaigns'];
    const member = await createRepresentative(server, await createOwner(server), permissions);

    expect((await member.get(`/business/exports/${name}.csv`)).body.code).toBe('permission_denied');
  });
});
