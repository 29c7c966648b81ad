import type { CustomerVoucher } from '@/types/api';
import { createPage, defineRoute, requireRecord, type FakeRequest } from '../routing';
import { serializeHistory, serializeTransaction, serializeVoucher, sumCents } from '../serializers';

function listOwnVouchers({ state, requireUser }: FakeRequest): CustomerVoucher[] {
  const user = requireUser();
  return state.vouchers
    .filter((voucher) => voucher.customerUserId === user.id)
    .map((voucher) => ({
      ...serializeVoucher(state, voucher),
      code: voucher.presentationAllowed ? voucher.code : null,
    }));
}

export const walletRoutes = [
  defineRoute('get', '/vouchers', (request) => {
    const vouchers = listOwnVouchers(request);
    const filterByStatus = (status: string | null): CustomerVoucher[] =>
      vouchers.filter((voucher) => status === null || status === voucher.status.replace('cancelled', 'used'));
    const summary = {
      availableCents: sumCents(filterByStatus('active'), (voucher) => voucher.balanceCents),
      activeCount: filterByStatus('active').length,
      usedCount: filterByStatus('used').length,
      expiredCount: filterByStatus('expired').length,
    };
    return { ...createPage(filterByStatus(request.query.get('status')), request.query), summary };
  }),

  defineRoute('get', '/vouchers/{id}', (request) => {
    const voucher = requireRecord(listOwnVouchers(request).find(({ id }) => id === request.pathParameter));
    return { ...voucher, transactions: serializeHistory(request.state, voucher.id).slice(0, 20) };
  }),

  defineRoute('get', '/activity', (request) => {
    const { state, query } = request;
    const voucherIds = listOwnVouchers(request)
      .map(({ id }) => id)
      .filter((id) => id === (query.get('voucherId') ?? id));
    const page = createPage(
      state.transactions.filter(({ voucherId }) => voucherIds.includes(voucherId)),
      query,
    );
    return { ...page, items: page.items.map((row) => serializeTransaction(state, row)) };
  }),
];
