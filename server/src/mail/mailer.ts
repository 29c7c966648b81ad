import { createTransport } from 'nodemailer';
import { isLoopbackUrl, type Config } from '../config.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** A sign-in code is sent within its request, which the app abandons after 10 s. */
const SMTP_TIMEOUT_MS = 4_000;

/** Opens one connection per message, so that queued e-mails never delay a sign-in code. */
export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(config.SMTP_URL);
  const isLoopback = isLoopbackUrl(config.SMTP_URL);
  // The URL's query is not passed on: nodemailer would let it turn TLS off.
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from: config.MAIL_FROM, ...message });
    },
  };
}
