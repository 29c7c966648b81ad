import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useIsOnline } from '../useIsOnline';

const CLOCK_CHECK_INTERVAL_MS = 1000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/**
 * The phone's time, to the minute, while the phone is offline or a query has `error`. Otherwise
 * null: fresh data is shown as the server computed it, so a wrong phone clock changes nothing.
 */
export function useStaleTime(error: unknown): number | null {
  const isStale = !useIsOnline() || error !== undefined;
  return useSyncExternalStore(isStale ? subscribeToClock : subscribeToNothing, () =>
    isStale ? Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute : null,
  );
}
