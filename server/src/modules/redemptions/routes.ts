import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idempotencyHeadersSchema, idempotencyKeySchema, readIdempotency } from '../../utils/idempotency.ts';
import { receiptSchema } from '../transactions/schemas.ts';
import { businessVoucherSchema } from '../vouchers/schemas.ts';
import { createPresentToken } from './present-tokens.ts';
import { getDebitReceipt } from './receipts.ts';
import {
  presentTokenRequestSchema,
  presentTokenSchema,
  previewRequestSchema,
  redemptionRequestSchema,
} from './schemas.ts';
import { previewRedemption, redeemVoucher } from './service.ts';

export const redemptionRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/present-token',
    {
      config: { access: 'user' },
      schema: {
        summary: "Create a token for the customer's QR code",
        body: presentTokenRequestSchema,
        response: { 201: presentTokenSchema },
      },
    },
    async ({ session, body }, reply) =>
      reply.status(201).send(await createPresentToken(context, session.userId, body.voucherId)),
  );

  app.post(
    '/redeem/preview',
    {
      config: { access: ['validate'] },
      schema: {
        summary: 'Check a token or code without debiting',
        body: previewRequestSchema,
        response: { 200: z.object({ voucher: businessVoucherSchema }) },
      },
    },
    async ({ member, body }) => ({ voucher: await previewRedemption(context, member, body) }),
  );

  app.post(
    '/redeem',
    {
      config: { access: ['validate'] },
      schema: {
        summary: 'Debit a voucher',
        headers: idempotencyHeadersSchema,
        body: redemptionRequestSchema,
        response: { 201: receiptSchema },
      },
    },
    async (request, reply) => {
      const idempotency = readIdempotency(context.config, request);
      const { member, body, receivedAt } = request;
      return reply.status(201).send(await redeemVoucher(context, member, body, idempotency, receivedAt));
    },
  );

  app.get(
    '/redeem/:idempotencyKey',
    {
      // Any member: one who lost `validate` still needs the outcome of their own last debit.
      config: { access: 'member' },
      schema: {
        summary: "Read the member's debit with this key; 404 means that nothing was debited",
        params: z.strictObject({ idempotencyKey: idempotencyKeySchema }),
        response: { 200: receiptSchema },
      },
    },
    ({ member, params }) => getDebitReceipt(context, member, params.idempotencyKey),
  );
};
