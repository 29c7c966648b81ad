import { and, eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { composeMail, DEFAULT_LOCALE } from '../../mail/layout.ts';
import { INVITATION_MAILS } from './mail.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_invitation_mail: { membershipId: string };
    }
  }
}

export function createMemberTasks({ database, mailer }: Context): TaskList {
  return {
    /** Sends nothing if the invitation was answered or revoked while the job waited. */
    async send_invitation_mail({ membershipId }) {
      const [invitation] = await database
        .select({ user: users, businessName: businesses.name, permissions: memberships.permissions })
        .from(memberships)
        .innerJoin(businesses, eq(businesses.id, memberships.businessId))
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.id, membershipId), eq(memberships.status, 'invited')));
      const email = invitation?.user.email;
      if (!email) return;

      const locale = invitation.user.locale ?? DEFAULT_LOCALE;
      await mailer.sendMail(composeMail(email, locale, INVITATION_MAILS[locale]({ ...invitation, email })));
    },
  };
}
