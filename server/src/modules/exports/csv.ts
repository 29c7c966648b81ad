import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Locale } from '../../db/schema/users.ts';

/** Small enough that formatting a batch delays other requests by a few milliseconds only. */
export const BATCH_SIZE = 250;

/** A number is always an amount in cents. A string is always text, and never becomes a formula. */
export type Cell = string | number | null;

export interface CsvTable {
  header: string[];
  batches: AsyncIterable<Cell[][]>;
}

/** What Excel expects in each language. */
const DIALECTS = {
  'pt-BR': { delimiter: ';', decimalMark: ',' },
  en: { delimiter: ',', decimalMark: '.' },
} satisfies Record<Locale, unknown>;

/**
 * Reads a keyset-paginated query to its end. Each batch is a query of its own, so no database
 * connection is held while the client downloads.
 */
export async function* readBatches<Row>(
  queryBatch: (lastRow: Row | undefined) => Promise<Row[]>,
  formatRow: (row: Row) => Cell[],
): AsyncGenerator<Cell[][]> {
  let rows: Row[] = [];
  do {
    rows = await queryBatch(rows.at(-1));
    yield rows.map(formatRow);
  } while (rows.length === BATCH_SIZE);
}

async function* generateCsv({ header, batches }: CsvTable, locale: Locale): AsyncGenerator<string> {
  const { delimiter, decimalMark } = DIALECTS[locale];
  const options: Options = {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { number: (cents) => (cents / 100).toFixed(2).replace('.', decimalMark) },
  };
  // The header waits for the first batch, so that a failed first query is answered as an error.
  let pendingHeader = stringify([header], { ...options, bom: true });
  for await (const rows of batches) {
    yield pendingHeader + stringify(rows, options);
    pendingHeader = '';
  }
}

/** The stream queries the next batch only when the client has taken the previous one. */
export function createCsvStream(table: CsvTable, locale: Locale): Readable {
  return Readable.from(generateCsv(table, locale), { objectMode: false });
}
