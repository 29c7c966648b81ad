import { getData } from '@/services/api/client';
import type { CustomerVoucherDetail } from '@/types/api';
import { useQuery, type Query } from '../useQuery';
import { omitVoucherCode } from './useWallet';

export type VoucherDetail = Omit<CustomerVoucherDetail, 'code'>;

export function useVoucherDetail(id: string): Query<VoucherDetail> {
  return useQuery({
    key: `voucher:${id}`,
    isPersisted: true,
    fetch: (api) =>
      api
        .GET('/vouchers/{id}', { params: { path: { id } } })
        .then(getData)
        .then(omitVoucherCode),
  });
}
