import { and, eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { sendOrDeferMail } from '../../mail/delivery.ts';
import { composeMail, DEFAULT_LOCALE } from '../../mail/layout.ts';
import { getDownloadUrl, getUnsubscribeUrl } from '../notifications/links.ts';
import { CUSTOMER_MAIL_TEXTS } from '../notifications/mail.ts';
import { INVITATION_MAILS } from './mail.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_invitation_mail: { membershipId: string };
    }
  }
}

export function createMemberTasks(context: Context): TaskList {
  return {
    /** Sends nothing if the invitation was answered or revoked while the job waited. */
    async send_invitation_mail({ membershipId }, { job }) {
      const [invitation] = await context.database
        .select({
          recipient: users,
          businessId: businesses.id,
          businessName: businesses.name,
          permissions: memberships.permissions,
        })
        .from(memberships)
        .innerJoin(businesses, eq(businesses.id, memberships.businessId))
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.id, membershipId), eq(memberships.status, 'invited')));
      const email = invitation?.recipient.email;
      if (!email || !invitation.recipient.emailNotificationsEnabled) return;

      const locale = invitation.recipient.locale ?? DEFAULT_LOCALE;
      const { openAppLabel, unsubscribeLabel } = CUSTOMER_MAIL_TEXTS[locale];
      const message = composeMail(email, locale, {
        ...INVITATION_MAILS[locale]({ ...invitation, email }),
        action: { label: openAppLabel, url: getDownloadUrl(context.config) },
        unsubscribe: {
          label: unsubscribeLabel,
          url: getUnsubscribeUrl(context.config, invitation.recipient.id),
        },
      });
      await sendOrDeferMail(context, job, { ...invitation, message });
    },
  };
}
