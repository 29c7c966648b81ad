import { buildApp } from './app.ts';
import { parseConfig } from './config.ts';
import { systemClock } from './context.ts';
import { createDatabase } from './db/database.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createHttpPaymentProvider } from './modules/purchases/provider.ts';
import { serveApp } from './serve.ts';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);

const app = await buildApp({
  config,
  logger,
  database: createDatabase(config.DATABASE_URL, logger),
  mailer: createSmtpMailer(config),
  paymentProvider: createHttpPaymentProvider(config),
  clock: systemClock,
});
await serveApp(app);
