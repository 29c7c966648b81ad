import { defineResources } from '../defineResources';

export const account = defineResources(
  {
    addName: 'Add your name',
    prompt: {
      title: 'Add your name and phone',
      message: 'So businesses can find you',
      dismiss: 'Not now',
    },
    details: {
      title: 'Your details',
      name: 'Name',
      nameHint: 'As a customer, you appear by first name and last initial.',
      phone: 'Phone (optional)',
      phoneHint: 'Businesses can find you by this number to send you a voucher.',
      email: 'E-mail',
      emailHint: 'You sign in with it, and vouchers are sent to it.',
    },
    business: {
      members: 'Members',
      membersHint: 'Invitations and permissions',
      settings: 'Business settings',
      settingsHint: 'Name, CPF or CNPJ and time zone',
      pix: 'Pix key',
      pixHint: 'Take Pix payments at the counter',
    },
    profiles: 'Profiles',
    activeProfile: 'Now using: {{profileName}}',
    onlyProfile: 'Or create your own business',
    preferences: 'Preferences',
    language: 'Language',
    notifications: 'E-mail notifications',
    notificationsHint: 'Vouchers, uses and reminders',
    privacy: 'Your data',
    export: 'Export my data',
    exportHint: 'Details, vouchers and history',
    signOut: {
      here: {
        title: 'Sign out',
        question: 'Sign out of this phone?',
        message:
          'Your vouchers stay in your account. To see them again, you sign in with a code sent by e-mail.',
        confirm: 'Yes, sign out',
      },
      everywhere: {
        title: 'Sign out everywhere',
        hint: 'If a phone was lost or stolen',
        question: 'Sign out of every phone?',
        message: 'This phone is signed out too. Your vouchers stay in your account.',
        confirm: 'Sign out of all',
      },
      pendingDebit:
        'A debit has no confirmed result yet. If you sign out, look for it in the day’s list before you charge again.',
    },
    version: 'Valinho {{version}}',
  },
  {
    addName: 'Informe seu nome',
    prompt: {
      title: 'Complete seu perfil',
      message: 'Com nome e telefone',
      dismiss: 'Agora não',
    },
    details: {
      title: 'Seus dados',
      name: 'Nome',
      nameHint: 'Como cliente, você aparece com o primeiro nome e a inicial do sobrenome.',
      phone: 'Telefone (opcional)',
      phoneHint: 'Os estabelecimentos podem encontrar você por este número para enviar um vale.',
      email: 'E-mail',
      emailHint: 'É com ele que você entra e recebe seus vales.',
    },
    business: {
      members: 'Equipe',
      membersHint: 'Convites e permissões',
      settings: 'Estabelecimento',
      settingsHint: 'Nome, CPF ou CNPJ e fuso horário',
      pix: 'Chave Pix',
      pixHint: 'Receba por Pix no balcão',
    },
    profiles: 'Perfis',
    activeProfile: 'Em uso: {{profileName}}',
    onlyProfile: 'Ou crie seu estabelecimento',
    preferences: 'Preferências',
    language: 'Idioma',
    notifications: 'Avisos por e-mail',
    notificationsHint: 'Vales, usos e lembretes',
    privacy: 'Privacidade',
    export: 'Exportar meus dados',
    exportHint: 'Cadastro, vales e histórico',
    signOut: {
      here: {
        title: 'Sair',
        question: 'Sair deste celular?',
        message:
          'Seus vales continuam na sua conta. Para ver de novo, é só entrar com um código enviado por e-mail.',
        confirm: 'Sim, sair',
      },
      everywhere: {
        title: 'Sair de todos os aparelhos',
        hint: 'Em caso de perda ou roubo',
        question: 'Sair de todos os aparelhos?',
        message: 'Você sai deste celular também. Seus vales continuam na sua conta.',
        confirm: 'Sair de todos',
      },
      pendingDebit:
        'Um débito ainda está sem confirmação. Se você sair, procure por ele na lista do dia antes de cobrar de novo.',
    },
    version: 'Valinho {{version}}',
  },
);
