import type { FastifyInstance } from 'fastify';

/**
 * `app.close()` ends only the connections that are idle at that moment. Without this, one that is
 * busy then stays open after its response, and holds the shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
