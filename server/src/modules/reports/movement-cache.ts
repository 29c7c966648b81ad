import { subHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { dailyMovements } from '../../db/schema/movements.ts';
import { addLocalDays, getLocalDate } from '../../utils/local-date.ts';
import { getLastCachedDate, selectMovementsAfter } from './movements.ts';

/** Longer than any transaction that started before midnight can take to commit. */
const CACHE_DELAY_HOURS = 1;

/** Extends each business's cache through its latest day that has ended. */
export async function cacheDailyMovements({ database, clock }: Context): Promise<void> {
  const now = clock.getTime();
  const businessRows = await database
    .select({ businessId: businesses.id, timezone: businesses.timezone })
    .from(businesses);
  for (const { businessId, timezone } of businessRows) {
    const to = addLocalDays(getLocalDate(subHours(now, CACHE_DELAY_HOURS), timezone), -1);
    const newRows = selectMovementsAfter(
      { businessId, to, now },
      await getLastCachedDate(database, businessId),
    );
    await database.execute(sql`insert into ${dailyMovements} ${newRows} on conflict do nothing`);
  }
}

export type CachedDay = { businessId: string; localDate: string };

/** The days, up to each business's latest cached one, whose cached totals differ from the ledger's. */
export async function findWrongCachedDays(executor: Executor, now: Date): Promise<CachedDay[]> {
  const businessRows = await executor
    .selectDistinct({ businessId: dailyMovements.businessId })
    .from(dailyMovements)
    .orderBy(dailyMovements.businessId);

  const wrongDays: CachedDay[] = [];
  for (const { businessId } of businessRows) {
    const to = await getLastCachedDate(executor, businessId);
    const { rows } = await executor.execute<CachedDay>(sql`
      with
        cached as (select * from ${dailyMovements} where business_id = ${businessId} and local_date <= ${to}),
        computed as (${selectMovementsAfter({ businessId, to, now }, '-infinity')})
      select distinct business_id as "businessId", local_date::text as "localDate"
      from ((table cached except table computed) union all (table computed except table cached)) as differences
      order by "localDate"`);
    wrongDays.push(...rows);
  }
  return wrongDays;
}
