import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabAppearance } from '@/components/navigation/TabBar';

export default function CustomerTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const tabs: Record<string, TabAppearance> = {
    wallet: { label: t('common.tabs.wallet'), icon: 'wallet-outline', selectedIcon: 'wallet' },
    activity: { label: t('common.tabs.activity'), icon: 'receipt-outline', selectedIcon: 'receipt' },
    account: { label: t('common.tabs.account'), icon: 'person-outline', selectedIcon: 'person' },
  };
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="wallet" />
      <Tabs.Screen name="activity" />
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
