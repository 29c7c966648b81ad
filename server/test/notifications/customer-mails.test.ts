import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database.ts';
import { users } from '../../src/db/schema/users.ts';
import { vouchers } from '../../src/db/schema/vouchers.ts';
import { recordCancellations } from '../../src/modules/ledger/cancel.ts';
import {
  createCampaign,
  createEmail,
  createOwner,
  createVoucherScenario,
  getSuccessBody,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { deliverLatestText, deliverMails, deliverSubjects } from './support.ts';

const server = await startTestServer();
const RECEIVED_SUBJECT = 'Café Aurora enviou um vale de R$ 50,00 para você';

function cancelVoucher(voucher, reason = 'cancelled_by_business') {
  const cancellation = { reason, actorUserId: null, now: server.clock.getTime() };
  return runInTransaction(server.database, (transaction) =>
    recordCancellations(transaction, eq(vouchers.id, voucher.id), cancellation),
  );
}

describe('voucher received', () => {
  test('gives the business, amount, expiry, sign-in address and download link', async () => {
    const { customer } = await createVoucherScenario(server, {
      valueCents: 123_456,
      rules: { expiryDate: '2027-03-31', singleUse: false },
    });

    const text = await deliverLatestText(server, customer.email);

    expect(text).toContain('Você recebeu um vale de Café Aurora');
    expect(text).toContain('R$ 1.234,56');
    expect(text).toContain('Válido até: 31 de março de 2027');
    expect(text).toContain(`entre com este e-mail: ${customer.email}`);
    expect(text).toContain('http://localhost:3000/app');
  });

  test('uses the language of the recipient', async () => {
    const { customer } = await createVoucherScenario(server);
    await customer.patch('/me', { locale: 'en' });

    expect(await deliverSubjects(server, customer.email)).toEqual([
      'Café Aurora sent you a voucher of R$ 50.00',
    ]);
  });

  test('reaches an address without an account once, though the request is repeated', async () => {
    const owner = await createOwner(server);
    const body = { campaignId: (await createCampaign(owner)).id, customerEmail: createEmail() };

    await owner.post('/vouchers', body, { 'idempotency-key': 'repeated' });
    await owner.post('/vouchers', body, { 'idempotency-key': 'repeated' });

    expect(await deliverSubjects(server, body.customerEmail)).toEqual([RECEIVED_SUBJECT]);
  });

  test('shows markup in a business name as text', async () => {
    const owner = await createOwner(server, { name: '<a href="//example.com">Bar</a>' });
    const customerEmail = createEmail();
    await owner.post('/vouchers', { campaignId: (await createCampaign(owner)).id, customerEmail });

    const [{ html }] = await deliverMails(server, customerEmail);

    expect(html).toContain('Bar&lt;/a&gt;');
    expect(html).not.toContain('Bar</a>');
  });

  test('is not sent for a voucher that was cancelled while the job waited', async () => {
    const { customer, voucher } = await createVoucherScenario(server);
    await cancelVoucher(voucher);

    expect(await deliverSubjects(server, customer.email)).toEqual(['Seu vale de Café Aurora foi cancelado']);
  });

  test('is not sent to a customer who was erased while the job waited', async () => {
    await server.runJobs();
    const messageCount = server.mailer.messages.length;
    const { customer } = await createVoucherScenario(server);
    await server.database
      .update(users)
      .set({ email: null, erasedAt: server.clock.getTime() })
      .where(eq(users.id, customer.id));

    await server.runJobs();

    expect(server.mailer.messages).toHaveLength(messageCount);
  });
});

describe('voucher cancelled', () => {
  test('gives the cancelled balance and its cause', async () => {
    const { customer, voucher, redeem } = await createVoucherScenario(server);
    await redeem(2000);
    await cancelVoucher(voucher, 'purchase_refunded');

    const text = await deliverLatestText(server, customer.email);

    expect(text).toContain('Saldo cancelado: R$ 30,00');
    expect(text).toContain('A compra foi reembolsada.');
  });

  test('is not sent when no balance was left', async () => {
    const { customer, voucher, redeem } = await createVoucherScenario(server);
    await server.runJobs();
    await redeem(5000);
    await cancelVoucher(voucher);

    expect(await deliverSubjects(server, customer.email)).toEqual([RECEIVED_SUBJECT]);
  });

  test('is not sent for an erasure', async () => {
    const { customer, voucher } = await createVoucherScenario(server);
    await cancelVoucher(voucher, 'account_deleted');

    expect(await deliverSubjects(server, customer.email)).toEqual([]);
  });
});

describe('debit receipt', () => {
  test('gives the amount, the local time and the balance left', async () => {
    const { owner, customer, code } = await createVoucherScenario(server);
    await owner.post('/redeem', { code, amountCents: 2000 });

    const text = await deliverLatestText(server, customer.email);

    expect(text).toContain('R$ 20,00');
    expect(text).toContain('Data: 10 de março de 2027 às 12:00');
    expect(text).toContain('Saldo restante: R$ 30,00');
  });

  test('names the remainder of a single-use voucher as unused', async () => {
    const { owner, customer, code } = await createVoucherScenario(server, { rules: { singleUse: true } });
    await owner.post('/redeem', { code, amountCents: 2000 });

    const text = await deliverLatestText(server, customer.email);

    expect(text).toContain('Sobra não usada: R$ 30,00');
    expect(text).not.toContain('Saldo restante');
  });

  test('says when the debit was reversed while the job waited', async () => {
    const { owner, customer, code } = await createVoucherScenario(server);
    const { transaction } = getSuccessBody(await owner.post('/redeem', { code, amountCents: 2000 }));
    await owner.post(`/business/transactions/${transaction.id}/reverse`, { reason: 'other' });

    expect(await deliverLatestText(server, customer.email)).toContain('já estornou este débito');
  });

  test('is sent once for each debit that committed', async () => {
    const { owner, customer, code } = await createVoucherScenario(server);
    const idempotencyKeys = ['a', 'a', 'a', 'b', 'b', 'c', 'c', 'd'];

    await Promise.all(
      idempotencyKeys.map((key) =>
        owner.post('/redeem', { code, amountCents: 2000 }, { 'idempotency-key': key }),
      ),
    );

    const receiptSubject = 'Comprovante: R$ 20,00 em Café Aurora';
    expect(await deliverSubjects(server, customer.email)).toEqual([
      RECEIVED_SUBJECT,
      receiptSubject,
      receiptSubject,
    ]);
  });

  test('is not sent for a debit by token', async () => {
    const { customer, redeem } = await createVoucherScenario(server);
    getSuccessBody(await redeem(2000));

    expect(await deliverSubjects(server, customer.email)).toEqual([RECEIVED_SUBJECT]);
  });
});

test('no e-mail holds the voucher code', async () => {
  const { owner, customer, voucher, code } = await createVoucherScenario(server);
  await owner.post('/redeem', { code, amountCents: 2000 });
  await server.runJobs();
  await cancelVoucher(voucher);

  const messages = await deliverMails(server, customer.email);

  expect(messages).toHaveLength(3);
  expect(JSON.stringify(messages)).not.toContain(code);
});
