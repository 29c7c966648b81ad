import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idempotencyHeadersSchema, readIdempotency } from '../../utils/idempotency.ts';
import { issueVoucher } from './issue.ts';
import { businessVoucherSchema, newVoucherSchema } from './schemas.ts';

export const voucherRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/vouchers',
    {
      config: { access: ['issue'] },
      schema: {
        summary: 'Issue a voucher',
        headers: idempotencyHeadersSchema,
        body: newVoucherSchema,
        response: { 201: businessVoucherSchema },
      },
    },
    async (request, reply) => {
      const idempotency = readIdempotency(context.config, request);
      return reply.status(201).send(await issueVoucher(context, request.member, request.body, idempotency));
    },
  );
};
