import { and, eq, isNotNull } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { users, type Locale } from '../../db/schema/users.ts';
import { sendJobMail } from '../../mail/delivery.ts';
import { MAIL_FORMATS } from '../../mail/formats.ts';
import { composeMail, DEFAULT_LOCALE } from '../../mail/layout.ts';
import { DELETION_TEXTS } from './deletion-texts.ts';
import { previewDeletion } from './deletion.ts';
import type { DeletionPreview } from './schemas.ts';

/** A user has no time zone, so the deadline is given in Brasília time and names it. */
const DEADLINE_TIMEZONE = 'America/Sao_Paulo';

/** The paragraphs that the e-mail and the public page share. */
export function describePendingDeletion(
  { erasureDueAt, balanceCents }: DeletionPreview,
  locale: Locale,
): string[] {
  const texts = DELETION_TEXTS[locale];
  const formats = MAIL_FORMATS[locale];
  return [
    texts.describeErasure(formats.formatInstant(new Date(erasureDueAt), DEADLINE_TIMEZONE)),
    ...(balanceCents > 0 ? [texts.describeLoss(formats.formatMoney(balanceCents))] : []),
    texts.withdrawalInstruction,
  ];
}

/** Ignores `emailNotificationsEnabled`: this e-mail is how a user learns of a request that is not theirs. */
export async function sendDeletionNotice(context: Context, job: Job, userId: string): Promise<void> {
  const [user] = await context.database
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)));
  if (!user?.email) return;

  const locale = user.locale ?? DEFAULT_LOCALE;
  const message = composeMail(user.email, locale, {
    subject: DELETION_TEXTS[locale].mailSubject,
    heading: DELETION_TEXTS[locale].pendingHeading,
    paragraphs: describePendingDeletion(await previewDeletion(context, userId), locale),
  });
  await sendJobMail(context, job, message);
}
