import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Permission } from '../db/schema/businesses.ts';
import { ApiError } from '../errors.ts';
import { authenticateSession, type Member, type Session } from '../modules/auth/sessions.ts';
import { idSchema } from '../utils/schemas.ts';

/** Who may call a route. A list admits an active member who has any of its permissions. */
export type Access = 'public' | 'user' | 'member' | 'owner' | Permission[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
    /** Set on business routes. */
    member: Member;
  }
}

export function isBusinessAccess(access: Access): boolean {
  return access !== 'public' && access !== 'user';
}

function isAllowed(member: Member, access: Access): boolean {
  if (Array.isArray(access)) return access.some((permission) => member.permissions.includes(permission));
  return access === 'member' || member.role === 'owner';
}

async function authorizeRequest(request: FastifyRequest): Promise<void> {
  // Only the not-found handler lacks `access`: registering a route without it throws.
  const { access = 'public' } = request.routeOptions.config;
  if (access === 'public') return;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError('unauthenticated');

  const businessId = idSchema.safeParse(request.headers['x-business-id']).data ?? null;
  const { session, member } = await authenticateSession(request.server.context, token, businessId);
  request.session = session;
  if (!isBusinessAccess(access)) return;

  if (businessId === null) {
    throw new ApiError('invalid_request', {
      message: 'X-Business-Id must be a UUID.',
      field: 'X-Business-Id',
    });
  }
  if (!member) throw new ApiError('membership_inactive');
  if (!isAllowed(member, access)) throw new ApiError('permission_denied');
  request.member = member;
}

/** The one place that checks sessions, memberships and permissions, read anew on each request. */
export function registerAccessControl(app: FastifyInstance): void {
  app.decorateRequest('session');
  app.decorateRequest('member');
  app.addHook('onRoute', (route) => {
    // The OPTIONS route is the CORS preflight that only the development entry adds.
    if (route.config?.access === undefined && route.method !== 'OPTIONS') {
      throw new Error(`Route ${String(route.method)} ${route.url} must declare config.access`);
    }
  });
  app.addHook('onRequest', authorizeRequest);
}
