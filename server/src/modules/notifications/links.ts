import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import { computeHmac } from '../../utils/crypto.ts';
import { idSchema } from '../../utils/schemas.ts';

export const DOWNLOAD_PATH = '/app';
export const UNSUBSCRIBE_PATH = '/unsubscribe';

const unsubscribeQuerySchema = z.object({ user: idSchema, signature: z.base64url().length(43) });

/** Keeps any path prefix of `PUBLIC_URL`. */
function getPublicUrl(config: Config, path: string): string {
  return config.PUBLIC_URL.replace(/\/$/, '') + path;
}

function signUserId(config: Config, userId: string): string {
  return computeHmac(config.AUTH_SECRET, 'unsubscribe', userId);
}

export function getDownloadUrl(config: Config): string {
  return getPublicUrl(config, DOWNLOAD_PATH);
}

/** The link does not expire, and allows nothing but unsubscribing. */
export function getUnsubscribeUrl(config: Config, userId: string): string {
  const query = new URLSearchParams({ user: userId, signature: signUserId(config, userId) });
  return `${getPublicUrl(config, UNSUBSCRIBE_PATH)}?${query}`;
}

/** Returns the user id of an unsubscribe link's `query`, or null when its signature is invalid. */
export function verifyUnsubscribeQuery(config: Config, query: unknown): string | null {
  const { data } = unsubscribeQuerySchema.safeParse(query);
  if (!data) return null;
  const expectedSignature = signUserId(config, data.user);
  return timingSafeEqual(Buffer.from(data.signature), Buffer.from(expectedSignature)) ? data.user : null;
}
