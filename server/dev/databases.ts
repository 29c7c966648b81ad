import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/valinho_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

/** `DATABASE_URL` from the environment, else from `server/.env`, else the default. */
export function readDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The URL of another database on the same PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(readDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** A problem with the developer's PostgreSQL, whose message is one line with the remedy. */
export class DatabaseSetupError extends Error {}

function describeSetupError(error: unknown): unknown {
  const { host, username } = new URL(readDatabaseUrl());
  const remedy = 'set DATABASE_URL in server/.env (see server/.env.example).';
  if (!(error instanceof pg.DatabaseError)) {
    return new DatabaseSetupError(`No PostgreSQL server answers at ${host}. Start it, or ${remedy}`);
  }
  if (error.code?.startsWith('28')) {
    return new DatabaseSetupError(
      `PostgreSQL at ${host} refused the credentials of "${username}". Correct them: ${remedy}`,
    );
  }
  if (error.code === '42501') {
    return new DatabaseSetupError(
      `The role "${username}" cannot create databases. Run: ALTER ROLE "${username}" CREATEDB;`,
    );
  }
  return error;
}

export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getSiblingDatabaseUrl('postgres') });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw describeSetupError(error);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template1',
): Promise<void> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
