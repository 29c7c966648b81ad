import { defineResources } from '../defineResources';

export const validate = defineResources(
  {
    title: 'Validate a voucher',
    scanner: {
      hint: "Point at the customer's QR code", checking: 'Checking the voucher…', notAVoucher: 'That QR code is not a Valinho voucher.',
      torch: 'Torch', enterCode: 'Enter code instead',
      deniedTitle: 'The camera is off for Valinho',
      deniedMessage: "We need it only to read the customer's QR code. Allow it in Settings, or type the 8-character code.",
      openSettings: 'Open Settings',
      failedTitle: 'The camera did not start', failedMessage: 'Another app may be using it. You can type the 8-character code.',
    },
    code: {
      title: 'Enter the code', label: 'Voucher code', hint: 'The customer sees it below the QR code, under "Show code".',
      invalid: 'The code has 8 letters and digits.', submit: 'Find voucher',
    },
    amount: {
      title: 'Amount to debit', balance: 'Balance', bill: 'Bill total', deleteDigit: 'Delete digit', useMaximum: 'Use {{amount}}',
      pays: 'Customer pays {{amount}}', keeps: 'Keeps {{amount}}', loses: 'Single use: {{amount}} is lost',
      limit: 'At most {{amount}}', enterBill: 'Enter the bill total', enterAmount: 'Enter the amount', submit: 'Debit {{amount}}',
    },
    receipt: {
      title: 'Voucher validated', reversedTitle: 'Debit undone', customer: 'Customer', voucher: 'Voucher', leftToPay: 'Left to pay',
      remainder: 'Unused remainder', newBalance: 'New balance', when: 'When', undo: 'Undo debit', scanNext: 'Scan next',
    },
    refusal: { message: 'Nothing was debited.', scanAgain: 'Scan again' },
    unknown: {
      title: 'Checking the debit',
      message: 'The debit of {{amount}} may have gone through. Do not charge it again: the result will show here.',
      notDebitedTitle: 'Nothing was debited',
      notDebitedMessage: 'The debit of {{amount}} did not go through. Send it again only if the customer has not paid another way.',
      resend: 'Debit {{amount}} now', discard: 'Do not debit',
    },
    notice: {
      unknown: 'A debit of {{amount}} may have gone through.', debited: 'The debit of {{amount}} went through.',
      notDebited: 'The debit of {{amount}} did not go through.', open: 'View',
    },
  },
  {
    title: 'Validar um vale',
    scanner: {
      hint: 'Aponte para o QR code do cliente', checking: 'Conferindo o vale…', notAVoucher: 'Este QR code não é de um vale do Valinho.',
      torch: 'Lanterna', enterCode: 'Digitar o código',
      deniedTitle: 'O Valinho está sem acesso à câmera',
      deniedMessage: 'Ela serve só para ler o QR code do cliente. Libere o acesso nos Ajustes ou digite o código de 8 caracteres.',
      openSettings: 'Abrir Ajustes',
      failedTitle: 'A câmera não abriu', failedMessage: 'Outro app pode estar usando a câmera. Você pode digitar o código de 8 caracteres.',
    },
    code: {
      title: 'Digitar o código', label: 'Código do vale', hint: 'O cliente encontra abaixo do QR code, em "Mostrar código".',
      invalid: 'O código tem 8 letras e números.', submit: 'Buscar vale',
    },
    amount: {
      title: 'Valor a debitar', balance: 'Saldo', bill: 'Total da conta', deleteDigit: 'Apagar dígito', useMaximum: 'Usar {{amount}}',
      pays: 'Cliente paga {{amount}}', keeps: 'Sobram {{amount}}', loses: 'Uso único: perde {{amount}}',
      limit: 'No máximo {{amount}}', enterBill: 'Digite o total da conta', enterAmount: 'Digite o valor', submit: 'Debitar {{amount}}',
    },
    receipt: {
      title: 'Vale validado', reversedTitle: 'Débito estornado', customer: 'Cliente', voucher: 'Vale', leftToPay: 'Falta pagar',
      remainder: 'Sobra não usada', newBalance: 'Novo saldo', when: 'Quando', undo: 'Estornar débito', scanNext: 'Ler o próximo',
    },
    refusal: { message: 'Nada foi debitado.', scanAgain: 'Ler de novo' },
    unknown: {
      title: 'Conferindo o débito',
      message: 'O débito de {{amount}} pode ter sido feito. Não cobre de novo: o resultado vai aparecer aqui.',
      notDebitedTitle: 'Nada foi debitado',
      notDebitedMessage: 'O débito de {{amount}} não foi feito. Só envie de novo se o cliente ainda não pagou de outro jeito.',
      resend: 'Debitar {{amount}} agora', discard: 'Não debitar',
    },
    notice: {
      unknown: 'Um débito de {{amount}} pode ter sido feito.', debited: 'O débito de {{amount}} foi feito.',
      notDebited: 'O débito de {{amount}} não foi feito.', open: 'Ver',
    },
  },
);
