import { useMemo } from 'react';
import { getData } from '@/services/api/client';
import type { CustomerVoucher, WalletSummary } from '@/types/api';
import { advanceWallet, type WalletFilter, type WalletPage } from '@/utils/staleVouchers';
import { usePagedList, type PagedQuery } from '../usePagedList';
import { useActivity } from './useActivity';
import { useStaleTime } from './useStaleTime';

export const WALLET_FILTERS: WalletFilter[] = ['active', 'used', 'expired'];

export function getWalletKey(filter: WalletFilter): string {
  return `wallet:${filter}`;
}

/** The code alone can spend a voucher, so it is never written to disk. */
export function omitVoucherCode<Item extends CustomerVoucher>({
  code: _code,
  ...voucher
}: Item): Omit<Item, 'code'> {
  return voucher;
}

function useWalletList(status: WalletFilter): PagedQuery<WalletPage> {
  return usePagedList<WalletPage>({
    key: getWalletKey(status),
    isPersisted: true,
    async fetchPage(api, pageQuery) {
      const page = await api.GET('/vouchers', { params: { query: { status, ...pageQuery } } }).then(getData);
      return { ...page, items: page.items.map(omitVoucherCode) };
    },
  });
}

/** Loads every filter and the activity too, so that each opens at once and is there offline. */
export function useWallet(filter: WalletFilter): {
  list: PagedQuery<WalletPage>;
  summary: WalletSummary | undefined;
} {
  const active = useWalletList('active');
  const used = useWalletList('used');
  const expired = useWalletList('expired');
  const activity = useActivity();
  const staleTime = useStaleTime(active.error);

  const pages = useMemo(() => {
    const cachedPages = { active: active.data, used: used.data, expired: expired.data };
    return staleTime === null ? cachedPages : advanceWallet(cachedPages, staleTime);
  }, [active.data, used.data, expired.data, staleTime]);

  async function refreshWallet(): Promise<void> {
    await Promise.all([active, used, expired, activity].map((query) => query.refresh()));
  }

  return {
    list: { ...{ active, used, expired }[filter], data: pages[filter], refresh: refreshWallet },
    summary: pages.active?.summary,
  };
}
