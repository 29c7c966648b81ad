import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PaymentProvider } from './modules/purchases/provider.ts';

export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

/** Everything that routes and jobs depend on. An entry point creates it. */
export interface Context {
  config: Config;
  database: Database;
  mailer: Mailer;
  /** Absent when no provider is configured: payment links are then unavailable. */
  paymentProvider?: PaymentProvider | undefined;
  clock: Clock;
  logger: Logger;
}
