import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { DEFAULT_LOCALE } from '../../mail/layout.ts';
import { noContentSchema } from '../../utils/schemas.ts';
import { codeRequestSchema, signInResultSchema, verificationSchema } from './schemas.ts';
import { signIn } from './service.ts';
import { deleteSession, deleteUserSessions } from './sessions.ts';
import { sendSignInCode } from './sign-in-codes.ts';

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/auth/request-code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'E-mail a sign-in code',
        body: codeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { email, locale = DEFAULT_LOCALE } = request.body;
      await sendSignInCode(context, { email, locale, ipAddress: request.ip });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: verificationSchema,
        response: { 200: signInResultSchema },
      },
    },
    (request) => signIn(context, request.body),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'user' },
      schema: { summary: 'End this session', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteSession(context, request.session);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/sign-out-everywhere',
    {
      config: { access: 'user' },
      schema: { summary: "End all of the user's sessions", response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteUserSessions(context.database, request.session.userId);
      return reply.status(204).send();
    },
  );
};
