import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { getCategoryIcon } from '@/components/vouchers/categories';
import type { Campaign } from '@/types/api';

export function CampaignTile({ campaign }: { campaign: Pick<Campaign, 'category' | 'color'> }): ReactElement {
  return <IconTile name={getCategoryIcon(campaign.category)} backgroundColor={campaign.color} />;
}
