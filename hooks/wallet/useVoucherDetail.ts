import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useStore } from '@/contexts/RuntimeContext';
import { getData } from '@/services/api/client';
import { evictOldestEntries, type QueryEntry } from '@/store/cache';
import type { CustomerVoucherDetail, Transaction, Voucher } from '@/types/api';
import { advanceVoucher } from '@/utils/staleVouchers';
import type { Page } from '../usePagedList';
import { useQuery, type Query } from '../useQuery';
import { ACTIVITY_KEY } from './useActivity';
import { useStaleTime } from './useStaleTime';
import { getWalletKey, omitVoucherCode, WALLET_FILTERS } from './useWallet';

/** As many as the server's detail holds. */
const LATEST_TRANSACTION_COUNT = 20;
const DETAIL_KEY_PREFIX = 'voucher:';
/** The whole cache is parsed at each launch, so it must not grow with every voucher ever opened. */
const MAX_CACHED_DETAIL_COUNT = 30;

export type VoucherDetail = Omit<CustomerVoucherDetail, 'code'>;

/** The detail as far as the cached wallet lists and activity hold it. */
function useListedDetail(id: string): QueryEntry<VoucherDetail> | undefined {
  const { persistedQueries$ } = useStore();
  const readList = <Item>(key: string) => persistedQueries$[key]?.get() as QueryEntry<Page<Item>> | undefined;

  return useValue(() => {
    const transactions = (readList<Transaction>(ACTIVITY_KEY)?.data.items ?? [])
      .filter(({ voucherId }) => voucherId === id)
      .slice(0, LATEST_TRANSACTION_COUNT);
    const entries = WALLET_FILTERS.flatMap((filter) => {
      const list = readList<Voucher>(getWalletKey(filter));
      const voucher = list?.data.items.find((item) => item.id === id);
      return list && voucher ? [{ data: { ...voucher, transactions }, updatedAt: list.updatedAt }] : [];
    });
    return entries.sort((left, right) => right.updatedAt - left.updatedAt)[0];
  });
}

/** The newer of the two. A newer list entry keeps the detail's longer history while that is current. */
function selectNewestDetail(
  { data, updatedAt }: Pick<Query<VoucherDetail>, 'data' | 'updatedAt'>,
  listed: QueryEntry<VoucherDetail> | undefined,
): Pick<Query<VoucherDetail>, 'data' | 'updatedAt'> {
  if (!listed || (updatedAt ?? 0) >= listed.updatedAt) return { data, updatedAt };
  const [latestTransaction] = listed.data.transactions;
  const isHistoryCurrent =
    data?.balanceCents === listed.data.balanceCents &&
    (!latestTransaction || data.transactions.some(({ id }) => id === latestTransaction.id));
  return isHistoryCurrent ? { ...listed, data: { ...listed.data, transactions: data.transactions } } : listed;
}

/** Has data at once, and offline, for every voucher that the Wallet has listed. */
export function useVoucherDetail(id: string): Query<VoucherDetail> {
  const { persistedQueries$ } = useStore();
  useEffect(() => {
    evictOldestEntries(persistedQueries$, DETAIL_KEY_PREFIX, MAX_CACHED_DETAIL_COUNT);
  }, [persistedQueries$]);

  const query = useQuery<VoucherDetail>({
    key: DETAIL_KEY_PREFIX + id,
    isPersisted: true,
    fetch: (api) =>
      api
        .GET('/vouchers/{id}', { params: { path: { id } } })
        .then(getData)
        .then(omitVoucherCode),
  });
  const { data, updatedAt } = selectNewestDetail(query, useListedDetail(id));
  const staleTime = useStaleTime(query.error);
  return { ...query, updatedAt, data: data && staleTime !== null ? advanceVoucher(data, staleTime) : data };
}
