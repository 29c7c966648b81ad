import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { memberships } from '../../src/db/schema/businesses.ts';
import { createOwner, createRepresentative, expectError, selectBusiness } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
const owner = await createOwner(server);

test.each(['invited', 'revoked'])('a member with status %s is membership_inactive', async (status) => {
  const representative = await createRepresentative(server, owner, ['validate'], status);

  expectError(await representative.get('/dashboard'), 403, 'membership_inactive');
});

test('the owner of another business is membership_inactive', async () => {
  const otherOwner = selectBusiness(server, await createOwner(server), owner.businessId);

  expectError(await otherOwner.get('/dashboard'), 403, 'membership_inactive');
});

test('a malformed X-Business-Id is named', async () => {
  const response = await selectBusiness(server, owner, 'cafe-aurora').get('/dashboard');

  expect(response.body).toMatchObject({ code: 'invalid_request', details: { field: 'X-Business-Id' } });
});

test('a removed permission applies to the next request', async () => {
  const representative = await createRepresentative(server, owner, ['campaigns']);
  expect((await representative.get('/campaigns')).status).toBe(200);

  await server.database
    .update(memberships)
    .set({ permissions: ['validate'] })
    .where(eq(memberships.id, representative.membershipId));

  expectError(await representative.get('/campaigns'), 403, 'permission_denied');
});

test('a route that does not declare its access cannot be registered', async () => {
  const app = await buildApp(server.context);

  expect(() => app.get('/undeclared', () => 'ok')).toThrow('GET /undeclared must declare config.access');
});
