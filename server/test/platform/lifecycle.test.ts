import { expect, test } from 'vitest';
import { holdVoucherLock, waitUntil } from '../support/concurrency.ts';
import { spawnScript, startDeployment } from '../support/processes.ts';

const { server, startInstance, createScenario } = await startDeployment();

test('an invalid configuration stops the server with the name of the variable', async () => {
  const { exitCode, outputLines } = spawnScript('src/main.ts', { AUTH_SECRET: 'short' });

  expect(await exitCode).toBe(1);
  expect(outputLines.join('\n')).toContain('AUTH_SECRET: Too small');
});

test('SIGTERM lets a debit in progress finish, and then exits cleanly', async () => {
  const { owner, voucher, createToken } = await createScenario();
  const instance = await startInstance();
  const cashier = instance.createClient(owner);
  const token = await createToken();
  const lock = await holdVoucherLock(server, voucher.id);
  const debit = cashier.post('/redeem', { token, amountCents: 100 });
  await lock.waitForBlockedQueries();

  const exitCode = instance.stop('SIGTERM');
  await waitUntil(async () => (await cashier.get('/health')).status === 0);
  await lock.release();

  expect((await debit).status).toBe(201);
  expect(await exitCode).toBe(0);
});
