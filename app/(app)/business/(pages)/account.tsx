import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '@/components/account/AccountScreen';
import { BusinessSection } from '@/components/account/BusinessSection';
import { Header } from '@/components/ui/Header';

export default function BusinessAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountScreen header={<Header title={t('common.tabs.account')} />}>
      <BusinessSection />
    </AccountScreen>
  );
}
