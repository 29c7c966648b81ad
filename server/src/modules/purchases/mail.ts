import type { Locale } from '../../db/schema/users.ts';
import type { MailContent } from '../../mail/layout.ts';

export const PIX_KEY_CHANGE_MAILS: Record<
  Locale,
  (businessName: string, pixKey: string | null) => MailContent
> = {
  en: (businessName, pixKey) => ({
    subject: `The Pix key of ${businessName} changed`,
    heading: 'Your Pix key changed',
    paragraphs: [
      pixKey === null
        ? `${businessName} no longer has a Pix key in Valinho, so counter payments show no Pix code.`
        : `Pix payments at the counter of ${businessName} now go to this key: ${pixKey}`,
      'If you did not do this, open Valinho now, go to Account, then Pix key, and correct the key.',
    ],
  }),
  'pt-BR': (businessName, pixKey) => ({
    subject: `A chave Pix de ${businessName} mudou`,
    heading: 'Sua chave Pix mudou',
    paragraphs: [
      pixKey === null
        ? `${businessName} não tem mais chave Pix no Valinho, e os pagamentos no balcão ficam sem código Pix.`
        : `Os pagamentos por Pix no balcão de ${businessName} agora vão para esta chave: ${pixKey}`,
      'Se não foi você, abra o Valinho agora, vá em Conta, depois em Chave Pix, e corrija a chave.',
    ],
  }),
};
