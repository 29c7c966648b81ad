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

const END_OF_MARCH_31 = {
  'America/Sao_Paulo': '2027-04-01T02:59:59.999Z',
  'America/Rio_Branco': '2027-04-01T04:59:59.999Z',
};

test('the creator of a business owns it', async () => {
  const owner = await createOwner(server);

  expect((await owner.get('/me')).body.memberships).toMatchObject([{ role: 'owner', status: 'active' }]);
});

test('a user whose deletion is pending cannot create a business', async () => {
  const user = await createUser(server, { deletionRequestedAt: new Date() });

  const { body } = await user.post('/businesses', { name: 'Café Aurora', timezone: 'America/Bahia' });

  expect(body.details.reason).toBe('deletion_pending');
});

test('an update keeps the fields that it omits', async () => {
  const owner = await createOwner(server, { taxId: '280.012.389-38' });

  await owner.patch('/business', { name: '  Padaria   Aurora ' });

  expect((await owner.get('/business')).body).toMatchObject({
    name: 'Padaria Aurora',
    taxId: '28001238938',
    timezone: 'America/Sao_Paulo',
  });
});

describe('tax id', () => {
  test.each([
    ['12.ABC.345/01DE-35', '12ABC34501DE35'],
    [' 12.abc.345/01de-35 ', '12ABC34501DE35'],
    ['280.012.389-38', '28001238938'],
    [null, null],
  ])('%j is stored as %j', async (taxId, expectedTaxId) => {
    const owner = await createOwner(server, { taxId: '11.222.333/0001-81' });

    expect((await owner.patch('/business', { taxId })).body.taxId).toBe(expectedTaxId);
  });

  test.each(['ABCDEFGHIJKL81', '280.012.389-39', '111.111.111-11', 'CPF28001238938'])(
    '%j is refused',
    async (taxId) => {
      const owner = await createOwner(server);

      const { body } = await owner.patch('/business', { taxId });

      expect(body.details).toEqual({ field: 'taxId', reason: 'invalid_tax_id' });
    },
  );
});

describe('time zone', () => {
  test.each(['Brasília', '-03:00'])('%j is refused', async (timezone) => {
    const owner = await createOwner(server);

    expect((await owner.patch('/business', { timezone })).body.details.field).toBe('timezone');
  });

  test('is fixed once a voucher is issued', async () => {
    const { owner } = await createVoucherScenario(server);

    const { body } = await owner.patch('/business', { timezone: 'America/Manaus' });

    expect(body.details.reason).toBe('timezone_fixed');
  });

  test('may be sent unchanged once it is fixed', async () => {
    const { owner } = await createVoucherScenario(server);

    const { body } = await owner.patch('/business', { name: 'Aurora', timezone: 'America/Sao_Paulo' });

    expect(body).toMatchObject({ name: 'Aurora', isTimezoneFixed: true });
  });

  test("a change keeps a campaign's expiry day", async () => {
    const owner = await createOwner(server);
    const { id } = await createCampaign(owner, { rules: { expiryDate: '2027-03-31' } });

    await owner.patch('/business', { timezone: 'America/Rio_Branco' });

    expect((await owner.get(`/campaigns/${id}`)).body.rules).toMatchObject({
      expiryDate: '2027-03-31',
      expiresAt: END_OF_MARCH_31['America/Rio_Branco'],
    });
  });

  test('a change keeps an expiry that was given as an instant', async () => {
    const owner = await createOwner(server);
    const expiresAt = '2027-04-01T04:00:00.000Z';
    const { id } = await createCampaign(owner, { rules: { expiresAt } });

    await owner.patch('/business', { timezone: 'America/Rio_Branco' });

    expect((await owner.get(`/campaigns/${id}`)).body.rules).toMatchObject({
      expiryDate: '2027-03-31',
      expiresAt,
    });
  });

  test('a voucher issued in parallel with a change expires in the resulting zone', async () => {
    for (let round = 0; round < 20; round += 1) {
      const owner = await createOwner(server);
      const campaign = await createCampaign(owner, { rules: { expiryDate: '2027-03-31' } });

      const [{ body: voucher }] = await Promise.all([
        owner.post('/vouchers', { campaignId: campaign.id, customerEmail: createEmail() }),
        owner.patch('/business', { timezone: 'America/Rio_Branco' }),
      ]);

      const { timezone } = (await owner.get('/business')).body;
      expect(voucher.rules.expiresAt).toBe(END_OF_MARCH_31[timezone]);
    }
  });
});
