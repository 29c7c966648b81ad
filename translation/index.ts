import { createInstance, type i18n } from 'i18next';
import type { Locale } from '@/types/api';
import { account } from './resources/account';
import { businesses } from './resources/businesses';
import { businessVouchers } from './resources/businessVouchers';
import { campaigns } from './resources/campaigns';
import { common } from './resources/common';
import { dashboard } from './resources/dashboard';
import { deletion } from './resources/deletion';
import { errors } from './resources/errors';
import { imports } from './resources/imports';
import { issue } from './resources/issue';
import { members } from './resources/members';
import { present } from './resources/present';
import { profiles } from './resources/profiles';
import { purchases } from './resources/purchases';
import { reports } from './resources/reports';
import { signIn } from './resources/signIn';
import { transactions } from './resources/transactions';
import { validate } from './resources/validate';
import { vouchers } from './resources/vouchers';
import { wallet } from './resources/wallet';

const SUBJECTS = {
  account,
  businesses,
  businessVouchers,
  campaigns,
  common,
  dashboard,
  deletion,
  errors,
  imports,
  issue,
  members,
  present,
  profiles,
  purchases,
  reports,
  signIn,
  transactions,
  validate,
  vouchers,
  wallet,
};

type Texts = { [Subject in keyof typeof SUBJECTS]: (typeof SUBJECTS)[Subject]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function collectTexts(locale: Locale): Record<string, object> {
  const texts: [string, object][] = Object.entries(SUBJECTS).map(([subject, resources]) => [
    subject,
    resources[locale],
  ]);
  // A subject's `errorReasons` explain the `details.reason` values of its routes.
  const errorReasons = texts.map(([, subjectTexts]) =>
    'errorReasons' in subjectTexts ? subjectTexts.errorReasons : {},
  );
  return { ...Object.fromEntries(texts), errorReasons: Object.assign({}, ...errorReasons) };
}

export function createTranslator(locale: Locale): i18n {
  const translator = createInstance({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: collectTexts('en') }, 'pt-BR': { translation: collectTexts('pt-BR') } },
    // React Native renders text as text.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void translator.init();
  return translator;
}
