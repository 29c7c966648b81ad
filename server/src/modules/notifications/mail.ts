import type { TransactionRow } from '../../db/schema/transactions.ts';
import type { Locale } from '../../db/schema/users.ts';
import { MAIL_FORMATS } from '../../mail/formats.ts';
import type { MailContent } from '../../mail/layout.ts';
import type { TransactionRecord } from '../transactions/records.ts';
import type { VoucherRecord } from '../vouchers/records.ts';

/** No text holds a whole voucher code: the code alone can spend the voucher. */
export interface CustomerMailTexts {
  openAppLabel: string;
  unsubscribeLabel: string;
  describeReceivedVoucher(record: VoucherRecord): MailContent;
  describeCancellation(record: TransactionRecord): MailContent;
  describeDebit(record: TransactionRecord): MailContent;
  describeExpiry(record: VoucherRecord, expiryDate: string): MailContent;
}

type CancellationCauses = Partial<Record<NonNullable<TransactionRow['reason']>, string>>;

function createEnglishTexts(): CustomerMailTexts {
  const { formatMoney, formatLocalDate, formatInstant } = MAIL_FORMATS.en;
  const cancellationCauses: CancellationCauses = {
    purchase_failed: 'Its payment was not completed.',
    purchase_refunded: 'Its purchase was refunded.',
    business_closed: 'The business closed its Valinho account.',
  };
  return {
    openAppLabel: 'Open Valinho',
    unsubscribeLabel: 'Stop receiving these e-mails',
    describeReceivedVoucher: ({ voucher, businessName, campaignName, customer }) => ({
      subject: `${businessName} sent you a voucher of ${formatMoney(voucher.valueCents)}`,
      heading: `You have a voucher from ${businessName}`,
      highlight: formatMoney(voucher.valueCents),
      details: [
        { label: 'Voucher', value: campaignName },
        {
          label: 'Valid through',
          value: voucher.expiryDate ? formatLocalDate(voucher.expiryDate) : 'No expiry',
        },
      ],
      paragraphs: [
        `To see its rules and use it, open the Valinho app and sign in with this address: ${customer.email}`,
      ],
    }),
    describeCancellation: ({ transaction, businessName, campaignName }) => ({
      subject: `Your voucher from ${businessName} was cancelled`,
      heading: 'Your voucher was cancelled',
      details: [
        { label: 'Business', value: businessName },
        { label: 'Voucher', value: campaignName },
        { label: 'Cancelled balance', value: formatMoney(transaction.amountCents) },
      ],
      paragraphs: [
        transaction.reason && cancellationCauses[transaction.reason],
        'The voucher can no longer be used. If you did not expect this, contact the business.',
      ],
    }),
    describeDebit: ({ transaction, voucher, businessName, campaignName, timezone, isReversed }) => ({
      subject: `Receipt: ${formatMoney(transaction.amountCents)} used at ${businessName}`,
      heading: `Your voucher was used at ${businessName}`,
      highlight: formatMoney(transaction.amountCents),
      details: [
        { label: 'Voucher', value: campaignName },
        { label: 'Date', value: formatInstant(transaction.createdAt, timezone) },
        {
          label: voucher.singleUse ? 'Unused remainder' : 'Balance left',
          value: formatMoney(transaction.balanceAfterCents),
        },
      ],
      paragraphs: [
        voucher.singleUse && 'This is a single-use voucher, so no balance is left.',
        isReversed
          ? 'The business has since reversed this debit, and the amount went back to your voucher.'
          : 'The cashier typed your voucher code. If this was not you, contact the business today: a debit can be reversed only on the day it was made.',
      ],
    }),
    describeExpiry: ({ voucher, businessName, campaignName }, expiryDate) => ({
      subject: `Your ${formatMoney(voucher.balanceCents)} at ${businessName} expires on ${formatLocalDate(expiryDate)}`,
      heading: `Your balance at ${businessName} expires soon`,
      highlight: formatMoney(voucher.balanceCents),
      details: [
        { label: 'Voucher', value: campaignName },
        { label: 'Valid through', value: formatLocalDate(expiryDate) },
      ],
      paragraphs: ['Use it by the end of that day. This is the only reminder for this voucher.'],
    }),
  };
}

