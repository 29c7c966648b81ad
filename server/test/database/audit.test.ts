import { expect, test } from 'vitest';
import { findLedgerDiscrepancies } from '../../src/modules/ledger/audit.ts';
import { spawnScript } from '../support/processes.ts';
import { createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const cleanServer = await startTestServer();
const corruptServer = await startTestServer();
await corruptServer.database.execute('alter table transactions disable trigger transactions_append_only');

/** A voucher of 5000 cents with a debit of 1000 and a reversed debit of 500. */
async function createVoucherWithHistory(server) {
  const { owner, voucher, redeem } = await createVoucherScenario(server);
  await redeem(1000);
  const { transaction } = (await redeem(500)).body;
  await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });
  return voucher;
}

async function createCorruptVoucher(statement) {
  const voucher = await createVoucherWithHistory(corruptServer);
  await corruptServer.database.$client.query(statement, [voucher.id]);
  return voucher;
}

function runAuditCommand({ config }) {
  return spawnScript('src/commands/audit-ledger.ts', { DATABASE_URL: config.DATABASE_URL });
}

test.each([
  ['update vouchers set balance_cents = 5000, redeemed_cents = 0 where id = $1', ['balance', 'redeemed']],
  [`update vouchers set balance_cents = 0, status = 'cancelled' where id = $1`, ['balance']],
  ['delete from transactions where voucher_id = $1', ['value', 'balance', 'redeemed']],
  [
    `update transactions set balance_after_cents = 1 where voucher_id = $1 and type = 'issue'`,
    ['running_balance'],
  ],
  ['update transactions set customer_user_id = actor_user_id where voucher_id = $1', ['references']],
  [
    `update transactions set local_date = local_date + 1 where voucher_id = $1 and type = 'reversal'`,
    ['reversal'],
  ],
])('%s fails the checks %j', async (statement, failedChecks) => {
  const { id: voucherId, businessId } = await createCorruptVoucher(statement);

  expect(await findLedgerDiscrepancies(corruptServer.database)).toContainEqual({
    voucherId,
    businessId,
    failedChecks,
  });
});

test('the command exits with 0 for a consistent ledger', async () => {
  await createVoucherWithHistory(cleanServer);

  const { exitCode, outputLines } = runAuditCommand(cleanServer);

  expect(await exitCode).toBe(0);
  expect(outputLines).toContain('Vouchers checked: 1. With a discrepancy: 0.');
});

test('the command names an inconsistent voucher and exits with 1', async () => {
  const voucher = await createCorruptVoucher(
    `update vouchers set balance_cents = 0, status = 'used' where id = $1`,
  );

  const { exitCode, outputLines } = runAuditCommand(corruptServer);

  expect(await exitCode).toBe(1);
  expect(outputLines.find((line) => line.includes(voucher.id))).toContain('balanceCents differs');
});
