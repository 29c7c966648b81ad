import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gte } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context.ts';
import { signInCodes } from '../../db/schema/auth.ts';
import type { Locale } from '../../db/schema/users.ts';
import { ApiError } from '../../errors.ts';
import { composeMail } from '../../mail/layout.ts';
import { computeHmac } from '../../utils/crypto.ts';
import { enforceRateLimits, type RateLimit } from '../rate-limits/service.ts';
import { SIGN_IN_CODE_MAILS } from './mail.ts';

const CODE_LIFETIME_MINUTES = 10;

const REQUESTS_PER_EMAIL: RateLimit = { name: 'code_requests_per_email', maxAttempts: 5, windowSeconds: 900 };
const REQUESTS_PER_IP: RateLimit = { name: 'code_requests_per_ip', maxAttempts: 300, windowSeconds: 900 };
const WRONG_CODES: RateLimit = { name: 'wrong_sign_in_codes', maxAttempts: 5, windowSeconds: 900 };
const WRONG_CODES_PER_DAY: RateLimit = {
  name: 'wrong_sign_in_codes_per_day',
  maxAttempts: 20,
  windowSeconds: 86_400,
};

/** An IPv6 subscriber holds a whole /64, so its addresses share one counter. */
function getSubscriberAddress(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function hashCredentials(
  { config }: Context,
  email: string,
  code: string,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: computeHmac(config.AUTH_SECRET, 'sign_in_email', email),
    codeHash: computeHmac(config.AUTH_SECRET, 'sign_in_code', email, code),
  };
}

/** Replaces the address's previous code. Reads no account, so the reply cannot reveal one. */
export async function sendSignInCode(
  context: Context,
  { email, locale, ipAddress }: { email: string; locale: Locale; ipAddress: string },
): Promise<void> {
  await enforceRateLimits(context, [
    { limit: REQUESTS_PER_EMAIL, subject: email },
    { limit: REQUESTS_PER_IP, subject: getSubscriberAddress(ipAddress) },
  ]);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    ...hashCredentials(context, email, code),
    expiresAt: addMinutes(context.clock.getTime(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  const message = composeMail(email, locale, SIGN_IN_CODE_MAILS[locale](code, CODE_LIFETIME_MINUTES));
  await context.mailer.sendMail(message).catch((cause: unknown) => {
    throw new ApiError('service_unavailable', {
      message: 'The SMTP server did not accept the sign-in code.',
      reason: 'email_not_sent',
      cause,
    });
  });
}

/** Resolves once for a right code; otherwise throws `invalid_sign_in_code` or `rate_limited`. */
export async function consumeSignInCode(context: Context, email: string, code: string): Promise<void> {
  const { emailHash, codeHash } = hashCredentials(context, email, code);
  const isMatch = and(
    eq(signInCodes.emailHash, emailHash),
    eq(signInCodes.codeHash, codeHash),
    gte(signInCodes.expiresAt, context.clock.getTime()),
  );

  const isRightCode = (await context.database.$count(signInCodes, isMatch)) > 0;
  const checks = [WRONG_CODES, WRONG_CODES_PER_DAY].map((limit) => ({ limit, subject: email }));
  await enforceRateLimits(context, checks, { isCounted: !isRightCode });

  const consumedRows = await context.database.delete(signInCodes).where(isMatch).returning();
  if (consumedRows.length === 0) throw new ApiError('invalid_sign_in_code');
}
