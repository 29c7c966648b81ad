import { getData } from '@/services/api/client';
import type { CustomerVoucher, Voucher, WalletSummary } from '@/types/api';
import { usePagedList, type Page, type PagedQuery } from '../usePagedList';

export type WalletFilter = 'active' | 'used' | 'expired';
export type WalletPage = Page<Voucher> & { summary: WalletSummary };

/** The code alone can spend a voucher, so it is never written to disk. */
export function omitVoucherCode<Item extends CustomerVoucher>({
  code: _code,
  ...voucher
}: Item): Omit<Item, 'code'> {
  return voucher;
}

export function useWallet(status: WalletFilter): PagedQuery<WalletPage> {
  return usePagedList<WalletPage>({
    key: `wallet:${status}`,
    isPersisted: true,
    async fetchPage(api, pageQuery) {
      const page = await api.GET('/vouchers', { params: { query: { status, ...pageQuery } } }).then(getData);
      return { ...page, items: page.items.map(omitVoucherCode) };
    },
  });
}
