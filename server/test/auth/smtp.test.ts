import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import { createEmail, expectError } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp.ts';

const MAIL_FROM = 'Valinho <valinho@example.com>';
const MESSAGE = { to: 'marina@example.com', subject: 'Subject', text: 'Text', html: '<p>Text</p>' };
const REJECTED_EMAIL = 'rejected@example.com';
/** 127.0.0.1 in a spelling that the configuration does not treat as loopback. */
const NON_LOOPBACK_HOST = '[::ffff:127.0.0.1]';

const smtp = await startSmtpServer({
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REJECTED_EMAIL ? new Error(`No mailbox ${address}`) : undefined),
});
const server = await startTestServer({ mailer: createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM }) });
afterAll(smtp.close);

async function startTemporarySmtpServer(options) {
  const temporarySmtp = await startSmtpServer(options);
  onTestFinished(temporarySmtp.close);
  return temporarySmtp;
}

function sendMessage(smtpUrl) {
  return createSmtpMailer({ SMTP_URL: smtpUrl, MAIL_FROM }).sendMail(MESSAGE);
}

test('the code that arrives over SMTP signs the user in', async () => {
  const email = createEmail();
  await server.anonymous.post('/auth/request-code', { email });
  const message = smtp.messages.find(({ to }) => to.text === email);
  const [code] = message.text.match(/\d{6}/);

  const response = await server.anonymous.post('/auth/verify', { email, code });

  expect(message.from.value).toEqual([{ name: 'Valinho', address: 'valinho@example.com' }]);
  expect(response.status).toBe(200);
});

test('a rejected e-mail is a 503 with a reason', async () => {
  const response = await server.anonymous.post('/auth/request-code', { email: REJECTED_EMAIL });

  expectError(response, 503, 'service_unavailable');
  expect(response.body.details).toEqual({ reason: 'email_not_sent' });
});

test("the log has an SMTP failure's code without the recipient", async () => {
  await server.anonymous.post('/auth/request-code', { email: REJECTED_EMAIL });

  expect(server.logLines.join('')).toContain('EENVELOPE');
  expect(server.logLines.join('')).not.toContain(REJECTED_EMAIL);
});

test('a server that never greets causes a timeout', async () => {
  const { url } = await startTemporarySmtpServer({ onConnect: () => {} });

  await expect(sendMessage(url)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test("the URL's percent-encoded credentials are decoded", async () => {
  const onAuth = vi.fn(({ username }, _session, callback) => callback(null, { user: username }));
  const { port } = await startTemporarySmtpServer({ allowInsecureAuth: true, onAuth });

  await sendMessage(`smtp://mail%40example.com:p%2Fss@127.0.0.1:${port}`);

  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'mail@example.com', password: 'p/ss' });
});

test.each(['', '?ignoreTLS=true&requireTLS=false'])(
  'off loopback, nothing is sent to a server without STARTTLS (query %j)',
  async (query) => {
    const { port, messages } = await startTemporarySmtpServer();

    await expect(sendMessage(`smtp://${NON_LOOPBACK_HOST}:${port}${query}`)).rejects.toMatchObject({
      code: 'ETLS',
    });
    expect(messages).toEqual([]);
  },
);

test('off loopback, nothing is sent to a server with an untrusted certificate', async () => {
  const { port, messages } = await startTemporarySmtpServer({ disabledCommands: [] });

  await expect(sendMessage(`smtp://${NON_LOOPBACK_HOST}:${port}`)).rejects.toThrow(/certificate/);
  expect(messages).toEqual([]);
});
