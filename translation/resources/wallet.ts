import { defineResources } from '../defineResources';

export const wallet = defineResources(
  {
    available: 'Available to spend',
    filters: { active: 'Active', used: 'Used up', expired: 'Expired' },
    empty: {
      wallet: 'No vouchers yet. Businesses send them to your account.',
      address: 'Give them this address: {{email}}',
      active: 'You have no active vouchers right now.',
      used: 'Vouchers that you use up will be here.',
      expired: 'None of your vouchers has expired.',
    },
    detail: {
      title: 'Voucher',
      howToUse: 'How to use it',
      history: 'History',
      wholeHistory: 'See the whole history',
      use: 'Use voucher',
    },
    activity: {
      title: 'Activity',
      empty: 'No activity yet',
      emptyHint: 'Every voucher you receive and every use will be listed here.',
    },
  },
  {
    available: 'Disponível para usar',
    filters: { active: 'Ativos', used: 'Usados', expired: 'Vencidos' },
    empty: {
      wallet: 'Nenhum vale ainda. Os estabelecimentos enviam direto para a sua conta.',
      address: 'É só informar este e-mail: {{email}}',
      active: 'Você não tem vales ativos no momento.',
      used: 'Os vales que você usar até o fim ficam aqui.',
      expired: 'Nenhum dos seus vales venceu.',
    },
    detail: {
      title: 'Vale',
      howToUse: 'Como usar',
      history: 'Histórico',
      wholeHistory: 'Ver o histórico completo',
      use: 'Usar vale',
    },
    activity: {
      title: 'Extrato',
      empty: 'Nada no extrato ainda',
      emptyHint: 'Cada vale recebido e cada uso aparecem aqui.',
    },
  },
);
