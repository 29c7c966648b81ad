import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { yieldToRequests } from '../../src/jobs/backpressure.ts';

afterEach(() => vi.restoreAllMocks());

// Timers fire in the order of their deadlines, so the winner does not depend on the machine's speed.
test.each([
  [0.1, 'job'],
  [0.95, 'other work'],
])('at an event loop utilization of %d, the %s goes first', async (utilization, expectedWinner) => {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ idle: 0, active: 0, utilization });

  const winner = await Promise.race([yieldToRequests().then(() => 'job'), setTimeout(500, 'other work')]);

  expect(winner).toBe(expectedWinner);
});
