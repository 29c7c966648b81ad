import { count, sql, type SQL } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import { definePreparedQuery, type Executor } from '../db/database.ts';

type Tasks = GraphileWorker.Tasks;

/** Workers take the lowest number first, and the default is 0. */
const BATCH_PRIORITY = 10;

const getEnqueueStatement = definePreparedQuery((executor) => {
  const jobSpecs = sql`json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder('jobSpecs')}::json)`;
  return executor
    .select({ jobCount: count() })
    .from(sql`graphile_worker.add_jobs(array(select ${jobSpecs}))`)
    .prepare('enqueue_jobs');
});

/**
 * Queues one job per payload. Call it in the transaction of the jobs' cause, so that both commit
 * or neither does. Payloads hold ids only, never personal data. A module declares its payload
 * types by augmenting `GraphileWorker.Tasks`. Jobs that are queued together yield to single ones.
 */
export async function enqueueJobs<Name extends keyof Tasks>(
  executor: Executor,
  name: Name,
  payloads: Tasks[Name][],
): Promise<void> {
  if (payloads.length === 0) return;
  const priority = payloads.length > 1 ? BATCH_PRIORITY : 0;
  const jobSpecs = JSON.stringify(payloads.map((payload) => ({ identifier: name, payload, priority })));
  await getEnqueueStatement(executor).execute({ jobSpecs });
}

/** An SQL expression that queues one job, for a statement that runs without a transaction. */
export function buildEnqueueExpression<Name extends keyof Tasks>(
  name: Name,
  payload: Record<keyof Tasks[Name], SQL>,
): SQL {
  const entries = Object.entries<SQL>(payload).map(([key, value]) => sql`${key}::text, ${value}`);
  return sql`(graphile_worker.add_job(${name}, json_build_object(${sql.join(entries, sql`, `)}))).id`;
}

/** Queues a copy of the running `job` for later. Unlike a retry, it uses up none of the job's attempts. */
export async function deferJob(executor: Executor, job: Job, delaySeconds: number): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${job.task_identifier},
      ${JSON.stringify(job.payload)}::json,
      run_at := now() + make_interval(secs => ${delaySeconds}),
      priority := ${BATCH_PRIORITY}
    )`);
}
