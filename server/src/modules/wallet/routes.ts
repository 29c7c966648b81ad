import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, idParamsSchema } from '../../utils/schemas.ts';
import { transactionSchema } from '../transactions/schemas.ts';
import {
  activityQuerySchema,
  customerVoucherDetailSchema,
  walletPageSchema,
  walletQuerySchema,
} from './schemas.ts';
import { getCustomerVoucher, listActivity, listWallet } from './service.ts';

export const walletRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/vouchers',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the customer's vouchers",
        querystring: walletQuerySchema,
        response: { 200: walletPageSchema },
      },
    },
    ({ session, query }) => listWallet(context, session.userId, query),
  );

  app.get(
    '/vouchers/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: "Read one of the customer's vouchers",
        params: idParamsSchema,
        response: { 200: customerVoucherDetailSchema },
      },
    },
    ({ session, params }) => getCustomerVoucher(context, session.userId, params.id),
  );

  app.get(
    '/activity',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the customer's transactions",
        querystring: activityQuerySchema,
        response: { 200: createPageSchema(transactionSchema) },
      },
    },
    ({ session, query }) => listActivity(context, session.userId, query),
  );
};
