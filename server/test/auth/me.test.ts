import { expect, test } from 'vitest';
import { createOwner, createRepresentative, createUser, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

test('an update is stored in normalized form', async () => {
  const user = await createUser(server);

  await user.patch('/me', {
    displayName: '  Jose\u0301\n da  Silva ',
    phone: '(31) 98888-0000',
    locale: 'en',
  });

  expect((await user.get('/me')).body.user).toMatchObject({
    displayName: 'José da Silva',
    phone: '+5531988880000',
    locale: 'en',
  });
});

test('a name loses its direction controls', async () => {
  const user = await createUser(server);

  const response = await user.patch('/me', { displayName: '\u202aMarina\u202c Souza\u202e' });

  expect(response.body.user.displayName).toBe('Marina Souza');
});

test('null removes the phone and leaves the other fields', async () => {
  const user = await createUser(server, { displayName: 'Marina Souza', phone: '+5531988880000' });

  const response = await user.patch('/me', { phone: null });

  expect(response.body.user).toMatchObject({ displayName: 'Marina Souza', phone: null });
});

test('an empty update changes nothing', async () => {
  const user = await createUser(server);
  const { body: expectedAccount } = await user.get('/me');

  expect((await user.patch('/me', {})).body).toEqual(expectedAccount);
});

test.each([
  { displayName: ' ' },
  { displayName: '\u200b' },
  { displayName: 'a'.repeat(81) },
  { phone: '123' },
  { email: 'a@example.com' },
])('the update %j is refused', async (update) => {
  const user = await createUser(server);

  expectError(await user.patch('/me', update), 400, 'invalid_request');
});

test.each([
  ['active', 1],
  ['invited', 1],
  ['revoked', 0],
])('a membership with status %s is listed %i times', async (status, expectedCount) => {
  const representative = await createRepresentative(server, await createOwner(server), ['validate'], status);

  expect((await representative.get('/me')).body.memberships).toHaveLength(expectedCount);
});
