import { useStore } from '@/contexts/RuntimeContext';
import { useMembership } from '@/contexts/MembershipContext';
import { getData } from '@/services/api/client';
import type { BusinessVoucher, VoucherStatus } from '@/types/api';
import { usePagedList, type Page, type PagedQuery } from '../usePagedList';

const KEY_PREFIX = 'business-vouchers:';

interface VoucherFilter {
  query?: string;
  campaignId?: string;
  status?: VoucherStatus;
}

export function useBusinessVouchers(filter: VoucherFilter): PagedQuery<Page<BusinessVoucher>> {
  return usePagedList({
    key: KEY_PREFIX + JSON.stringify(filter),
    fetchPage: (api, pageQuery) =>
      api.GET('/business/vouchers', { params: { query: { ...filter, ...pageQuery } } }).then(getData),
  });
}

/** The voucher as the most recently loaded list has it, to show while its detail loads. */
export function useListedVoucher(voucherId: string): BusinessVoucher | undefined {
  const { businessId } = useMembership();
  return Object.entries(useStore().memoryQueries$.peek())
    .flatMap(([key, entry]) => (entry && key.startsWith(`${businessId}:${KEY_PREFIX}`) ? [entry] : []))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .flatMap((entry) => (entry.data as Page<BusinessVoucher>).items)
    .find(({ id }) => id === voucherId);
}
