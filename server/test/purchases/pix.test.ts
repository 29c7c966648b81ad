import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils';
import { expect, test } from 'vitest';
import { createOwner, createRepresentative } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

function savePixSettings(member, pixKey = 'pix@example.com', pixCity = 'São Paulo') {
  return member.sendRequest('PUT', '/business/pix', { pixKey, pixCity });
}

async function recordPixPayment(owner, fields = {}) {
  return (
    await owner.post('/purchases', { method: 'manual', tenderType: 'pix', amountCents: 435, ...fields })
  ).body;
}

async function readMails({ email }) {
  await server.runJobs();
  return server.mailer.messages.filter(({ to }) => to === email);
}

test.each([1, 435, 1999, 9_999_999])(
  'the BR Code of %i cents holds the key, amount and reference',
  async (amountCents) => {
    const owner = await createOwner(server);
    await savePixSettings(owner);

    const purchase = await recordPixPayment(owner, { amountCents });

    expect(getPixPayloadInfo(purchase.pixPayload)).toMatchObject({
      key: 'pix@example.com',
      merchantName: 'Cafe Aurora',
      merchantCity: 'Sao Paulo',
      amount: amountCents / 100,
      txid: purchase.reference,
    });
  },
);

test('a business whose name has no Latin letter still gets a BR Code', async () => {
  const owner = await createOwner(server, { name: '寿司' });
  await savePixSettings(owner);

  expect(getPixPayloadInfo((await recordPixPayment(owner)).pixPayload).key).toBe('pix@example.com');
});

test.each([{ isConfirmed: true }, { tenderType: 'cash' }])(
  'a purchase with %j has no BR Code',
  async (fields) => {
    const owner = await createOwner(server);
    await savePixSettings(owner);

    expect((await recordPixPayment(owner, fields)).pixPayload).toBeNull();
  },
);

test('removing the key removes the BR Code', async () => {
  const owner = await createOwner(server);
  await savePixSettings(owner);

  await owner.delete('/business/pix');

  expect((await recordPixPayment(owner)).pixPayload).toBeNull();
  expect((await owner.get('/purchases/options')).body.isPixAvailable).toBe(false);
});

test.each([
  [' Pix@Example.com ', 'pix@example.com', 'email'],
  ['(31) 98888-0000', '+5531988880000', 'phone'],
  ['28001238938', '280.012.389-38', 'cpf'],
  ['519.982.597-65', '519.982.597-65', 'cpf'],
  ['12abc34501de35', '12.ABC.345/01DE-35', 'cnpj'],
  ['71C7D9BE-4B85-4E43-9F1C-1F3B8B4E9A2D', '71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d', 'evp'],
])('the key "%s" is saved as %s', async (typedKey, pixKey, pixKeyType) => {
  const owner = await createOwner(server);

  await savePixSettings(owner, typedKey);

  expect((await owner.get('/business/pix')).body).toEqual({ pixKey, pixKeyType, pixCity: 'São Paulo' });
});

test.each([
  ['minha chave', 'invalid_pix_key'],
  ['280.012.389-39', 'invalid_pix_key'],
  ['51998259765', 'ambiguous_pix_key'],
])('the key "%s" is refused with %s', async (typedKey, reason) => {
  const { body } = await savePixSettings(await createOwner(server), typedKey);

  expect(body.details).toEqual({ field: 'pixKey', reason });
});

test('a representative cannot change the key', async () => {
  const representative = await createRepresentative(server, await createOwner(server), ['purchases']);

  expect((await savePixSettings(representative)).status).toBe(403);
  expect((await representative.delete('/business/pix')).status).toBe(403);
});

test('a key change e-mails the owner the new key', async () => {
  const owner = await createOwner(server);

  await savePixSettings(owner);

  expect(await readMails(owner)).toMatchObject([
    { subject: 'A chave Pix de Café Aurora mudou', text: expect.stringContaining('pix@example.com') },
  ]);
});

test('a change of the city alone sends no e-mail', async () => {
  const owner = await createOwner(server);
  await savePixSettings(owner);

  await savePixSettings(owner, 'pix@example.com', 'Recife');

  expect(await readMails(owner)).toHaveLength(1);
});
