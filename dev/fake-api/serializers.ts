import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  findPresentationError,
  getEffectiveStatus,
  isWeekdayAllowed,
  type VoucherState,
} from '@/server/src/modules/redemptions/rules';
import type {
  Account,
  BusinessTransaction,
  BusinessVoucher,
  Campaign,
  CustomerSummary,
  Receipt,
  User,
} from '@/types/api';
import { parseLocalDate } from '@/utils/dates';
import { getLocalDateFromToday } from './records';
import { requireRecord } from './routing';
import type { FakeState, StoredTransaction, StoredVoucher } from './state';

export function findVoucher(state: FakeState, voucherId: string): StoredVoucher {
  return requireRecord(state.vouchers.find(({ id }) => id === voucherId));
}

export function getVoucherState(voucher: StoredVoucher): VoucherState {
  const { expiresAt } = voucher.rules;
  return { ...voucher, ...voucher.rules, expiresAt: expiresAt === null ? null : new Date(expiresAt) };
}

export function serializeAccount(state: FakeState, user: User): Account {
  return {
    user,
    memberships: state.memberships.filter(({ userId, status }) => userId === user.id && status !== 'revoked'),
  };
}

export function serializeCustomer(state: FakeState, userId: string): CustomerSummary {
  const { id, email, displayName } = requireRecord(state.users.find((user) => user.id === userId));
  return { id, email, displayName: displayName?.replace(/ (?:.* )?(\S)\S*$/, ' $1.') ?? email };
}

export function serializeVoucher(state: FakeState, storedVoucher: StoredVoucher): BusinessVoucher {
  const now = new Date();
  const voucherState = getVoucherState(storedVoucher);
  const { code, ...voucher } = storedVoucher;
  const { expiryDate } = voucher.rules;
  return {
    ...voucher,
    status: getEffectiveStatus(voucherState, now),
    unavailableReason: findPresentationError(voucherState, now),
    isValidToday: isWeekdayAllowed(voucherState, now.getDay()),
    daysUntilExpiry: expiryDate === null ? null : differenceInCalendarDays(parseLocalDate(expiryDate), now),
    codeLastFour: code.slice(-4),
    customer: serializeCustomer(state, voucher.customerUserId),
  };
}

export function serializeTransaction(state: FakeState, transaction: StoredTransaction): BusinessTransaction {
  const { businessName, campaignName, category, color, code, customerUserId, status } = findVoucher(
    state,
    transaction.voucherId,
  );
  const isReversed = state.transactions.some((row) => row.reversesTransactionId === transaction.id);
  const isTodaysDebit = transaction.type === 'redeem' && transaction.localDate === getLocalDateFromToday(0);
  return {
    ...transaction,
    businessName,
    campaignName,
    category,
    color,
    isReversed,
    codeLastFour: code.slice(-4),
    customer: serializeCustomer(state, customerUserId),
    actorName: state.users.find(({ id }) => id === transaction.actorUserId)?.displayName ?? null,
    canReverse: isTodaysDebit && !isReversed && status !== 'cancelled',
  };
}

/** Newest first. */
export function serializeHistory(state: FakeState, voucherId: string): BusinessTransaction[] {
  return state.transactions
    .filter((row) => row.voucherId === voucherId)
    .map((row) => serializeTransaction(state, row))
    .reverse();
}

export function serializeReceipt(state: FakeState, transaction: StoredTransaction): Receipt {
  return {
    transaction: serializeTransaction(state, transaction),
    voucher: serializeVoucher(state, findVoucher(state, transaction.voucherId)),
  };
}

export function sumCents<Row>(rows: Row[], getCents: (row: Row) => number): number {
  return rows.reduce((totalCents, row) => totalCents + getCents(row), 0);
}

export function serializeCampaign(state: FakeState, campaign: FakeState['campaigns'][number]): Campaign {
  const today = getLocalDateFromToday(0);
  const vouchers = state.vouchers
    .filter(({ campaignId }) => campaignId === campaign.id)
    .map((voucher) => serializeVoucher(state, voucher));
  return {
    ...campaign,
    isIssuing:
      campaign.status === 'active' && campaign.startsAt <= today && today <= (campaign.endsAt ?? today),
    issuedCount: vouchers.length,
    redeemedCents: sumCents(vouchers, (voucher) => voucher.redeemedCents),
    outstandingCents: sumCents(vouchers, (voucher) =>
      voucher.status === 'active' ? voucher.balanceCents : 0,
    ),
  };
}
