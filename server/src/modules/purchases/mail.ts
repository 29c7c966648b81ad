import type { PurchaseRow } from '../../db/schema/purchases.ts';
import type { Locale } from '../../db/schema/users.ts';
import { MAIL_FORMATS } from '../../mail/formats.ts';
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

export const PAYMENT_AFTER_CLOSING_MAILS: Record<
  Locale,
  (businessName: string, purchase: PurchaseRow) => MailContent
> = {
  en: (businessName, { amountCents, providerPaymentId }) => ({
    subject: `${businessName} received a payment after closing`,
    heading: 'A customer needs a refund',
    highlight: MAIL_FORMATS.en.formatMoney(amountCents),
    paragraphs: [
      `An old payment link of ${businessName} was paid after you closed the business, so the customer got no voucher.`,
      `Refund payment ${providerPaymentId} at your payment provider.`,
    ],
  }),
  'pt-BR': (businessName, { amountCents, providerPaymentId }) => ({
    subject: `${businessName} recebeu um pagamento depois de encerrar`,
    heading: 'Um cliente precisa de reembolso',
    highlight: MAIL_FORMATS['pt-BR'].formatMoney(amountCents),
    paragraphs: [
      `Um link de pagamento antigo de ${businessName} foi pago depois que você encerrou o estabelecimento, e o cliente ficou sem o vale.`,
      `Reembolse o pagamento ${providerPaymentId} no seu provedor de pagamentos.`,
    ],
  }),
};
