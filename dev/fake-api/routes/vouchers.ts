import { filterByBusiness } from '@/dev/fake-api/routing';
import type { BusinessVoucherDetail, DailyTotal, Membership, Subtotal } from '@/types/api';
import { appendTransaction, getLocalDateFromToday } from '../records';
import { createPage, defineRoute, FakeRefusal, requireRecord, type FakeRequest } from '../routing';
import {
  findVoucher,
  serializeCampaign,
  serializeHistory,
  serializeReceipt,
  serializeTransaction,
  serializeVoucher,
  sumCents,
} from '../serializers';
import type { FakeState, StoredTransaction, StoredVoucher } from '../state';
import { listPurchases } from './purchases';

/** True when each of `names` is absent from `query` or equals that field of `row`. */
function matchesQuery<Row>(row: Row, query: URLSearchParams, names: (keyof Row & string)[]): boolean {
  return names.every((name) => !query.has(name) || query.get(name) === row[name]);
}

function sumRows(rows: StoredTransaction[]): Subtotal {
  return { count: rows.length, totalCents: sumCents(rows, (row) => row.amountCents) };
}

function sumRedemptions(state: FakeState, rows: StoredTransaction[]): Subtotal {
  return sumRows(rows.filter((row) => row.type === 'redeem' && !serializeTransaction(state, row).isReversed));
}

function getDailyTotal(state: FakeState, member: Membership, dayCount: number): DailyTotal {
  const localDate = getLocalDateFromToday(dayCount);
  const rows = filterByBusiness(state.transactions, member).filter((row) => row.localDate === localDate);
  const { count, totalCents } = sumRedemptions(state, rows);
  return { localDate, totalCents, redemptionCount: count };
}

function findOwnVoucher({ state, pathParameter, requireMember }: FakeRequest): StoredVoucher {
  return requireRecord(
    filterByBusiness(state.vouchers, requireMember('issue')).find(({ id }) => id === pathParameter),
  );
}

function serializeDetail(request: FakeRequest): BusinessVoucherDetail {
  const voucher = serializeVoucher(request.state, findOwnVoucher(request));
  const hasPermission = voucher.purchaseId === null || request.requireMember().role === 'owner';
  return {
    ...voucher,
    transactions: serializeHistory(request.state, voucher.id).slice(0, 20),
    canCancel: hasPermission && (voucher.status === 'active' || voucher.status === 'used'),
  };
}

export const voucherRoutes = [
  defineRoute('get', '/dashboard', ({ state, requireMember }) => {
    const member = requireMember();
    const campaigns = filterByBusiness(state.campaigns, member);
    const purchases = member.permissions.includes('purchases') ? listPurchases(state, member).reverse() : [];
    return {
      today: getDailyTotal(state, member, 0),
      dailyTotals: [-6, -5, -4, -3, -2, -1, 0].map((dayCount) => getDailyTotal(state, member, dayCount)),
      openCampaigns: campaigns
        .filter(({ status }) => status === 'active' && member.permissions.includes('campaigns'))
        .map((campaign) => serializeCampaign(state, campaign)),
      pendingPurchases: purchases.filter(
        ({ status, isVoucherPending }) => isVoucherPending || status === 'pending',
      ),
      pendingPurchaseCount: purchases.filter(({ status }) => status === 'pending').length,
      hasCampaigns: campaigns.length > 0,
      hasVouchers: filterByBusiness(state.vouchers, member).length > 0,
    };
  }),

  defineRoute('get', '/business/vouchers', ({ state, query, requireMember }) => {
    const searchText = query.get('query')?.toLowerCase() ?? '';
    const vouchers = filterByBusiness(state.vouchers, requireMember('issue'))
      .map((voucher) => serializeVoucher(state, voucher))
      .filter((voucher) => matchesQuery(voucher, query, ['status', 'campaignId']))
      .filter(({ customer, codeLastFour }) =>
        `${customer.displayName} ${customer.email} ${codeLastFour}`.toLowerCase().includes(searchText),
      );
    return createPage(vouchers, query);
  }),

  defineRoute('get', '/business/vouchers/{id}', serializeDetail),

  defineRoute('patch', '/business/vouchers/{id}', (request) => {
    Object.assign(findOwnVoucher(request), request.body);
    return serializeDetail(request);
  }),

  defineRoute('post', '/business/vouchers/{id}/cancel', (request) => {
    const voucher = findOwnVoucher(request);
    if (voucher.balanceCents > 0) {
      const fields = { amountCents: voucher.balanceCents, actorUserId: request.requireUser().id };
      appendTransaction(request.state, voucher, {
        type: 'cancel',
        reason: 'cancelled_by_business',
        ...fields,
      });
    }
    voucher.status = 'cancelled';
    return serializeDetail(request);
  }),

  defineRoute('get', '/business/transactions', ({ state, query, requireMember }) => {
    const member = requireMember('validate', 'issue');
    const canListAllRows = member.role === 'owner' || query.has('voucherId');
    const rows = filterByBusiness(state.transactions, member)
      .filter((row) => canListAllRows || (row.type === 'redeem' && row.actorUserId === member.userId))
      .filter((row) => row.localDate === (query.get('from') ?? row.localDate))
      .filter((row) => matchesQuery(row, query, ['voucherId', 'actorUserId', 'type']));
    return createPage(
      rows.map((row) => serializeTransaction(state, row)),
      query,
    );
  }),

  defineRoute('get', '/business/transactions/summary', ({ state, query, requireMember }) => {
    const member = requireMember('validate');
    const localDate = query.get('date') ?? getLocalDateFromToday(0);
    const dayRows = filterByBusiness(state.transactions, member).filter(
      (row) => row.localDate === localDate && (member.role === 'owner' || row.actorUserId === member.userId),
    );
    const members = [...new Set(dayRows.map((row) => row.actorUserId))].map((actorUserId) => {
      const rows = dayRows.filter((row) => row.actorUserId === actorUserId);
      return {
        actorUserId,
        actorName: state.users.find(({ id }) => id === actorUserId)?.displayName ?? null,
        redemptions: sumRedemptions(state, rows),
        reversals: sumRows(rows.filter((row) => row.reversedType === 'redeem')),
        issues: sumRows(rows.filter((row) => row.type === 'issue')),
        cancellations: sumRows(rows.filter((row) => row.type === 'cancel' && row.reason !== 'single_use')),
      };
    });
    return { localDate, isToday: localDate === getLocalDateFromToday(0), members };
  }),

  defineRoute(
    'post',
    '/business/transactions/{id}/reverse',
    ({ state, body, pathParameter, requireMember }) => {
      const member = requireMember('validate');
      const debit = requireRecord(
        filterByBusiness(state.transactions, member).find(({ id }) => id === pathParameter),
      );
      if (!serializeTransaction(state, debit).canReverse)
        throw new FakeRefusal('invalid_state', { reason: 'already_reversed' });

      const reverseRow = (row: StoredTransaction): StoredTransaction =>
        appendTransaction(state, findVoucher(state, row.voucherId), {
          type: 'reversal',
          reason: body.reason,
          amountCents: row.amountCents,
          reversesTransactionId: row.id,
          reversedType: row === debit ? 'redeem' : 'cancel',
          actorUserId: member.userId,
        });
      const nextRow = state.transactions[state.transactions.indexOf(debit) + 1];
      if (nextRow?.reason === 'single_use') reverseRow(nextRow);
      return serializeReceipt(state, reverseRow(debit));
    },
  ),
];
