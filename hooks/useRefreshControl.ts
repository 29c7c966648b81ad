import { useState } from 'react';
import { useStore } from '@/contexts/RuntimeContext';

/** The props of a pull to refresh, whose spinner shows only for the user's own pull. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const store = useStore();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.all([refresh?.(), store.refreshAccount()]).finally(() => setRefreshing(false));
    },
  };
}
