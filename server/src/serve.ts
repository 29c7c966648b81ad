import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { startJobWorker } from './jobs/worker.ts';
import { startMetricsServer } from './plugins/metrics.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Listens and runs jobs until SIGINT or SIGTERM, then lets requests and jobs in progress finish. */
export async function serveApp(app: FastifyInstance): Promise<void> {
  const { config, database, logger } = app.context;
  const metricsServer =
    config.METRICS_PORT === undefined ? undefined : await startMetricsServer(app, config.METRICS_PORT);
  const jobWorker = startJobWorker(app.context);

  // The default logger prints an error's message, which can hold personal data.
  const shutdownLogger = {
    error: (cause: unknown) =>
      typeof cause === 'string' ? logger.error(cause) : logger.error({ err: cause }, 'Shutdown failed'),
  };
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: shutdownLogger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    await Promise.all([app.close(), metricsServer?.close(), jobWorker.stop()]);
    await database.$client.end();
  });

  await app.listen({ host: config.HOST, port: config.PORT });
}
