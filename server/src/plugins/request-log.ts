import type { FastifyInstance } from 'fastify';

/** Logs the route pattern and never the URL, whose query can hold a customer's address. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed',
    );
    done();
  });
}
