import type { Membership, Permission, User } from '@/types/api';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { campaignRoutes } from './routes/campaigns';
import { purchaseRoutes } from './routes/purchases';
import { redemptionRoutes } from './routes/redemptions';
import { teamRoutes } from './routes/team';
import { voucherRoutes } from './routes/vouchers';
import { walletRoutes } from './routes/wallet';
import { FakeRefusal, type FakeRequest, type FakeRoute } from './routing';
import type { FakeState } from './state';

const ROUTES: FakeRoute[] = [
  accountRoutes,
  authRoutes,
  campaignRoutes,
  purchaseRoutes,
  redemptionRoutes,
  teamRoutes,
  voucherRoutes,
  walletRoutes,
].flat();

function findRoute(method: string, pathname: string): { route: FakeRoute; pathParameter: string } {
  const matches = ROUTES.filter((route) => route.method === method.toLowerCase()).flatMap((route) => {
    const match = new RegExp(`^${route.path.replace(/\{\w+\}/, '([^/]+)')}$`).exec(pathname);
    return match ? [{ route, pathParameter: match[1] ?? '' }] : [];
  });
  // A literal path wins over one with a parameter.
  const match = matches.find(({ pathParameter }) => pathParameter === '') ?? matches[0];
  if (!match) throw new FakeRefusal('not_found');
  return match;
}

function createAccessChecks(
  state: FakeState,
  headers: Headers,
): Pick<FakeRequest, 'sessionToken' | 'requireUser' | 'requireMember'> {
  const sessionToken = headers.get('Authorization')?.replace('Bearer ', '') ?? '';

  function requireUser(): User {
    const user = state.users.find(({ id }) => id === state.userIdsByToken.get(sessionToken));
    if (!user) throw new FakeRefusal('unauthenticated');
    return user;
  }

  function requireMember(...requirements: (Permission | 'owner')[]): Membership {
    const user = requireUser();
    const member = state.memberships.find(
      ({ userId, businessId }) => userId === user.id && businessId === headers.get('X-Business-Id'),
    );
    if (member?.status !== 'active') throw new FakeRefusal('membership_inactive');
    const grants: string[] = [member.role, ...member.permissions];
    if (requirements.length > 0 && !requirements.some((requirement) => grants.includes(requirement)))
      throw new FakeRefusal('permission_denied');
    return member;
  }

  return { sessionToken, requireUser, requireMember };
}

/** The API in memory. It answers 200 or 204 for any success and 400 for any refusal, as the app reads only the code. */
export function createFakeApi(state: FakeState): { fetch(request: Request): Promise<Response> } {
  return {
    async fetch(request) {
      const url = new URL(request.url);
      const bodyText = await request.text();
      try {
        const { route, pathParameter } = findRoute(request.method, url.pathname);
        const result = route.handle({
          state,
          pathParameter,
          body: bodyText ? JSON.parse(bodyText) : undefined,
          query: url.searchParams,
          idempotencyKey: request.headers.get('Idempotency-Key'),
          ...createAccessChecks(state, request.headers),
        });
        return result === undefined
          ? new Response(null, { status: 204 })
          : new Response(JSON.stringify(result));
      } catch (error) {
        if (!(error instanceof FakeRefusal)) throw error;
        return new Response(JSON.stringify(error.body), { status: 400 });
      }
    },
  };
}
