import type { Config } from '../../config.ts';
import type { Locale } from '../../db/schema/users.ts';
import type { PageContent } from '../../pages/layout.ts';

/** The `scheme` of the production app. */
const APP_URL = 'valinho://';

interface NotificationPages {
  download: PageContent;
  appStoreLabel: string;
  playStoreLabel: string;
  missingStoresText: string;
  unsubscribeForm: PageContent;
  unsubscribed: PageContent;
  invalidLink: PageContent;
}

export const NOTIFICATION_PAGES: Record<Locale, NotificationPages> = {
  en: {
    download: {
      heading: 'Your vouchers are in the app',
      paragraphs: ['Valinho keeps your vouchers and balances in one place.'],
      listItems: [
        'Install the app on your phone.',
        'Sign in with the address that received the e-mail. There is no password.',
        'Show the voucher’s QR code at the counter.',
      ],
      footerLinks: [{ label: 'I already have the app', url: APP_URL }],
    },
    appStoreLabel: 'Download on the App Store',
    playStoreLabel: 'Get it on Google Play',
    missingStoresText: 'Ask the business that sent your voucher where to get the app.',
    unsubscribeForm: {
      heading: 'Stop e-mails about your vouchers?',
      paragraphs: [
        'You will no longer get e-mails about new or cancelled vouchers, receipts or expiry reminders.',
        'Your vouchers stay in the app, and sign-in codes still arrive when you ask for one.',
      ],
      form: { submitLabel: 'Stop these e-mails' },
    },
    unsubscribed: {
      heading: 'E-mails turned off',
      notice: { tone: 'success', text: 'You will get no more e-mails about your vouchers.' },
      paragraphs: ['Changed your mind? Turn them back on in the app, under Account.'],
    },
    invalidLink: {
      heading: 'This link does not work',
      notice: { tone: 'danger', text: 'Your e-mail settings were not changed.' },
      paragraphs: [
        'Open the whole link from the e-mail again, or turn e-mails off in the app, under Account.',
      ],
    },
  },
  'pt-BR': {
    download: {
      heading: 'Seus vales estão no app',
      paragraphs: ['O Valinho guarda seus vales e saldos em um só lugar.'],
      listItems: [
        'Instale o app no seu celular.',
        'Entre com o endereço que recebeu o e-mail. Não precisa de senha.',
        'Mostre o QR code do vale no caixa.',
      ],
      footerLinks: [{ label: 'Já tenho o app', url: APP_URL }],
    },
    appStoreLabel: 'Baixar na App Store',
    playStoreLabel: 'Baixar no Google Play',
    missingStoresText: 'Pergunte ao estabelecimento que enviou o vale onde baixar o app.',
    unsubscribeForm: {
      heading: 'Parar os e-mails sobre seus vales?',
      paragraphs: [
        'Você deixará de receber e-mails sobre vales novos ou cancelados, comprovantes e lembretes de vencimento.',
        'Seus vales continuam no app, e os códigos de acesso ainda chegam quando você pedir.',
      ],
      form: { submitLabel: 'Parar estes e-mails' },
    },
    unsubscribed: {
      heading: 'E-mails desativados',
      notice: { tone: 'success', text: 'Você não receberá mais e-mails sobre seus vales.' },
      paragraphs: ['Mudou de ideia? Ative de novo no app, em Conta.'],
    },
    invalidLink: {
      heading: 'Este link não funciona',
      notice: { tone: 'danger', text: 'Suas preferências de e-mail não foram alteradas.' },
      paragraphs: ['Abra de novo o link completo do e-mail, ou desative os e-mails no app, em Conta.'],
    },
  },
};

export function createDownloadPage(config: Config, locale: Locale): PageContent {
  const { download, appStoreLabel, playStoreLabel, missingStoresText } = NOTIFICATION_PAGES[locale];
  const actions = [
    { label: appStoreLabel, url: config.APP_STORE_URL },
    { label: playStoreLabel, url: config.PLAY_STORE_URL },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  return actions.length > 0
    ? { ...download, actions }
    : { ...download, paragraphs: [...download.paragraphs, missingStoresText] };
}