function createPortugueseTexts(): CustomerMailTexts {
  const { formatMoney, formatLocalDate, formatInstant } = MAIL_FORMATS['pt-BR'];
  const cancellationCauses: CancellationCauses = {
    purchase_failed: 'O pagamento não foi concluído.',
    purchase_refunded: 'A compra foi reembolsada.',
    business_closed: 'O estabelecimento encerrou a conta no Valinho.',
  };
  return {
    openAppLabel: 'Abrir o Valinho',
    unsubscribeLabel: 'Não quero mais receber estes e-mails',
    describeReceivedVoucher: ({ voucher, businessName, campaignName, customer }) => ({
      subject: `${businessName} enviou um vale de ${formatMoney(voucher.valueCents)} para você`,
      heading: `Você recebeu um vale de ${businessName}`,
      highlight: formatMoney(voucher.valueCents),
      details: [
        { label: 'Vale', value: campaignName },
        {
          label: 'Válido até',
          value: voucher.expiryDate ? formatLocalDate(voucher.expiryDate) : 'Não vence',
        },
      ],
      paragraphs: [
        `Para ver as regras e usar o vale, abra o app Valinho e entre com este e-mail: ${customer.email}`,
      ],
    }),
    describeCancellation: ({ transaction, businessName, campaignName }) => ({
      subject: `Seu vale de ${businessName} foi cancelado`,
      heading: 'Seu vale foi cancelado',
      details: [
        { label: 'Estabelecimento', value: businessName },
        { label: 'Vale', value: campaignName },
        { label: 'Saldo cancelado', value: formatMoney(transaction.amountCents) },
      ],
      paragraphs: [
        transaction.reason && cancellationCauses[transaction.reason],
        'O vale não pode mais ser usado. Se você não esperava por isso, fale com o estabelecimento.',
      ],
    }),
    describeDebit: ({ transaction, voucher, businessName, campaignName, timezone, isReversed }) => ({
      subject: `Comprovante: ${formatMoney(transaction.amountCents)} em ${businessName}`,
      heading: `Seu vale foi usado em ${businessName}`,
      highlight: formatMoney(transaction.amountCents),
      details: [
        { label: 'Vale', value: campaignName },
        { label: 'Data', value: formatInstant(transaction.createdAt, timezone) },
        {
          label: voucher.singleUse ? 'Sobra não usada' : 'Saldo restante',
          value: formatMoney(transaction.balanceAfterCents),
        },
      ],
      paragraphs: [
        voucher.singleUse && 'Este vale é de uso único, por isso não fica saldo.',
        isReversed
          ? 'O estabelecimento já estornou este débito, e o valor voltou para o seu vale.'
          : 'O caixa digitou o código do seu vale. Se não foi você, fale com o estabelecimento ainda hoje: um débito só pode ser estornado no dia em que foi feito.',
      ],
    }),
    describeExpiry: ({ voucher, businessName, campaignName }, expiryDate) => ({
      subject: `Seu saldo de ${formatMoney(voucher.balanceCents)} em ${businessName} vence em ${formatLocalDate(expiryDate)}`,
      heading: `Seu saldo em ${businessName} está perto de vencer`,
      highlight: formatMoney(voucher.balanceCents),
      details: [
        { label: 'Vale', value: campaignName },
        { label: 'Válido até', value: formatLocalDate(expiryDate) },
      ],
      paragraphs: ['Use até o fim desse dia. Este é o único lembrete para este vale.'],
    }),
  };
}

export const CUSTOMER_MAIL_TEXTS: Record<Locale, CustomerMailTexts> = {
  en: createEnglishTexts(),
  'pt-BR': createPortugueseTexts(),
};
