import { expect, test } from 'vitest';
import { createHttpClient } from '../support/processes.ts';
import { createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const server = await startTestServer();
await server.app.listen({ host: '127.0.0.1', port: 0 });
const KEY_HEADER = { 'idempotency-key': 'key-1' };

/** The server handles the request, and its response never reaches the client. */
async function postAndLoseResponse(member, url, body) {
  const proxy = await startTcpProxy(server.app.listeningOrigin);
  proxy.dropResponseTo(`POST ${url}`);
  expect((await createHttpClient(proxy.url, member).post(url, body, KEY_HEADER)).status).toBe(0);
}

test('a debit whose response was lost is found by its key', async () => {
  const { owner, createToken } = await createVoucherScenario(server);
  await postAndLoseResponse(owner, '/redeem', { token: await createToken(), amountCents: 2000 });

  expect((await owner.get('/redeem/key-1')).body.voucher.balanceCents).toBe(3000);
});

test('retrying a debit whose response was lost debits once', async () => {
  const { owner, createToken, readVoucher } = await createVoucherScenario(server);
  const body = { token: await createToken(), amountCents: 2000 };
  await postAndLoseResponse(owner, '/redeem', body);

  expect((await owner.post('/redeem', body, KEY_HEADER)).status).toBe(201);
  expect((await readVoucher()).balanceCents).toBe(3000);
});

test.each([
  ['/vouchers', (campaignId) => ({ campaignId, valueCents: 700 })],
  [
    '/purchases',
    (campaignId) => ({
      amountCents: 700,
      method: 'manual',
      tenderType: 'cash',
      isConfirmed: true,
      autoIssue: { campaignId },
    }),
  ],
])('retrying POST %s after its response was lost issues once', async (url, createBody) => {
  const { owner, campaign, customer } = await createVoucherScenario(server);
  const body = { ...createBody(campaign.id), customerEmail: customer.email };
  await postAndLoseResponse(owner, url, body);

  expect((await owner.post(url, body, KEY_HEADER)).status).toBe(201);
  expect((await customer.get('/vouchers')).body.summary.availableCents).toBe(5700);
});
