import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/context.ts';
import { createDatabase } from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';
import { createDevConfig } from './config.ts';
import { readDatabaseUrl } from './databases.ts';
import { createMemoryMailer } from './memory-mailer.ts';

// The pool connects on the first query, and building the app makes none.
const config = createDevConfig(readDatabaseUrl());
const logger = createLogger('silent');
const database = createDatabase(config.DATABASE_URL, logger);
const app = await buildApp({ config, logger, database, mailer: createMemoryMailer(), clock: systemClock });
await app.ready();
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
