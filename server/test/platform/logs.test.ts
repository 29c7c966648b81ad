import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { findSignInCode } from '../../dev/memory-mailer.ts';
import { createUser, createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

beforeEach(() => {
  server.logLines.length = 0;
});

function expectAbsentFromLog(values) {
  expect(server.logLines).not.toEqual([]);
  for (const value of values) expect(server.logLines.join('')).not.toContain(value);
}

test('a request is logged once, by its route pattern', async () => {
  await server.anonymous.get('/vouchers/0195a000-0000-7000-8000-000000000000');

  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/vouchers/:id', status: 401, durationMs: expect.any(Number) },
  ]);
});

test('sign-in logs no address, code, token or IP address', async () => {
  const email = 'marina@example.com';
  await server.anonymous.post('/auth/request-code', { email }, { 'x-forwarded-for': '203.0.113.9' });
  const code = findSignInCode(server.mailer, email);
  const { token } = (await server.anonymous.post('/auth/verify', { email, code })).body;

  // A timestamp can contain any 6 digits.
  expect(server.logLines.join('')).not.toMatch(new RegExp(`"${code}\\b`));
  expectAbsentFromLog([email, token, '203.0.113.9']);
});

test('a redemption logs no credential or name', async () => {
  const { owner, customer, code, createToken } = await createVoucherScenario(server);
  const token = await createToken();

  await owner.post('/redeem/preview', { code });
  await owner.post('/redeem', { token, amountCents: 100 });

  expectAbsentFromLog([code, token, customer.email, 'Marina', owner.headers.authorization.slice(7)]);
});

test.each(['/vouchers?query=marina@example.com', '/unknown/marina@example.com'])(
  'the URL %s is not logged',
  async (url) => {
    await (await createUser(server)).get(url);

    expectAbsentFromLog(['marina']);
  },
);

test("a database error is logged by code and constraint, without the query's parameters", async () => {
  const user = await createUser(server);
  await server.database.execute('alter table users add constraint test_check check (phone is null)');
  onTestFinished(() => server.database.execute('alter table users drop constraint test_check'));

  await user.patch('/me', { displayName: 'Marina Souza', phone: '31 98888-0000' });

  expect(JSON.parse(server.logLines[0]).err.cause).toMatchObject({ code: '23514', constraint: 'test_check' });
  expectAbsentFromLog(['Marina', '5531988880000', user.email]);
});
