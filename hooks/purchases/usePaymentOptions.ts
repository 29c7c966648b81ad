import { getData } from '@/services/api/client';
import type { PaymentOptions } from '@/types/api';
import { useQuery } from '../useQuery';

/** Undefined until the server has answered. */
export function usePaymentOptions(): PaymentOptions | undefined {
  return useQuery({ key: 'paymentOptions', fetch: (api) => api.GET('/purchases/options').then(getData) })
    .data;
}
