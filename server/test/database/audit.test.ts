import { expect, test } from 'vitest';
import { findLedgerDiscrepancies, findWrongPurchaseLinks } from '../../src/modules/ledger/audit.ts';
import { cacheDailyMovements, findWrongCachedDays } from '../../src/modules/reports/movement-cache.ts';
import { CASH, createPurchaseScenario } from '../purchases/scenario.ts';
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

test.each([
  { isConfirmed: true, hasVoucher: false },
  { isConfirmed: false, hasVoucher: true },
])(
  'hasVoucher $hasVoucher is wrong for an auto-issue with isConfirmed $isConfirmed',
  async ({ isConfirmed, hasVoucher }) => {
    const { id: purchaseId, businessId } = (
      await createPurchaseScenario(corruptServer, { ...CASH, isConfirmed })
    ).purchase;

    await corruptServer.database.$client.query('update purchases set has_voucher = $1 where id = $2', [
      hasVoucher,
      purchaseId,
    ]);

    expect(await findWrongPurchaseLinks(corruptServer.database)).toContainEqual({ purchaseId, businessId });
  },
);

test.each([
  ['update daily_movements set redeemed_cents = redeemed_cents + 1', '2027-03-11'],
  ['delete from daily_movements', '2027-03-10'],
])('%s makes the cached day %s wrong', async (statement, localDate) => {
  const { database, clock, context } = corruptServer;
  const { owner, redeem } = await createVoucherScenario(corruptServer);
  const { businessId } = owner;
  clock.setTime('2027-03-11T15:00:00Z');
  await redeem(1000);
  clock.setTime('2027-03-12T15:00:00Z');
  await cacheDailyMovements(context);

  await database.$client.query(`${statement} where business_id = $1 and local_date = $2`, [
    businessId,
    localDate,
  ]);

  const wrongDays = await findWrongCachedDays(database, clock.getTime());
  expect(wrongDays.filter((day) => day.businessId === businessId)).toEqual([{ businessId, localDate }]);
});

test('the command exits with 0 for a consistent ledger', async () => {
  await createVoucherWithHistory(cleanServer);
  await createPurchaseScenario(cleanServer, { ...CASH, isConfirmed: true });
  cleanServer.clock.setTime('2027-03-11T15:00:00Z');
  await cacheDailyMovements(cleanServer.context);

  const { exitCode, outputLines } = runAuditCommand(cleanServer);

  expect(await exitCode).toBe(0);
  expect(outputLines).toContain('Vouchers checked: 2. Discrepancies: 0.');
});

test('the command names an inconsistent voucher and exits with 1', async () => {
  const voucher = await createCorruptVoucher(
    `update vouchers set balance_cents = 0, status = 'used' where id = $1`,
  );

  const { exitCode, outputLines } = runAuditCommand(corruptServer);

  expect(await exitCode).toBe(1);
  expect(outputLines.find((line) => line.includes(voucher.id))).toContain('balanceCents differs');
});
