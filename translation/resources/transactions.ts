import { defineResources } from '../defineResources';

export const transactions = defineResources(
  {
    kinds: {
      issue: 'Received',
      redeem: 'Used',
      reversedRedeem: 'Used, then undone',
      cancel: 'Cancelled',
      remainder: 'Unused remainder',
      reversal: 'Debit undone',
      remainderReversal: 'Remainder returned',
    },
  },
  {
    kinds: {
      issue: 'Recebido',
      redeem: 'Usado',
      reversedRedeem: 'Usado e estornado',
      cancel: 'Cancelado',
      remainder: 'Sobra não usada',
      reversal: 'Estorno',
      remainderReversal: 'Sobra devolvida',
    },
  },
);
