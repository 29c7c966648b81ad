import { createApiClient } from '../api/client';

function createClient(fetch, options = {}) {
  const services = { apiUrl: 'https://api.example.com', fetch };
  return createApiClient({
    services,
    businessId: null,
    getToken: () => 'token-1',
    onRefusal: jest.fn(),
    ...options,
  });
}

test('a request carries the session token and the business', async () => {
  const fetch = jest.fn(async () => new Response('{}'));

  await createClient(fetch, { businessId: 'business-1' }).GET('/dashboard');

  const { headers } = fetch.mock.calls[0][0];
  expect([headers.get('authorization'), headers.get('x-business-id')]).toEqual([
    'Bearer token-1',
    'business-1',
  ]);
});

test('a body that stalls for 10 s is offline', async () => {
  jest.useFakeTimers();
  const fetch = async (_request, { signal }) => ({
    text: () => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  });

  const failure = createClient(fetch)
    .GET('/me')
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await failure).code).toBe('offline');
});

test("a proxy's error page is service_unavailable", async () => {
  const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });

  await expect(createClient(fetch).GET('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a 401 for an earlier session does not end the current one', async () => {
  const onRefusal = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const fetch = async () => new Response('{"code":"unauthenticated"}', { status: 401 });

  await expect(createClient(fetch, { getToken, onRefusal }).GET('/me')).rejects.toMatchObject({
    code: 'session_changed',
  });
  expect(onRefusal).not.toHaveBeenCalled();
});
