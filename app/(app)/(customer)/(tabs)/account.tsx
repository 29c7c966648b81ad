import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '@/components/account/AccountScreen';
import { TabHeader } from '@/components/ui/Header';

export default function CustomerAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return <AccountScreen header={<TabHeader title={t('common.tabs.account')} />} />;
}
