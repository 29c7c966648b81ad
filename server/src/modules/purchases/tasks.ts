import { eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { getOnlyRow } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { users } from '../../db/schema/users.ts';
import { sendJobMail } from '../../mail/delivery.ts';
import { composeMail, DEFAULT_LOCALE } from '../../mail/layout.ts';
import { PIX_KEY_CHANGE_MAILS } from './mail.ts';
import { serializePixSettings } from './pix.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_pix_key_change_mail: { businessId: string; userId: string };
    }
  }
}

export function createPurchaseTasks(context: Context): TaskList {
  const { database } = context;
  return {
    async send_pix_key_change_mail({ businessId, userId }, { job }) {
      const business = getOnlyRow(
        await database.select().from(businesses).where(eq(businesses.id, businessId)),
      );
      const owner = getOnlyRow(await database.select().from(users).where(eq(users.id, userId)));
      if (owner.email === null) return;

      const locale = owner.locale ?? DEFAULT_LOCALE;
      const content = PIX_KEY_CHANGE_MAILS[locale](business.name, serializePixSettings(business).pixKey);
      await sendJobMail(context, job, composeMail(owner.email, locale, content));
    },
  };
}
