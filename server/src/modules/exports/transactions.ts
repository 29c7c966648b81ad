import { and, between, eq, gte, lte, sql } from 'drizzle-orm';
import { campaigns } from '../../db/schema/campaigns.ts';
import { transactions, type TransactionRow } from '../../db/schema/transactions.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { hasExpiredBalance } from '../reports/movements.ts';
import { BATCH_SIZE, readBatches, type Cell, type CsvTable } from './csv.ts';
import type { Labels } from './labels.ts';
import { MEMBER_NAME, members, type ExportScope } from './scope.ts';
import {
  formatIdentity,
  getIdentityHeader,
  readVoucherBatches,
  VOUCHER_IDENTITY_FIELDS,
  type VoucherIdentity,
} from './vouchers.ts';

/** A ledger row, or an expiry derived from its voucher. */
interface Entry extends Pick<TransactionRow, 'reason' | 'amountCents' | 'balanceAfterCents' | 'billCents'> {
  id: string | null;
  type: keyof Labels['entryTypes'];
  localDate: string | null;
  createdAt: Date | null;
  memberName: string | null;
}

function formatEntry({ labels, formatInstant }: ExportScope, voucher: VoucherIdentity, entry: Entry): Cell[] {
  const isCredit = entry.type === 'issue' || entry.type === 'reversal';
  return [
    entry.localDate,
    entry.createdAt && formatInstant(entry.createdAt).slice(-'HH:mm:ss'.length),
    labels.entryTypes[entry.reason === 'single_use' ? 'remainder' : entry.type],
    entry.reason && labels.reasons[entry.reason],
    isCredit ? entry.amountCents : -entry.amountCents,
    entry.balanceAfterCents,
    entry.billCents,
    entry.memberName,
    ...formatIdentity(voucher),
    entry.id,
  ];
}

function queryLedgerBatch(
  { database, businessId, from, to }: ExportScope,
  lastEntry: Entry | undefined,
): Promise<(Entry & VoucherIdentity)[]> {
  const { id, localDate, createdAt, type, reason, amountCents, balanceAfterCents, billCents } = transactions;
  const ledgerFields = { id, localDate, createdAt, type, reason, amountCents, balanceAfterCents, billCents };
  // One lower bound only: given both, PostgreSQL starts each index scan at `from`.
  const isAfterStart = lastEntry
    ? sql`(${localDate}, ${id}) > (${lastEntry.localDate}, ${lastEntry.id})`
    : gte(localDate, from);
  return database
    .select({ ...VOUCHER_IDENTITY_FIELDS, ...ledgerFields, memberName: MEMBER_NAME })
    .from(transactions)
    .innerJoin(vouchers, eq(vouchers.id, transactions.voucherId))
    .innerJoin(campaigns, eq(campaigns.id, vouchers.campaignId))
    .innerJoin(users, eq(users.id, vouchers.customerUserId))
    .leftJoin(members, eq(members.id, transactions.actorUserId))
    .where(and(eq(transactions.businessId, businessId), isAfterStart, lte(localDate, to)))
    .orderBy(localDate, id)
    .limit(BATCH_SIZE);
}

async function* readEntryBatches(scope: ExportScope): AsyncGenerator<Cell[][]> {
  yield* readBatches<Entry & VoucherIdentity>(
    (lastEntry) => queryLedgerBatch(scope, lastEntry),
    (row) => formatEntry(scope, row, row),
  );

  const hasExpiredInPeriod = and(
    hasExpiredBalance(scope.now),
    between(vouchers.expiryDate, scope.from, scope.to),
  );
  yield* readVoucherBatches(scope, hasExpiredInPeriod, (voucher) =>
    formatEntry(scope, voucher, {
      id: null,
      type: 'expiry',
      reason: null,
      localDate: voucher.expiryDate,
      createdAt: voucher.expiresAt,
      amountCents: voucher.balanceCents,
      balanceAfterCents: 0,
      billCents: null,
      memberName: null,
    }),
  );
}

/** The period's ledger rows, then its expiries. The amounts sum to the report's closing less opening balance. */
export function exportTransactions(scope: ExportScope): CsvTable {
  const { columns } = scope.labels;
  return {
    header: [
      columns.date,
      columns.time,
      columns.type,
      columns.reason,
      columns.amount,
      columns.balanceAfter,
      columns.bill,
      columns.member,
      ...getIdentityHeader(scope.labels),
      columns.transactionId,
    ],
    batches: readEntryBatches(scope),
  };
}
