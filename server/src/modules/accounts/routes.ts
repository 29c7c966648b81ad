import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { accountSchema } from '../users/schemas.ts';
import { exportUserData } from './data-export.ts';
import { deletionPageRoutes } from './deletion-page.ts';
import { previewDeletion, requestDeletion, withdrawDeletionRequest } from './deletion.ts';
import { closeBusiness, getOwnershipOptions, transferOwnership } from './ownership.ts';
import {
  dataExportSchema,
  deletionPreviewSchema,
  ownershipOptionsSchema,
  transferRequestSchema,
} from './schemas.ts';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  await app.register(deletionPageRoutes);

  app.get(
    '/me/export',
    {
      config: { access: 'user' },
      schema: { summary: "Export the user's data", response: { 200: dataExportSchema } },
    },
    ({ session }) => exportUserData(context, session.userId),
  );

  app.get(
    '/me/deletion-preview',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Read what a deletion would cancel and what blocks it',
        response: { 200: deletionPreviewSchema },
      },
    },
    ({ session }) => previewDeletion(context, session.userId),
  );

  app.post(
    '/me/deletion-request',
    {
      config: { access: 'user' },
      schema: { summary: "Request the deletion of the user's data", response: { 201: accountSchema } },
    },
    async ({ session }, reply) => reply.status(201).send(await requestDeletion(context, session.userId)),
  );

  app.delete(
    '/me/deletion-request',
    {
      config: { access: 'user' },
      schema: { summary: 'Withdraw the deletion request', response: { 200: accountSchema } },
    },
    ({ session }) => withdrawDeletionRequest(context, session.userId),
  );

  app.get(
    '/business/ownership-options',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Read who can take the business over and what closing it would cancel',
        response: { 200: ownershipOptionsSchema },
      },
    },
    ({ member }) => getOwnershipOptions(context, member),
  );

  app.post(
    '/business/transfer',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Make an active representative the owner',
        body: transferRequestSchema,
        response: { 200: accountSchema },
      },
    },
    ({ member, body }) => transferOwnership(context, member, body.membershipId),
  );

  app.post(
    '/business/close',
    {
      config: { access: 'owner' },
      schema: { summary: 'Close the business and cancel its vouchers', response: { 200: accountSchema } },
    },
    ({ member }) => closeBusiness(context, member),
  );
};
