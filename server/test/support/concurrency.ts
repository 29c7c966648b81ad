import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

export function runInParallel(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

export async function runInSequence(count, operation) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await operation(index));
  return results;
}

/** A response's error code, or `success`. */
export function getOutcome({ status, body }) {
  return status >= 200 && status < 300 ? 'success' : body.code;
}

export function countOutcomes(responses) {
  const counts = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Polls until `condition` returns a truthy value, and returns that value. */
export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 50_000, interval: 20 });
}

/** Runs `statement` in a transaction that stays open, so that a test can stop requests at its lock. */
export async function holdLock(server, statement, values = []) {
  const client = new pg.Client({ connectionString: server.config.DATABASE_URL });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);

  const countBlockedQueries = async () => {
    const { rowCount } = await server.database.$client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  };
  return {
    waitForBlockedQueries: (queryCount = 1) =>
      waitUntil(async () => (await countBlockedQueries()) >= queryCount),
    release: () => client.query('commit'),
  };
}

export function holdVoucherLock(server, voucherId) {
  return holdLock(server, 'select from vouchers where id = $1 for update', [voucherId]);
}
