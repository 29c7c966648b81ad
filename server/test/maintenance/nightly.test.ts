import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { rateLimitCounters, sessions, signInCodes } from '../../src/db/schema/auth.ts';
import { presentTokens, vouchers } from '../../src/db/schema/vouchers.ts';
import { createEmail, createUser, createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

const RULES = { expiryDate: '2027-03-10' };

async function runMaintenanceAt(instant) {
  server.clock.setTime(instant);
  await server.runTask('run_nightly_maintenance');
}

async function readStoredVoucher({ id }) {
  const [row] = await server.database.select().from(vouchers).where(eq(vouchers.id, id));
  return row;
}

test('a voucher past its last day is marked expired and keeps its balance', async () => {
  const { voucher } = await createVoucherScenario(server, { rules: RULES });

  await runMaintenanceAt('2027-03-11T03:00:00Z');

  expect(await readStoredVoucher(voucher)).toMatchObject({ status: 'expired', balanceCents: 5000 });
});

test('a voucher on its last day stays active', async () => {
  const { voucher } = await createVoucherScenario(server, { rules: RULES });

  await runMaintenanceAt('2027-03-11T02:59:59.999Z');

  expect((await readStoredVoucher(voucher)).status).toBe('active');
});

test('a used voucher past its last day stays used', async () => {
  const { voucher, redeem } = await createVoucherScenario(server, { rules: RULES });
  await redeem(5000);

  await runMaintenanceAt('2027-03-11T06:00:00Z');

  expect((await readStoredVoucher(voucher)).status).toBe('used');
});

test('expired tokens, sign-in codes and rate limit counters are deleted', async () => {
  const countRows = () =>
    Promise.all(
      [presentTokens, signInCodes, rateLimitCounters].map((table) => server.database.$count(table)),
    );
  await (await createVoucherScenario(server)).createToken();
  await server.anonymous.post('/auth/request-code', { email: createEmail() });
  expect(await countRows()).not.toContain(0);

  await runMaintenanceAt('2027-03-12T06:00:00Z');

  expect(await countRows()).toEqual([0, 0, 0]);
});

test('a scanned token can still be debited after the job', async () => {
  const { owner, createToken } = await createVoucherScenario(server);
  const token = await createToken();
  await owner.post('/redeem/preview', { token });

  await runMaintenanceAt('2027-03-10T15:01:30Z');

  expect((await owner.post('/redeem', { token, amountCents: 100 })).status).toBe(201);
});

test.each([
  ['2027-06-08T15:00:00Z', 1],
  ['2027-06-08T15:00:01Z', 0],
])('at %s a session last used on 10 March leaves %i rows', async (instant, expectedRowCount) => {
  const user = await createUser(server);

  await runMaintenanceAt(instant);

  expect(await server.database.$count(sessions, eq(sessions.userId, user.id))).toBe(expectedRowCount);
});
