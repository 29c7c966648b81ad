import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dropDatabase, getSiblingDatabaseUrl } from './databases.ts';

// Runs the development entry on a database that exists only for this run. For end-to-end tests.

const databaseName = `valinho_e2e_${process.env.PORT}`;
await dropDatabase(databaseName);

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  env: { ...process.env, DATABASE_URL: getSiblingDatabaseUrl(databaseName) },
  stdio: 'inherit',
});
// The signal goes to the whole process group. This process outlives the server to drop the database.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
await once(server, 'exit');
await dropDatabase(databaseName);
