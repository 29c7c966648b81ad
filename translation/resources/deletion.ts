import { defineResources } from '../defineResources';

export const deletion = defineResources(
  {
    title: 'Delete account',
    request: 'Request deletion of my data',
    requestButton: 'Request deletion',
    introduction:
      'Nothing is erased right away. You can use your vouchers, or change your mind, before {{date}}.',
    balanceLost: 'Balance you would lose',
    activeVouchers_zero: 'No active vouchers',
    activeVouchers_one: 'In {{count}} active voucher',
    activeVouchers_other: 'In {{count}} active vouchers',
    ownedBusinesses_one: 'First, your business',
    ownedBusinesses_other: 'First, your businesses',
    consequences: {
      title: 'From {{date}}',
      erased: 'Your details are erased',
      erasedHint: 'Name, e-mail, phone and team access.',
      vouchers: 'Your vouchers are cancelled',
      vouchersHint: 'What is left on them cannot be recovered.',
      kept: 'Businesses keep only amounts',
      keptHint: 'Their past sales stay, without your details.',
    },
    dialog: {
      title: 'Delete your account?',
      withBalance: {
        message:
          'You have {{amount}} in vouchers. From {{date}}, whatever is left is lost and your data is erased. Before then you can change your mind.',
        confirm: 'Delete and lose {{amount}}',
      },
      withoutBalance: {
        message:
          'You have no balance to lose. From {{date}}, your data is erased. Before then you can change your mind.',
        confirm: 'Delete my account',
      },
    },
    pending: {
      title: 'Deletion requested',
      message:
        'You can keep your account before {{date}}. After that, your data is erased and any balance is lost.',
      withdraw: 'Keep my account',
    },
    ownership: { title: 'Transfer or close', notOwner: 'You no longer own this business.' },
    transfer: {
      title: 'Transfer it to a member',
      hint: 'Vouchers keep working, and you stay on the team as a representative.',
      empty: 'Nobody can take it over yet',
      emptyHint: 'Invite someone in Members. They appear here once they accept.',
      question: 'Make {{name}} the owner?',
      message:
        '{{email}} will control {{businessName}}, its team and its Pix key. Only they can give it back.',
      confirm: 'Transfer business',
      done: 'Business transferred',
      doneMessage:
        '{{name}} now owns {{businessName}}. If the Pix key or the CPF is yours, ask them to change it.',
    },
    closing: {
      title: 'Or close it for good',
      balanceLost: 'Balance your customers would lose',
      hint: 'Vouchers are cancelled, their holders are told by e-mail, and the whole team loses access. Export your reports first.',
      pendingPurchases_one: '{{count}} purchase is pending. Confirm it or mark it failed first.',
      pendingPurchases_other: '{{count}} purchases are pending. Confirm them or mark them failed first.',
      button: 'Close business',
      question: 'Close {{businessName}}?',
      message_zero: 'It has no active vouchers. This cannot be undone.',
      message_one: '{{count}} voucher worth {{amount}} will be cancelled. This cannot be undone.',
      message_other: '{{count}} vouchers worth {{amount}} will be cancelled. This cannot be undone.',
      confirm_zero: 'Close for good',
      confirm_one: 'Close and cancel {{amount}}',
      confirm_other: 'Close and cancel {{amount}}',
      cancel: 'Keep it open',
      done: 'Business closed',
      doneMessage: '{{businessName}} no longer issues or accepts vouchers.',
    },
    errorReasons: {
      business_owned: 'Transfer or close each business first.',
      purchases_pending: 'A purchase is still pending. Confirm it or mark it failed first.',
      deletion_pending: 'An account that is being deleted cannot own a business.',
    },
  },
  {
    title: 'Excluir conta',
    request: 'Pedir a exclusão dos meus dados',
    requestButton: 'Pedir exclusão',
    introduction: 'Nada é apagado na hora. Você pode usar seus vales, ou mudar de ideia, antes de {{date}}.',
    balanceLost: 'Saldo que você perderia',
    activeVouchers_zero: 'Nenhum vale ativo',
    activeVouchers_one: 'Em {{count}} vale ativo',
    activeVouchers_other: 'Em {{count}} vales ativos',
    ownedBusinesses_one: 'Primeiro, o seu estabelecimento',
    ownedBusinesses_other: 'Primeiro, os seus estabelecimentos',
    consequences: {
      title: 'A partir de {{date}}',
      erased: 'Seus dados são apagados',
      erasedHint: 'Nome, e-mail, telefone e acesso a equipes.',
      vouchers: 'Seus vales são cancelados',
      vouchersHint: 'O saldo que sobrar não pode ser recuperado.',
      kept: 'Ficam só os valores',
      keptHint: 'Os estabelecimentos mantêm as vendas, sem os seus dados.',
    },
    dialog: {
      title: 'Excluir sua conta?',
      withBalance: {
        message:
          'Você tem {{amount}} em vales. A partir de {{date}}, o que sobrar é perdido e seus dados são apagados. Antes disso, dá para desistir.',
        confirm: 'Excluir e perder {{amount}}',
      },
      withoutBalance: {
        message:
          'Você não tem saldo a perder. A partir de {{date}}, seus dados são apagados. Antes disso, dá para desistir.',
        confirm: 'Excluir minha conta',
      },
    },
    pending: {
      title: 'Exclusão solicitada',
      message: 'Você pode desistir antes de {{date}}. Depois, seus dados são apagados e o saldo é perdido.',
      withdraw: 'Manter minha conta',
    },
    ownership: {
      title: 'Transferir ou encerrar',
      notOwner: 'Você não é mais responsável por este estabelecimento.',
    },
    transfer: {
      title: 'Transfira para alguém da equipe',
      hint: 'Os vales continuam valendo, e você fica na equipe como atendente.',
      empty: 'Ninguém pode assumir ainda',
      emptyHint: 'Convide alguém em Equipe. A pessoa aparece aqui depois de aceitar.',
      question: 'Transferir para {{name}}?',
      message:
        '{{email}} passa a controlar {{businessName}}, a equipe e a chave Pix. Só essa pessoa pode devolver.',
      confirm: 'Transferir',
      done: 'Transferência concluída',
      doneMessage:
        '{{name}} agora é responsável por {{businessName}}. Se a chave Pix ou o CPF forem seus, peça para trocar.',
    },
    closing: {
      title: 'Ou encerre de vez',
      balanceLost: 'Saldo que os clientes perderiam',
      hint: 'Os vales são cancelados, os clientes são avisados por e-mail e toda a equipe perde o acesso. Exporte seus relatórios antes.',
      pendingPurchases_one: 'Há {{count}} venda pendente. Antes, confirme ou marque como não paga.',
      pendingPurchases_other: 'Há {{count}} vendas pendentes. Antes, confirme ou marque como não pagas.',
      button: 'Encerrar estabelecimento',
      question: 'Encerrar {{businessName}}?',
      message_zero: 'Não há vales ativos. Não dá para desfazer.',
      message_one: '{{count}} vale de {{amount}} será cancelado. Não dá para desfazer.',
      message_other: '{{count}} vales, que somam {{amount}}, serão cancelados. Não dá para desfazer.',
      confirm_zero: 'Encerrar de vez',
      confirm_one: 'Encerrar e cancelar {{amount}}',
      confirm_other: 'Encerrar e cancelar {{amount}}',
      cancel: 'Manter aberto',
      done: 'Estabelecimento encerrado',
      doneMessage: '{{businessName}} não emite nem aceita mais vales.',
    },
    errorReasons: {
      business_owned: 'Antes, transfira ou encerre cada estabelecimento.',
      purchases_pending: 'Ainda há uma venda pendente. Antes, confirme ou marque como não paga.',
      deletion_pending: 'Uma conta com exclusão solicitada não pode ser responsável por um estabelecimento.',
    },
  },
);
