import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useStore } from '@/contexts/RuntimeContext';
import { useIsForeground } from './useIsForeground';

/** Keeps memberships and permissions current: at launch, in the foreground and after each change. */
export function useAccountRefresh(): void {
  const store = useStore();
  const revision = useValue(store.revision$);
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) void store.refreshAccount();
  }, [store, revision, isForeground]);
}
