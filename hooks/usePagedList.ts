import { useRef } from 'react';
import type { ApiClient } from '@/services/api/client';
import { useQuery, type Query, type QueryOptions } from './useQuery';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;
/** A refresh reloads the pages that the user had scrolled through, up to this many items. */
const MAX_REFRESHED_ITEM_COUNT = 500;

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

interface PageQuery {
  cursor?: string;
  limit: number;
}

interface PagedListOptions<Data extends Page> extends Omit<QueryOptions<Data>, 'fetch'> {
  fetchPage(api: ApiClient, pageQuery: PageQuery): Promise<Data>;
}

export interface PagedQuery<Data extends Page> extends Query<Data> {
  loadNextPage(): void;
}

/** The requests in progress for one list. */
interface ListLoad {
  requestCount: number;
  /** Raised by `loadNextPage`, for whichever request finishes last. */
  minItemCount: number;
}

/** `data` is the first page's response, with the items of every loaded page. */
export function usePagedList<Data extends Page>({
  fetchPage,
  ...options
}: PagedListOptions<Data>): PagedQuery<Data> {
  const { key } = options;
  const loadsByKey = useRef(new Map<string, ListLoad>());

  /** Appends pages to `firstPages`, or to a new first page, until it has `minItemCount` items. */
  async function loadPages(api: ApiClient, minItemCount: number, firstPages?: Data): Promise<Data> {
    const load = loadsByKey.current.get(key) ?? { requestCount: 0, minItemCount };
    loadsByKey.current.set(key, load);
    load.requestCount += 1;
    load.minItemCount = Math.max(load.minItemCount, minItemCount);
    try {
      let list = firstPages ?? (await fetchPage(api, { limit: PAGE_SIZE }));
      while (list.nextCursor !== null && list.items.length < load.minItemCount) {
        const page = await fetchPage(api, { cursor: list.nextCursor, limit: PAGE_SIZE });
        list = { ...list, items: [...list.items, ...page.items], nextCursor: page.nextCursor };
      }
      return list;
    } finally {
      load.requestCount -= 1;
      if (load.requestCount === 0) loadsByKey.current.delete(key);
    }
  }

  const query = useQuery<Data>({
    ...options,
    fetch: (api, cachedList) =>
      loadPages(api, Math.min(cachedList?.items.length ?? 0, MAX_REFRESHED_ITEM_COUNT)),
  });

  /** Never appends to items that a refresh is replacing or has failed to replace: they would pass as current. */
  function loadNextPage(): void {
    if (!query.data?.nextCursor) return;
    const minItemCount = query.data.items.length + 1;
    const load = loadsByKey.current.get(key);
    if (load) {
      load.minItemCount = Math.max(load.minItemCount, minItemCount);
      return;
    }
    const isCurrent = query.error === undefined;
    void query.update((api, cachedList) => loadPages(api, minItemCount, isCurrent ? cachedList : undefined));
  }

  return { ...query, loadNextPage };
}

/** For a short list that a screen needs whole, in a plain `useQuery`. */
export async function fetchAllPages<Item>(
  fetchPage: (pageQuery: PageQuery) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
  return nextCursor === null ? items : [...items, ...(await fetchAllPages(fetchPage, nextCursor))];
}
