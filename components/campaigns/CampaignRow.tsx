import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Campaign } from '@/types/api';
import { CampaignTile } from './CampaignTile';

/** A campaign with its totals, which opens the campaign. */
export function CampaignRow({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      leading={<CampaignTile campaign={campaign} />}
      title={campaign.name}
      subtitle={t('campaigns.rowSummary', {
        count: campaign.issuedCount,
        amount: formatMoney(campaign.outstandingCents),
      })}
      onPress={() => router.push(`/business/campaigns/${campaign.id}`)}
    />
  );
}
