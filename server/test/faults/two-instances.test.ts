import { expect, onTestFinished, test } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getSiblingDatabaseUrl,
} from '../../dev/databases.ts';
import { findLedgerDiscrepancies } from '../../src/modules/ledger/audit.ts';
import {
  countOutcomes,
  getOutcome,
  holdVoucherLock,
  runInParallel,
  runInSequence,
  waitUntil,
} from '../support/concurrency.ts';
import { retryRequest, spawnScript, startDeployment } from '../support/processes.ts';
import { createEmail, createUser } from '../support/scenarios.ts';

const { server, smtp, startInstance, createScenario } = await startDeployment();
const instances = await runInParallel(2, () => startInstance());

function postToInstance(index, user, url, body, headers) {
  return retryRequest(() => instances[index % 2].createClient(user).post(url, body, headers));
}

/** Sends one request to each instance, and lets both go on only when both wait for a lock. */
async function raceRequests({ owner, voucher }, requests) {
  const lock = await holdVoucherLock(server, voucher.id);
  const responses = [];
  for (const [index, request] of requests.entries()) {
    responses.push(postToInstance(index, owner, ...request));
    await lock.waitForBlockedQueries(index + 1);
  }
  await lock.release();
  return Promise.all(responses);
}

test('a token and the typed code cannot both spend the balance', async () => {
  const scenario = await createScenario();

  const responses = await raceRequests(scenario, [
    ['/redeem', { token: await scenario.createToken(), amountCents: 3000 }],
    ['/redeem', { code: scenario.code, amountCents: 3000 }],
  ]);

  expect(countOutcomes(responses)).toEqual({ success: 1, amount_exceeds_balance: 1 });
  expect((await scenario.readVoucher()).balanceCents).toBe(2000);
});

test('one token debits once', async () => {
  const scenario = await createScenario();
  const request = ['/redeem', { token: await scenario.createToken(), amountCents: 100 }];

  expect(countOutcomes(await raceRequests(scenario, [request, request]))).toEqual({
    success: 1,
    token_expired: 1,
  });
});

test('one idempotency key gives one receipt', async () => {
  const scenario = await createScenario();
  const request = ['/redeem', { code: scenario.code, amountCents: 100 }, { 'idempotency-key': 'key-1' }];

  const [firstResponse, secondResponse] = await raceRequests(scenario, [request, request]);

  expect(secondResponse).toEqual(firstResponse);
  expect((await scenario.readVoucher()).balanceCents).toBe(4900);
});

test.each(['debit', 'cancellation'])(
  'a debit and a cancellation divide the value between them when the %s arrives first',
  async (firstRequestName) => {
    const scenario = await createScenario();
    const debit = ['/redeem', { token: await scenario.createToken(), amountCents: 2000 }];
    const cancellation = [`/business/vouchers/${scenario.voucher.id}/cancel`];
    const requests = firstRequestName === 'debit' ? [debit, cancellation] : [cancellation, debit];

    const responses = await raceRequests(scenario, requests);

    const debitedCents = { success: 2000, voucher_cancelled: 0 }[
      getOutcome(responses[requests.indexOf(debit)])
    ];
    const { status, redeemedCents, transactions } = await scenario.readVoucher();
    expect({ status, redeemedCents }).toEqual({ status: 'cancelled', redeemedCents: debitedCents });
    expect(transactions[0]).toMatchObject({ type: 'cancel', amountCents: 5000 - debitedCents });
  },
);

test('two reversals restore a debit once', async () => {
  const scenario = await createScenario();
  await scenario.redeem(500);
  const { transaction } = (await scenario.redeem(2000)).body;
  const request = [`/business/transactions/${transaction.id}/reverse`, { reason: 'other' }];

  const responses = await raceRequests(scenario, [request, request]);

  expect(countOutcomes(responses)).toEqual({ success: 1, invalid_state: 1 });
  expect((await scenario.readVoucher()).balanceCents).toBe(4500);
  expect(await findLedgerDiscrepancies(server.database)).toEqual([]);
});

test('the limit of wrong sign-in codes is shared', async () => {
  const body = { email: createEmail(), code: '000000' };

  const responses = await runInParallel(8, (index) => postToInstance(index, undefined, '/auth/verify', body));

  expect(countOutcomes(responses)).toEqual({ invalid_sign_in_code: 5, rate_limited: 3 });
});

test('a code from one instance signs in at the other', async () => {
  const email = createEmail();
  await postToInstance(0, undefined, '/auth/request-code', { email });
  const [code] = smtp.messages.findLast(({ to }) => to.text === email).subject.match(/\d{6}/);

  expect((await postToInstance(1, undefined, '/auth/verify', { email, code })).status).toBe(200);
});

test('each job runs once', async () => {
  const { owner, campaign } = await createScenario();
  const customers = await runInSequence(20, () => createUser(server));

  for (const { email } of customers)
    await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: email });
  await waitUntil(
    async () => (await server.database.execute('select from graphile_worker.jobs')).rowCount === 0,
  );

  const mailCounts = customers.map(({ email }) => smtp.messages.filter(({ to }) => to.text === email).length);
  expect(mailCounts).toEqual(customers.map(() => 1));
});

test('two migrations of an empty database at once both succeed', async () => {
  const databaseName = `${getDatabaseName(server.config.DATABASE_URL)}_empty`;
  await createDatabaseIfMissing(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const environment = { DATABASE_URL: getSiblingDatabaseUrl(databaseName) };

  const exitCodes = await runInParallel(
    2,
    () => spawnScript('src/commands/migrate.ts', environment).exitCode,
  );

  expect(exitCodes).toEqual([0, 0]);
});
