import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import type { Member } from '../auth/sessions.ts';
import { lockOpenBusiness } from '../businesses/service.ts';
import { serializePixSettings, type PixColumns, type PixSettings } from './pix.ts';
import type { PaymentOptions } from './schemas.ts';

export async function getPixSettings({ database }: Context, businessId: string): Promise<PixSettings> {
  const rows = await database.select().from(businesses).where(eq(businesses.id, businessId));
  return serializePixSettings(getOnlyRow(rows));
}

export async function getPaymentOptions(context: Context, businessId: string): Promise<PaymentOptions> {
  const { pixKey } = await getPixSettings(context, businessId);
  return { isLinkAvailable: context.paymentProvider !== undefined, isPixAvailable: pixKey !== null };
}

/** The key decides where payments go, so the owner is told of each change by e-mail. */
export async function updatePixSettings(
  { database }: Context,
  { businessId, userId }: Member,
  settings: PixColumns,
): Promise<PixSettings> {
  await runInTransaction(database, async (transaction) => {
    const business = await lockOpenBusiness(transaction, businessId, 'no key update');
    await transaction.update(businesses).set(settings).where(eq(businesses.id, businessId));
    if (business.pixKey !== settings.pixKey) {
      await enqueueJobs(transaction, 'send_pix_key_change_mail', [{ businessId, userId }]);
    }
  });
  return serializePixSettings(settings);
}
