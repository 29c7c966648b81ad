import type { Mailer, MailMessage } from '../src/mail/mailer.ts';

export interface MemoryMailer extends Mailer {
  /** Oldest first. */
  messages: MailMessage[];
}

export function createMemoryMailer(onMessage?: (message: MailMessage) => void): MemoryMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}

/** The latest sign-in code that was sent to `email`. */
export function findSignInCode(mailer: MemoryMailer, email: string): string | undefined {
  const message = mailer.messages.findLast(({ to, subject }) => to === email && /^\d{6} /.test(subject));
  return message?.subject.slice(0, 6);
}
