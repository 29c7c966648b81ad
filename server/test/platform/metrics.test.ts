import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startMetricsServer } from '../../src/plugins/metrics.ts';
import { createVoucherScenario, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer({ environment: { METRICS_PORT: '0' } });
const metricsServer = await startMetricsServer(server.app, 0);
afterAll(() => metricsServer.close());
const { voucher, redeem } = await createVoucherScenario(server);

async function scrapeMetrics() {
  return (await fetch(`${metricsServer.listeningOrigin}/metrics`)).text();
}

test('the API does not serve metrics', async () => {
  expectError(await server.anonymous.get('/metrics'), 404, 'not_found');
});

test('the metrics server listens on loopback by default', () => {
  expect(metricsServer.addresses()).toMatchObject([{ address: '127.0.0.1' }]);
});

test('requests are counted by route pattern and status', async () => {
  await redeem(100);

  const metricsText = await scrapeMetrics();

  expect(metricsText).toContain(
    'http_request_duration_seconds_count{method="POST",route="/redeem",status_code="201"} 1',
  );
  expect(metricsText).not.toContain(voucher.id);
});

test('the pool and the job queue are reported', async () => {
  const metricsText = await scrapeMetrics();

  expect(metricsText).toContain('valinho_database_connections{state="waiting"} 0');
  expect(metricsText).toContain('valinho_jobs{state="due"} 1');
});

test('a failing job query leaves the other metrics', async () => {
  await server.database.execute('alter schema graphile_worker rename to renamed_queue');
  onTestFinished(() => server.database.execute('alter schema renamed_queue rename to graphile_worker'));

  const metricsText = await scrapeMetrics();

  expect(metricsText).toContain('process_resident_memory_bytes');
  expect(metricsText).not.toContain('valinho_jobs{');
});
