import type { Locale } from '../../db/schema/users.ts';
import type { MailContent } from '../../mail/layout.ts';

export const SIGN_IN_CODE_MAILS: Record<Locale, (code: string, lifetimeMinutes: number) => MailContent> = {
  en: (code, lifetimeMinutes) => ({
    subject: `${code} is your Valinho code`,
    heading: 'Your code',
    highlight: code,
    paragraphs: [
      `It works once, for ${lifetimeMinutes} minutes. Never tell it to anyone, not even a cashier.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ],
  }),
  'pt-BR': (code, lifetimeMinutes) => ({
    subject: `${code} é o seu código do Valinho`,
    heading: 'Seu código',
    highlight: code,
    paragraphs: [
      `Ele funciona uma vez só e vale por ${lifetimeMinutes} minutos. Não passe para ninguém, nem para o caixa.`,
      'Se não foi você que pediu, é só ignorar este e-mail.',
    ],
  }),
};
