import { addSeconds } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { presentTokens, vouchers } from '../../db/schema/vouchers.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import { generateToken, hashToken } from '../../utils/crypto.ts';
import { findPresentationError, SCANNED_TOKEN_LIFETIME_SECONDS, TOKEN_LIFETIME_SECONDS } from './rules.ts';
import type { PresentToken } from './schemas.ts';

/** Earlier tokens of the voucher stay valid to their own end. */
export async function createPresentToken(
  { database, clock }: Context,
  userId: string,
  voucherId: string,
): Promise<PresentToken> {
  const now = clock.getTime();
  const [row] = await database
    .select()
    .from(vouchers)
    .where(and(eq(vouchers.id, voucherId), eq(vouchers.customerUserId, userId)));
  const voucher = requireRecord(row);
  const errorCode = findPresentationError(voucher, now);
  if (errorCode) throw new ApiError(errorCode);

  const token = generateToken();
  const expiresAt = addSeconds(now, TOKEN_LIFETIME_SECONDS);
  await database.insert(presentTokens).values({
    tokenHash: hashToken(token),
    businessId: voucher.businessId,
    voucherId,
    expiresAt,
    redeemableUntil: expiresAt,
  });
  return { token, expiresAt: expiresAt.toISOString(), expiresInSeconds: TOKEN_LIFETIME_SECONDS };
}

/** Only the first scan extends the token. */
export async function markTokenScanned(executor: Executor, tokenHash: string, now: Date): Promise<void> {
  await executor
    .update(presentTokens)
    .set({ scannedAt: now, redeemableUntil: addSeconds(now, SCANNED_TOKEN_LIFETIME_SECONDS) })
    .where(and(eq(presentTokens.tokenHash, tokenHash), isNull(presentTokens.scannedAt)));
}
