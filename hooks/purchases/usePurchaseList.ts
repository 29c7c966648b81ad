import { getData } from '@/services/api/client';
import type { Purchase, PurchaseStatus } from '@/types/api';
import { usePagedList, type PagedQuery } from '../usePagedList';

export interface PurchaseFilter {
  status?: PurchaseStatus;
  voucher?: 'pending' | 'linkable';
}

export function usePurchaseList(
  filter: PurchaseFilter,
  isEnabled = true,
): PagedQuery<{ items: Purchase[]; nextCursor: string | null }> {
  return usePagedList({
    key: `purchases:${filter.status}:${filter.voucher}`,
    isEnabled,
    fetchPage: (api, pageQuery) =>
      api.GET('/purchases', { params: { query: { ...filter, ...pageQuery } } }).then(getData),
  });
}
