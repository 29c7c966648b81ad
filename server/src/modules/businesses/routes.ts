import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { businessSchema, newBusinessSchema } from './schemas.ts';
import { createBusiness } from './service.ts';

export const businessRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/businesses',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Create a business that the user owns',
        body: newBusinessSchema,
        response: { 201: businessSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await createBusiness(context, request.session.userId, request.body)),
  );
};
