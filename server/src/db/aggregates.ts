import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The sum of `column` over the rows that meet `condition`; 0 when there are none. */
export function selectSum(column: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number);
}
