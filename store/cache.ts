import { batch, observable, type Observable } from '@legendapp/state';
import { syncObservable } from '@legendapp/state/sync';
import type { CacheStorage } from '@/services/types';

/**
 * Part of every table's name. A release that changes a stored shape raises it and migrates the
 * tables of earlier versions.
 */
const CACHE_FORMAT_VERSION = 1;

export interface QueryEntry<Data = unknown> {
  data: Data;
  /** By the phone's clock, in milliseconds since the epoch. */
  updatedAt: number;
}

export type QueryEntries = Record<string, QueryEntry | undefined>;

/** Loads synchronously, so the first render already has the stored value. */
export function createPersistedObservable<Value extends object>(
  storage: CacheStorage,
  tableName: string,
  initialValue: Value,
): Observable<Value> {
  const value$ = observable<object>(initialValue);
  syncObservable(value$, {
    persist: {
      name: `v${CACHE_FORMAT_VERSION}.${tableName}`,
      plugin: storage.plugin,
      // Legend State parses every string that looks like an instant into a Date, users' text included.
      transform: { load: (value) => JSON.parse(JSON.stringify(value)) },
    },
  });
  return value$ as unknown as Observable<Value>;
}

/** Of the entries whose key starts with `keyPrefix`, keeps the `maxEntryCount` last updated. */
export function evictOldestEntries(
  entries$: Observable<QueryEntries>,
  keyPrefix: string,
  maxEntryCount: number,
): void {
  const evictedEntries = Object.entries(entries$.peek())
    .filter(([key]) => key.startsWith(keyPrefix))
    .sort(([, left], [, right]) => (right?.updatedAt ?? 0) - (left?.updatedAt ?? 0))
    .slice(maxEntryCount);
  batch(() => evictedEntries.forEach(([key]) => entries$[key]?.delete()));
}
