import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/users.ts';
import { createOwner, createRepresentative } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function createTeam() {
  const owner = await createOwner(server);
  const cashier = await createRepresentative(server, owner, ['validate']);
  return { owner, cashier, cashierUrl: `/members/${cashier.membershipId}` };
}

async function listEmails(owner, query = '') {
  return (await owner.get(`/members${query}`)).body.items.map(({ email }) => email);
}

test("the list holds the business's own members, newest first", async () => {
  await createTeam();
  const { owner, cashier } = await createTeam();

  expect(await listEmails(owner)).toEqual([cashier.email, owner.email]);
});

test('the list filters by status', async () => {
  const { owner } = await createTeam();
  const invitee = await createRepresentative(server, owner, [], 'invited');

  expect(await listEmails(owner, '?status=invited')).toEqual([invitee.email]);
});

test('the list continues from its cursor', async () => {
  const { owner } = await createTeam();
  const { nextCursor } = (await owner.get('/members?limit=1')).body;

  expect(await listEmails(owner, `?cursor=${nextCursor}`)).toEqual([owner.email]);
});

test('the list omits an erased user', async () => {
  const { owner, cashier } = await createTeam();
  await server.database
    .update(users)
    .set({ email: null, erasedAt: new Date() })
    .where(eq(users.id, cashier.id));

  expect(await listEmails(owner)).toEqual([owner.email]);
});

test('acceptance check 12: without the campaigns permission, the campaigns API answers 403', async () => {
  const owner = await createOwner(server);
  const cashier = await createRepresentative(server, owner, ['issue', 'validate', 'purchases']);

  expect(await cashier.get('/campaigns')).toMatchObject({ status: 403, body: { code: 'permission_denied' } });
});

test('a granted permission applies to the next request of the same session', async () => {
  const { owner, cashier, cashierUrl } = await createTeam();

  await owner.patch(cashierUrl, { permissions: ['campaigns'] });

  expect((await cashier.get('/campaigns')).status).toBe(200);
});

test('permissions are stored once each, in a fixed order', async () => {
  const { owner, cashierUrl } = await createTeam();

  const { body } = await owner.patch(cashierUrl, { permissions: ['campaigns', 'issue', 'campaigns'] });

  expect(body.permissions).toEqual(['issue', 'campaigns']);
});

test("a revoked member's next request is refused", async () => {
  const { owner, cashier, cashierUrl } = await createTeam();

  await owner.post(`${cashierUrl}/revoke`);

  expect((await cashier.get('/dashboard')).body.code).toBe('membership_inactive');
});

test("a revoked member's permissions cannot be set", async () => {
  const { owner, cashierUrl } = await createTeam();
  await owner.post(`${cashierUrl}/revoke`);

  expect((await owner.patch(cashierUrl, { permissions: [] })).body.details.reason).toBe(
    'membership_not_active',
  );
});

test('leaving removes the business from the account', async () => {
  const { cashier } = await createTeam();

  await cashier.post(`/memberships/${cashier.membershipId}/leave`);

  expect((await cashier.get('/me')).body.memberships).toEqual([]);
});

test.each([
  ['revoked', (owner, id) => owner.post(`/members/${id}/revoke`)],
  ['restricted', (owner, id) => owner.patch(`/members/${id}`, { permissions: [] })],
  ['left', (owner, id) => owner.post(`/memberships/${id}/leave`)],
])("the owner's membership cannot be %s", async (_name, sendRequest) => {
  const owner = await createOwner(server);
  const { memberships } = (await owner.get('/me')).body;

  const { body } = await sendRequest(owner, memberships[0].id);

  expect(body.details.reason).toBe('owner_membership');
  expect((await owner.get('/me')).body.memberships).toEqual(memberships);
});
