import type { Locale } from '../../db/schema/users.ts';
import { WITHDRAWAL_PERIOD_DAYS } from './withdrawal-period.ts';

const ENGLISH_TEXTS = {
  languageName: 'English',
  heading: 'Delete your Valinho account',
  introduction:
    'Ask for it here, or in the app under Account. We will e-mail you a code to check that it is you.',
  consequences: [
    `You have ${WITHDRAWAL_PERIOD_DAYS} days to change your mind. Your vouchers keep working until then.`,
    'After that we erase your name, e-mail and phone, cancel your vouchers, and end your access to any business. Any balance is lost.',
    'Businesses keep the amounts and dates of their past sales, without your personal data.',
    'If you own a business, first transfer it or close it in the app.',
  ],
  emailLabel: 'E-mail',
  sendCode: 'Send code',
  invalidEmail: 'Enter an e-mail like you@example.com.',
  codeHeading: 'Enter the code',
  codeLabel: '6-digit code',
  requestDeletion: 'Request deletion of my data',
  startOver: 'Get a new code',
  invalidCode: 'This code is wrong or has expired.',
  unavailable: 'We could not do that just now. Try again in a moment.',
  noAccountHeading: 'Nothing to delete',
  ownerHeading: 'Your business comes first',
  ownerInstruction:
    'You own a business on Valinho, so nothing was deleted. In the app, open Account and tap “Request deletion of my data” to transfer it or close it.',
  pendingHeading: 'Deletion requested',
  mailSubject: 'Your Valinho account will be deleted',
  withdrawalInstruction:
    'Changed your mind, or was it not you? Before that date, sign in to the app, open Account and tap “Keep my account”.',
  describeSentCode: (email: string): string => `We sent it to ${email}.`,
  describeRateLimit: (minuteCount: number): string => `Too many tries. Try again in ${minuteCount} min.`,
  describeNoAccount: (email: string): string => `There is no Valinho account for ${email}.`,
  describeErasure: (date: string): string =>
    `Your name, e-mail and phone will be erased after ${date}, Brasília time.`,
  describeLoss: (amount: string): string =>
    `You still have ${amount} in vouchers. Whatever is left by then is lost.`,
};

export const DELETION_TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  'pt-BR': {
    languageName: 'Português',
    heading: 'Excluir sua conta do Valinho',
    introduction:
      'Peça por aqui ou no app, em Conta. Vamos enviar um código por e-mail para confirmar que é você.',
    consequences: [
      `Você tem ${WITHDRAWAL_PERIOD_DAYS} dias para mudar de ideia. Até lá, seus vales continuam valendo.`,
      'Depois disso, apagamos seu nome, e-mail e telefone, cancelamos seus vales e encerramos seu acesso aos estabelecimentos. O saldo que sobrar é perdido.',
      'Os estabelecimentos ficam com os valores e as datas das vendas que já fizeram, sem os seus dados pessoais.',
      'Se você é responsável por um estabelecimento, antes transfira ou encerre pelo app.',
    ],
    emailLabel: 'E-mail',
    sendCode: 'Enviar código',
    invalidEmail: 'Digite um e-mail como voce@exemplo.com.',
    codeHeading: 'Digite o código',
    codeLabel: 'Código de 6 dígitos',
    requestDeletion: 'Pedir a exclusão dos meus dados',
    startOver: 'Pedir outro código',
    invalidCode: 'Este código está errado ou venceu.',
    unavailable: 'Não deu certo agora. Tente de novo em instantes.',
    noAccountHeading: 'Nada para excluir',
    ownerHeading: 'Primeiro, o seu estabelecimento',
    ownerInstruction:
      'Você é responsável por um estabelecimento no Valinho, então nada foi excluído. No app, abra Conta e toque em “Pedir a exclusão dos meus dados” para transferir ou encerrar o estabelecimento.',
    pendingHeading: 'Exclusão solicitada',
    mailSubject: 'Sua conta do Valinho será excluída',
    withdrawalInstruction:
      'Mudou de ideia, ou não foi você? Antes dessa data, entre no app, abra Conta e toque em “Manter minha conta”.',
    describeSentCode: (email) => `Enviamos para ${email}.`,
    describeRateLimit: (minuteCount) => `Muitas tentativas. Tente de novo em ${minuteCount} min.`,
    describeNoAccount: (email) => `Não há conta do Valinho para ${email}.`,
    describeErasure: (date) =>
      `Seu nome, e-mail e telefone serão apagados depois de ${date}, horário de Brasília.`,
    describeLoss: (amount) => `Você ainda tem ${amount} em vales. O que sobrar até lá será perdido.`,
  },
};
