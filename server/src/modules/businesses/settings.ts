import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction, type Executor } from '../../db/database.ts';
import { businesses, type BusinessRow } from '../../db/schema/businesses.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { ApiError } from '../../errors.ts';
import { getEndOfLocalDate, getLocalDate } from '../../utils/local-date.ts';
import type { Business, BusinessUpdate } from './schemas.ts';
import { getBusiness, lockOpenBusiness } from './service.ts';

/** An expiry that was given as a day keeps its day; one given as an instant keeps its instant. */
async function convertCampaignExpiries(
  transaction: Executor,
  business: BusinessRow,
  newTimezone: string,
): Promise<void> {
  const rows = await transaction
    .select({ id: campaigns.id, expiryDate: campaigns.expiryDate, expiresAt: campaigns.expiresAt })
    .from(campaigns)
    .where(and(eq(campaigns.businessId, business.id), isNotNull(campaigns.expiresAt)));

  for (const { id, expiryDate, expiresAt } of rows) {
    if (!expiryDate || !expiresAt) continue;
    const isEndOfDay = expiresAt.getTime() === getEndOfLocalDate(expiryDate, business.timezone).getTime();
    const expiry = isEndOfDay
      ? { expiresAt: getEndOfLocalDate(expiryDate, newTimezone) }
      : { expiryDate: getLocalDate(expiresAt, newTimezone) };
    await transaction.update(campaigns).set(expiry).where(eq(campaigns.id, id));
  }
}

export async function updateBusiness(
  { database }: Context,
  businessId: string,
  update: BusinessUpdate,
): Promise<Business> {
  return runInTransaction(database, async (transaction) => {
    // An issue holds a share lock on the business, so the next statement sees every voucher.
    const business = await lockOpenBusiness(transaction, businessId, 'no key update');
    const { name = business.name, taxId = business.taxId, timezone = business.timezone } = update;

    if (timezone !== business.timezone) {
      if ((await getBusiness(transaction, businessId)).isTimezoneFixed) {
        throw new ApiError('invalid_state', {
          message: 'timezone cannot change after the business has issued a voucher.',
          field: 'timezone',
          reason: 'timezone_fixed',
        });
      }
      await convertCampaignExpiries(transaction, business, timezone);
    }

    await transaction.update(businesses).set({ name, taxId, timezone }).where(eq(businesses.id, businessId));
    return getBusiness(transaction, businessId);
  });
}
