import { getData } from '@/services/api/client';
import type { Transaction } from '@/types/api';
import { usePagedList, type Page, type PagedQuery } from '../usePagedList';

export const ACTIVITY_KEY = 'activity';

/** The customer's transactions, or with `voucherId` those of one voucher. */
export function useActivity(voucherId?: string): PagedQuery<Page<Transaction>> {
  return usePagedList({
    key: voucherId ? `${ACTIVITY_KEY}:${voucherId}` : ACTIVITY_KEY,
    isPersisted: !voucherId,
    fetchPage: (api, pageQuery) =>
      api.GET('/activity', { params: { query: { voucherId, ...pageQuery } } }).then(getData),
  });
}
