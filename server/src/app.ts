import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { ApiError } from './errors.ts';
import { registerAccessControl } from './plugins/access.ts';
import { registerConnectionDraining } from './plugins/connection-draining.ts';
import { handleClientError, handleError } from './plugins/errors.ts';
import { registerMetrics } from './plugins/metrics.ts';
import { registerOpenApi } from './plugins/openapi.ts';
import { registerRequestLog } from './plugins/request-log.ts';
import { registerSchemaCompilers } from './plugins/schemas.ts';
import { ROUTE_PLUGINS } from './routes.ts';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
  interface FastifyRequest {
    receivedAt: Date;
  }
}

const JSON_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_UPLOAD_TIMEOUT_MS = 120_000;

/** Builds the API without listening. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    trustProxy: context.config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    // Fastify's own 503 during shutdown has another shape; requests in progress finish instead.
    return503OnClosing: false,
  });
  app.decorate('context', context);
  registerSchemaCompilers(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });

  // Built once: @fastify/helmet builds the middleware again for each request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  app.decorateRequest('receivedAt');
  app.addHook('onRequest', (request, reply, done) => {
    request.receivedAt = context.clock.getTime();
    // Responses hold balances and voucher codes, which no HTTP cache may keep, the phone's included.
    reply.header('cache-control', 'no-store');
    done();
  });
  registerConnectionDraining(app);
  registerRequestLog(app);
  if (context.config.METRICS_PORT !== undefined) await registerMetrics(app);
  registerAccessControl(app);
  await registerOpenApi(app);
  for (const routePlugin of ROUTE_PLUGINS) await app.register(routePlugin);
  return app;
}
