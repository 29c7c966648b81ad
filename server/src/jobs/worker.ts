import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context.ts';
import { createDatabase } from '../db/database.ts';
import { CRONTAB, createTaskList } from './tasks.ts';

const JOB_CONCURRENCY = 4;
const BATCH_STATEMENT_TIMEOUT_MS = 300_000;

export interface JobWorker {
  stop(): Promise<void>;
}

/** The queue stores and logs a failed job's message, and an SMTP error's holds the recipient. */
function redactTaskErrors({ logger }: Context, name: string, task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      logger.error({ err: error, task: name, jobId: helpers.job.id }, 'Job failed');
      throw new Error(`Task ${name} failed; the server log has the cause`);
    }
  };
}

export function createRunnerOptions(context: Context): RunnerOptions {
  const tasks = Object.entries(createTaskList(context)) as [string, Task][];
  return {
    pgPool: context.database.$client,
    taskList: Object.fromEntries(tasks.map(([name, task]) => [name, redactTaskErrors(context, name, task)])),
    noHandleSignals: true,
    // Without batching, the runner neither awaits the write of a job's outcome when it stops nor
    // handles that write's failure.
    preset: { worker: { completeJobBatchDelay: 20, failJobBatchDelay: 20 } },
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  };
}

/** Jobs get a pool of their own, so that they never hold a connection that a request needs. */
export async function startJobWorker(context: Context): Promise<JobWorker> {
  const database = createDatabase(context.config.DATABASE_URL, context.logger, {
    max: JOB_CONCURRENCY + 2,
    statement_timeout: BATCH_STATEMENT_TIMEOUT_MS,
  });
  const runner = await run({
    ...createRunnerOptions({ ...context, database }),
    concurrency: JOB_CONCURRENCY,
    crontab: CRONTAB,
  });
  return {
    async stop() {
      await runner.stop();
      await database.$client.end();
    },
  };
}
