import { sql } from 'drizzle-orm';
import type {} from 'graphile-worker';
import type { Executor } from '../db/database.ts';

type Tasks = GraphileWorker.Tasks;

/**
 * Queues one job per payload. Call it in the transaction of the jobs' cause, so that both commit
 * or neither does. Payloads hold ids only, never personal data. A module declares its payload
 * types by augmenting `GraphileWorker.Tasks`.
 */
export async function enqueueJobs<Name extends keyof Tasks>(
  executor: Executor,
  name: Name,
  payloads: Tasks[Name][],
): Promise<void> {
  if (payloads.length === 0) return;
  const jobSpecs = JSON.stringify(payloads.map((payload) => ({ identifier: name, payload })));
  await executor.execute(sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${jobSpecs}::json))
    )`);
}
