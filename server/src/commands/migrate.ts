import { parseDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';

await migrateDatabase(parseDatabaseUrl(process.env));
process.stdout.write('The database is up to date.\n');
