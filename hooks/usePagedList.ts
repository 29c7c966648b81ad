import { useRef } from 'react';
import type { ApiClient } from '@/services/api/client';
import { useQuery, type Query, type QueryOptions } from './useQuery';

const PAGE_SIZE = 50;
/** A refresh reloads the pages that the user had scrolled through, up to this many items. */
const MAX_REFRESHED_ITEM_COUNT = 500;

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedListOptions<Data extends Page> extends Omit<QueryOptions<Data>, 'fetch'> {
  fetchPage(api: ApiClient, pageQuery: { cursor?: string; limit: number }): Promise<Data>;
}

export interface PagedQuery<Data extends Page> extends Query<Data> {
  loadNextPage(): void;
}

/** `data` is the first page's response, with the items of every loaded page. */
export function usePagedList<Data extends Page>({
  fetchPage,
  ...options
}: PagedListOptions<Data>): PagedQuery<Data> {
  const isLoadingNextPage = useRef(false);

  async function appendNextPage(api: ApiClient, list: Data): Promise<Data> {
    if (list.nextCursor === null) return list;
    const page = await fetchPage(api, { cursor: list.nextCursor, limit: PAGE_SIZE });
    return { ...list, items: [...list.items, ...page.items], nextCursor: page.nextCursor };
  }

  const query = useQuery<Data>({
    ...options,
    async fetch(api, cachedList) {
      const itemCount = Math.min(cachedList?.items.length ?? 0, MAX_REFRESHED_ITEM_COUNT);
      let list = await fetchPage(api, { limit: PAGE_SIZE });
      while (list.nextCursor !== null && list.items.length < itemCount)
        list = await appendNextPage(api, list);
      return list;
    },
  });

  function loadNextPage(): void {
    const list = query.data;
    if (!list?.nextCursor || isLoadingNextPage.current) return;
    isLoadingNextPage.current = true;
    void query
      .update((api) => appendNextPage(api, list))
      .finally(() => {
        isLoadingNextPage.current = false;
      });
  }

  return { ...query, loadNextPage };
}
