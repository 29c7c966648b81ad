import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { sessions } from '../../src/db/schema/auth.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { createUser, expectError } from '../support/scenarios.ts';
import { createClient, startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function openSecondSession(user) {
  const token = await createSession(server.database, user.id, server.clock.getTime());
  return createClient(server.app, { authorization: `Bearer ${token}` });
}

test.each([
  {},
  { authorization: 'Bearer' },
  { authorization: 'Bearer unknown' },
  { authorization: 'Basic YTpi' },
])('the headers %j are a 401', async (headers) => {
  expectError(await createClient(server.app, headers).get('/me'), 401, 'unauthenticated');
});

test('the token is stored only as a hash', async () => {
  const user = await createUser(server);

  const storedText = JSON.stringify(await server.database.select().from(sessions));

  expect(storedText).toContain(user.id);
  expect(storedText).not.toContain(user.headers.authorization.replace('Bearer ', ''));
});

test('sign-out ends this session only', async () => {
  const user = await createUser(server);
  const secondSession = await openSecondSession(user);

  await user.post('/auth/sign-out');

  expect((await user.get('/me')).status).toBe(401);
  expect((await secondSession.get('/me')).status).toBe(200);
});

test("sign-out everywhere ends all of the user's sessions and no others", async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  const secondSession = await openSecondSession(user);

  await user.post('/auth/sign-out-everywhere');

  expect((await secondSession.get('/me')).status).toBe(401);
  expect((await otherUser.get('/me')).status).toBe(200);
});

test.each([
  [90, 200],
  [91, 401],
])('a session unused for %i days answers %i', async (dayCount, expectedStatus) => {
  const user = await createUser(server);
  server.clock.advanceSeconds(dayCount * secondsInDay);

  expect((await user.get('/me')).status).toBe(expectedStatus);
});

test('use extends a session', async () => {
  const user = await createUser(server);
  server.clock.advanceSeconds(80 * secondsInDay);
  await user.get('/me');
  server.clock.advanceSeconds(80 * secondsInDay);

  expect((await user.get('/me')).status).toBe(200);
});
