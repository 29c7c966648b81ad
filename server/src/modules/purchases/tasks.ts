import { and, eq, lte } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { getOnlyRow } from '../../db/database.ts';
import { businesses, memberships } from '../../db/schema/businesses.ts';
import { purchases } from '../../db/schema/purchases.ts';
import { users } from '../../db/schema/users.ts';
import { sendJobMail } from '../../mail/delivery.ts';
import { composeMail, DEFAULT_LOCALE } from '../../mail/layout.ts';
import { PAYMENT_AFTER_CLOSING_MAILS, PIX_KEY_CHANGE_MAILS } from './mail.ts';
import { serializePixSettings } from './pix.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_pix_key_change_mail: { businessId: string; userId: string };
      report_payment_after_closing: { purchaseId: string };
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

    async report_payment_after_closing({ purchaseId }, { job }) {
      const [row] = await database
        .select({ purchase: purchases, businessName: businesses.name, owner: users })
        .from(purchases)
        .innerJoin(businesses, eq(businesses.id, purchases.businessId))
        .innerJoin(memberships, and(eq(memberships.businessId, businesses.id), eq(memberships.role, 'owner')))
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(purchases.id, purchaseId), lte(businesses.closedAt, purchases.confirmedAt)));
      if (!row?.owner.email) return;

      const locale = row.owner.locale ?? DEFAULT_LOCALE;
      const content = PAYMENT_AFTER_CLOSING_MAILS[locale](row.businessName, row.purchase);
      await sendJobMail(context, job, composeMail(row.owner.email, locale, content));
    },
  };
}
