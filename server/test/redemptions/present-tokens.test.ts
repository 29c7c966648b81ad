import { expect, test } from 'vitest';
import { presentTokens } from '../../src/db/schema/vouchers.ts';
import { getOutcome } from '../support/concurrency.ts';
import { createOwner, createUser, createVoucherScenario, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { cancelVoucherRow } from '../support/vouchers.ts';

const server = await startTestServer();

async function createTokenScenario(voucherFields) {
  const scenario = await createVoucherScenario(server, voucherFields);
  const token = await scenario.createToken();
  return {
    ...scenario,
    token,
    previewToken: () => scenario.owner.post('/redeem/preview', { token }),
    redeemToken: (amountCents = 100) => scenario.owner.post('/redeem', { token, amountCents }),
  };
}

test('a token has 192 bits and lasts 60 s', async () => {
  const { customer, voucher } = await createVoucherScenario(server);

  expect((await customer.post('/present-token', { voucherId: voucher.id })).body).toEqual({
    token: expect.stringMatching(/^[\w-]{32}$/),
    expiresAt: '2027-03-10T15:01:00.000Z',
    expiresInSeconds: 60,
  });
});

test('a token is stored only as a hash', async () => {
  const { token, voucher } = await createTokenScenario();

  const storedText = JSON.stringify(await server.database.select().from(presentTokens));

  expect(storedText).toContain(voucher.id);
  expect(storedText).not.toContain(token);
});

test("another customer's voucher gives no token", async () => {
  const { voucher } = await createVoucherScenario(server);
  const otherCustomer = await createUser(server);

  expectError(await otherCustomer.post('/present-token', { voucherId: voucher.id }), 404, 'not_found');
});

test.each([
  ['presentation_restricted', { presentationAllowed: false }, () => {}],
  ['voucher_used', {}, ({ redeem }) => redeem(5000)],
  ['voucher_cancelled', {}, ({ voucher }) => cancelVoucherRow(server, voucher)],
  [
    'voucher_expired',
    { rules: { expiryDate: '2027-03-10' } },
    () => server.clock.setTime('2027-03-11T03:00:00Z'),
  ],
])('a token is refused with %s', async (expectedCode, voucherFields, changeState) => {
  const scenario = await createVoucherScenario(server, voucherFields);
  await changeState(scenario);

  const response = await scenario.customer.post('/present-token', { voucherId: scenario.voucher.id });

  expectError(response, 422, expectedCode);
});

test('the weekday rule does not prevent a token', async () => {
  const { customer, voucher } = await createVoucherScenario(server, { rules: { weekdays: [0] } });

  expect((await customer.post('/present-token', { voucherId: voucher.id })).status).toBe(201);
});

test.each([
  ['previewToken', 60, 'success'],
  ['previewToken', 61, 'token_expired'],
  ['redeemToken', 60, 'success'],
  ['redeemToken', 61, 'token_expired'],
])('%s after %i s without a scan is %s', async (action, elapsedSeconds, expectedOutcome) => {
  const scenario = await createTokenScenario();
  server.clock.advanceSeconds(elapsedSeconds);

  expect(getOutcome(await scenario[action]())).toBe(expectedOutcome);
});

test.each([
  [120, 'success'],
  [121, 'token_expired'],
])('a debit %i s after a late scan is %s', async (elapsedSeconds, expectedOutcome) => {
  const { previewToken, redeemToken } = await createTokenScenario();
  server.clock.advanceSeconds(59);
  await previewToken();
  server.clock.advanceSeconds(elapsedSeconds);

  expect(getOutcome(await redeemToken())).toBe(expectedOutcome);
});

test('a second scan does not extend the token', async () => {
  const { previewToken, redeemToken } = await createTokenScenario();
  await previewToken();
  server.clock.advanceSeconds(50);
  await previewToken();
  server.clock.advanceSeconds(71);

  expectError(await redeemToken(), 422, 'token_expired');
});

test("another business's scan does not extend the token", async () => {
  const { token, redeemToken } = await createTokenScenario();
  await (await createOwner(server)).post('/redeem/preview', { token });
  server.clock.advanceSeconds(61);

  expectError(await redeemToken(), 422, 'token_expired');
});

test('a refresh leaves the previous token valid', async () => {
  const { createToken, redeemToken } = await createTokenScenario();
  await createToken();

  expect((await redeemToken()).status).toBe(201);
});

test('a refused debit does not consume the token', async () => {
  const { redeemToken } = await createTokenScenario();
  await redeemToken(5001);

  expect((await redeemToken(5000)).status).toBe(201);
});

test.each(['previewToken', 'redeemToken'])('%s refuses a token that was used', async (action) => {
  const scenario = await createTokenScenario();
  await scenario.redeemToken();

  expect((await scenario[action]()).body).toEqual({
    code: 'token_expired',
    message: 'Code expired, ask customer to refresh.',
  });
});

test('an unknown token is token_expired', async () => {
  const owner = await createOwner(server);

  expectError(
    await owner.post('/redeem/preview', { token: 'https://example.com/menu' }),
    422,
    'token_expired',
  );
});
