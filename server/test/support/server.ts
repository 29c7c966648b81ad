import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach } from 'vitest';
import { createDevConfig } from '../../dev/config.ts';
import { createManualClock } from '../../dev/manual-clock.ts';
import { createMemoryMailer } from '../../dev/memory-mailer.ts';
import { buildApp } from '../../src/app.ts';
import { createDatabase } from '../../src/db/database.ts';
import { enqueueJobs } from '../../src/jobs/queue.ts';
import { createRunnerOptions } from '../../src/jobs/worker.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestDatabase } from './database.ts';

/** Wednesday, 12:00 in São Paulo. */
export const START_TIME = '2027-03-10T15:00:00.000Z';

/** Sends requests into the app with `headers`. Each method resolves to `{status, body, headers}`. */
export function createClient(app, headers = {}) {
  const sendRequest = async (method, url, payload, extraHeaders) => {
    const response = await app.inject({ method, url, payload, headers: { ...headers, ...extraHeaders } });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  };
  return {
    headers,
    sendRequest,
    get: (url) => sendRequest('GET', url),
    post: (url, body, extraHeaders) => sendRequest('POST', url, body, extraHeaders),
    patch: (url, body) => sendRequest('PATCH', url, body),
    delete: (url) => sendRequest('DELETE', url),
  };
}

/**
 * Builds the real app on a database of its own, for one test file. Tests share the database and
 * stay independent by creating their own users. The clock returns to START_TIME before each test.
 */
export async function startTestServer({ environment = {}, ...contextOverrides } = {}) {
  const testDatabase = await createTestDatabase();
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const context = {
    config: createDevConfig(testDatabase.url, environment),
    // Without the production timeouts, which a busy test machine can exceed.
    database: createDatabase(testDatabase.url, logger, { connectionTimeoutMillis: 0, statement_timeout: 0 }),
    mailer: createMemoryMailer(),
    clock: createManualClock(START_TIME),
    logger,
    ...contextOverrides,
  };
  const app = await buildApp(context);

  beforeEach(() => context.clock.setTime(START_TIME));
  afterAll(async () => {
    await app.close();
    await context.database.$client.end();
    await testDatabase.drop();
  });

  /** Runs every job that is due, and those that they queue. */
  const runJobs = () => runOnce(createRunnerOptions(context));
  return {
    ...context,
    context,
    app,
    logLines,
    anonymous: createClient(app),
    runJobs,
    async runTask(name, payload = {}) {
      await enqueueJobs(context.database, name, [payload]);
      await runJobs();
    },
  };
}
