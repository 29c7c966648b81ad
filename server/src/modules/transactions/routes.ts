import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, idParamsSchema } from '../../utils/schemas.ts';
import { getDaySummary } from './day-summary.ts';
import { listTransactions } from './list.ts';
import { reverseRedemption } from './reverse.ts';
import {
  businessTransactionSchema,
  daySummaryQuerySchema,
  daySummarySchema,
  receiptSchema,
  reversalRequestSchema,
  transactionQuerySchema,
} from './schemas.ts';

export const transactionRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/business/transactions',
    {
      config: { access: ['validate', 'issue'] },
      schema: {
        summary: 'List transactions, newest first',
        description:
          "The owner sees all. `issue` sees one voucher's, by voucherId. `validate` sees the member's own debits of today.",
        querystring: transactionQuerySchema,
        response: { 200: createPageSchema(businessTransactionSchema) },
      },
    },
    ({ member, query }) => listTransactions(context, member, query),
  );

  app.get(
    '/business/transactions/summary',
    {
      config: { access: ['validate'] },
      schema: {
        summary: "Total a day's transactions by member",
        description: 'A representative sees only their own totals, of today.',
        querystring: daySummaryQuerySchema,
        response: { 200: daySummarySchema },
      },
    },
    ({ member, query }) => getDaySummary(context, member, query.date),
  );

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
