import { and, eq, gt, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { definePreparedQuery, runInTransaction } from '../../db/database.ts';
import { rateLimitCounters } from '../../db/schema/auth.ts';
import { ApiError } from '../../errors.ts';
import { computeHmac } from '../../utils/crypto.ts';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

export interface RateLimitCheck {
  limit: RateLimit;
  /** Whose attempts are counted: an e-mail address, an IP address or a user id. */
  subject: string;
}

function getCounterKey(config: Config, { limit, subject }: RateLimitCheck): string {
  return computeHmac(config.AUTH_SECRET, limit.name, subject);
}

const getCounterUpsert = definePreparedQuery((executor) => {
  const { placeholder } = sql;
  const { attemptCount, windowEndsAt } = rateLimitCounters;
  const isNewWindow = sql`${windowEndsAt} <= ${placeholder('now')} or ${attemptCount} = 0`;
  return executor
    .insert(rateLimitCounters)
    .values({
      key: placeholder('key'),
      attemptCount: placeholder('cost'),
      windowEndsAt: placeholder('newWindowEndsAt'),
    })
    .onConflictDoUpdate({
      target: rateLimitCounters.key,
      set: {
        attemptCount: sql`case when ${isNewWindow} then 0 else ${attemptCount} end + excluded.attempt_count`,
        windowEndsAt: sql`case when ${isNewWindow} then excluded.window_ends_at else ${windowEndsAt} end`,
      },
    })
    .returning()
    .prepare('count_attempt');
});

/**
 * Throws `rate_limited` when a limit is already exhausted, and otherwise counts the attempt.
 * A window starts at its first counted attempt.
 *
 * To limit only wrong guesses, check the guess first, pass `isCounted: false` for a right one, and
 * reveal the outcome afterwards. The counter's row lock then orders parallel guesses, so a right
 * one that follows `maxAttempts` wrong ones is refused too.
 */
export async function enforceRateLimits(
  { config, database, clock }: Context,
  checks: RateLimitCheck[],
  { isCounted = true }: { isCounted?: boolean } = {},
): Promise<void> {
  const now = clock.getTime();
  const cost = isCounted ? 1 : 0;

  // A refusal rolls back, so it does not count against the other limits.
  await runInTransaction(database, async (transaction) => {
    let refusal: { limit: RateLimit; retryAfterSeconds: number } | undefined;
    for (const { limit, subject } of checks) {
      const [counter] = await getCounterUpsert(transaction).execute({
        key: getCounterKey(config, { limit, subject }),
        cost,
        now,
        newWindowEndsAt: new Date(now.getTime() + limit.windowSeconds * 1000),
      });
      if (!counter || counter.attemptCount - cost < limit.maxAttempts) continue;

      const retryAfterSeconds = Math.ceil((counter.windowEndsAt.getTime() - now.getTime()) / 1000);
      if (retryAfterSeconds > (refusal?.retryAfterSeconds ?? 0)) refusal = { limit, retryAfterSeconds };
    }

    if (refusal) {
      const { limit, retryAfterSeconds } = refusal;
      const message = `The limit ${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowSeconds} s.`;
      throw new ApiError('rate_limited', { message, retryAfterSeconds });
    }
  });
}

export async function countRemainingAttempts(
  { config, database, clock }: Context,
  check: RateLimitCheck,
): Promise<number> {
  const { key, windowEndsAt } = rateLimitCounters;
  const [counter] = await database
    .select()
    .from(rateLimitCounters)
    .where(and(eq(key, getCounterKey(config, check)), gt(windowEndsAt, clock.getTime())));
  return check.limit.maxAttempts - (counter?.attemptCount ?? 0);
}

/** Uncounts an attempt that had no effect. */
export async function refundAttempt({ config, database }: Context, check: RateLimitCheck): Promise<void> {
  await database
    .update(rateLimitCounters)
    .set({ attemptCount: sql`greatest(${rateLimitCounters.attemptCount} - 1, 0)` })
    .where(eq(rateLimitCounters.key, getCounterKey(config, check)));
}
