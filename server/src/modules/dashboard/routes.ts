import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { dashboardSchema } from './schemas.ts';
import { getDashboard } from './service.ts';

export const dashboardRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/dashboard',
    {
      config: { access: 'member' },
      schema: { summary: "Read the business's dashboard", response: { 200: dashboardSchema } },
    },
    ({ member }) => getDashboard(app.context, member),
  );
};
