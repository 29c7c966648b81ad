import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import { definePreparedQuery, type Executor } from '../db/database.ts';

type Tasks = GraphileWorker.Tasks;

/** Workers take the lowest number first, and the default is 0. */
const BATCH_PRIORITY = 10;

/** Queues a job for each row of `payloadQuery`. Jobs that are queued together yield to single ones. */
function selectAddedJobCount(name: SQL, payloadQuery: SQL): SQL {
  return sql`(select count(*) from graphile_worker.add_jobs(array(
    select json_populate_record(null::graphile_worker.job_spec, json_build_object(
      'identifier', ${name}::text,
      'payload', payload,
      'priority', case when count(*) over () > 1 then ${BATCH_PRIORITY} else 0 end
    ))
    from (${payloadQuery}) as input (payload)
  )))`;
}

const getEnqueueStatement = definePreparedQuery((executor) => {
  const payloadQuery = sql`select json_array_elements(${sql.placeholder('payloads')}::json)`;
  return executor
    .select({ jobCount: sql`job_count` })
    .from(sql`${selectAddedJobCount(sql`${sql.placeholder('name')}`, payloadQuery)} as result (job_count)`)
    .prepare('enqueue_jobs');
});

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
  await getEnqueueStatement(executor).execute({ name, payloads: JSON.stringify(payloads) });
}

/** `enqueueJobs` as an SQL expression, for a statement that queues one job per row of its own `source`. */
export function buildEnqueueExpression<Name extends keyof Tasks>(
  name: Name,
  payload: Record<keyof Tasks[Name], SQL>,
  source: SQLWrapper,
): SQL {
  const entries = Object.entries<SQL>(payload).map(([key, value]) => sql`${key}::text, ${value}`);
  const payloadQuery = sql`select json_build_object(${sql.join(entries, sql`, `)}) from ${source}`;
  return selectAddedJobCount(sql`${name}`, payloadQuery);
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
