import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, runInTransaction } from '../../src/db/database.ts';
import { isTransientDatabaseError } from '../../src/db/errors.ts';
import { users } from '../../src/db/schema/users.ts';
import { createEmail } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const { config, database, clock, logger } = await startTestServer();

test('an error rolls the transaction back and reaches the caller', async () => {
  const email = createEmail();

  const result = runInTransaction(database, async (transaction) => {
    await transaction.insert(users).values({ email, createdAt: clock.getTime() });
    throw new Error('Refused');
  });

  await expect(result).rejects.toThrow('Refused');
  expect(await database.$count(users, eq(users.email, email))).toBe(0);
});

test('a connection that is lost in a transaction gives a transient error and frees its pool slot', async () => {
  const error = await runInTransaction(database, (transaction) =>
    transaction.execute('select pg_terminate_backend(pg_backend_pid())'),
  ).catch((cause) => cause);

  expect(isTransientDatabaseError(error)).toBe(true);
  expect(database.$client.totalCount).toBe(database.$client.idleCount);
});

test('a write to a read-only standby is a transient error', async () => {
  const error = await runInTransaction(database, async (transaction) => {
    await transaction.execute('set transaction read only');
    await transaction.delete(users);
  }).catch((cause) => cause);

  expect(isTransientDatabaseError(error)).toBe(true);
});

test('a faulty statement is not a transient error', async () => {
  const error = await database.execute('select 1 / 0').catch((cause) => cause);

  expect(isTransientDatabaseError(error)).toBe(false);
});

test("statementTimeoutMs lets a transaction outlast the pool's timeouts", async () => {
  const shortTimeoutDatabase = createDatabase(config.DATABASE_URL, logger, {
    connectionTimeoutMillis: 0,
    statement_timeout: 1000,
  });
  onTestFinished(() => shortTimeoutDatabase.$client.end());

  const result = await runInTransaction(
    shortTimeoutDatabase,
    (transaction) => transaction.execute('select pg_sleep(1.5)'),
    { statementTimeoutMs: 60_000 },
  );

  expect(result.rowCount).toBe(1);
});
