import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import metricsPlugin from 'fastify-metrics';
import type { Database } from '../db/database.ts';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];

async function countJobs(database: Database): Promise<Record<string, number>> {
  const { rows } = await database.execute<Record<string, number>>(sql`
    select
      count(*) filter (where locked_at is null and attempts = 0 and run_at <= now())::integer as due,
      count(*) filter (where locked_at is not null)::integer as running,
      count(*) filter (where locked_at is null and attempts > 0)::integer as failed
    from graphile_worker.jobs`);
  return rows[0] ?? {};
}

/** Collects process, request, pool and job metrics. It adds no route to the API. */
export async function registerMetrics(app: FastifyInstance): Promise<void> {
  const { database, logger } = app.context;
  await app.register(metricsPlugin.default, {
    endpoint: null,
    clearRegisterOnInit: true,
    routeMetrics: {
      enabled: { histogram: true, summary: false },
      overrides: { histogram: { buckets: DURATION_BUCKETS_SECONDS } },
    },
  });
  const { Gauge } = app.metrics.client;

  new Gauge({
    name: 'valinho_database_connections',
    help: "The request pool's busy and idle connections, and the queries waiting for one.",
    labelNames: ['state'],
    collect() {
      const { totalCount, idleCount, waitingCount } = database.$client;
      this.set({ state: 'busy' }, totalCount - idleCount);
      this.set({ state: 'idle' }, idleCount);
      this.set({ state: 'waiting' }, waitingCount);
    },
  });

  new Gauge({
    name: 'valinho_jobs',
    help: 'Jobs in the queue that all instances share. Absent while the database does not answer.',
    labelNames: ['state'],
    async collect() {
      const jobCounts = await countJobs(database).catch((error: unknown) => {
        logger.warn({ err: error }, 'Job metrics unavailable');
        return {};
      });
      this.reset();
      for (const [state, jobCount] of Object.entries(jobCounts)) this.set({ state }, jobCount);
    },
  });
}

/** Serves `/metrics` on a port of its own, which the public proxy does not forward to. */
export async function startMetricsServer(app: FastifyInstance, port: number): Promise<FastifyInstance> {
  const { config, logger } = app.context;
  const { register } = app.metrics.client;
  const metricsServer = Fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  const address = await metricsServer.listen({ host: config.METRICS_HOST, port });
  logger.info(`Metrics listening at ${address}`);
  return metricsServer;
}
