import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignDetails } from '@/components/campaigns/CampaignDetails';
import { CampaignFooter } from '@/components/campaigns/CampaignFooter';
import { CampaignMenu } from '@/components/campaigns/CampaignMenu';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { VoucherDetailSkeleton } from '@/components/vouchers/VoucherSkeletons';
import { useCampaignActions } from '@/hooks/campaigns/useCampaignActions';
import { useCampaign } from '@/hooks/campaigns/useCampaigns';

export default function CampaignScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCampaign(id);
  const actions = useCampaignActions(id, query);

  return (
    <Screen
      header={
        <Header
          title={t('campaigns.field.label')}
          trailing={query.data && <CampaignMenu campaign={query.data} actions={actions} />}
        />
      }
      footer={query.data && <CampaignFooter campaign={query.data} actions={actions} />}
      onRefresh={query.refresh}
    >
      <QueryContent query={query} skeleton={<VoucherDetailSkeleton />}>
        {(campaign) => <CampaignDetails campaign={campaign} />}
      </QueryContent>
    </Screen>
  );
}
