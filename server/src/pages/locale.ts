import type { FastifyRequest } from 'fastify';
import type { Locale } from '../db/schema/users.ts';
import { DEFAULT_LOCALE } from '../mail/layout.ts';

/** The first supported language in `Accept-Language`, which browsers list in order of preference. */
export function getBrowserLocale(request: FastifyRequest): Locale {
  const language = /(?:^|,)\s*(en|pt)\b/i.exec(request.headers['accept-language'] ?? '')?.[1];
  return language?.toLowerCase() === 'en' ? 'en' : DEFAULT_LOCALE;
}
