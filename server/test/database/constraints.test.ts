import { v7 as createUuidV7 } from 'uuid';
import { expect, test } from 'vitest';
import { transactions } from '../../src/db/schema/transactions.ts';
import { createOwner, createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { cancelVoucherRow, updateVoucherRow } from '../support/vouchers.ts';

const server = await startTestServer();
const { owner, voucher, redeem } = await createVoucherScenario(server);
const { transaction: debit } = (await redeem(1000)).body;

function expectViolation(query, constraint) {
  return expect(query).rejects.toMatchObject({ cause: { constraint } });
}

async function insertTransaction(columns) {
  await server.database.insert(transactions).values({
    businessId: voucher.businessId,
    voucherId: voucher.id,
    campaignId: voucher.campaignId,
    customerUserId: voucher.customerUserId,
    actorUserId: owner.id,
    type: 'redeem',
    amountCents: 100,
    balanceAfterCents: 3900,
    createdAt: server.clock.getTime(),
    localDate: '2027-03-10',
    ...columns,
  });
}

test.each([
  'update transactions set amount_cents = 1',
  'delete from transactions',
  'truncate transactions cascade',
])('the ledger refuses: %s', async (statement) => {
  await expectViolation(server.database.execute(statement), 'transactions_append_only');
});

test.each([
  [{ amountCents: 0 }, 'transactions_amounts_check'],
  [{ balanceAfterCents: -1 }, 'transactions_amounts_check'],
  [{ type: 'bonus' }, 'transactions_type_check'],
  [{ reason: 'free text' }, 'transactions_reason_check'],
  [{ type: 'issue' }, 'transactions_issue_key'],
  [{ type: 'reversal' }, 'transactions_reversal_check'],
])('a transaction with %j violates %s', async (columns, constraint) => {
  await expectViolation(insertTransaction(columns), constraint);
});

test("a transaction cannot belong to another business than its voucher's", async () => {
  const { businessId } = await createOwner(server);

  await expectViolation(insertTransaction({ businessId }), 'transactions_voucher_fk');
});

test('a transaction has at most one reversal', async () => {
  const reversal = { type: 'reversal', reversedType: 'redeem', reversesTransactionId: debit.id };
  await insertTransaction(reversal);

  await expectViolation(insertTransaction(reversal), 'transactions_reversal_key');
});

test("a member's idempotency key has at most one debit", async () => {
  await insertTransaction({ idempotencyKey: 'key-1' });

  await expectViolation(insertTransaction({ idempotencyKey: 'key-1' }), 'transactions_idempotency_key');
});

test.each([
  [{ balanceCents: 4001 }, 'vouchers_balance_check'],
  [{ balanceCents: 0, redeemedCents: 5000 }, 'vouchers_balance_check'],
  [{ status: 'used' }, 'vouchers_balance_check'],
  [{ status: 'frozen' }, 'vouchers_balance_check'],
  [{ balanceCents: 5001, redeemedCents: -1 }, 'vouchers_amounts_check'],
  [{ status: 'used', balanceCents: 0, redeemedCents: 5001 }, 'vouchers_amounts_check'],
  [{ expiryDate: '2027-03-31' }, 'vouchers_expiry_check'],
  [{ valueCents: 6000, balanceCents: 5000 }, 'vouchers_fixed_value'],
])('a voucher update of %j violates %s', async (columns, constraint) => {
  await expectViolation(updateVoucherRow(server, voucher, columns), constraint);
});

test('a voucher cannot move to another customer', async () => {
  await expectViolation(
    updateVoucherRow(server, voucher, { customerUserId: createUuidV7() }),
    'vouchers_fixed_value',
  );
});

test('a voucher cannot be deleted', async () => {
  await expect(server.database.execute('delete from vouchers')).rejects.toMatchObject({
    cause: { code: '23503' },
  });
});

test('a cancelled voucher cannot become active', async () => {
  const scenario = await createVoucherScenario(server);
  await cancelVoucherRow(server, scenario.voucher);

  const update = updateVoucherRow(server, scenario.voucher, { status: 'active', balanceCents: 5000 });

  await expectViolation(update, 'vouchers_final_status');
});

test('an expired voucher keeps its balance', async () => {
  const scenario = await createVoucherScenario(server);
  await updateVoucherRow(server, scenario.voucher, { status: 'expired' });

  const update = updateVoucherRow(server, scenario.voucher, { balanceCents: 4000, redeemedCents: 1000 });

  await expectViolation(update, 'vouchers_final_status');
});
