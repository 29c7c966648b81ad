import { use, useMemo } from 'react';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useStore } from '@/contexts/RuntimeContext';
import type { ApiClient } from '@/services/api/client';

/** On a business screen the client is bound to that business, whatever profile is selected later. */
export function useApi(): ApiClient {
  const store = useStore();
  const businessId = use(MembershipContext)?.businessId ?? null;
  return useMemo(() => store.createApi(businessId), [store, businessId]);
}
