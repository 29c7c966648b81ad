import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../../errors.ts';
import { idempotencyHeadersSchema, readIdempotency } from '../../utils/idempotency.ts';
import { createPageSchema, idParamsSchema, noContentSchema } from '../../utils/schemas.ts';
import { createPurchase, ensurePaymentLink } from './create.ts';
import { applyNotification, applyOwnerDecision } from './decisions.ts';
import { newPixSettingsSchema, pixSettingsSchema } from './pix.ts';
import { getPurchase, listPurchases } from './queries.ts';
import { newPurchaseSchema, paymentOptionsSchema, purchaseQuerySchema, purchaseSchema } from './schemas.ts';
import { getPaymentOptions, getPixSettings, updatePixSettings } from './settings.ts';

const OWNER_DECISIONS = [
  { action: 'confirm', status: 'confirmed', summary: 'Confirm a manual purchase' },
  { action: 'fail', status: 'failed', summary: 'Mark a pending purchase failed, and cancel its voucher' },
  {
    action: 'refund',
    status: 'refunded',
    summary: 'Mark a manual purchase refunded, and cancel its voucher',
  },
] as const;

/** A plugin of its own, because the signature covers the body's exact bytes. */
const webhookRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/purchases/notify',
    {
      config: { access: 'public' },
      schema: {
        summary: "Receive the payment provider's notification, signed per Standard Webhooks",
        response: { 204: noContentSchema },
      },
    },
    async ({ body, headers }, reply) => {
      if (!context.paymentProvider || !Buffer.isBuffer(body)) throw new ApiError('invalid_signature');
      const notification = context.paymentProvider.parseNotification(body, headers as Record<string, string>);
      await applyNotification(context, notification);
      return reply.status(204).send();
    },
  );
};

const pixRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config = { access: 'owner' } as const;
  const response = { 200: pixSettingsSchema };

  app.get(
    '/business/pix',
    { config, schema: { summary: 'Read the Pix key and city', response } },
    ({ member }) => getPixSettings(context, member.businessId),
  );

  app.put(
    '/business/pix',
    { config, schema: { summary: 'Set the Pix key and city', body: newPixSettingsSchema, response } },
    ({ member, body }) => updatePixSettings(context, member, body),
  );

  app.delete('/business/pix', { config, schema: { summary: 'Remove the Pix key', response } }, ({ member }) =>
    updatePixSettings(context, member, { pixKey: null, pixCity: null }),
  );
};

export const purchaseRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  await app.register(webhookRoutes);
  await app.register(pixRoutes);

  app.get(
    '/purchases',
    {
      config: { access: ['purchases'] },
      schema: {
        summary: 'List purchases',
        querystring: purchaseQuerySchema,
        response: { 200: createPageSchema(purchaseSchema) },
      },
    },
    ({ member, query }) => listPurchases(context, member.businessId, query),
  );

  app.get(
    '/purchases/options',
    {
      config: { access: ['purchases'] },
      schema: {
        summary: 'Read which payment options are available',
        response: { 200: paymentOptionsSchema },
      },
    },
    ({ member }) => getPaymentOptions(context, member.businessId),
  );

  app.post(
    '/purchases',
    {
      config: { access: ['purchases'] },
      schema: {
        summary: 'Create a payment link or record a counter payment',
        headers: idempotencyHeadersSchema,
        body: newPurchaseSchema,
        response: { 201: purchaseSchema },
      },
    },
    async (request, reply) => {
      const idempotency = readIdempotency(context.config, request);
      return reply.status(201).send(await createPurchase(context, request.member, request.body, idempotency));
    },
  );

  app.get(
    '/purchases/:id',
    {
      config: { access: ['purchases'] },
      schema: { summary: 'Read a purchase', params: idParamsSchema, response: { 200: purchaseSchema } },
    },
    ({ member, params }) => getPurchase(context, member.businessId, params.id),
  );

  app.post(
    '/purchases/:id/payment-link',
    {
      config: { access: ['purchases'] },
      schema: {
        summary: 'Request the link again after a provider failure',
        params: idParamsSchema,
        response: { 200: purchaseSchema },
      },
    },
    ({ member, params }) => ensurePaymentLink(context, member.businessId, params.id),
  );

  for (const { action, status, summary } of OWNER_DECISIONS) {
    app.post(
      `/purchases/:id/${action}`,
      {
        config: { access: 'owner' },
        schema: { summary, params: idParamsSchema, response: { 200: purchaseSchema } },
      },
      ({ member, params }) => applyOwnerDecision(context, member, params.id, status),
    );
  }
};
