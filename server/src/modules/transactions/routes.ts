import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../utils/schemas.ts';
import { reverseRedemption } from './reverse.ts';
import { receiptSchema, reversalRequestSchema } from './schemas.ts';

export const transactionRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/business/transactions/:id/reverse',
    {
      config: { access: ['validate'] },
      schema: {
        summary: 'Reverse a debit of today',
        params: idParamsSchema,
        body: reversalRequestSchema,
        response: { 201: receiptSchema },
      },
    },
    async ({ member, params, body }, reply) =>
      reply.status(201).send(await reverseRedemption(context, member, params.id, body.reason)),
  );
};
