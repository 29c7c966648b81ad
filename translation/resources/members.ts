import { defineResources } from '../defineResources';

export const members = defineResources(
  {
    title: 'Members',
    member: 'Member',
    sections: { active: 'On the team', invited: 'Invited', revoked: 'No longer on the team' },
    status: { active: 'On the team', invited: 'Invitation pending', revoked: 'No access' },
    ownerAccess: 'Owner · Can do everything',
    dashboardOnly: 'Daily totals only',
    noAccess: 'No access',
    empty: 'It is only you so far',
    emptyHint: 'Invite your cashiers. Each one signs in with their own e-mail and does only what you allow.',
    permissionsTitle: 'Permissions',
    permissionsHint:
      'Everyone on the team sees the daily totals. Only you manage members, settings and reports.',
    permissions: {
      validate: {
        label: 'Validate',
        title: 'Validate vouchers',
        description: "Scan a customer's voucher and debit it.",
      },
      issue: {
        label: 'Issue',
        title: 'Issue vouchers',
        description: 'Send vouchers to customers, put them on hold or cancel them.',
      },
      purchases: {
        label: 'Purchases',
        title: 'Record purchases',
        description: 'See purchases, record them and send payment links.',
      },
      campaigns: {
        label: 'Campaigns',
        title: 'Manage campaigns',
        description: 'Create, edit, activate and close campaigns.',
      },
    },
    dashboard: {
      title: 'See the daily totals',
      description: 'Follow what was validated in the last 7 days.',
    },
    invite: {
      title: 'Invite someone',
      email: 'E-mail',
      emailPlaceholder: 'name@example.com',
      emailHint: 'They get an e-mail, and have no access until they accept in the app.',
      submit: 'Send invitation',
      again: 'Invite again',
    },
    resend: 'Resend invitation',
    resent: 'The invitation was sent again.',
    withdraw: {
      action: 'Withdraw invitation',
      title: 'Withdraw this invitation?',
      message: '{{name}} will no longer be able to accept it.',
      keep: 'Keep invitation',
    },
    remove: {
      action: 'Remove from team',
      title: 'Remove this member?',
      message: '{{name}} loses access at once. What they did stays in the history.',
      keep: 'Keep on team',
    },
    errorReasons: {
      already_member: 'This person is already on the team.',
      already_invited: 'This address already has an invitation. You can resend it from the list.',
      invitation_not_pending: 'This invitation was already answered or withdrawn.',
      membership_not_active: 'This person is no longer on the team.',
      owner_membership: 'The owner stays on the team until the business is transferred or closed.',
    },
  },
  {
    title: 'Equipe',
    member: 'Atendente',
    sections: { active: 'Na equipe', invited: 'Convites enviados', revoked: 'Fora da equipe' },
    status: { active: 'Na equipe', invited: 'Convite pendente', revoked: 'Sem acesso' },
    ownerAccess: 'Responsável · Pode tudo',
    dashboardOnly: 'Só os totais do dia',
    noAccess: 'Sem acesso',
    empty: 'Por enquanto é só você',
    emptyHint: 'Convide seus atendentes. Cada um entra com o próprio e-mail e só faz o que você permitir.',
    permissionsTitle: 'Permissões',
    permissionsHint:
      'Toda a equipe vê os totais do dia. Só você cuida da equipe, dos ajustes e dos relatórios.',
    permissions: {
      validate: { label: 'Validar', title: 'Validar vales', description: 'Ler o vale do cliente e debitar.' },
      issue: {
        label: 'Emitir',
        title: 'Emitir vales',
        description: 'Enviar vales a clientes, pausar ou cancelar.',
      },
      purchases: {
        label: 'Vendas',
        title: 'Registrar vendas',
        description: 'Ver e registrar vendas e enviar links de pagamento.',
      },
      campaigns: {
        label: 'Campanhas',
        title: 'Gerir campanhas',
        description: 'Criar, editar, ativar e encerrar campanhas.',
      },
    },
    dashboard: {
      title: 'Ver os totais do dia',
      description: 'Acompanhar o que foi validado nos últimos 7 dias.',
    },
    invite: {
      title: 'Convidar alguém',
      email: 'E-mail',
      emailPlaceholder: 'nome@exemplo.com',
      emailHint: 'A pessoa recebe um e-mail e só tem acesso depois de aceitar no app.',
      submit: 'Enviar convite',
      again: 'Convidar de novo',
    },
    resend: 'Reenviar convite',
    resent: 'Convite enviado de novo.',
    withdraw: {
      action: 'Cancelar convite',
      title: 'Cancelar este convite?',
      message: '{{name}} não vai mais poder aceitar.',
      keep: 'Manter convite',
    },
    remove: {
      action: 'Remover da equipe',
      title: 'Remover da equipe?',
      message: '{{name}} perde o acesso na hora. O que já fez continua no histórico.',
      keep: 'Manter na equipe',
    },
    errorReasons: {
      already_member: 'Esta pessoa já está na equipe.',
      already_invited: 'Este e-mail já tem um convite. Você pode reenviar pela lista.',
      invitation_not_pending: 'Este convite já foi respondido ou cancelado.',
      membership_not_active: 'Esta pessoa não está mais na equipe.',
      owner_membership: 'O responsável fica na equipe até transferir ou encerrar o estabelecimento.',
    },
  },
);
