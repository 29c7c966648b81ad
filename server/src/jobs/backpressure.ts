import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const SAMPLE_DURATION_MS = 20;
const BUSY_UTILIZATION = 0.7;
const BACKOFF_MS = 1_000;

/**
 * Jobs share the event loop with requests. While it is busy, each job starts a second late, so
 * that a backlog of e-mails does not slow a debit. The queue still advances.
 */
export async function yieldToRequests(): Promise<void> {
  const sampleStart = performance.eventLoopUtilization();
  await setTimeout(SAMPLE_DURATION_MS);
  if (performance.eventLoopUtilization(sampleStart).utilization > BUSY_UTILIZATION)
    await setTimeout(BACKOFF_MS);
}
