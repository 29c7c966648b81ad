import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useStore } from '@/contexts/RuntimeContext';
import { findActiveMembership } from '@/store/session';
import { useIsForeground } from './useIsForeground';

const POLL_INTERVAL_MS = 60_000;

/**
 * Keeps memberships and permissions current: at launch, in the foreground and after each change.
 * A business profile also polls, because a counter's phone can stay on one screen all day.
 */
export function useAccountRefresh(): void {
  const store = useStore();
  const revision = useValue(store.revision$);
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) void store.refreshAccount();
  }, [store, revision, isForeground]);

  const isMember = useValue(() => findActiveMembership(store.session$.get()) !== undefined);
  useEffect(() => {
    if (!isForeground || !isMember) return;
    const timer = setInterval(() => void store.refreshAccount(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isForeground, isMember]);
}
