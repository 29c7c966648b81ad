import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { definePreparedQuery } from '../db/database.ts';
import { memberships } from '../db/schema/businesses.ts';
import { users, type UserRow } from '../db/schema/users.ts';
import { ApiError } from '../errors.ts';
import { deferJob } from '../jobs/queue.ts';
import {
  countRemainingAttempts,
  enforceRateLimits,
  refundAttempt,
  type RateLimit,
  type RateLimitCheck,
} from '../modules/rate-limits/service.ts';
import type { MailMessage } from './mailer.ts';

const MAILS_TO_UNVERIFIED_ADDRESSES: RateLimit = {
  name: 'mails_to_unverified_addresses',
  maxAttempts: 500,
  windowSeconds: 86_400,
};

/** SMTP's "mailbox unavailable" and "mailbox name not allowed", as nodemailer reports them. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([550, 553]),
});

interface BusinessMail {
  /** The business that caused the e-mail. */
  businessId: string;
  recipient: Pick<UserRow, 'firstSignedInAt'>;
  message: MailMessage;
}

const getOwnerQuery = definePreparedQuery((executor) =>
  executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.businessId, sql.placeholder('businessId')), eq(memberships.role, 'owner')))
    .prepare('select_business_owner'),
);

/** Counted per owner, since anyone can create more businesses. */
async function getDailyLimitCheck({ database }: Context, businessId: string): Promise<RateLimitCheck> {
  const [owner] = await getOwnerQuery(database).execute({ businessId });
  return { limit: MAILS_TO_UNVERIFIED_ADDRESSES, subject: owner?.userId ?? businessId };
}

/** Sends the e-mail of the running `job`, and throws only when a retry can succeed. */
export async function sendJobMail(
  { mailer, logger }: Context,
  job: Job,
  message: MailMessage,
): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    if (!recipientRejectionSchema.safeParse(error).success) throw error;
    logger.warn({ task: job.task_identifier, jobId: job.id }, 'The SMTP server rejected the recipient');
  }
}

/**
 * Sends the e-mail of the running `job`. If the recipient never signed in and the owner's daily
 * limit is exhausted, queues the job again for the end of the limit's window instead.
 */
export async function sendOrDeferMail(
  context: Context,
  job: Job,
  { businessId, recipient, message }: BusinessMail,
): Promise<void> {
  if (recipient.firstSignedInAt !== null) return sendJobMail(context, job, message);

  const check = await getDailyLimitCheck(context, businessId);
  try {
    await enforceRateLimits(context, [check]);
  } catch (error) {
    const retryAfterSeconds = error instanceof ApiError ? error.details?.retryAfterSeconds : undefined;
    if (retryAfterSeconds === undefined) throw error;
    return deferJob(context.database, job, retryAfterSeconds);
  }

  try {
    await sendJobMail(context, job, message);
  } catch (error) {
    await refundAttempt(context, check);
    throw error;
  }
}

/** How many e-mails the daily limit would defer if `businessId` now sent one per entry of `emails`. */
export async function countDeferredMails(
  context: Context,
  businessId: string,
  emails: string[],
): Promise<number> {
  const exemptUsers = await context.database
    .select({ email: users.email })
    .from(users)
    .where(
      and(
        sql`${users.email} = any(${sql.param(emails)}::text[])`,
        or(isNotNull(users.firstSignedInAt), eq(users.emailNotificationsEnabled, false)),
      ),
    );
  const exemptEmails = new Set(exemptUsers.map((user) => user.email));
  const limitedMailCount = emails.filter((email) => !exemptEmails.has(email)).length;

  const check = await getDailyLimitCheck(context, businessId);
  return Math.max(0, limitedMailCount - (await countRemainingAttempts(context, check)));
}
