import { MAX as MAX_UUID } from 'uuid';
import { expect, test } from 'vitest';
import { ERROR_CODES } from '../../src/errors.ts';
import {
  createEmail,
  createRepresentative,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { describeRequest, OPERATIONS } from './openapi-requests.ts';

const MALFORMED_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a'.repeat(5000),
  `'"\\%_:*&|!(`,
  '🎁\u202e\r\n',
  '__proto__',
  '-1',
  '1e400',
  '9'.repeat(30),
  MAX_UUID,
  '0000-00-00',
  '2027-02-30',
  '2999-12-31',
  '2999-12-31T23:59:59.999-23:59',
];
const MALFORMED_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
/** One value of each JSON type. */
const VALUES_BY_TYPE = { string: '1', integer: 1, boolean: false, array: [[]], object: { unknownField: {} } };

const server = await startTestServer();

/** Real records, so that a request with one malformed value gets as far as that value allows. */
async function createFixture({ path }) {
  const { owner, campaign, voucher, code, redeem } = await createVoucherScenario(server);
  const createId = {
    campaigns: () => campaign.id,
    vouchers: () => voucher.id,
    transactions: async () => getSuccessBody(await redeem(100)).transaction.id,
    purchases: async () =>
      getSuccessBody(
        await owner.post('/purchases', { amountCents: 100, method: 'manual', tenderType: 'pix' }),
      ).id,
  }[/(\w+)\/{id}/.exec(path)?.[1]];
  const { membershipId } = await createRepresentative(server, owner, ['validate']);

  const values = {
    id: createId ? await createId() : membershipId,
    membershipId,
    campaignId: campaign.id,
    voucherId: voucher.id,
    code: path.startsWith('/auth') ? '123456' : code,
    email: createEmail(),
    customerEmail: createEmail(),
    query: createEmail(),
    color: '#0F766E',
    timezone: 'America/Sao_Paulo',
    method: 'manual',
    pixKey: createEmail(),
    from: '2027-03-01',
    to: '2027-03-10',
  };
  return { owner, examples: { values, optionalFields: ['code', 'customerEmail', 'tenderType'] } };
}

/** A lone surrogate has no UTF-8 form, so it is sent as the bytes that a faulty encoder emits. */
function encodeText(text) {
  return text === '\ud800' ? '%ED%A0%80' : encodeURIComponent(text);
}

function sendRequest(client, operation, { path = {}, query = {}, header = {}, body }) {
  const pathText = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeText(path[name]));
  const queryText = Object.entries(query)
    .map(([name, value]) => `${name}=${encodeText(value)}`)
    .join('&');
  const isCsv = operation.requestBody?.content['text/csv'];
  const payload = isCsv ? createEmail() : JSON.stringify(body);
  const headers = { ...header, ...(payload && { 'content-type': isCsv ? 'text/csv' : 'application/json' }) };
  return client.sendRequest(operation.method, `${pathText}?${queryText}`, payload, headers);
}

function listMalformedValues({ location, type }) {
  if (!location.startsWith('.body')) return MALFORMED_STRINGS;
  return [null, ...({ string: MALFORMED_STRINGS, integer: MALFORMED_NUMBERS }[type] ?? [])];
}

function expectWellFormedResponse({ status, body }, description) {
  expect.soft(status, description).toBeLessThan(500);
  if (status < 400) return;
  expect
    .soft(body, description)
    .toMatchObject({ code: expect.toBeOneOf(ERROR_CODES), message: expect.any(String) });
}

function listTestCases(isApplicable) {
  return OPERATIONS.filter(isApplicable).map((operation) => [operation.method, operation.path, operation]);
}

test.each(listTestCases(({ parameters, requestBody }) => parameters || requestBody))(
  '%s %s answers each malformed value without a server error',
  async (_method, _path, operation) => {
    const { owner, examples } = await createFixture(operation);
    const { validRequest, locations } = describeRequest(operation, examples);

    for (const target of locations) {
      for (const value of listMalformedValues(target)) {
        const response = await sendRequest(owner, operation, target.replace(value));
        expectWellFormedResponse(response, `${target.location} = ${JSON.stringify(value).slice(0, 40)}`);
      }
    }

    // If this fails, add the new field to createFixture: the requests above all stopped at validation.
    expect((await sendRequest(owner, operation, validRequest)).body).not.toMatchObject({
      code: 'invalid_request',
    });
  },
);

test.each(listTestCases(({ requestBody }) => requestBody?.content['application/json']))(
  '%s %s refuses each wrong type and unknown field',
  async (_method, _path, operation) => {
    const { owner, examples } = await createFixture(operation);
    const { locations } = describeRequest(operation, examples);

    for (const { location, type, replace } of locations.filter((target) =>
      target.location.startsWith('.body'),
    )) {
      const wrongTypes = Object.keys(VALUES_BY_TYPE).filter(
        (otherType) => otherType !== type || type === 'object',
      );
      for (const wrongType of wrongTypes) {
        const response = await sendRequest(owner, operation, replace(VALUES_BY_TYPE[wrongType]));
        expect.soft(response.body.code, `${location} as ${wrongType}`).toBe('invalid_request');
      }
    }
  },
);

test('every route that takes a body answers unreadable and oversized ones with a 4xx', async () => {
  const { owner, examples } = await createFixture({ path: '' });
  const payloads = [
    '{"truncated',
    Buffer.from([0xff, 0xfe, 0]),
    '['.repeat(30_000),
    'a'.repeat(2 * 1024 * 1024 + 1),
  ];

  for (const { method, path } of OPERATIONS.filter((operation) => operation.method !== 'GET')) {
    const url = path.replace(/{\w+}/, examples.values.campaignId);
    for (const payload of payloads) {
      const response = await owner.sendRequest(method, url, payload, { 'content-type': 'application/json' });
      expect.soft(response.status, `${method} ${path}`).toBeGreaterThanOrEqual(400);
      expectWellFormedResponse(response, `${method} ${path}`);
    }
  }
});

test('every route that needs a session answers 401 without one', async () => {
  for (const { method, path } of OPERATIONS.filter(({ security }) => security.length > 0)) {
    const response = await server.anonymous.sendRequest(method, path.replace(/{\w+}/, MAX_UUID));
    expect.soft(response.body.code, `${method} ${path}`).toBe('unauthenticated');
  }
});
