import { expect, onTestFinished, test, vi } from 'vitest';
import { getDatabaseName, runAdminQuery } from '../../dev/databases.ts';
import { startJobWorker } from '../../src/jobs/worker.ts';
import { createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
const databaseName = getDatabaseName(server.config.DATABASE_URL);
const WAIT_OPTIONS = { timeout: 30_000 };

async function disconnectDatabase() {
  await runAdminQuery(`alter database ${databaseName} allow_connections false`);
  await runAdminQuery('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
}

test('the worker resumes after the database failed at the end of a job', async () => {
  await createVoucherScenario(server);
  const sendMail = vi.fn().mockImplementationOnce(disconnectDatabase);
  const worker = startJobWorker({ ...server.context, mailer: { sendMail } });
  onTestFinished(() => worker.stop());
  await vi.waitUntil(() => server.logLines.join('').includes('Job runner failed'), WAIT_OPTIONS);

  await runAdminQuery(`alter database ${databaseName} allow_connections true`);
  const { customer } = await createVoucherScenario(server);

  await vi.waitFor(
    () => expect(sendMail).toHaveBeenCalledWith(expect.objectContaining({ to: customer.email })),
    WAIT_OPTIONS,
  );
}, 90_000);
