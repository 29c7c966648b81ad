import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context.ts';
import { createDatabase } from '../db/database.ts';
import { yieldToRequests } from './backpressure.ts';
import { CRONTAB, createTaskList } from './tasks.ts';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1_000;
const BATCH_STATEMENT_TIMEOUT_MS = 300_000;

export interface JobWorker {
  stop(): Promise<void>;
}

/** The queue stores and logs a failed job's message, and an SMTP error's holds the recipient. */
function wrapTask({ logger }: Context, name: string, task: Task, beforeEachJob?: () => Promise<void>): Task {
  return async (payload, helpers) => {
    await beforeEachJob?.();
    try {
      await task(payload, helpers);
    } catch (error) {
      logger.error({ err: error, task: name, jobId: helpers.job.id }, 'Job failed');
      throw new Error(`Task ${name} failed; the server log has the cause`);
    }
  };
}

export function createRunnerOptions(context: Context, beforeEachJob?: () => Promise<void>): RunnerOptions {
  const tasks = Object.entries(createTaskList(context)) as [string, Task][];
  return {
    pgPool: context.database.$client,
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [name, wrapTask(context, name, task, beforeEachJob)]),
    ),
    noHandleSignals: true,
    // Without batching, the runner neither awaits the write of a job's outcome when it stops nor
    // handles that write's failure.
    preset: { worker: { completeJobBatchDelay: 20, failJobBatchDelay: 20 } },
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  };
}

/** The runner stops by itself when the database fails it, so this starts another until `signal` aborts. */
async function superviseRunner(context: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      const runner = await run({
        ...createRunnerOptions(context, yieldToRequests),
        concurrency: JOB_CONCURRENCY,
        crontab: CRONTAB,
      });
      // `stop` rejects when the runner is already stopping, which `promise` then awaits.
      const listener = addAbortListener(signal, () => void runner.stop().catch(() => undefined));
      await runner.promise.finally(() => listener[Symbol.dispose]());
    } catch (error) {
      context.logger.error({ err: error }, 'Job runner failed');
    }
    if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
  }
}

/** Jobs get a pool of their own, so that they never hold a connection that a request needs. */
export function startJobWorker(context: Context): JobWorker {
  const database = createDatabase(context.config.DATABASE_URL, context.logger, {
    max: JOB_CONCURRENCY + 2,
    statement_timeout: BATCH_STATEMENT_TIMEOUT_MS,
  });
  const abortController = new AbortController();
  const supervision = superviseRunner({ ...context, database }, abortController.signal);
  return {
    async stop() {
      abortController.abort();
      await supervision;
      await database.$client.end();
    },
  };
}
