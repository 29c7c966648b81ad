import { getData } from '@/services/api/client';
import type { Purchase, PurchaseStatus } from '@/types/api';
import { usePagedList, type Page, type PagedQuery } from '@/hooks/usePagedList';

interface PurchaseFilter {
  status?: PurchaseStatus;
  voucher?: 'pending' | 'linkable';
}

export function usePurchases(filter: PurchaseFilter, { isEnabled = true } = {}): PagedQuery<Page<Purchase>> {
  return usePagedList({
    key: `purchases:${filter.status}:${filter.voucher}`,
    isEnabled,
    fetchPage: (api, pageQuery) =>
      api.GET('/purchases', { params: { query: { ...filter, ...pageQuery } } }).then(getData),
  });
}
