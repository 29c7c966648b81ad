import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabAppearance } from '@/components/navigation/TabBar';
import { useMembership } from '@/contexts/MembershipContext';

export default function BusinessTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useMembership();
  const tabs: Record<string, TabAppearance> = {
    dashboard: {
      label: t('common.tabs.dashboard'),
      icon: 'stats-chart-outline',
      selectedIcon: 'stats-chart',
    },
    vouchers: { label: t('common.tabs.vouchers'), icon: 'ticket-outline', selectedIcon: 'ticket' },
    campaigns: { label: t('common.tabs.campaigns'), icon: 'megaphone-outline', selectedIcon: 'megaphone' },
    purchases: { label: t('common.tabs.purchases'), icon: 'card-outline', selectedIcon: 'card' },
  };
  const validateAction = {
    label: t('common.tabs.validate'),
    icon: 'scan',
    onPress: () => router.navigate('/business/validate'),
  } as const;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar
          {...props}
          tabs={tabs}
          centerAction={permissions.includes('validate') ? validateAction : undefined}
        />
      )}
    >
      <Tabs.Screen name="dashboard" />
      <Tabs.Protected guard={permissions.includes('issue')}>
        <Tabs.Screen name="vouchers" />
      </Tabs.Protected>
      <Tabs.Protected guard={permissions.includes('campaigns')}>
        <Tabs.Screen name="campaigns" />
      </Tabs.Protected>
      <Tabs.Protected guard={permissions.includes('purchases')}>
        <Tabs.Screen name="purchases" />
      </Tabs.Protected>
    </Tabs>
  );
}
