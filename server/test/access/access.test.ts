import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import { createAccessScenario, createPendingPurchase } from './fixtures.ts';
import { ACCESS_TABLE } from './table.ts';

const server = await startTestServer();
const rows = Object.entries(ACCESS_TABLE);
const businessRows = rows.filter(([, row]) => row.expected.customer === 'membership_inactive');

/** Sends the row's request as `caller`, and returns `success` or the error code. */
async function requestOutcome(operation, row, scenario, caller) {
  const resolvePart = (part) => (typeof part === 'function' ? part(scenario, caller) : part);
  const [method, path] = operation.split(' ');
  const url = path.replace(/{\w+}/, await resolvePart(row.id));
  const { status, body } = await caller.sendRequest(method, url, await resolvePart(row.body), row.headers);
  return status < 300 ? 'success' : body.code;
}

test('the table has exactly one row per operation of openapi.json', () => {
  const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operations.sort());
});

test.each(rows)('%s admits exactly its callers', async (operation, row) => {
  const scenario = await createAccessScenario(server);

  const outcomes = {};
  for (const [callerName, caller] of Object.entries(scenario.callers)) {
    outcomes[callerName] = await requestOutcome(operation, row, scenario, caller);
  }

  expect(outcomes).toEqual(row.expected);
});

test('`issue` lists transactions for one voucher only', async () => {
  const { callers, voucher } = await createAccessScenario(server);

  expect((await callers.issue.get(`/business/transactions?voucherId=${voucher.id}`)).body.items).toHaveLength(
    1,
  );
});

test("another business's voucherId lists no transactions", async () => {
  const { otherOwner, voucher } = await createAccessScenario(server);

  expect((await otherOwner.get(`/business/transactions?voucherId=${voucher.id}`)).body.items).toEqual([]);
});

test.each(businessRows.filter(([, row]) => row.id || row.crossBusiness))(
  "%s refuses another business's record",
  async (operation, row) => {
    const scenario = await createAccessScenario(server);

    const outcome = await requestOutcome(operation, row, scenario, scenario.otherOwner);

    expect(outcome).toBe(row.crossBusiness ?? 'not_found');
  },
);

test.each(businessRows.filter(([operation, row]) => operation.startsWith('GET') && !row.id))(
  '%s holds nothing of another business',
  async (operation) => {
    const scenario = await createAccessScenario(server);
    const { owner, customer, campaign, voucher, otherOwner } = scenario;
    await scenario.redeem(100);
    const purchaseId = await createPendingPurchase(scenario);

    const { status, body } = await otherOwner.get(operation.split(' ')[1]);

    const foreignValues = [owner.id, owner.businessId, customer.email, campaign.name, voucher.id, purchaseId];
    expect(status).toBe(200);
    expect(foreignValues.filter((value) => JSON.stringify(body).includes(value))).toEqual([]);
  },
);
