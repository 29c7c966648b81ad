import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { businessSchema, businessUpdateSchema, newBusinessSchema } from './schemas.ts';
import { createBusiness, getBusiness } from './service.ts';
import { updateBusiness } from './settings.ts';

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

  app.get(
    '/business',
    {
      config: { access: 'owner' },
      schema: { summary: "Read the business's settings", response: { 200: businessSchema } },
    },
    ({ member }) => getBusiness(context.database, member.businessId),
  );

  app.patch(
    '/business',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Change the business's name, tax id or time zone",
        body: businessUpdateSchema,
        response: { 200: businessSchema },
      },
    },
    ({ member, body }) => updateBusiness(context, member.businessId, body),
  );
};
