import { useValue } from '@legendapp/state/react';
import { useMembership } from '@/contexts/MembershipContext';
import { useStore } from '@/contexts/RuntimeContext';
import type { PendingDebit } from '@/store/pendingDebit';

interface PendingDebitHandle {
  pendingDebit: PendingDebit | undefined;
  savePendingDebit(debit: PendingDebit): void;
  removePendingDebit(): void;
}

/** The active business's debit whose outcome the cashier has not seen. */
export function usePendingDebit(): PendingDebitHandle {
  const { businessId } = useMembership();
  const { debits$, save, remove } = useStore().pendingDebit;
  return {
    pendingDebit: useValue(() => debits$.get()[businessId]),
    savePendingDebit: (debit) => save(businessId, debit),
    removePendingDebit: () => remove(businessId),
  };
}
