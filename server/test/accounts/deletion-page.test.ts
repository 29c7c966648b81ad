import { expect, test, vi } from 'vitest';
import { findSignInCode } from '../../dev/memory-mailer.ts';
import { createEmail, createOwner, createUser, createVoucherScenario } from '../support/scenarios.ts';
import { createClient, START_TIME, startTestServer } from '../support/server.ts';

const server = await startTestServer();

function submitForm(fields) {
  return server.anonymous.post('/delete-account?locale=en', new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

async function submitBothSteps(email) {
  await submitForm({ email });
  return submitForm({ email, code: findSignInCode(server.mailer, email) });
}

async function getDeletionRequestedAt(user) {
  return (await user.get('/me')).body.user.deletionRequestedAt;
}

test.each([
  ['', 'en-US,en;q=0.9,pt;q=0.8', 'Delete your Valinho account'],
  ['', 'pt-BR,pt;q=0.9,en;q=0.8', 'Excluir sua conta do Valinho'],
  ['', 'de', 'Excluir sua conta do Valinho'],
  ['?locale=en&utm_source=store', 'pt-BR', 'Delete your Valinho account'],
  ['?locale=xx', 'en', 'Delete your Valinho account'],
])('the query "%s" with Accept-Language "%s" shows "%s"', async (query, languages, expectedHeading) => {
  const { body } = await createClient(server.app, { 'accept-language': languages }).get(
    `/delete-account${query}`,
  );

  expect(body).toContain(`<h1>${expectedHeading}</h1>`);
});

test('the right code requests deletion, and the page states the date and the balance', async () => {
  const { customer } = await createVoucherScenario(server);

  const { body } = await submitBothSteps(customer.email);

  expect(body).toMatch(/March 24, 2027[^]*R\$\s?50\.00/);
  expect(await getDeletionRequestedAt(customer)).toBe(START_TIME);
});

test('an address in upper case and a code with a space are accepted', async () => {
  const user = await createUser(server);
  const email = ` ${user.email.toUpperCase()} `;
  await submitForm({ email });

  await submitForm({ email, code: findSignInCode(server.mailer, user.email).replace(/^.../, '$& ') });

  expect(await getDeletionRequestedAt(user)).toBe(START_TIME);
});

test.each(['123456', '12', ''])('the wrong code "%s" requests nothing', async (code) => {
  const user = await createUser(server);

  const { status, body } = await submitForm({ email: user.email, code });

  expect([status, body]).toEqual([400, expect.stringContaining('This code is wrong or has expired.')]);
  expect(await getDeletionRequestedAt(user)).toBeNull();
});

test('wrong codes share the limit of the sign-in', async () => {
  const email = createEmail();
  for (let attempt = 0; attempt < 5; attempt += 1)
    await server.anonymous.post('/auth/verify', { email, code: '123456' });

  const { status, body } = await submitBothSteps(email);

  expect([status, body]).toEqual([429, expect.stringContaining('Try again in 15 min.')]);
});

test('the first step does not reveal whether an account exists', async () => {
  const emails = [(await createUser(server)).email, createEmail()];

  const [knownPage, unknownPage] = await Promise.all(
    emails.map(async (email) => (await submitForm({ email })).body.replaceAll(email, '')),
  );

  expect(knownPage).toBe(unknownPage);
});

test('an address without an account is told so after the code', async () => {
  expect((await submitBothSteps(createEmail())).body).toContain('Nothing to delete');
});

test('an owner is sent to the app, with the business name as text', async () => {
  const owner = await createOwner(server, { name: '<b>Aurora</b>' });

  const { body } = await submitBothSteps(owner.email);

  expect(body).toContain('<li>&lt;b&gt;Aurora&lt;/b&gt;</li>');
  expect(await getDeletionRequestedAt(owner)).toBeNull();
});

test('an invalid address stays in the field as text', async () => {
  const { status, body } = await submitForm({ email: '"><b>marina' });

  expect([status, body]).toEqual([400, expect.stringContaining('value="&quot;&gt;&lt;b&gt;marina"')]);
});

test('an SMTP failure is shown on the form', async () => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

  const { status, body } = await submitForm({ email: createEmail() });

  expect([status, body]).toEqual([503, expect.stringContaining('Try again in a moment.')]);
});

test.each(['/delete-account', '/health', '/me', '/unknown'])('%s sends HSTS for a year', async (url) => {
  const { headers } = await server.anonymous.get(url);

  expect(headers['strict-transport-security']).toBe('max-age=31536000; includeSubDomains');
});
