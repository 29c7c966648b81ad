import { lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

export interface PageQuery {
  cursor?: string | undefined;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The condition for the page after `cursor`, in a list ordered by descending `idColumn`. */
export function isAfterCursor(idColumn: AnyPgColumn, cursor: string | undefined): SQL | undefined {
  return cursor === undefined ? undefined : lt(idColumn, cursor);
}

/** `items` must be queried with `limit + 1`: the extra one shows that another page exists. */
export function createPage<Item extends { id: string }>(items: Item[], limit: number): Page<Item> {
  const pageItems = items.slice(0, limit);
  const lastItem = pageItems.at(-1);
  return { items: pageItems, nextCursor: lastItem && items.length > limit ? lastItem.id : null };
}
