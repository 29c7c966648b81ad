import { expect, test } from 'vitest';
import { queueExpiryReminders } from '../../src/modules/notifications/reminders.ts';
import { createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { deliverSubjects } from './support.ts';

const server = await startTestServer();
const REMINDER_SUBJECT = 'Seu saldo de R$ 50,00 em Café Aurora vence em 31 de março de 2027';

function createExpiringVoucher(expiryDate = '2027-03-31') {
  return createVoucherScenario(server, { rules: { expiryDate, singleUse: false } });
}

/** Runs the daily task at `instant`, and returns the subjects of the customer's reminders so far. */
async function deliverRemindersAt(instant, customer) {
  server.clock.setTime(instant);
  await server.runTask('queue_expiry_reminders');
  return (await deliverSubjects(server, customer.email)).filter((subject) => subject.includes('vence'));
}

test('the reminder is due 7 days before the expiry day, in the time zone of the business', async () => {
  const { customer } = await createExpiringVoucher();

  expect(await deliverRemindersAt('2027-03-24T02:59:59Z', customer)).toEqual([]);
  expect(await deliverRemindersAt('2027-03-24T03:00:00Z', customer)).toEqual([REMINDER_SUBJECT]);
});

test('a voucher gets one reminder from parallel and later runs', async () => {
  const { customer } = await createExpiringVoucher();
  server.clock.setTime('2027-03-24T13:00:00Z');

  await Promise.all([queueExpiryReminders(server.context), queueExpiryReminders(server.context)]);

  expect(await deliverRemindersAt('2027-03-25T13:00:00Z', customer)).toEqual([REMINDER_SUBJECT]);
});

test('a reminder that was missed is sent at the next run', async () => {
  const { customer } = await createExpiringVoucher();

  expect(await deliverRemindersAt('2027-03-27T13:00:00Z', customer)).toEqual([REMINDER_SUBJECT]);
});

test('the reminder gives the remaining balance', async () => {
  const { customer, redeem } = await createExpiringVoucher();
  await redeem(2000);

  expect(await deliverRemindersAt('2027-03-24T13:00:00Z', customer)).toEqual([
    expect.stringContaining('R$ 30,00'),
  ]);
});

test('an expired voucher gets no reminder', async () => {
  const { customer } = await createExpiringVoucher();

  expect(await deliverRemindersAt('2027-04-01T13:00:00Z', customer)).toEqual([]);
});

test('a voucher issued 7 days before its expiry gets no reminder', async () => {
  const { customer } = await createExpiringVoucher('2027-03-17');

  expect(await deliverRemindersAt('2027-03-11T13:00:00Z', customer)).toEqual([]);
});

test('a voucher that was used up while its reminder waited gets none', async () => {
  const { customer, redeem } = await createExpiringVoucher();
  server.clock.setTime('2027-03-24T13:00:00Z');
  await queueExpiryReminders(server.context);
  await redeem(5000);

  expect(await deliverRemindersAt('2027-03-24T13:00:00Z', customer)).toEqual([]);
});
