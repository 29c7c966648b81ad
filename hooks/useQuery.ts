import { useValue } from '@legendapp/state/react';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useStore } from '@/contexts/RuntimeContext';
import type { ApiClient } from '@/services/api/client';
import type { QueryEntry } from '@/store/cache';
import { useApi } from './useApi';
import { useIsScreenActive } from './useIsScreenActive';

type Fetcher<Data> = (api: ApiClient, cachedData: Data | undefined) => Promise<Data>;

export interface QueryOptions<Data> {
  /** Identifies the data, with every parameter of the request. The business is added to it. */
  key: string;
  fetch: Fetcher<Data>;
  /** Keeps the data on disk for offline use. */
  isPersisted?: boolean;
  isEnabled?: boolean;
  /** The pause between one answer and the next request. */
  pollIntervalMs?: number;
}

export interface Query<Data> {
  data: Data | undefined;
  updatedAt: number | undefined;
  /** The latest request's failure. `data` then still holds the last answer. */
  error: unknown;
  refresh(): Promise<void>;
  /** Replaces the data with another request's result, under the same ordering and error handling. */
  update(fetcher: Fetcher<Data>): Promise<void>;
}

/**
 * Returns cached data at once, and refreshes it when the screen gains focus, the app returns to the
 * foreground, the network reconnects or something was submitted.
 */
export function useQuery<Data>({
  key,
  fetch,
  isPersisted = false,
  isEnabled = true,
  pollIntervalMs,
}: QueryOptions<Data>): Query<Data> {
  const store = useStore();
  const api = useApi();
  const businessId = use(MembershipContext)?.businessId;
  const cacheKey = businessId ? `${businessId}:${key}` : key;
  const entry$ = (isPersisted ? store.persistedQueries$ : store.memoryQueries$)[cacheKey];
  const entry = useValue(() => entry$?.get()) as QueryEntry<Data> | undefined;
  const [failure, setFailure] = useState<{ cacheKey: string; error: unknown } | null>(null);
  const requestCounter = useRef({ started: 0, applied: 0 });

  async function update(fetcher: Fetcher<Data>): Promise<void> {
    const counter = requestCounter.current;
    const requestNumber = ++counter.started;
    const token = store.getToken();
    const result = await fetcher(api, entry$?.peek()?.data as Data | undefined).then(
      (data) => ({ data }),
      (error: unknown) => ({ error }),
    );
    // Dropped when a newer request has answered first, or when the user has changed.
    if (requestNumber < counter.applied || store.getToken() !== token) return;
    counter.applied = requestNumber;
    if ('data' in result) entry$?.set({ data: result.data, updatedAt: Date.now() });
    setFailure('error' in result ? { cacheKey, error: result.error } : null);
  }

  const isActive = useIsScreenActive() && isEnabled;
  const revision = useValue(store.revision$);
  const refreshInEffect = useEffectEvent(() => update(fetch));

  useEffect(() => {
    if (isActive) void refreshInEffect();
  }, [isActive, cacheKey, revision]);

  useEffect(() => {
    if (!isActive || pollIntervalMs === undefined) return;
    let isStopped = false;
    let timer = setTimeout(async function pollQuery() {
      await refreshInEffect();
      if (!isStopped) timer = setTimeout(pollQuery, pollIntervalMs);
    }, pollIntervalMs);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isActive, pollIntervalMs]);

  return {
    data: entry?.data,
    updatedAt: entry?.updatedAt,
    error: failure?.cacheKey === cacheKey ? failure.error : undefined,
    refresh: () => update(fetch),
    update,
  };
}
