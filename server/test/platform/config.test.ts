import { expect, test } from 'vitest';
import { parseConfig, parseDatabaseUrl } from '../../src/config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://valinho:password@db.example.com/valinho',
  PUBLIC_URL: 'https://api.example.com',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Valinho <valinho@example.com>',
};
const PAYMENT_VARIABLES = {
  PAYMENT_PROVIDER_URL: 'https://payments.example.com',
  PAYMENT_PROVIDER_API_KEY: 'api-key',
  PAYMENT_WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
};

function parseWith(variables) {
  return () => parseConfig({ ...REQUIRED_VARIABLES, ...variables });
}

test('the defaults expose nothing beyond loopback', () => {
  const config = parseConfig(REQUIRED_VARIABLES);

  expect(config).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: ['127.0.0.0/8', '::1/128'],
  });
  expect(config.METRICS_PORT).toBeUndefined();
});

test.each(Object.keys(REQUIRED_VARIABLES))('%s has no default', (name) => {
  expect(parseWith({ [name]: undefined })).toThrow(name);
});

test('an empty variable counts as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '', PAYMENT_PROVIDER_URL: '' }).PORT).toBe(3000);
});

test.each([
  ['AUTH_SECRET', 'a'.repeat(31)],
  ['DATABASE_URL', 'mysql://db.example.com/valinho'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['PUBLIC_URL', 'api.example.com'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['SMTP_URL', 'smtp:mail.example.com'],
  ['SMTP_URL', 'smtp://user:100%@mail.example.com'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PAYMENT_PROVIDER_URL', 'http://payments.example.com'],
  ['PAYMENT_WEBHOOK_SECRET', 'whsec_c2hvcnQ='],
])('%s=%s is refused by name', (name, value) => {
  expect(parseWith({ ...PAYMENT_VARIABLES, [name]: value })).toThrow(name);
});

test.each(['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000'])(
  'PUBLIC_URL may be %s',
  (url) => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: url }).PUBLIC_URL).toBe(url);
  },
);

test.each(Object.keys(PAYMENT_VARIABLES))('the payment variables are refused without %s', (name) => {
  expect(parseWith({ ...PAYMENT_VARIABLES, [name]: undefined })).toThrow('must be set together');
});

test('the error does not repeat the value', () => {
  expect(parseWith({ AUTH_SECRET: 'hunter2', DATABASE_URL: 'mysql://user:hunter2@db' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('commands need only DATABASE_URL', () => {
  const { DATABASE_URL } = REQUIRED_VARIABLES;

  expect(parseDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});
