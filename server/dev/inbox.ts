import type { FastifyInstance } from 'fastify';
import Handlebars from 'handlebars';
import { ApiError } from '../src/errors.ts';
import { openSession } from '../src/modules/auth/service.ts';
import { emailSchema } from '../src/utils/schemas.ts';
import type { MemoryMailer } from './memory-mailer.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const renderInbox = Handlebars.compile(`<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Valinho dev inbox</title>
<body style="max-width:560px;margin:24px auto;font-family:sans-serif">
<h1>Dev inbox</h1>
{{#each messages}}
<details {{#if @first}}open{{/if}}><summary><b>{{subject}}</b> to {{to}}</summary>
<iframe title="{{subject}}" srcdoc="{{html}}" style="width:100%;height:480px;border:0"></iframe></details>
{{else}}<p>No e-mail has been sent since the server started.</p>{{/each}}`);

/** Serves the sent e-mails, newest first, to this computer only: they hold sign-in codes. */
export async function registerInbox(app: FastifyInstance, mailer: MemoryMailer): Promise<void> {
  await app.register(async (inbox) => {
    const options = { config: { access: 'public', cors: false } } as const;
    inbox.addHook('onRequest', async (request) => {
      if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) throw new ApiError('not_found');
    });
    inbox.get('/dev/inbox', options, (_request, reply) =>
      reply.type('text/html').send(renderInbox({ messages: mailer.messages.slice(-100).reverse() })),
    );
    // Signs in without a code, so that end-to-end tests stay clear of the limit on code requests.
    inbox.post('/dev/sessions', options, (request) =>
      openSession(app.context, { email: emailSchema.parse(request.body) }),
    );
    inbox.get('/dev/inbox.json', options, () => mailer.messages.toReversed());
  });
}
