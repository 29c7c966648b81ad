import { expect, test } from 'vitest';
import { findSignInCode } from '../../dev/memory-mailer.ts';
import { signInCodes } from '../../src/db/schema/auth.ts';
import { countOutcomes, runInParallel } from '../support/concurrency.ts';
import {
  createCampaign,
  createEmail,
  createOwner,
  createUser,
  expectError,
  getSuccessBody,
} from '../support/scenarios.ts';
import { createClient, startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function requestCode(email, fields = {}) {
  getSuccessBody(await server.anonymous.post('/auth/request-code', { email, ...fields }));
  return findSignInCode(server.mailer, email.toLowerCase());
}

function verifyCode(email, code) {
  return server.anonymous.post('/auth/verify', { email, code });
}

async function signIn(email) {
  const account = getSuccessBody(await verifyCode(email, await requestCode(email)));
  return { ...account, ...createClient(server.app, { authorization: `Bearer ${account.token}` }) };
}

test('the first sign-in creates an account without a name or memberships', async () => {
  const email = createEmail();

  const { user, memberships } = await signIn(email);

  expect(user).toMatchObject({ email, displayName: null, phone: null, deletionRequestedAt: null });
  expect(memberships).toEqual([]);
});

test('the returned token authenticates the user', async () => {
  const account = await signIn(createEmail());

  expect((await account.get('/me')).body.user.id).toBe(account.user.id);
});

test("sign-in returns the user's memberships", async () => {
  const owner = await createOwner(server);

  const { memberships } = await signIn(owner.email);

  expect(memberships).toMatchObject([{ businessId: owner.businessId, role: 'owner', status: 'active' }]);
});

test('a wrong code is a 400', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  expectError(await verifyCode(email, code === '000000' ? '000001' : '000000'), 400, 'invalid_sign_in_code');
});

test("one address's code does not sign in another", async () => {
  const code = await requestCode(createEmail());

  expectError(await verifyCode(createEmail(), code), 400, 'invalid_sign_in_code');
});

test.each([
  [600, 200],
  [601, 400],
])('a code verified after %i s answers %i', async (elapsedSeconds, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(email);
  server.clock.advanceSeconds(elapsedSeconds);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('a new code replaces the previous one and works once', async () => {
  const email = createEmail();
  const firstCode = await requestCode(email);
  const secondCode = await requestCode(email);

  const statuses = [];
  for (const code of [firstCode, secondCode, secondCode])
    statuses.push((await verifyCode(email, code)).status);

  expect(statuses).toEqual([400, 200, 400]);
});

test('a code verified 20 times in parallel opens one session', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const responses = await runInParallel(20, () => verifyCode(email, code));

  expect(countOutcomes(responses).success).toBe(1);
});

test('a pasted code may hold spaces and a hyphen', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  expect((await verifyCode(email, ` ${code.slice(0, 3)}-${code.slice(3)} `)).status).toBe(200);
});

test('the spellings of an address are one user, who has the voucher', async () => {
  const owner = await createOwner(server);
  const campaign = await createCampaign(owner);
  const code = await requestCode('Cliente@Example.com');
  const { token } = getSuccessBody(await verifyCode('cliente@example.com', code));

  await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: ' CLIENTE@EXAMPLE.COM ' });

  const wallet = await createClient(server.app, { authorization: `Bearer ${token}` }).get('/vouchers');
  expect(wallet.body.items).toHaveLength(1);
});

test('a voucher issued to an address without an account is there at the first sign-in', async () => {
  const owner = await createOwner(server);
  const email = createEmail();
  await owner.post('/vouchers', { campaignId: (await createCampaign(owner)).id, customerEmail: email });

  const account = await signIn(email);

  expect((await account.get('/vouchers')).body.items).toMatchObject([{ balanceCents: 5000 }]);
});

test('the reply to a code request does not reveal whether the account exists', async () => {
  const { email: knownEmail } = await createUser(server);

  for (const email of [knownEmail, createEmail()]) {
    expect(await server.anonymous.post('/auth/request-code', { email })).toMatchObject({
      status: 204,
      body: '',
    });
  }
});

test('neither the code nor the address is stored', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const storedText = JSON.stringify(await server.database.select().from(signInCodes));

  expect(storedText).toContain('codeHash');
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(email);
});

test.each([
  ['en', 'is your Valinho code'],
  ['pt-BR', 'é o seu código do Valinho'],
  [undefined, 'é o seu código do Valinho'],
])('the e-mail for locale %s says "%s"', async (locale, expectedText) => {
  const code = await requestCode(createEmail(), { locale });

  expect(server.mailer.messages.at(-1).subject).toBe(`${code} ${expectedText}`);
});

test.each(['marina', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is refused',
  async (email) => {
    const response = await server.anonymous.post('/auth/request-code', { email });

    expect(response.body).toMatchObject({ code: 'invalid_request', details: { field: 'email' } });
  },
);
