import { filterByBusiness } from '@/dev/fake-api/routing';
import type { Business, Membership, TeamMember } from '@/types/api';
import { addRepresentative, createBusiness, findOrCreateUser } from '../records';
import { createPage, defineRoute, FakeRefusal, requireRecord, type FakeRequest } from '../routing';
import type { FakeState } from '../state';

/** The fake keeps no tax id. */
function serializeBusiness(state: FakeState, { businessId, businessName, timezone }: Membership): Business {
  return {
    id: businessId,
    name: businessName,
    taxId: null,
    timezone,
    isTimezoneFixed: state.vouchers.some((voucher) => voucher.businessId === businessId),
    currency: 'BRL',
    createdAt: new Date().toISOString(),
  };
}

function serializeMember(state: FakeState, membership: Membership): TeamMember {
  const { email, displayName } = requireRecord(state.users.find(({ id }) => id === membership.userId));
  return { ...membership, email, displayName: membership.status === 'active' ? displayName : null };
}

function listTeam({ state, requireMember }: FakeRequest): Membership[] {
  return filterByBusiness(state.memberships, requireMember('owner'));
}

function updateMember(request: FakeRequest, fields: Partial<Membership>): TeamMember {
  const membership = requireRecord(listTeam(request).find(({ id }) => id === request.pathParameter));
  return serializeMember(request.state, Object.assign(membership, fields));
}

function setOwnStatus(
  { state, pathParameter, requireUser }: FakeRequest,
  status: Membership['status'],
): Membership {
  const membership = requireRecord(
    state.memberships.find(({ id, userId }) => id === pathParameter && userId === requireUser().id),
  );
  if (membership.status === 'revoked')
    throw new FakeRefusal('invalid_state', { reason: 'invitation_not_pending' });
  return Object.assign(membership, { status });
}

export const teamRoutes = [
  defineRoute('post', '/businesses', ({ state, body, requireUser }) => {
    const owner = createBusiness(state, requireUser(), body.name);
    return serializeBusiness(state, Object.assign(owner, { timezone: body.timezone }));
  }),

  defineRoute('get', '/business', ({ state, requireMember }) =>
    serializeBusiness(state, requireMember('owner')),
  ),

  defineRoute('patch', '/business', (request) => {
    for (const membership of listTeam(request)) {
      membership.businessName = request.body.name ?? membership.businessName;
      membership.timezone = request.body.timezone ?? membership.timezone;
    }
    return serializeBusiness(request.state, request.requireMember('owner'));
  }),

  defineRoute('get', '/members', (request) =>
    createPage(
      listTeam(request).map((membership) => serializeMember(request.state, membership)),
      request.query,
    ),
  ),

  defineRoute('post', '/members', (request) => {
    const { state, body } = request;
    const user = findOrCreateUser(state, body.email);
    const membership = listTeam(request).find(({ userId }) => userId === user.id);
    if (membership && membership.status !== 'revoked') {
      const reason = membership.status === 'active' ? 'already_member' : 'already_invited';
      throw new FakeRefusal('invalid_state', { field: 'email', reason });
    }
    const fields = { permissions: body.permissions, status: 'invited' } as const;
    return serializeMember(
      state,
      membership
        ? Object.assign(membership, fields)
        : addRepresentative(state, request.requireMember(), user, fields),
    );
  }),

  defineRoute('patch', '/members/{id}', (request) => updateMember(request, request.body)),
  defineRoute('post', '/members/{id}/resend', (request) => updateMember(request, {})),
  defineRoute('post', '/members/{id}/revoke', (request) => updateMember(request, { status: 'revoked' })),
  defineRoute('post', '/invitations/{membershipId}/accept', (request) => setOwnStatus(request, 'active')),
  defineRoute('post', '/invitations/{membershipId}/decline', (request) => setOwnStatus(request, 'revoked')),
  defineRoute('post', '/memberships/{membershipId}/leave', (request) => setOwnStatus(request, 'revoked')),
];
