import { expect, test } from 'vitest';
import { maskEmail, shortenName } from '../../src/modules/customers/privacy.ts';
import { countOutcomes, runInParallel } from '../support/concurrency.ts';
import { createOwner, createRepresentative, createUser } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
const owner = await createOwner(server);
const customer = await createUser(server, {
  email: 'marina@example.com',
  displayName: 'Marina da Silva',
  phone: '+5531988880000',
});

function lookUpCustomer(query, member = owner) {
  return member.post('/customers/lookup', { query });
}

test.each([' MARINA@Example.com ', '(31) 98888-0000', '5531988880000', '031988880000', '+55 31 98888 0000'])(
  '%j finds the short name and the masked address',
  async (query) => {
    expect((await lookUpCustomer(query)).body.items).toEqual([
      { id: customer.id, displayName: 'Marina S.', maskedEmail: 'ma•••@example.com' },
    ]);
  },
);

test.each(['arina@example.com', 'marina@example.co', 'mari_a@example.com'])(
  'the partial address %s finds nobody',
  async (query) => {
    expect((await lookUpCustomer(query)).body.items).toEqual([]);
  },
);

test.each([
  ['(31) 8888-0000', 'phone_missing_ninth_digit'],
  ['98888-0000', 'invalid_phone'],
  ['Marina', 'invalid_phone'],
  ['marina@', 'invalid_email'],
])('%j is refused with the reason %s', async (query, reason) => {
  expect((await lookUpCustomer(query)).body).toMatchObject({
    code: 'invalid_request',
    details: { field: 'query', reason },
  });
});

test('a shared phone returns each of its users', async () => {
  const users = await runInParallel(2, () => createUser(server, { phone: '+5511977770000' }));

  const { items } = (await lookUpCustomer('11 97777-0000')).body;

  expect(items.map(({ id }) => id).sort()).toEqual(users.map(({ id }) => id).sort());
});

test('the masked address stands in for a missing name', async () => {
  await createUser(server, { email: 'unnamed@example.com' });

  expect((await lookUpCustomer('unnamed@example.com')).body.items[0].displayName).toBe('un•••@example.com');
});

test('an address that never signed in is not found', async () => {
  const { email } = await createUser(server, { firstSignedInAt: null });

  expect((await lookUpCustomer(email)).body.items).toEqual([]);
});

test.each([
  [['issue'], 200],
  [['purchases'], 200],
  [['validate', 'campaigns'], 403],
])('a member with the permissions %j gets %i', async (permissions, expectedStatus) => {
  const representative = await createRepresentative(server, owner, permissions);

  expect((await lookUpCustomer(customer.email, representative)).status).toBe(expectedStatus);
});

test('a member gets 300 of 305 parallel lookups, and more after an hour', async () => {
  const member = await createOwner(server);

  const responses = await runInParallel(305, () => lookUpCustomer(customer.email, member));
  server.clock.advanceSeconds(3600);

  expect(countOutcomes(responses)).toEqual({ success: 300, rate_limited: 5 });
  expect((await lookUpCustomer(customer.email, member)).status).toBe(200);
});

test.each([
  ['Marina', 'Marina'],
  ['joão ávila', 'joão Á.'],
])('the short name of %s is %s', (displayName, expectedName) => {
  expect(shortenName(displayName)).toBe(expectedName);
});

test.each([
  ['a@example.com', '•••@example.com'],
  ['ana@example.com', 'a•••@example.com'],
])('the short address %s is masked as %s', (email, expectedEmail) => {
  expect(maskEmail(email)).toBe(expectedEmail);
});
