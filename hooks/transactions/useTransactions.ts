import { getData } from '@/services/api/client';
import type { BusinessTransaction } from '@/types/api';
import { usePagedList, type Page, type PagedQuery } from '@/hooks/usePagedList';

export interface TransactionFilter {
  from?: string;
  to?: string;
  voucherId?: string;
  actorUserId?: string;
  type?: BusinessTransaction['type'];
}

export function useTransactions(
  filter: TransactionFilter,
  { isEnabled = true } = {},
): PagedQuery<Page<BusinessTransaction>> {
  return usePagedList({
    key: `transactions:${JSON.stringify(filter)}`,
    isEnabled,
    fetchPage: (api, pageQuery) =>
      api.GET('/business/transactions', { params: { query: { ...filter, ...pageQuery } } }).then(getData),
  });
}
