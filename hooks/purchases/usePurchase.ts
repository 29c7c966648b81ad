import { useState } from 'react';
import { useMembership } from '@/contexts/MembershipContext';
import { useStore } from '@/contexts/RuntimeContext';
import { getData } from '@/services/api/client';
import type { Purchase } from '@/types/api';
import { useQuery, type Query } from '../useQuery';

const POLL_INTERVAL_MS = 2_000;

/** Polls while the purchase is pending. With a null `purchaseId` it requests nothing. */
export function usePurchase(purchaseId: string | null): Query<Purchase> {
  const [isPolling, setIsPolling] = useState(false);
  const query = useQuery({
    key: `purchase:${purchaseId}`,
    isEnabled: purchaseId !== null,
    pollIntervalMs: isPolling ? POLL_INTERVAL_MS : undefined,
    fetch: (api) => api.GET('/purchases/{id}', { params: { path: { id: purchaseId ?? '' } } }).then(getData),
  });
  const isPending = query.data?.status === 'pending';
  if (isPending !== isPolling) setIsPolling(isPending);
  return query;
}

/** Returns a function that gives `usePurchase` a purchase from another response, to show at once. */
export function useCachePurchase(): (purchase: Purchase) => void {
  const { memoryQueries$ } = useStore();
  const { businessId } = useMembership();
  return (purchase) =>
    memoryQueries$[`${businessId}:purchase:${purchase.id}`]?.set({ data: purchase, updatedAt: Date.now() });
}
