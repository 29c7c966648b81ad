import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idempotencyHeadersSchema, readIdempotency } from '../../utils/idempotency.ts';
import { createPageSchema, idParamsSchema, noContentSchema, pageQuerySchema } from '../../utils/schemas.ts';
import { getCampaign, listCampaigns, listIssuableCampaigns, listNonDraftCampaigns } from './queries.ts';
import {
  campaignNameSchema,
  campaignQuerySchema,
  campaignSchema,
  campaignUpdateSchema,
  issuableCampaignSchema,
  newCampaignSchema,
} from './schemas.ts';
import { createCampaign, deleteDraftCampaign, updateCampaign } from './service.ts';

export const campaignRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/campaigns',
    {
      config: { access: ['campaigns'] },
      schema: {
        summary: 'List campaigns with their totals',
        querystring: campaignQuerySchema,
        response: { 200: createPageSchema(campaignSchema) },
      },
    },
    ({ member, query }) => listCampaigns(context, member, query),
  );

  app.get(
    '/campaigns/issuable',
    {
      config: { access: ['issue'] },
      schema: {
        summary: 'List the campaigns that can issue today',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(issuableCampaignSchema) },
      },
    },
    ({ member, query }) => listIssuableCampaigns(context, member, query),
  );

  app.get(
    '/campaigns/names',
    {
      config: { access: ['issue'] },
      schema: {
        summary: 'List the active and closed campaigns by which vouchers can be filtered',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(campaignNameSchema) },
      },
    },
    ({ member, query }) => listNonDraftCampaigns(context, member, query),
  );

  app.post(
    '/campaigns',
    {
      config: { access: ['campaigns'] },
      schema: {
        summary: 'Create a campaign',
        headers: idempotencyHeadersSchema,
        body: newCampaignSchema,
        response: { 201: campaignSchema },
      },
    },
    async (request, reply) => {
      const idempotency = readIdempotency(context.config, request);
      return reply.status(201).send(await createCampaign(context, request.member, request.body, idempotency));
    },
  );

  app.get(
    '/campaigns/:id',
    {
      config: { access: ['campaigns'] },
      schema: { summary: 'Read a campaign', params: idParamsSchema, response: { 200: campaignSchema } },
    },
    ({ member, params }) => getCampaign(context, member, params.id),
  );

  app.patch(
    '/campaigns/:id',
    {
      config: { access: ['campaigns'] },
      schema: {
        summary: 'Edit, activate or close a campaign',
        params: idParamsSchema,
        body: campaignUpdateSchema,
        response: { 200: campaignSchema },
      },
    },
    ({ member, params, body }) => updateCampaign(context, member, params.id, body),
  );

  app.delete(
    '/campaigns/:id',
    {
      config: { access: ['campaigns'] },
      schema: {
        summary: 'Delete a draft campaign',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ member, params }, reply) => {
      await deleteDraftCampaign(context, member, params.id);
      return reply.status(204).send();
    },
  );
};
