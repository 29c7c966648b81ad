import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { customerLookupSchema, customerMatchSchema } from './schemas.ts';
import { lookUpCustomers } from './service.ts';

export const customerRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/customers/lookup',
    {
      config: { access: ['issue', 'purchases'] },
      schema: {
        summary: 'Find customers by a whole e-mail address or phone',
        body: customerLookupSchema,
        response: { 200: z.object({ items: z.array(customerMatchSchema) }) },
      },
    },
    async (request) => ({ items: await lookUpCustomers(app.context, request.member, request.body.query) }),
  );
};
