import { expect, test } from 'vitest';
import { getEndOfLocalDate } from '../../src/utils/local-date.ts';
import { getOutcome } from '../support/concurrency.ts';
import { createVoucherScenario, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

test("the suite's process and database are in other time zones than its businesses", async () => {
  const { rows } = await server.database.$client.query('show timezone');

  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Asia/Tokyo');
  expect(rows).toEqual([{ TimeZone: 'Pacific/Kiritimati' }]);
});

test("a voucher lasts through its expiry day in the business's time zone", async () => {
  const { owner, code } = await createVoucherScenario(server, { rules: { expiryDate: '2027-03-31' } });

  server.clock.setTime('2027-04-01T02:59:59Z');
  const lastDebit = await owner.post('/redeem', { code, amountCents: 100 });
  server.clock.setTime('2027-04-01T03:00:01Z');
  const lateDebit = await owner.post('/redeem', { code, amountCents: 100 });

  expect(lastDebit.body.transaction.localDate).toBe('2027-03-31');
  expectError(lateDebit, 422, 'voucher_expired');
});

test.each([
  ['2027-03-12T02:59:59Z', 'weekday_not_allowed'],
  ['2027-03-12T03:00:00Z', 'success'],
  ['2027-03-13T02:59:59Z', 'success'],
  ['2027-03-13T03:00:00Z', 'weekday_not_allowed'],
])('at %s a debit of a Friday voucher in São Paulo is %s', async (instant, expectedOutcome) => {
  const { redeem } = await createVoucherScenario(server, { rules: { weekdays: [5] } });
  server.clock.setTime(instant);

  expect(getOutcome(await redeem(100))).toBe(expectedOutcome);
});

test("today's total changes at the business's midnight", async () => {
  const { owner, redeem } = await createVoucherScenario(server);
  server.clock.setTime('2027-03-11T02:59:59Z');
  await redeem(100);
  server.clock.setTime('2027-03-11T03:00:00Z');
  await redeem(200);

  expect((await owner.get('/dashboard')).body.dailyTotals.slice(-2)).toMatchObject([
    { localDate: '2027-03-10', totalCents: 100 },
    { localDate: '2027-03-11', totalCents: 200 },
  ]);
});

test.each([
  ['America/Noronha', '2027-03-31', '2027-04-01T01:59:59.999Z'],
  ['America/Rio_Branco', '2027-12-31', '2028-01-01T04:59:59.999Z'],
  // Daylight saving time skipped the next midnight, and then repeated the day's last hour.
  ['America/Sao_Paulo', '2018-11-03', '2018-11-04T02:59:59.999Z'],
  ['America/Sao_Paulo', '2019-02-16', '2019-02-17T02:59:59.999Z'],
])('in %s the day %s ends at %s', (timezone, localDate, expectedInstant) => {
  expect(getEndOfLocalDate(localDate, timezone).toISOString()).toBe(expectedInstant);
});

test('a voucher that an instance with a faster clock marked expired takes no reversal', async () => {
  const { owner, redeem } = await createVoucherScenario(server, {
    rules: { expiresAt: '2027-03-10T15:00:01Z' },
  });
  const { transaction } = (await redeem(100)).body;
  server.clock.advanceSeconds(2);
  await server.runTask('run_nightly_maintenance');
  server.clock.advanceSeconds(-2);

  const response = await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

  expectError(response, 422, 'voucher_expired');
});
