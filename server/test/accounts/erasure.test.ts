import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { findSignInCode } from '../../dev/memory-mailer.ts';
import { businesses, memberships } from '../../src/db/schema/businesses.ts';
import { vouchers } from '../../src/db/schema/vouchers.ts';
import { eraseAccount } from '../../src/modules/accounts/erasure.ts';
import { CASH, createPurchaseScenario } from '../purchases/scenario.ts';
import { holdLock } from '../support/concurrency.ts';
import {
  createCampaign,
  createOwner,
  createRepresentative,
  createUser,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { createClient, startTestServer } from '../support/server.ts';

const server = await startTestServer();
const ERASURE_DUE_AT = '2027-03-24T15:00:00.000Z';

async function requestDeletionUntilDue(user) {
  getSuccessBody(await user.post('/me/deletion-request'));
  server.clock.setTime(ERASURE_DUE_AT);
}

async function deleteAccount(user) {
  await requestDeletionUntilDue(user);
  await server.runTask('erase_due_accounts');
}

async function requestSignInCode(email) {
  getSuccessBody(await server.anonymous.post('/auth/request-code', { email }));
  return findSignInCode(server.mailer, email);
}

/** The names of the tables, in every schema, that hold `text` in any column. */
async function findTablesContaining(text) {
  const { rows: tables } = await server.database.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.raw(name)} as record where strpos(lower(record::text), lower(${text})) > 0`,
    );
    if (rowCount > 0) matchingNames.push(name);
  }
  return matchingNames;
}

/** Starts `operations` so that they get a row's lock in the given order, and returns their results. */
async function runInLockOrder(tableName, { id }, operations) {
  const lock = await holdLock(server, `select from ${tableName} where id = $1 for update`, [id]);
  const pendingResults = [];
  for (const operation of operations) {
    pendingResults.push(operation());
    await lock.waitForBlockedQueries(pendingResults.length);
  }
  await lock.release();
  return Promise.all(pendingResults);
}

test('no table of any schema holds the name, the address or the phone after erasure', async () => {
  const user = await createOwner(server);
  await user.patch('/me', { displayName: 'Zuleica Quintanilha', phone: '(31) 98877-6655' });
  const successor = await createRepresentative(server, user, []);
  getSuccessBody(
    await user.sendRequest('PUT', '/business/pix', { pixKey: '(31) 98877-6655', pixCity: 'Recife' }),
  );
  const { id: campaignId } = await createCampaign(user);
  const issue = { campaignId, customerEmail: user.email };
  const voucher = getSuccessBody(await user.post('/vouchers', issue, { 'idempotency-key': 'key-1' }));
  const { code } = getSuccessBody(await user.get(`/vouchers/${voucher.id}`));
  getSuccessBody(await user.post('/redeem', { code, amountCents: 100 }));
  getSuccessBody(
    await user.post('/purchases', {
      amountCents: 1000,
      method: 'manual',
      tenderType: 'pix',
      customerEmail: user.email,
      autoIssue: { campaignId, recipientEmail: user.email },
    }),
  );
  getSuccessBody(await user.post('/business/transfer', { membershipId: successor.membershipId }));
  getSuccessBody(await successor.post('/customers/lookup', { query: '31988776655' }));
  await requestSignInCode(user.email);
  const personalValues = ['Zuleica', 'Quintanilha', user.email, '988776655'];
  for (const value of personalValues) expect(await findTablesContaining(value)).toContain('public.users');
  await requestDeletionUntilDue(user);

  // Called directly, so that the jobs queued above are still in their table.
  await eraseAccount(server.context, user.id);

  for (const value of personalValues) expect(await findTablesContaining(value)).toEqual([]);
});

test("a business's totals for past days are unchanged", async () => {
  const { owner, customer, redeem } = await createVoucherScenario(server);
  await customer.post('/me/deletion-request');
  server.clock.setTime('2027-03-22T15:00:00Z');
  await redeem(2000);
  server.clock.setTime(ERASURE_DUE_AT);
  const expectedTotals = (await owner.get('/dashboard')).body.dailyTotals;

  await server.runTask('erase_due_accounts');

  expect((await customer.get('/me')).status).toBe(401);
  expect(expectedTotals).toContainEqual(
    expect.objectContaining({ localDate: '2027-03-22', totalCents: 2000 }),
  );
  expect((await owner.get('/dashboard')).body.dailyTotals).toEqual(expectedTotals);
});

test('the remaining balance is cancelled in the ledger', async () => {
  const { owner, customer, voucher, redeem } = await createVoucherScenario(server);
  await redeem(2000);

  await deleteAccount(customer);

  const { body } = await owner.get(`/business/vouchers/${voucher.id}`);
  expect(body).toMatchObject({ status: 'cancelled', customer: { displayName: null, email: null } });
  expect(body.transactions[0]).toMatchObject({
    type: 'cancel',
    reason: 'account_deleted',
    amountCents: 3000,
  });
});

test('memberships and invitations end', async () => {
  const representative = await createRepresentative(server, await createOwner(server), ['validate']);
  const { businessId } = await createOwner(server);
  await server.database.insert(memberships).values({
    businessId,
    userId: representative.id,
    role: 'representative',
    permissions: [],
    status: 'invited',
    createdAt: server.clock.getTime(),
  });

  await deleteAccount(representative);

  const rows = await server.database
    .select()
    .from(memberships)
    .where(eq(memberships.userId, representative.id));
  expect(rows.map(({ status }) => status)).toEqual(['revoked', 'revoked']);
});

test("another business keeps a Pix key that equals the user's unverified phone", async () => {
  const { businessId } = await createOwner(server);
  await server.database
    .update(businesses)
    .set({ pixKey: '+5531988880000' })
    .where(eq(businesses.id, businessId));

  await deleteAccount(await createUser(server, { phone: '+5531988880000' }));

  expect(await findTablesContaining('+5531988880000')).toEqual(['public.businesses']);
});

test('nothing is erased before the 14 days end', async () => {
  const user = await createUser(server);
  await requestDeletionUntilDue(user);
  server.clock.advanceSeconds(-1);

  await server.runTask('erase_due_accounts');

  expect((await user.get('/me')).status).toBe(200);
});

test('a withdrawal after the job was queued prevents the erasure', async () => {
  const user = await createUser(server);
  await requestDeletionUntilDue(user);
  await user.delete('/me/deletion-request');

  await server.runTask('erase_account', { userId: user.id });

  expect((await user.get('/me')).status).toBe(200);
});

test('the address can open a new, empty account', async () => {
  const { customer } = await createVoucherScenario(server);
  await deleteAccount(customer);

  const code = await requestSignInCode(customer.email);
  const { token, user } = getSuccessBody(
    await server.anonymous.post('/auth/verify', { email: customer.email, code }),
  );

  expect(user).toMatchObject({ displayName: null, deletionRequestedAt: null });
  const client = createClient(server.app, { authorization: `Bearer ${token}` });
  expect((await client.get('/vouchers')).body.items).toEqual([]);
});

test.each([
  { firstOperation: 'issue', field: 'customerEmail' },
  { firstOperation: 'issue', field: 'customerUserId' },
  { firstOperation: 'erasure', field: 'customerEmail' },
  { firstOperation: 'erasure', field: 'customerUserId' },
])(
  'a parallel issue by $field leaves the erased user no active voucher, $firstOperation first',
  async (testCase) => {
    const { owner, campaign, customer } = await createVoucherScenario(server);
    await requestDeletionUntilDue(customer);
    const recipient = { [testCase.field]: testCase.field === 'customerEmail' ? customer.email : customer.id };
    const issue = () => owner.post('/vouchers', { campaignId: campaign.id, ...recipient });
    const erase = () => eraseAccount(server.context, customer.id);

    await runInLockOrder(
      'users',
      customer,
      testCase.firstOperation === 'issue' ? [issue, erase] : [erase, issue],
    );

    const rows = await server.database
      .select()
      .from(vouchers)
      .where(eq(vouchers.customerUserId, customer.id));
    expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(['cancelled']));
  },
);

test('a sign-in just before the erasure loses its session', async () => {
  const user = await createUser(server);
  await requestDeletionUntilDue(user);
  const code = await requestSignInCode(user.email);

  const [signIn] = await runInLockOrder('users', user, [
    () => server.anonymous.post('/auth/verify', { email: user.email, code }),
    () => eraseAccount(server.context, user.id),
  ]);

  const client = createClient(server.app, { authorization: `Bearer ${getSuccessBody(signIn).token}` });
  expect((await client.get('/vouchers')).status).toBe(401);
});

test('a sign-in during the erasure opens a new account', async () => {
  const user = await createUser(server);
  await requestDeletionUntilDue(user);
  const code = await requestSignInCode(user.email);

  const [, signIn] = await runInLockOrder('users', user, [
    () => eraseAccount(server.context, user.id),
    () => server.anonymous.post('/auth/verify', { email: user.email, code }),
  ]);

  expect(getSuccessBody(signIn).user.id).not.toBe(user.id);
});

test("an erasure and a parallel refund of the user's purchase both succeed", async () => {
  const { customer, purchase, decide } = await createPurchaseScenario(server, { ...CASH, isConfirmed: true });
  await requestDeletionUntilDue(customer);

  const [refund] = await runInLockOrder('purchases', purchase, [
    () => decide('refund'),
    () => eraseAccount(server.context, customer.id),
  ]);

  expect(getSuccessBody(refund).status).toBe('refunded');
  expect((await customer.get('/me')).status).toBe(401);
});
