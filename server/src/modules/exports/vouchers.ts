import { and, eq, gt, type SQL } from 'drizzle-orm';
import { campaigns } from '../../db/schema/campaigns.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers, type VoucherRow } from '../../db/schema/vouchers.ts';
import type { Person } from '../customers/privacy.ts';
import { getEffectiveStatus } from '../redemptions/rules.ts';
import { BATCH_SIZE, readBatches, type Cell, type CsvTable } from './csv.ts';
import type { Labels } from './labels.ts';
import {
  formatCustomer,
  isInstantInPeriod,
  maskVoucherCode,
  MEMBER_NAME,
  members,
  type ExportScope,
} from './scope.ts';

/** The values that identify a voucher in the vouchers and transactions exports. */
export interface VoucherIdentity extends Pick<VoucherRow, 'code' | 'isCustomerEmailVisible' | 'purchaseId'> {
  voucherId: string;
  campaignName: string;
  customer: Person;
}

type ExportedVoucher = VoucherIdentity & { memberName: string | null } & Pick<
    VoucherRow,
    'createdAt' | 'status' | 'valueCents' | 'redeemedCents' | 'balanceCents' | 'expiryDate' | 'expiresAt'
  >;

export const VOUCHER_IDENTITY_FIELDS = {
  voucherId: vouchers.id,
  code: vouchers.code,
  isCustomerEmailVisible: vouchers.isCustomerEmailVisible,
  purchaseId: vouchers.purchaseId,
  campaignName: campaigns.name,
  customer: { id: users.id, displayName: users.displayName, email: users.email },
};

export function getIdentityHeader({ columns }: Labels): string[] {
  return [
    columns.campaign,
    columns.customer,
    columns.email,
    columns.code,
    columns.voucherId,
    columns.purchaseId,
  ];
}

export function formatIdentity(voucher: VoucherIdentity): Cell[] {
  return [
    voucher.campaignName,
    ...formatCustomer(voucher.customer, voucher.isCustomerEmailVisible),
    maskVoucherCode(voucher.code),
    voucher.voucherId,
    voucher.purchaseId,
  ];
}

/** Reads the business's vouchers that match `condition`, oldest first. */
export function readVoucherBatches(
  { database, businessId }: ExportScope,
  condition: SQL | undefined,
  formatRow: (voucher: ExportedVoucher) => Cell[],
): AsyncGenerator<Cell[][]> {
  const { createdAt, status, valueCents, redeemedCents, balanceCents, expiryDate, expiresAt } = vouchers;
  const stateFields = { createdAt, status, valueCents, redeemedCents, balanceCents, expiryDate, expiresAt };
  return readBatches<ExportedVoucher>(
    (lastRow) =>
      database
        .select({ ...VOUCHER_IDENTITY_FIELDS, ...stateFields, memberName: MEMBER_NAME })
        .from(vouchers)
        .innerJoin(campaigns, eq(campaigns.id, vouchers.campaignId))
        .innerJoin(users, eq(users.id, vouchers.customerUserId))
        .innerJoin(members, eq(members.id, vouchers.issuedBy))
        .where(
          and(eq(vouchers.businessId, businessId), condition, lastRow && gt(vouchers.id, lastRow.voucherId)),
        )
        .orderBy(vouchers.id)
        .limit(BATCH_SIZE),
    formatRow,
  );
}

/** The vouchers issued in the period, in their current state. */
export function exportVouchers(scope: ExportScope): CsvTable {
  const { columns, voucherStatuses } = scope.labels;
  return {
    header: [
      columns.issuedAt,
      columns.status,
      columns.value,
      columns.redeemed,
      columns.balance,
      columns.expiryDate,
      columns.member,
      ...getIdentityHeader(scope.labels),
    ],
    batches: readVoucherBatches(scope, isInstantInPeriod(vouchers.createdAt, scope), (voucher) => [
      scope.formatInstant(voucher.createdAt),
      voucherStatuses[getEffectiveStatus(voucher, scope.now)],
      voucher.valueCents,
      voucher.redeemedCents,
      voucher.balanceCents,
      voucher.expiryDate,
      voucher.memberName,
      ...formatIdentity(voucher),
    ]),
  };
}
