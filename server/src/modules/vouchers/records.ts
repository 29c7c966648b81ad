import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { campaigns } from '../../db/schema/campaigns.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers, type VoucherRow, type VoucherStatus } from '../../db/schema/vouchers.ts';
import { requireRecord } from '../../errors.ts';
import { countDaysBetween, getLocalDate, getWeekday } from '../../utils/local-date.ts';
import { describeCustomer, type Person } from '../customers/privacy.ts';
import { findPresentationError, getEffectiveStatus, isWeekdayAllowed } from '../redemptions/rules.ts';
import { getCodeLastFour } from './codes.ts';
import type { BusinessVoucher, Voucher } from './schemas.ts';
import { serializeRules } from './usage-rules.ts';

/** A voucher with the related values that responses show. */
export interface VoucherRecord {
  voucher: VoucherRow;
  businessName: string;
  timezone: string;
  campaignName: string;
  customer: Person;
}

export const VOUCHER_RECORD_FIELDS = {
  voucher: vouchers,
  businessName: businesses.name,
  timezone: businesses.timezone,
  campaignName: campaigns.name,
  customer: { id: users.id, displayName: users.displayName, email: users.email },
};

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the builder's type.
export function selectVoucherRecords(executor: Executor) {
  return executor
    .select(VOUCHER_RECORD_FIELDS)
    .from(vouchers)
    .innerJoin(businesses, eq(businesses.id, vouchers.businessId))
    .innerJoin(campaigns, eq(campaigns.id, vouchers.campaignId))
    .innerJoin(users, eq(users.id, vouchers.customerUserId));
}

const getVoucherQuery = definePreparedQuery((executor) =>
  selectVoucherRecords(executor)
    .where(
      and(
        eq(vouchers.businessId, sql.placeholder('businessId')),
        eq(vouchers.id, sql.placeholder('voucherId')),
      ),
    )
    .prepare('select_voucher'),
);

/** Throws `not_found` for a voucher of another business. */
export async function getVoucherRecord(
  executor: Executor,
  businessId: string,
  voucherId: string,
): Promise<VoucherRecord> {
  const [record] = await getVoucherQuery(executor).execute({ businessId, voucherId });
  return requireRecord(record);
}

/** The SQL form of `getEffectiveStatus`, for filters and totals. */
export function selectEffectiveStatus(now: Date | SQLWrapper): SQL<VoucherStatus> {
  return sql`(case when ${vouchers.status} = 'active' and ${vouchers.expiresAt} < ${now} then 'expired' else ${vouchers.status} end)`;
}

export function serializeVoucher(
  { voucher, businessName, timezone, campaignName }: VoucherRecord,
  now: Date,
): Voucher {
  const today = getLocalDate(now, timezone);
  return {
    id: voucher.id,
    businessId: voucher.businessId,
    businessName,
    campaignId: voucher.campaignId,
    campaignName,
    customerUserId: voucher.customerUserId,
    valueCents: voucher.valueCents,
    balanceCents: voucher.balanceCents,
    redeemedCents: voucher.redeemedCents,
    category: voucher.category,
    color: voucher.color,
    terms: voucher.terms,
    rules: serializeRules(voucher),
    presentationAllowed: voucher.presentationAllowed,
    status: getEffectiveStatus(voucher, now),
    unavailableReason: findPresentationError(voucher, now),
    isValidToday: isWeekdayAllowed(voucher, getWeekday(today)),
    daysUntilExpiry: voucher.expiryDate === null ? null : countDaysBetween(today, voucher.expiryDate),
    createdAt: voucher.createdAt.toISOString(),
  };
}

export function serializeBusinessVoucher(record: VoucherRecord, now: Date): BusinessVoucher {
  const { voucher, customer } = record;
  return {
    codeLastFour: getCodeLastFour(voucher.code),
    customer: describeCustomer(customer, voucher.isCustomerEmailVisible),
    purchaseId: voucher.purchaseId,
    issuedBy: voucher.issuedBy,
    ...serializeVoucher(record, now),
  };
}
