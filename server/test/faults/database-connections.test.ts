import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { createDatabase } from '../../src/db/database.ts';
import { holdVoucherLock } from '../support/concurrency.ts';
import { retryRequest } from '../support/processes.ts';
import { createVoucherScenario, expectError } from '../support/scenarios.ts';
import { createClient, startTestServer } from '../support/server.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const APP_TIMEOUT_MS = 10_000;
const KEY_HEADER = { 'idempotency-key': 'key-1' };
const server = await startTestServer();

/** A voucher, and a `cashier` on a second app that reaches the database through `proxy`. */
async function createProxiedScenario(poolOptions = {}) {
  const scenario = await createVoucherScenario(server);
  const proxy = await startTcpProxy(server.config.DATABASE_URL);
  const database = createDatabase(proxy.url, server.logger, poolOptions);
  const app = await buildApp({ ...server.context, database });
  onTestFinished(async () => {
    await app.close();
    await database.$client.end();
  });

  const cashier = createClient(app, scenario.owner.headers);
  const debit = { token: await scenario.createToken(), amountCents: 2000 };
  return {
    ...scenario,
    proxy,
    database,
    cashier,
    sendDebit: () => cashier.post('/redeem', debit, KEY_HEADER),
  };
}

test("a pool wait and a hung statement together end inside the app's timeout", () => {
  const { options } = createDatabase(server.config.DATABASE_URL, server.logger).$client;

  expect(options.statement_timeout).toBeLessThan(options.query_timeout);
  expect(options.connectionTimeoutMillis + options.query_timeout).toBeLessThan(APP_TIMEOUT_MS);
});

test('without a database, public and authenticated routes answer 503', async () => {
  const { proxy, cashier, sendDebit } = await createProxiedScenario();

  proxy.cut();

  expectError(await cashier.get('/health'), 503, 'service_unavailable');
  expectError(
    await cashier.post('/auth/request-code', { email: 'a@example.com' }),
    503,
    'service_unavailable',
  );
  expectError(await sendDebit(), 503, 'service_unavailable');
});

test.each(['dropResponseTo', 'hangAfter'])(
  'a debit that commits before its connection fails (%s) is a 503, and its retry debits once',
  async (fault) => {
    const { proxy, sendDebit, readVoucher } = await createProxiedScenario();
    proxy[fault]('record_redemption');

    expectError(await sendDebit(), 503, 'service_unavailable');

    expect((await retryRequest(sendDebit)).status).toBe(201);
    expect((await readVoucher()).balanceCents).toBe(3000);
  },
);

test('an issue whose COMMIT is not acknowledged exists once', async () => {
  const { proxy, cashier, campaign, customer } = await createProxiedScenario();
  const body = { campaignId: campaign.id, customerEmail: customer.email, valueCents: 700 };
  proxy.dropResponseTo('commit');

  const response = await retryRequest(() => cashier.post('/vouchers', body, KEY_HEADER));

  expect(response.status).toBe(201);
  expect((await customer.get('/vouchers')).body.summary.availableCents).toBe(5700);
});

test("a transaction that hangs with a voucher's lock is rolled back, and the voucher is usable again", async () => {
  const { proxy, cashier, voucher, redeem } = await createProxiedScenario({ statement_timeout: 1000 });
  proxy.hangAfter('update "vouchers"');

  expectError(await cashier.post(`/business/vouchers/${voucher.id}/cancel`), 503, 'service_unavailable');

  expect((await redeem(100)).body.voucher.balanceCents).toBe(4900);
});

test('a connection that hung in a transaction does not return to the pool', async () => {
  const { proxy, database, cashier, voucher } = await createProxiedScenario({
    max: 1,
    statement_timeout: 1000,
  });
  proxy.hangAfter('begin');

  await cashier.post(`/business/vouchers/${voucher.id}/cancel`);

  expect(database.$client.totalCount).toBe(0);
});

test('a debit that waits too long for a lock is a 503 and debits nothing', async () => {
  const { voucher, sendDebit, redeem } = await createProxiedScenario({
    statement_timeout: 500,
    query_timeout: 0,
  });
  const lock = await holdVoucherLock(server, voucher.id);

  expectError(await sendDebit(), 503, 'service_unavailable');

  await lock.release();
  expect((await redeem(100)).body.voucher.balanceCents).toBe(4900);
});

test('an exhausted pool answers 503 until a connection is free', async () => {
  const { database, cashier } = await createProxiedScenario({ max: 1 });
  const busyClient = await database.$client.connect();

  const response = await cashier.get('/dashboard');
  busyClient.release();

  expectError(response, 503, 'service_unavailable');
  expect((await retryRequest(() => cashier.get('/dashboard'))).status).toBe(200);
});
