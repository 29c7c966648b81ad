import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
  runAdminQuery,
} from '../../dev/databases.ts';

/** A migrated, empty database whose time zone differs from the businesses' and the process's. */
export async function createTestDatabase() {
  const name = `${inject('templateName')}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(name, inject('templateName'));
  await runAdminQuery(`alter database ${name} set timezone to 'Pacific/Kiritimati'`);
  return { name, url: getSiblingDatabaseUrl(name), drop: () => dropDatabase(name) };
}
