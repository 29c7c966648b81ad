import { expect, test } from 'vitest';
import {
  createOwner,
  createRepresentative,
  createUser,
  createVoucherScenario,
} from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/server.ts';

const server = await startTestServer();
const ERASURE_DUE_AT = '2027-03-24T15:00:00.000Z';

async function listDeletionNotices({ email }) {
  await server.runJobs();
  return server.mailer.messages.filter(({ to, subject }) => to === email && /deleted|excluída/.test(subject));
}

test('the preview states the balance that would be lost and the date', async () => {
  const { customer, redeem } = await createVoucherScenario(server);
  await redeem(2000);

  const { body } = await customer.get('/me/deletion-preview');

  expect(body).toEqual({
    voucherCount: 1,
    balanceCents: 3000,
    erasureDueAt: ERASURE_DUE_AT,
    ownedBusinesses: [],
  });
});

test('the preview does not count an expired voucher', async () => {
  const { customer } = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-10' } });
  server.clock.setTime('2027-03-11T03:00:00Z');

  expect((await customer.get('/me/deletion-preview')).body).toMatchObject({
    voucherCount: 0,
    balanceCents: 0,
  });
});

test('the preview lists the businesses that the user owns', async () => {
  const owner = await createOwner(server);

  const { body } = await owner.get('/me/deletion-preview');

  expect(body.ownedBusinesses).toEqual([{ id: owner.businessId, name: 'Café Aurora' }]);
});

test('a request is pending for 14 days', async () => {
  const user = await createUser(server);

  await user.post('/me/deletion-request');

  expect((await user.get('/me')).body.user).toMatchObject({
    deletionRequestedAt: START_TIME,
    erasureDueAt: ERASURE_DUE_AT,
  });
});

test('a repeated request keeps the first date', async () => {
  const user = await createUser(server);
  await user.post('/me/deletion-request');
  server.clock.advanceSeconds(3600);

  expect((await user.post('/me/deletion-request')).body.user.erasureDueAt).toBe(ERASURE_DUE_AT);
});

test('vouchers keep working while the request is pending', async () => {
  const { customer, redeem } = await createVoucherScenario(server);
  await customer.post('/me/deletion-request');

  expect((await redeem(2000)).body.voucher.balanceCents).toBe(3000);
});

test('a withdrawal clears the request', async () => {
  const user = await createUser(server);
  await user.post('/me/deletion-request');

  const { body } = await user.delete('/me/deletion-request');

  expect(body.user).toMatchObject({ deletionRequestedAt: null, erasureDueAt: null });
});

test('an owner cannot request deletion', async () => {
  const owner = await createOwner(server);

  const { status, body } = await owner.post('/me/deletion-request');

  expect([status, body.details.reason]).toEqual([409, 'business_owned']);
});

test('a representative can request deletion', async () => {
  const representative = await createRepresentative(server, await createOwner(server), ['validate']);

  expect((await representative.post('/me/deletion-request')).status).toBe(201);
});

test('of a parallel request and business creation, exactly one succeeds', async () => {
  for (let round = 0; round < 20; round += 1) {
    const user = await createUser(server, { displayName: 'Helena Martins' });

    const responses = await Promise.all([
      user.post('/me/deletion-request'),
      user.post('/businesses', { name: 'Café Aurora', timezone: 'America/Sao_Paulo' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  }
});

test('one e-mail states the date and the balance, even with notifications off', async () => {
  const { customer } = await createVoucherScenario(server);
  await customer.patch('/me', { locale: 'pt-BR', emailNotificationsEnabled: false });

  await Promise.all([customer.post('/me/deletion-request'), customer.post('/me/deletion-request')]);

  expect(await listDeletionNotices(customer)).toMatchObject([
    { text: expect.stringMatching(/24 de março de 2027.*12:00[^]*R\$\s50,00/) },
  ]);
});

test('no e-mail is sent for a request that was withdrawn first', async () => {
  const user = await createUser(server);
  await user.post('/me/deletion-request');
  await user.delete('/me/deletion-request');

  expect(await listDeletionNotices(user)).toEqual([]);
});
