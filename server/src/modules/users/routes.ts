import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { accountSchema, userUpdateSchema } from './schemas.ts';
import { getAccount, updateUser } from './service.ts';

export const userRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/me',
    {
      config: { access: 'user' },
      schema: { summary: 'Read the user and their memberships', response: { 200: accountSchema } },
    },
    (request) => getAccount(context.database, request.session.userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'user' },
      schema: { summary: 'Update the user', body: userUpdateSchema, response: { 200: accountSchema } },
    },
    (request) => updateUser(context, request.session.userId, request.body),
  );
};
