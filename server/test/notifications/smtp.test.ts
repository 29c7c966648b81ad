import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, expect, test } from 'vitest';
import { countDeferredMails } from '../../src/mail/delivery.ts';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import {
  createCampaign,
  createEmail,
  createOwner,
  createUser,
  createVoucherScenario,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { listJobs, makeJobsDue, normalizeSpaces } from './support.ts';

const UNKNOWN_DOMAIN = 'unknown.example.com';
const UNKNOWN_ADDRESS = `ana@${UNKNOWN_DOMAIN}`;
const receivedMails = [];
let isSmtpAvailable = true;

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect(_session, callback) {
    callback(isSmtpAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 }));
  },
  onRcptTo({ address }, _session, callback) {
    const error = Object.assign(new Error(`No mailbox ${address}`), { responseCode: 550 });
    callback(address.endsWith(UNKNOWN_DOMAIN) ? error : null);
  },
  async onData(stream, _session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
const { port } = smtpServer.server.address();

const server = await startTestServer({
  mailer: createSmtpMailer({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'valinho@example.com' }),
});

afterAll(() => smtpServer.close());

async function retryJobs() {
  await makeJobsDue(server);
  await server.runJobs();
}

afterEach(async () => {
  isSmtpAvailable = true;
  await retryJobs();
  receivedMails.length = 0;
});

async function issueVoucherTo(customerEmail) {
  const owner = await createOwner(server);
  await owner.post('/vouchers', { campaignId: (await createCampaign(owner)).id, customerEmail });
  await server.runJobs();
  return owner;
}

test('an issue and a debit succeed while SMTP is down, and their e-mails arrive after it returns', async () => {
  await once(smtpServer.server.close(), 'close');
  const { owner, code } = await createVoucherScenario(server);
  const response = await owner.post('/redeem', { code, amountCents: 2000 });
  await server.runJobs();
  expect(response.status).toBe(201);
  expect(receivedMails).toHaveLength(0);

  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  await retryJobs();

  expect(receivedMails.map(({ subject }) => normalizeSpaces(subject)).sort()).toEqual([
    'Café Aurora enviou um vale de R$ 50,00 para você',
    'Comprovante: R$ 20,00 em Café Aurora',
  ]);
});

test('the unsubscribe header survives SMTP as one working link', async () => {
  await issueVoucherTo(createEmail());

  const { url } = receivedMails[0].headers.get('list').unsubscribe;

  expect((await server.anonymous.get(url)).status).toBe(200);
});

test('a failed delivery does not count against the daily limit', async () => {
  isSmtpAvailable = false;
  const owner = await issueVoucherTo(createEmail());

  const emails = Array.from({ length: 500 }, createEmail);

  expect(await countDeferredMails(server.context, owner.businessId, emails)).toBe(0);
});

test('an e-mail to a mailbox that does not exist is not retried', async () => {
  await issueVoucherTo(UNKNOWN_ADDRESS);

  expect(await listJobs(server)).toEqual([]);
  expect(server.logLines.join('')).not.toContain(UNKNOWN_ADDRESS);
});

test('a deletion notice to a mailbox that does not exist is not retried', async () => {
  const user = await createUser(server, { email: `bruno@${UNKNOWN_DOMAIN}` });
  expect((await user.post('/me/deletion-request')).status).toBe(201);

  await server.runJobs();

  expect(await listJobs(server)).toEqual([]);
});
