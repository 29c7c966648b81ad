import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}

const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => url.startsWith('https:') || isLoopbackUrl(url),
    'must be https unless the host is loopback',
  );

const portSchema = z.coerce.number().int().min(0).max(65_535);

const proxyRangeSchema = z
  .union([z.cidrv4(), z.cidrv6()], 'must be a CIDR range')
  .refine((range) => !range.endsWith('/0'), 'must not trust every address');

const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const environmentSchema = databaseEnvironmentSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    PUBLIC_URL: secureUrlSchema,
    AUTH_SECRET: z.string().min(32),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./ })
      .refine((url) => !/%(?![0-9a-f]{2})/i.test(url), 'must have % encoded as %25'),
    MAIL_FROM: z.string().includes('@'),
    TRUSTED_PROXIES: z
      .string()
      .default('127.0.0.0/8,::1/128')
      .transform((list) => list.split(',').map((range) => range.trim()))
      .pipe(z.array(proxyRangeSchema)),
    APP_STORE_URL: secureUrlSchema.optional(),
    PLAY_STORE_URL: secureUrlSchema.optional(),
    PAYMENT_PROVIDER_URL: secureUrlSchema.optional(),
    PAYMENT_PROVIDER_API_KEY: z.string().optional(),
    PAYMENT_WEBHOOK_SECRET: z
      .string()
      .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and at least 24 bytes in base64')
      .optional(),
  })
  .refine(
    (variables) => {
      const values = [
        variables.PAYMENT_PROVIDER_URL,
        variables.PAYMENT_PROVIDER_API_KEY,
        variables.PAYMENT_WEBHOOK_SECRET,
      ];
      return values.every(Boolean) || !values.some(Boolean);
    },
    {
      path: ['PAYMENT_PROVIDER_URL'],
      error: 'must be set together with PAYMENT_PROVIDER_API_KEY and PAYMENT_WEBHOOK_SECRET',
    },
  );

export type Config = z.output<typeof environmentSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

/** Throws an error that names each missing or unsafe variable, without its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
