import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../errors.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database, or one of its open transactions. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 16;
// Both are well inside the app's 10 s request timeout.
const CONNECTION_TIMEOUT_MS = 2_000;
const STATEMENT_TIMEOUT_MS = 4_000;

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    ...poolOptions,
  });
  // An unhandled 'error' event ends the process. The pool listens to idle clients only.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Replaces `database.transaction`, which leaks its pool slot when BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ApiError('service_unavailable', { cause });
  });
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(operation);
  } finally {
    client.release();
  }
}

/** Returns a getter that calls `prepare` once per executor. For queries on hot paths. */
export function definePreparedQuery<Query>(
  prepare: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepare(executor);
    queries.set(executor, query);
    return query;
  };
}

/** The row of a statement that always returns one, such as an INSERT or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
