import { expect, test } from 'vitest';
import { authenticateSession } from '../../src/modules/auth/sessions.ts';
import { createOwner, createRepresentative, getSuccessBody } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

function authenticate(user, businessId) {
  return authenticateSession(server.context, user.headers.authorization.split(' ')[1], businessId);
}

test('simultaneous users each get their own membership', async () => {
  const owner = await createOwner(server);
  const cashier = await createRepresentative(server, owner, ['validate']);

  const results = await Promise.all([owner, cashier].map((user) => authenticate(user, owner.businessId)));

  expect(results.map(({ member }) => [member.userId, member.role])).toEqual([
    [owner.id, 'owner'],
    [cashier.id, 'representative'],
  ]);
});

test('simultaneous requests of one user each get the business that they name', async () => {
  const owner = await createOwner(server);
  const ownBusiness = getSuccessBody(await owner.post('/businesses', { name: 'Bar', timezone: 'UTC' }));
  const foreignBusinessId = (await createOwner(server)).businessId;
  const businessIds = [owner.businessId, ownBusiness.id, foreignBusinessId, null];

  const results = await Promise.all(businessIds.map((businessId) => authenticate(owner, businessId)));

  expect(results.map(({ member }) => member?.businessId)).toEqual([
    owner.businessId,
    ownBusiness.id,
    undefined,
    undefined,
  ]);
});

test('an unknown token is refused without affecting a simultaneous valid one', async () => {
  const owner = await createOwner(server);

  const results = await Promise.allSettled([
    authenticateSession(server.context, 'unknown', owner.businessId),
    authenticate(owner, owner.businessId),
  ]);

  expect(results).toMatchObject([{ reason: { code: 'unauthenticated' } }, { status: 'fulfilled' }]);
});
