import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../errors.ts';
import { isTransientDatabaseError } from './errors.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database, or one of its open transactions. */
export type Executor = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;

const POOL_SIZE = 16;
// Both are well inside the app's 10 s request timeout.
const CONNECTION_TIMEOUT_MS = 2_000;
const STATEMENT_TIMEOUT_MS = 4_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

function deriveTimeouts(statementTimeoutMs: number) {
  return {
    statement_timeout: statementTimeoutMs,
    // Client-side, for a hung connection on which PostgreSQL's own timeout error never arrives.
    query_timeout: statementTimeoutMs * 1.25,
    // Releases the locks of an instance that hangs or loses its network inside a transaction.
    idle_in_transaction_session_timeout: statementTimeoutMs * 2,
  } satisfies pg.PoolConfig;
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...deriveTimeouts(Number(poolOptions.statement_timeout ?? STATEMENT_TIMEOUT_MS)),
    // Compiling a query takes longer than any of these queries runs.
    options: '-c jit=off',
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...poolOptions,
  });
  // An unhandled 'error' event ends the process. The pool listens to idle clients only.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** pg takes a `query_timeout` with each query, but Drizzle has no option that passes one. */
function overrideQueryTimeout(client: pg.PoolClient, statementTimeoutMs: number): pg.PoolClient {
  const { query_timeout } = deriveTimeouts(statementTimeoutMs);
  const query = (config: pg.QueryConfig, values: unknown[]) =>
    client.query({ ...config, query_timeout } as pg.QueryConfig, values);
  return { query } as pg.PoolClient;
}

/** One per connection, so that its prepared queries outlive a transaction. */
const clientExecutors = new WeakMap<pg.PoolClient, Executor>();

function getClientExecutor(client: pg.PoolClient): Executor {
  const executor = clientExecutors.get(client) ?? drizzle({ client, casing: 'snake_case' });
  clientExecutors.set(client, executor);
  return executor;
}

async function rollBackTransaction(client: pg.PoolClient): Promise<boolean> {
  try {
    await client.query('rollback');
    return true;
  } catch {
    return false;
  }
}

/**
 * Replaces `database.transaction`, which leaks its pool slot when BEGIN fails, and which waits for
 * ROLLBACK on a hung connection and then returns that connection to the pool.
 * `statementTimeoutMs` replaces the pool's timeout, for the rare request that needs longer.
 */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
  { statementTimeoutMs }: { statementTimeoutMs?: number } = {},
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ApiError('service_unavailable', { cause });
  });
  const transaction = getClientExecutor(
    statementTimeoutMs ? overrideQueryTimeout(client, statementTimeoutMs) : client,
  );
  let isClientReusable = true;
  try {
    await transaction.execute(sql`begin`);
    if (statementTimeoutMs) {
      await transaction.execute(sql`select set_config('statement_timeout', ${statementTimeoutMs}, true)`);
    }
    const result = await operation(transaction);
    await transaction.execute(sql`commit`);
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back too.
    isClientReusable = !isTransientDatabaseError(error) && (await rollBackTransaction(client));
    throw error;
  } finally {
    client.release(!isClientReusable);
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
