import { expect, test } from 'vitest';
import { createUser, createVoucherScenario } from '../support/scenarios.ts';
import { createClient, startTestServer } from '../support/server.ts';
import { deliverMails } from './support.ts';

const PLAY_STORE_URL = 'https://play.example.com/valinho';
const server = await startTestServer({ environment: { PLAY_STORE_URL } });
const ONE_CLICK_BODY = 'List-Unsubscribe=One-Click';
const FORM_HEADERS = { 'content-type': 'application/x-www-form-urlencoded' };

async function createUnsubscribeScenario() {
  const scenario = await createVoucherScenario(server);
  const [{ headers }] = await deliverMails(server, scenario.customer.email);
  return { ...scenario, headers, url: headers['List-Unsubscribe'].slice(1, -1) };
}

async function isSubscribed(user) {
  return (await user.get('/me')).body.user.emailNotificationsEnabled;
}

test('an e-mail announces one-click unsubscribe', async () => {
  const { headers } = await createUnsubscribeScenario();

  expect(headers['List-Unsubscribe-Post']).toBe(ONE_CLICK_BODY);
});

test('opening the unsubscribe link shows a form and changes nothing', async () => {
  const { customer, url } = await createUnsubscribeScenario();

  const response = await server.anonymous.get(url);

  expect(response.body).toContain('<form method="post">');
  expect(await isSubscribed(customer)).toBe(true);
});

test.each([
  ['application/x-www-form-urlencoded', ONE_CLICK_BODY],
  [
    'multipart/form-data; boundary=part',
    '--part\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--part--\r\n',
  ],
])('a POST of %s unsubscribes', async (contentType, body) => {
  const { customer, url } = await createUnsubscribeScenario();

  const response = await server.anonymous.post(url, body, { 'content-type': contentType });

  expect(response.status).toBe(200);
  expect(await isSubscribed(customer)).toBe(false);
});

test('an unsubscribed customer gets no further e-mail', async () => {
  const { owner, customer, code, url } = await createUnsubscribeScenario();
  await server.anonymous.post(url, ONE_CLICK_BODY, FORM_HEADERS);

  await owner.post('/redeem', { code, amountCents: 100 });

  expect(await deliverMails(server, customer.email)).toHaveLength(1);
});

test('the switch in Account subscribes again', async () => {
  const { owner, customer, code, url } = await createUnsubscribeScenario();
  await server.anonymous.post(url, ONE_CLICK_BODY, FORM_HEADERS);
  await customer.patch('/me', { emailNotificationsEnabled: true });

  await owner.post('/redeem', { code, amountCents: 100 });

  expect(await deliverMails(server, customer.email)).toHaveLength(2);
});

test('the signature of one user does not unsubscribe another', async () => {
  const { customer, url } = await createUnsubscribeScenario();
  const otherUser = await createUser(server);

  const response = await server.anonymous.post(
    url.replace(customer.id, otherUser.id),
    ONE_CLICK_BODY,
    FORM_HEADERS,
  );

  expect(response.status).toBe(404);
  expect(await isSubscribed(otherUser)).toBe(true);
});

test('a truncated link gets a page that says so', async () => {
  const { url } = await createUnsubscribeScenario();

  const response = await server.anonymous.get(url.slice(0, -5));

  expect(response.status).toBe(404);
  expect(response.body).toContain('Este link não funciona');
});

test('the download page links to the configured stores only', async () => {
  const { body } = await server.anonymous.get('/app');

  expect(body).toContain(`href="${PLAY_STORE_URL}"`);
  expect(body).not.toContain('App Store');
});

test('the download page follows the language of the browser', async () => {
  const { body } = await createClient(server.app, { 'accept-language': 'en-GB,en;q=0.9' }).get('/app');

  expect(body).toContain('Your vouchers are in the app');
});
