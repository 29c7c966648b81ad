import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idempotencyHeadersSchema, readIdempotency } from '../../utils/idempotency.ts';
import { idParamsSchema } from '../../utils/schemas.ts';
import { parseRecipientList } from './recipient-list.ts';
import {
  importFileSchema,
  importPreviewSchema,
  importQuerySchema,
  importRefusalSchema,
  importResultSchema,
} from './schemas.ts';
import { issueImport, previewImport } from './service.ts';

const CSV_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

export const importRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  app.addContentTypeParser(
    'text/csv',
    { parseAs: 'buffer', bodyLimit: CSV_BODY_LIMIT_BYTES },
    (_request, file, done) => done(null, file),
  );

  app.post(
    '/campaigns/:id/imports',
    {
      config: { access: ['issue'] },
      schema: {
        summary: 'Issue a voucher to each row of a CSV file, or preview it',
        consumes: ['text/csv'],
        params: idParamsSchema,
        querystring: importQuerySchema,
        headers: idempotencyHeadersSchema,
        body: importFileSchema,
        response: { 200: importPreviewSchema, 201: importResultSchema, 400: importRefusalSchema },
      },
    },
    async ({ member, params, query, headers, body }, reply) => {
      const campaignId = params.id;
      const list = parseRecipientList(body);
      if (query.dryRun) return previewImport(context, member, campaignId, list);

      const { recipients, problems } = list;
      if (problems.length > 0) {
        return reply.status(400).send({
          code: 'invalid_request',
          message: 'The file has the problems listed in errors. No voucher was issued.',
          details: { reason: 'invalid_rows' },
          errors: problems,
        });
      }
      const idempotency = readIdempotency(context.config, { headers, body: { campaignId, recipients } });
      const importRequest = { campaignId, recipients, expectedTotalCents: query.expectedTotalCents };
      return reply.status(201).send(await issueImport(context, member, importRequest, idempotency));
    },
  );
};
