import { parseConfig, type Config } from '../src/config.ts';

/** A valid configuration for development and tests, in which SMTP is not used. */
export function createDevConfig(databaseUrl: string, overrides: NodeJS.ProcessEnv = {}): Config {
  return parseConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost:3000',
    AUTH_SECRET: 'development-secret-that-protects-nothing',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'Valinho <valinho@example.com>',
    ...overrides,
  });
}
