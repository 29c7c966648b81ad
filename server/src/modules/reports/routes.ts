import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { reportQuerySchema, reportSchema } from './schemas.ts';
import { getReport } from './service.ts';

export const reportRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/business/report',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Read a period's opening balance, movements and closing balance",
        querystring: reportQuerySchema,
        response: { 200: reportSchema },
      },
    },
    ({ member, query }) => getReport(app.context, member, query),
  );
};
