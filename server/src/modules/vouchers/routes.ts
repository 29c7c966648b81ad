import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idempotencyHeadersSchema, readIdempotency } from '../../utils/idempotency.ts';
import { createPageSchema, idParamsSchema } from '../../utils/schemas.ts';
import { issueVoucher } from './issue.ts';
import {
  businessVoucherDetailSchema,
  voucherQuerySchema,
  voucherUpdateSchema,
} from './management-schemas.ts';
import { cancelVoucher, getBusinessVoucher, updateVoucher } from './management.ts';
import { businessVoucherSchema, newVoucherSchema } from './schemas.ts';
import { searchVouchers } from './search.ts';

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

  app.get(
    '/business/vouchers',
    {
      config: { access: ['issue'] },
      schema: {
        summary: "Search the business's vouchers, newest first",
        querystring: voucherQuerySchema,
        response: { 200: createPageSchema(businessVoucherSchema) },
      },
    },
    ({ member, query }) => searchVouchers(context, member, query),
  );

  app.get(
    '/business/vouchers/:id',
    {
      config: { access: ['issue'] },
      schema: {
        summary: 'Read a voucher with its latest transactions',
        params: idParamsSchema,
        response: { 200: businessVoucherDetailSchema },
      },
    },
    ({ member, params }) => getBusinessVoucher(context, member, params.id),
  );

  app.patch(
    '/business/vouchers/:id',
    {
      config: { access: ['issue'] },
      schema: {
        summary: "Allow or restrict a voucher's presentation",
        params: idParamsSchema,
        body: voucherUpdateSchema,
        response: { 200: businessVoucherDetailSchema },
      },
    },
    ({ member, params, body }) => updateVoucher(context, member, params.id, body),
  );

  app.post(
    '/business/vouchers/:id/cancel',
    {
      config: { access: ['issue'] },
      schema: {
        summary: 'Cancel a voucher; only the owner can cancel one that has a purchase',
        params: idParamsSchema,
        response: { 200: businessVoucherDetailSchema },
      },
    },
    ({ member, params }) => cancelVoucher(context, member, params.id),
  );
};
