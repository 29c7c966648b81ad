import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

/** Migrates one template database, which each test file clones. */
export default async function setUpTemplateDatabase(project) {
  const templateName = `valinho_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getSiblingDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
