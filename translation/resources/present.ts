import { defineResources } from '../defineResources';

export const present = defineResources(
  {
    title: 'Show this at the counter',
    qrLabel: 'QR code of your voucher',
    countdown: 'New code in {{seconds}} s',
    refresh: 'Get a new code',
    codeHint: 'Or tell the cashier this code',
    revealCode: 'Show code',
    connect: 'Connect to show your code.',
    singleUse: 'Single use: whatever you do not spend of {{amount}} is lost.',
    receipt: { title: 'Paid with your voucher', business: 'Business' },
  },
  {
    title: 'Mostre no caixa',
    qrLabel: 'QR code do seu vale',
    countdown: 'Novo código em {{seconds}} s',
    refresh: 'Gerar novo código',
    codeHint: 'Ou informe este código no caixa',
    revealCode: 'Mostrar código',
    connect: 'Conecte-se para mostrar seu código.',
    singleUse: 'Uso único: o que você não gastar dos {{amount}} é perdido.',
    receipt: { title: 'Pago com seu vale', business: 'Estabelecimento' },
  },
);
