import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampaignRow } from '@/components/campaigns/CampaignRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useHasPermission, useMembership } from '@/contexts/MembershipContext';
import type { Campaign } from '@/types/api';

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

export function OpenCampaignsSection({ campaigns }: { campaigns: Campaign[] }): ReactElement | null {
  const { t } = useTranslation();
  const openCampaignsTab = (): void => router.navigate('/business/campaigns');
  if (!useHasPermission('campaigns')) return null;
  return (
    <Section
      title={t('dashboard.openCampaigns')}
      action={{ label: t('common.seeAll'), onPress: openCampaignsTab }}
    >
      <RowGroup>
        {campaigns.map((campaign) => (
          <CampaignRow key={campaign.id} campaign={campaign} />
        ))}
        {campaigns.length === 0 && (
          <ListRow
            icon="megaphone-outline"
            title={t('dashboard.noOpenCampaign')}
            subtitle={t('dashboard.noOpenCampaignHint')}
            onPress={openCampaignsTab}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function TrackingSection(): ReactElement | null {
  const { t } = useTranslation();
  const isOwner = useHasPermission('owner');
  if (!useHasPermission('validate')) return null;
  return (
    <Section title={t('dashboard.tracking')}>
      <RowGroup>
        <ListRow
          icon="receipt-outline"
          title={t(isOwner ? 'dashboard.till' : 'dashboard.ownDebits')}
          subtitle={t(isOwner ? 'dashboard.tillHint' : 'dashboard.ownDebitsHint')}
          onPress={() => router.push('/business/transactions')}
        />
        {isOwner && (
          <ListRow
            icon="document-text-outline"
            title={t('dashboard.reports')}
            subtitle={t('dashboard.reportsHint')}
            onPress={() => router.push('/business/reports')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
