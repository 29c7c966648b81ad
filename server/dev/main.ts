import cors from '@fastify/cors';
import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/context.ts';
import { createDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';
import { createHttpPaymentProvider } from '../src/modules/purchases/provider.ts';
import { serveApp } from '../src/serve.ts';
import { createDevConfig } from './config.ts';
import {
  createDatabaseIfMissing,
  DatabaseSetupError,
  getDatabaseName,
  readDatabaseUrl,
} from './databases.ts';
import { registerInbox } from './inbox.ts';
import { createMemoryMailer } from './memory-mailer.ts';
import { startDevPaymentProvider } from './payment-provider.ts';
import { TEST_LOGINS } from './seed/people.ts';
import { seedDatabaseIfEmpty } from './seed/seed.ts';

const databaseUrl = readDatabaseUrl();
try {
  await createDatabaseIfMissing(getDatabaseName(databaseUrl));
} catch (error) {
  if (!(error instanceof DatabaseSetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
await migrateDatabase(databaseUrl);

// Listens on the local network by default, so that a phone can reach it.
const { HOST = '0.0.0.0', PORT = '3000' } = process.env;
const fakeProvider = await startDevPaymentProvider(HOST, Number(PORT));
const config = createDevConfig(databaseUrl, {
  ...fakeProvider.environment,
  HOST,
  PORT,
  PUBLIC_URL: `http://localhost:${PORT}`,
});
const logger = createLogger('warn');
const mailer = createMemoryMailer(({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`));
const context = {
  config,
  logger,
  mailer,
  database: createDatabase(databaseUrl, logger),
  paymentProvider: createHttpPaymentProvider(config),
  clock: systemClock,
};
await seedDatabaseIfEmpty(context);

const app = await buildApp(context);
await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
// Access control refuses a request before the CORS hook runs, and a browser would hide that answer.
app.addHook('onSend', async (_request, reply) => {
  if ([401, 403].includes(reply.statusCode)) reply.header('access-control-allow-origin', '*');
});
await registerInbox(app, mailer);
app.addHook('onClose', () => fakeProvider.app.close());
await serveApp(app);

console.log(`API:       ${config.PUBLIC_URL}`);
console.log(`Dev inbox: ${config.PUBLIC_URL}/dev/inbox`);
console.log(`Payments:  a fake provider at ${config.PAYMENT_PROVIDER_URL} serves the payment links`);
console.log('Test logins (the sign-in code is printed here and shown in the dev inbox):');
for (const { email, description } of TEST_LOGINS) console.log(`  ${email.padEnd(22)}${description}`);
