import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignCard } from '@/components/campaigns/CampaignCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useCampaigns, type CampaignFilter } from '@/hooks/campaigns/useCampaigns';

const FILTERS: CampaignFilter[] = ['all', 'active', 'draft', 'closed'];

export default function CampaignsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CampaignFilter>('all');
  const campaigns = useCampaigns(filter);
  const createAction = {
    label: t('campaigns.form.newTitle'),
    onPress: () => router.push('/business/campaign-editor'),
  };

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('common.tabs.campaigns')}
          trailing={<IconButton isFilled name="add" {...createAction} />}
        />
      }
    >
      <PagedList
        query={campaigns}
        layout="cards"
        header={
          <FilterChips
            options={FILTERS.map((value) => ({ value, label: t(`campaigns.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(campaign) => <CampaignCard campaign={campaign} />}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title={t(`campaigns.empty.${filter}`)}
            message={filter === 'closed' ? undefined : t('campaigns.empty.hint')}
            action={
              filter === 'closed'
                ? undefined
                : { ...createAction, icon: 'add', label: t('campaigns.empty.action') }
            }
          />
        }
        skeleton={FILTERS.map((key) => (
          <SkeletonRows key={key} rowCount={2} />
        ))}
      />
    </ListScreen>
  );
}
