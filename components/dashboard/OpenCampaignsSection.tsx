import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignRow } from '@/components/campaigns/CampaignRow';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useHasPermission } from '@/contexts/MembershipContext';
import type { Campaign } from '@/types/api';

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
