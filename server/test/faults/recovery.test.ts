import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { transactions } from '../../src/db/schema/transactions.ts';
import { findLedgerDiscrepancies } from '../../src/modules/ledger/audit.ts';
import { runInParallel, runInSequence, waitUntil } from '../support/concurrency.ts';
import { isOutcomeUnknown, retryRequest, startDeployment } from '../support/processes.ts';
import { createUser } from '../support/scenarios.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const CASHIER_COUNT = 6;
const DEBITS_PER_CASHIER = 15;
const DEBIT_COUNT = CASHIER_COUNT * DEBITS_PER_CASHIER;

const { server, smtp, startInstance, killInstances, createScenario } = await startDeployment();
afterEach(killInstances);

/**
 * Sends debits of 1 cent in parallel, each repeated with its key until its outcome is known.
 * Calls `injectFault` after a third of them, while others are in progress.
 */
function startDebits({ owner, code, createToken }, getInstance, injectFault) {
  const receipts = new Map();
  const unknownOutcomes = [];

  async function sendDebit(key, body) {
    const response = await retryRequest(async () => {
      const attempt = await getInstance()
        .createClient(owner)
        .post('/redeem', body, { 'idempotency-key': key });
      if (isOutcomeUnknown(attempt)) unknownOutcomes.push(attempt);
      return attempt;
    });
    receipts.set(key, response.body.transaction?.id ?? response.body.code);
    if (receipts.size === DEBIT_COUNT / 3) injectFault();
  }

  const completion = runInParallel(CASHIER_COUNT, (cashierIndex) =>
    runInSequence(DEBITS_PER_CASHIER, async (debitIndex) => {
      const credential = cashierIndex === 0 ? { code } : { token: await createToken() };
      await sendDebit(`${cashierIndex}-${debitIndex}`, { ...credential, amountCents: 1 });
    }),
  );
  return { receipts, unknownOutcomes, completion };
}

async function expectEachDebitOnce({ voucher, readVoucher }, receipts) {
  const rows = await server.database
    .select()
    .from(transactions)
    .where(eq(transactions.voucherId, voucher.id));
  const debitRows = rows.filter(({ type }) => type === 'redeem');

  expect(new Map(debitRows.map(({ idempotencyKey, id }) => [idempotencyKey, id]))).toEqual(receipts);
  expect((await readVoucher()).balanceCents).toBe(5000 - DEBIT_COUNT);
  expect(await findLedgerDiscrepancies(server.database)).toEqual([]);
}

test('after SIGKILL under load and a restart, every debit exists exactly once', async () => {
  const scenario = await createScenario();
  let instance = await startInstance();

  const debits = startDebits(
    scenario,
    () => instance,
    () => instance.stop('SIGKILL'),
  );
  await waitUntil(() => !instance.isRunning());
  instance = await startInstance();
  await debits.completion;

  expect(debits.unknownOutcomes).not.toEqual([]);
  await expectEachDebitOnce(scenario, debits.receipts);
});

test('after a database outage under load, every debit exists exactly once', async () => {
  const scenario = await createScenario();
  const proxy = await startTcpProxy(server.config.DATABASE_URL);
  const instance = await startInstance({ DATABASE_URL: proxy.url });

  let isCut = false;
  const debits = startDebits(
    scenario,
    () => instance,
    () => {
      proxy.cut();
      isCut = true;
    },
  );
  await waitUntil(() => isCut && debits.unknownOutcomes.length >= CASHIER_COUNT * 5);
  proxy.restore();
  await debits.completion;

  expect(new Set(debits.unknownOutcomes.map(({ body }) => body.code))).toEqual(
    new Set(['service_unavailable']),
  );
  await expectEachDebitOnce(scenario, debits.receipts);
});

test('a server that starts during a database outage recovers by itself, its jobs included', async () => {
  const { owner, campaign } = await createScenario();
  const customer = await createUser(server);
  const proxy = await startTcpProxy(server.config.DATABASE_URL);
  proxy.cut();
  const client = (await startInstance({ DATABASE_URL: proxy.url })).createClient(owner);
  expect((await client.get('/health')).status).toBe(503);

  proxy.restore();
  await owner.post('/vouchers', { campaignId: campaign.id, customerEmail: customer.email });

  expect((await retryRequest(() => client.get('/health'))).status).toBe(200);
  await waitUntil(() => smtp.messages.some(({ to }) => to.text === customer.email));
});
