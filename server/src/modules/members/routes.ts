import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, idParamsSchema } from '../../utils/schemas.ts';
import { membershipSchema } from '../users/schemas.ts';
import { inviteMember, resendInvitation } from './invitations.ts';
import { getTeamMember, listTeamMembers } from './queries.ts';
import {
  memberQuerySchema,
  membershipParamsSchema,
  memberUpdateSchema,
  newInvitationSchema,
  teamMemberSchema,
} from './schemas.ts';
import { changeOwnMembership, updateRepresentative } from './service.ts';

const OWN_MEMBERSHIP_ROUTES = [
  { url: '/invitations/:membershipId/accept', action: 'accept', summary: 'Accept an invitation' },
  { url: '/invitations/:membershipId/decline', action: 'decline', summary: 'Decline an invitation' },
  { url: '/memberships/:membershipId/leave', action: 'leave', summary: "Leave a business's team" },
] as const;

export const memberRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/members',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'List members and invitations',
        querystring: memberQuerySchema,
        response: { 200: createPageSchema(teamMemberSchema) },
      },
    },
    ({ member, query }) => listTeamMembers(context.database, member.businessId, query),
  );

  app.post(
    '/members',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Invite a representative, or a revoked one again',
        body: newInvitationSchema,
        response: { 201: teamMemberSchema },
      },
    },
    async ({ member, body }, reply) => reply.status(201).send(await inviteMember(context, member, body)),
  );

  app.get(
    '/members/:id',
    {
      config: { access: 'owner' },
      schema: { summary: 'Read a member', params: idParamsSchema, response: { 200: teamMemberSchema } },
    },
    ({ member, params }) => getTeamMember(context.database, member.businessId, params.id),
  );

  app.patch(
    '/members/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Set a representative's permissions",
        params: idParamsSchema,
        body: memberUpdateSchema,
        response: { 200: teamMemberSchema },
      },
    },
    ({ member, params, body }) => updateRepresentative(context, member, params.id, body),
  );

  app.post(
    '/members/:id/resend',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Send the invitation e-mail again',
        params: idParamsSchema,
        response: { 200: teamMemberSchema },
      },
    },
    ({ member, params }) => resendInvitation(context, member, params.id),
  );

  app.post(
    '/members/:id/revoke',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Revoke a membership or an invitation',
        params: idParamsSchema,
        response: { 200: teamMemberSchema },
      },
    },
    ({ member, params }) => updateRepresentative(context, member, params.id, { status: 'revoked' }),
  );

  for (const { url, action, summary } of OWN_MEMBERSHIP_ROUTES) {
    app.post(
      url,
      {
        config: { access: 'user' },
        schema: { summary, params: membershipParamsSchema, response: { 200: membershipSchema } },
      },
      ({ session, params }) => changeOwnMembership(context, session.userId, params.membershipId, action),
    );
  }
};
