import { expect, test } from 'vitest';
import { countOutcomes, runInParallel, runInSequence } from '../support/concurrency.ts';
import {
  createOwner,
  createRepresentative,
  createVoucherScenario,
  expectError,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { updateVoucherRow } from '../support/vouchers.ts';

/** No voucher has it, because generated codes have no 0. */
const UNKNOWN_CODE = '00000000';

const server = await startTestServer();
const knownScenario = await createVoucherScenario(server);
await updateVoucherRow(server, knownScenario.voucher, { code: 'K7MP3XQ9' });

function previewCode(member, code) {
  return member.post('/redeem/preview', { code });
}

function exhaustLimit(member) {
  return runInSequence(10, () => previewCode(member, UNKNOWN_CODE));
}

test.each([' k7mp-3xq9 ', 'K7MP 3XQ9', 'K7MP\u00a0–\u00a03XQ9'])('%j finds K7MP3XQ9', async (code) => {
  expect((await previewCode(knownScenario.owner, code)).body.voucher.id).toBe(knownScenario.voucher.id);
});

test('a code of 7 characters is refused by its field name', async () => {
  expect((await previewCode(knownScenario.owner, 'K7MP3XQ')).body.details).toEqual({ field: 'code' });
});

test('an unknown code is a 404', async () => {
  expectError(await previewCode(await createOwner(server), UNKNOWN_CODE), 404, 'voucher_code_not_found');
});

test.each([
  ['voucher_code_not_found', UNKNOWN_CODE],
  ['business_mismatch', 'K7MP3XQ9'],
])('10 of 30 parallel previews and debits get %s', async (expectedCode, code) => {
  const member = await createOwner(server);

  const responses = await runInParallel(30, (index) =>
    index % 2 === 0 ? previewCode(member, code) : member.post('/redeem', { code, amountCents: 100 }),
  );

  expect(countOutcomes(responses)).toEqual({ [expectedCode]: 10, rate_limited: 20 });
});

test('past the limit a right code is refused too, for 10 minutes', async () => {
  const { owner, code } = await createVoucherScenario(server);
  await exhaustLimit(owner);

  const refusal = await previewCode(owner, code);
  server.clock.advanceSeconds(600);

  expect(refusal.body).toMatchObject({ code: 'rate_limited', details: { retryAfterSeconds: 600 } });
  expect((await previewCode(owner, code)).status).toBe(200);
});

test('past the limit a QR code still works', async () => {
  const { owner, redeem } = await createVoucherScenario(server);
  await exhaustLimit(owner);

  expect((await redeem(100)).status).toBe(201);
});

test("one member's limit leaves colleagues alone", async () => {
  const { owner, code } = await createVoucherScenario(server);
  await exhaustLimit(await createRepresentative(server, owner, ['validate']));

  expect((await previewCode(owner, code)).status).toBe(200);
});

test('right codes do not count', async () => {
  const { owner, code } = await createVoucherScenario(server);

  expect(countOutcomes(await runInSequence(12, () => previewCode(owner, code)))).toEqual({ success: 12 });
});
