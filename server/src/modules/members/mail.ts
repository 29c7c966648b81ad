import type { Permission } from '../../db/schema/businesses.ts';
import type { Locale } from '../../db/schema/users.ts';
import type { MailContent } from '../../mail/layout.ts';

interface InvitationDetails {
  businessName: string;
  email: string;
  permissions: Permission[];
}

const ABILITIES: Record<Locale, Record<Permission | 'dashboard', string>> = {
  en: {
    dashboard: 'see the daily totals',
    issue: 'issue vouchers',
    validate: 'validate vouchers',
    purchases: 'record purchases',
    campaigns: 'manage campaigns',
  },
  'pt-BR': {
    dashboard: 'ver os totais do dia',
    issue: 'emitir vales',
    validate: 'validar vales',
    purchases: 'registrar vendas',
    campaigns: 'gerenciar campanhas',
  },
};

function formatAbilities(locale: Locale, permissions: Permission[]): string {
  const abilities = [...permissions, 'dashboard' as const].map((ability) => ABILITIES[locale][ability]);
  return new Intl.ListFormat(locale).format(abilities);
}

export const INVITATION_MAILS: Record<Locale, (details: InvitationDetails) => MailContent> = {
  en: ({ businessName, email, permissions }) => ({
    subject: `${businessName} invited you to its team on Valinho`,
    heading: `Join the team at ${businessName}`,
    paragraphs: [
      `You will be able to ${formatAbilities('en', permissions)}.`,
      `To accept or decline, open the Valinho app and sign in with ${email}.`,
      'If you do not know this business, ignore this e-mail. Nothing changes unless you accept.',
    ],
  }),
  'pt-BR': ({ businessName, email, permissions }) => ({
    subject: `${businessName} convidou você para a equipe no Valinho`,
    heading: `Entre para a equipe de ${businessName}`,
    paragraphs: [
      `Você vai poder ${formatAbilities('pt-BR', permissions)}.`,
      `Para aceitar ou recusar, abra o app Valinho e entre com ${email}.`,
      'Se você não conhece esse estabelecimento, ignore este e-mail. Nada muda se você não aceitar.',
    ],
  }),
};
