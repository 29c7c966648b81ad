import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { MAX as MAX_UUID } from 'uuid';
import type { Context } from '../../context.ts';
import { selectSum } from '../../db/aggregates.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/database.ts';
import { createPage, isAfterCursor, type Page } from '../../db/pagination.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { VOUCHER_STATUSES, vouchers, type VoucherStatus } from '../../db/schema/vouchers.ts';
import { ApiError } from '../../errors.ts';
import {
  listLatestTransactionRecords,
  selectTransactionRecords,
  serializeTransaction,
} from '../transactions/records.ts';
import type { Transaction } from '../transactions/schemas.ts';
import {
  selectEffectiveStatus,
  selectVoucherRecords,
  serializeVoucher,
  type VoucherRecord,
} from '../vouchers/records.ts';
import type {
  ActivityQuery,
  CustomerVoucher,
  CustomerVoucherDetail,
  WalletPage,
  WalletQuery,
} from './schemas.ts';

const { placeholder } = sql;
const effectiveStatus = selectEffectiveStatus(placeholder('now'));
const isOwnVoucher = eq(vouchers.customerUserId, placeholder('userId'));

const getWalletPageQuery = definePreparedQuery((executor) =>
  selectVoucherRecords(executor)
    .where(
      and(
        isOwnVoucher,
        lt(vouchers.id, placeholder('cursor')),
        sql`${effectiveStatus} = any(${placeholder('statuses')})`,
      ),
    )
    .orderBy(desc(vouchers.id))
    .limit(placeholder('rowLimit'))
    .prepare('select_wallet_page'),
);

const getWalletSummaryQuery = definePreparedQuery((executor) =>
  executor
    .select({
      availableCents: selectSum(vouchers.balanceCents, eq(effectiveStatus, 'active')),
      activeCount: sql`count(*) filter (where ${effectiveStatus} = 'active')`.mapWith(Number),
      usedCount: sql`count(*) filter (where ${vouchers.status} in ('used', 'cancelled'))`.mapWith(Number),
      expiredCount: sql`count(*) filter (where ${effectiveStatus} = 'expired')`.mapWith(Number),
    })
    .from(vouchers)
    .where(isOwnVoucher)
    .prepare('select_wallet_summary'),
);

function expandStatusFilter(status: VoucherStatus | undefined): readonly VoucherStatus[] {
  if (status === undefined) return VOUCHER_STATUSES;
  return status === 'used' ? ['used', 'cancelled'] : [status];
}

function serializeCustomerVoucher(record: VoucherRecord, now: Date): CustomerVoucher {
  const { presentationAllowed, code } = record.voucher;
  return { code: presentationAllowed ? code : null, ...serializeVoucher(record, now) };
}

export async function listWallet(
  { database, clock }: Context,
  userId: string,
  query: WalletQuery,
): Promise<WalletPage> {
  const now = clock.getTime();
  const [records, summary] = await Promise.all([
    getWalletPageQuery(database).execute({
      userId,
      now,
      cursor: query.cursor ?? MAX_UUID,
      statuses: expandStatusFilter(query.status),
      rowLimit: query.limit + 1,
    }),
    getWalletSummaryQuery(database).execute({ userId, now }).then(getOnlyRow),
  ]);
  const items = records.map((record) => serializeCustomerVoucher(record, now));
  return { ...createPage(items, query.limit), summary };
}

export async function getCustomerVoucher(
  { database, clock }: Context,
  userId: string,
  voucherId: string,
): Promise<CustomerVoucherDetail> {
  const records = await listLatestTransactionRecords(database, voucherId);
  const [record] = records;
  if (record?.voucher.customerUserId !== userId) throw new ApiError('not_found');
  return {
    ...serializeCustomerVoucher(record, clock.getTime()),
    transactions: records.map(serializeTransaction),
  };
}

export async function listActivity(
  { database }: Context,
  userId: string,
  query: ActivityQuery,
): Promise<Page<Transaction>> {
  const records = await selectTransactionRecords(database)
    .where(
      and(
        eq(transactions.customerUserId, userId),
        query.voucherId === undefined ? undefined : eq(transactions.voucherId, query.voucherId),
        isAfterCursor(transactions.id, query.cursor),
      ),
    )
    .orderBy(desc(transactions.id))
    .limit(query.limit + 1);
  return createPage(records.map(serializeTransaction), query.limit);
}
