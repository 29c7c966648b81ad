import { setImmediate } from 'node:timers/promises';
import type { Database } from './database.ts';

interface Batch<Key, Row> {
  keys: Key[];
  rows: Promise<Row[]>;
}

/**
 * Returns a function that runs `query` once for all keys requested in one turn of the event loop,
 * and gives every caller all of its rows. Nothing is cached: the query starts after each call.
 */
export function defineBatchedQuery<Key, Row>(
  query: (database: Database, keys: Key[]) => Promise<Row[]>,
): (database: Database, key: Key) => Promise<Row[]> {
  const openBatches = new WeakMap<Database, Batch<Key, Row>>();

  async function runBatch(database: Database, keys: Key[]): Promise<Row[]> {
    await setImmediate();
    openBatches.delete(database);
    return query(database, keys);
  }

  return (database, key) => {
    let batch = openBatches.get(database);
    if (!batch) {
      const keys: Key[] = [];
      batch = { keys, rows: runBatch(database, keys) };
      openBatches.set(database, batch);
    }
    batch.keys.push(key);
    return batch.rows;
  };
}
