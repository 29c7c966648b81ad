import type { Readable } from 'node:stream';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { localDateSchema } from '../../utils/schemas.ts';
import { localeSchema } from '../users/schemas.ts';
import { createExportStream, EXPORT_NAMES } from './service.ts';

const exportQuerySchema = z.strictObject({
  from: localDateSchema.optional().describe('Default: the first record.'),
  to: localDateSchema.optional().describe('Inclusive. Default: today.'),
  locale: localeSchema.optional().describe("Default: the user's."),
});

const csvResponse = {
  description: 'CSV in UTF-8 with a byte order mark',
  content: { 'text/csv': { schema: z.custom<Readable>().meta({ type: 'string' }) } },
};

export const exportRoutes: FastifyPluginAsyncZod = async (app) => {
  for (const name of EXPORT_NAMES) {
    app.get(
      `/business/exports/${name}.csv`,
      {
        config: { access: 'owner' },
        // Fastify answers HEAD by reading the whole stream.
        exposeHeadRoute: false,
        schema: {
          summary: `Export the ${name} of a period`,
          querystring: exportQuerySchema,
          response: { 200: csvResponse },
        },
      },
      async ({ member, query }, reply) => {
        const stream = await createExportStream(app.context, member, name, query);
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}.csv"`)
          .send(stream);
      },
    );
  }
};
