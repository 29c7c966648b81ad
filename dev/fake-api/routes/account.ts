import { addDays } from 'date-fns/addDays';
import { defineRoute } from '../routing';
import { serializeAccount, serializeVoucher, sumCents } from '../serializers';

function getErasureDueAt(): string {
  return addDays(new Date(), 14).toISOString();
}

export const accountRoutes = [
  defineRoute('get', '/me/deletion-preview', ({ state, requireUser }) => {
    const user = requireUser();
    const vouchers = state.vouchers.filter(
      (voucher) => voucher.customerUserId === user.id && serializeVoucher(state, voucher).status === 'active',
    );
    return {
      voucherCount: vouchers.length,
      balanceCents: sumCents(vouchers, (voucher) => voucher.balanceCents),
      erasureDueAt: user.erasureDueAt ?? getErasureDueAt(),
      ownedBusinesses: serializeAccount(state, user)
        .memberships.filter(({ role }) => role === 'owner')
        .map(({ businessId, businessName }) => ({ id: businessId, name: businessName })),
    };
  }),

  defineRoute('post', '/me/deletion-request', ({ state, requireUser }) => {
    const request = { deletionRequestedAt: new Date().toISOString(), erasureDueAt: getErasureDueAt() };
    return serializeAccount(state, Object.assign(requireUser(), request));
  }),

  defineRoute('delete', '/me/deletion-request', ({ state, requireUser }) =>
    serializeAccount(state, Object.assign(requireUser(), { deletionRequestedAt: null, erasureDueAt: null })),
  ),
];
