import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useMembership } from '@/contexts/MembershipContext';

export function QuickActions(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useMembership();
  const canIssue = permissions.includes('issue');
  const canRecordPurchases = permissions.includes('purchases');

  if (permissions.length === 0) return <Banner tone="neutral" message={t('dashboard.noPermissions')} />;
  if (!canIssue && !canRecordPurchases) {
    return permissions.includes('validate') ? (
      <Button icon="scan" label={t('dashboard.validate')} onPress={() => router.push('/business/validate')} />
    ) : null;
  }
  return (
    <View className="flex-row gap-3">
      {canIssue && (
        <Button
          isCompact
          icon="add"
          label={t('dashboard.issue')}
          className="flex-1"
          onPress={() => router.push('/business/issue')}
        />
      )}
      {canRecordPurchases && (
        <Button
          isCompact
          variant={canIssue ? 'secondary' : 'primary'}
          label={t('dashboard.newPurchase')}
          className="flex-1"
          onPress={() => router.push('/business/new-purchase')}
        />
      )}
    </View>
  );
}
