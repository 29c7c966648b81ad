import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { CampaignTile } from '@/components/campaigns/CampaignTile';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { usePagedList } from '@/hooks/usePagedList';
import { getData } from '@/services/api/client';

interface CampaignFilterProps {
  campaignId: string | undefined;
  onChange(campaignId: string | undefined): void;
}

/** Names the campaign that the list is limited to, and opens a sheet to change it. */
export function CampaignFilter({ campaignId, onChange }: CampaignFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const campaigns = usePagedList({
    key: 'campaign-names',
    fetchPage: (api, query) => api.GET('/campaigns/names', { params: { query } }).then(getData),
  });
  const selectedName = campaigns.data?.items.find(({ id }) => id === campaignId)?.name;
  const valueText =
    selectedName ?? t(campaignId ? 'businessVouchers.selectedCampaign' : 'businessVouchers.allCampaigns');
  const color = campaignId ? 'primaryText' : 'textMuted';

  function selectCampaign(nextCampaignId: string | undefined): void {
    setIsOpen(false);
    onChange(nextCampaignId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('businessVouchers.filterByCampaign')}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        className="-my-2.5 min-h-11 max-w-full flex-row items-center gap-1.5 self-start active:opacity-60"
      >
        <Icon name={campaignId ? 'funnel' : 'funnel-outline'} size={15} color={color} />
        <AppText size="sm" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {valueText}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Pressable>
      {isOpen && (
        <Sheet title={t('businessVouchers.filterByCampaign')} onClose={() => setIsOpen(false)}>
          <QueryContent query={campaigns} skeleton={<SkeletonRows rowCount={3} />}>
            {({ items }) => (
              <OptionGroup label={t('businessVouchers.filterByCampaign')}>
                <OptionRow
                  icon="albums-outline"
                  title={t('businessVouchers.allCampaigns')}
                  isSelected={!campaignId}
                  onSelect={() => selectCampaign(undefined)}
                />
                {items.map(({ id, name, category, color: campaignColor, status }) => (
                  <OptionRow
                    key={id}
                    leading={<CampaignTile campaign={{ category, color: campaignColor }} />}
                    title={name}
                    subtitle={status === 'closed' ? t('businessVouchers.closedCampaign') : undefined}
                    isSelected={id === campaignId}
                    onSelect={() => selectCampaign(id)}
                  />
                ))}
              </OptionGroup>
            )}
          </QueryContent>
          <NextPageButton query={campaigns} />
        </Sheet>
      )}
    </>
  );
}
