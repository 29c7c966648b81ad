import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createUser, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
await server.app.listen({ host: '127.0.0.1', port: 0 });
const user = await createUser(server);
const JSON_HEADER = { 'content-type': 'application/json' };

test.each([
  ['GET', '/unknown'],
  ['DELETE', '/health'],
])('%s %s is not_found', async (method, url) => {
  expectError(await user.sendRequest(method, url), 404, 'not_found');
});

test.each([
  ['malformed JSON', '{"displayName":', JSON_HEADER],
  ['an empty JSON body', '', JSON_HEADER],
  ['a __proto__ key', '{"__proto__":{"locale":"en"}}', JSON_HEADER],
  ['an unsupported media type', '<name/>', { 'content-type': 'application/xml' }],
])('%s is invalid_request', async (_description, payload, headers) => {
  const response = await user.sendRequest('PATCH', '/me', payload, headers);

  expect(response.status).toBe(400);
  expect(response.body).toEqual({ code: 'invalid_request', message: expect.any(String) });
});

test.each(['/vouchers/%E0%A4%A', `/vouchers/${'a'.repeat(200)}`])(
  'the path %s is invalid_request',
  async (url) => {
    expectError(await user.get(url), 400, 'invalid_request');
  },
);

test('a body over 64 KB is refused with the limit', async () => {
  const response = await user.patch('/me', { displayName: 'a'.repeat(65_536) });

  expect(response.body).toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('64 KB'),
    details: { reason: 'body_too_large' },
  });
});

test.each([
  ['a malformed request line', 'NOT HTTP\r\n\r\n'],
  [
    'an oversized header',
    `GET /health HTTP/1.1\r\nHost: localhost\r\nX-Padding: ${'a'.repeat(17_000)}\r\n\r\n`,
  ],
])('%s gets the same error shape', async (_description, rawRequest) => {
  const socket = connect(server.app.server.address().port, '127.0.0.1');
  socket.write(rawRequest);

  const [head, body] = (await text(socket)).split('\r\n\r\n');

  expect(head).toContain('HTTP/1.1 400');
  expect(JSON.parse(body)).toEqual({ code: 'invalid_request', message: expect.any(String) });
});

test('an unexpected error is a 500 that reveals nothing', async () => {
  await server.database.execute(
    `alter table users add constraint test_check check (display_name <> 'Marina')`,
  );
  onTestFinished(() => server.database.execute('alter table users drop constraint test_check'));

  const response = await user.patch('/me', { displayName: 'Marina' });

  expect(response.status).toBe(500);
  expect(response.body).toEqual({
    code: 'internal_error',
    message: 'The server failed to handle the request.',
  });
});

test('responses forbid caching and plain HTTP', async () => {
  expect((await user.get('/vouchers')).headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
  });
});
